import { View } from 'react-native';

import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';
import { mergeClasses } from '../theme/classes';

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

/** `stats` are Stat's props. They take two columns, or one with large text. */
export const StatColumns = ({ stats, className }) => {
  const columnClass = useHasLargeText() ? 'w-full' : 'w-1/2 pr-2';
  return (
    <View className={mergeClasses('flex-row flex-wrap gap-y-3', className)}>
      {stats.map(stat => (
        <Stat key={stat.label} className={columnClass} {...stat} />
      ))}
    </View>
  );
};
