import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_APPEARANCES } from './events';
import { Badge, IconCircle, Text, Touchable } from '../../components';
import { formatDateTime } from '../../format';
import { mergeClasses, ROW_STATE_CLASSES } from '../../theme/classes';

export const NotificationRow = ({ notification, isNew, onPress }) => {
  const { t } = useTranslation();
  const { event, title, body, createdAt } = notification;
  return (
    <Touchable
      className={mergeClasses('flex-row gap-3 px-3.5 py-3', ROW_STATE_CLASSES)}
      onPress={onPress}
    >
      <IconCircle icon="bell" {...EVENT_APPEARANCES[event]} size={36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          {isNew && <Badge tone="primary" label={t('notifications.new')} />}
        </View>
        <Text variant="small">{body}</Text>
        <Text variant="caption" tone="secondary">
          {formatDateTime(createdAt)}
        </Text>
      </View>
    </Touchable>
  );
};
