import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components';
import { useOpenRoute } from '../../navigation/actions';

/** Opens the in-app list, and carries a dot while something is unread. */
export const NotificationBell = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        variant="filled"
        icon="bell"
        iconSize={18}
        label={t('notifications.bell', { count })}
        onPress={() => openRoute('Notifications')}
      />
      {count > 0 && (
        <View className="pointer-events-none absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-background bg-loss" />
      )}
    </View>
  );
};
