import { View } from 'react-native';

import { Text } from './Text';

export const Stat = ({ label, value, tone, className }) => (
  <View accessible className={className}>
    <Text variant="caption" tone="secondary">
      {label}
    </Text>
    <Text weight="semibold" tone={tone}>
      {value}
    </Text>
  </View>
);
