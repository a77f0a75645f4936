import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { formatRelativeTime, useNow } from '../format';
import { useIsOffline } from '../store/network';

const AgeLine = ({ updatedAt }) => {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="clock" size={13} tone="secondary" />
      <Text variant="caption" tone="secondary">
        {t('common.network.updated', {
          age: formatRelativeTime(updatedAt, now)
        })}
      </Text>
    </View>
  );
};

/** The age of a query's data, shown only while it cannot be refreshed. */
export const DataAge = ({ query }) => {
  const isOffline = useIsOffline();
  if (query.data === undefined || !(isOffline || query.isError)) return null;
  return <AgeLine updatedAt={query.dataUpdatedAt} />;
};
