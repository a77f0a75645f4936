import { View } from 'react-native';

import { SERIES_TONES } from './comparisonRows';
import { ListCard, Text, useIsWide } from '../../components';
import { useTheme } from '../../theme/useTheme';

/** On a phone a row's label is above its cells, so that four columns fit. */
export const ComparisonTable = ({ bots, rows }) => {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const rowClasses = isWide
    ? 'flex-row items-center px-3.5 py-3'
    : 'gap-0.5 px-3.5 py-2';
  const cellsClasses = isWide ? 'flex-1 flex-row gap-4' : 'flex-row gap-2';
  const cellVariant = isWide || bots.length < 3 ? 'body' : 'small';

  return (
    <ListCard>
      <View aria-hidden className={isWide ? 'p-3.5 pl-[174px]' : 'p-3.5 pb-2'}>
        <View className={isWide ? 'flex-row gap-4' : cellsClasses}>
          {bots.map((bot, index) => (
            <View key={bot.id} className="flex-1 gap-1.5">
              <View
                className="h-1 rounded-full"
                style={{ backgroundColor: colors[SERIES_TONES[index]] }}
              />
              <Text variant="caption" weight="semibold" numberOfLines={2}>
                {bot.name}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {rows.map(({ label, cells }) => (
        <View
          accessible
          key={label}
          aria-label={[
            label,
            ...cells.map(({ value }, index) => `${bots[index].name}: ${value}`)
          ].join('. ')}
          role="group"
          className={rowClasses}
        >
          <Text
            variant={isWide ? 'small' : 'caption'}
            tone="secondary"
            className={isWide && 'w-40'}
          >
            {label}
          </Text>
          <View className={cellsClasses}>
            {cells.map(({ value, tone }, index) => (
              <Text
                key={bots[index].id}
                variant={cellVariant}
                weight="medium"
                tone={tone}
                className="flex-1"
              >
                {value}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </ListCard>
  );
};
