import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow, SectionHeader } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { useNotificationPermission } from '../../platform/useNotificationPermission';

export const DevicesSection = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { permission } = useNotificationPermission();
  return (
    <>
      <SectionHeader title={t('settings.devices.title')} />
      <ListCard>
        <ListRow
          icon="smartphone"
          title={t('settings.devices.devices')}
          onPress={() => openRoute('Devices')}
        />
        <ListRow
          icon="bell"
          title={t('settings.devices.notifications')}
          detail={
            permission === 'denied' && (
              <Badge
                tone="loss"
                label={t('notifications.push.statuses.denied')}
              />
            )
          }
          onPress={() => openRoute('NotificationSettings')}
        />
      </ListCard>
    </>
  );
};
