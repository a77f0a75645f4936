import { useWindowDimensions, View } from 'react-native';

import { SeriesDot } from './SeriesDot';
import { fitsColumns, SERIES_TONES } from './comparisonRows';
import { ListCard, Text, useHasLargeText, useIsWide } from '../../components';
import { useTheme } from '../../theme/useTheme';

// The screen's margins, and the card's border and padding.
const PHONE_INSET = 62;

const ColumnTitles = ({ bots }) => {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View
      aria-hidden
      className={
        isWide ? 'flex-row gap-4 p-3.5 pl-[174px]' : 'flex-row gap-1 p-3.5 pb-2'
      }
    >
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
  );
};

const ColumnCells = ({ cells }) => {
  const isWide = useIsWide();
  return (
    <View className={isWide ? 'flex-1 flex-row gap-4' : 'flex-row gap-1'}>
      {cells.map(({ value, tone }, index) => (
        <Text
          key={index}
          variant={isWide ? 'body' : 'small'}
          weight="medium"
          tone={tone}
          className="flex-1"
        >
          {value}
        </Text>
      ))}
    </View>
  );
};

const StackedCells = ({ cells, bots }) =>
  cells.map(({ value, tone }, index) => (
    <View
      key={index}
      className="flex-row flex-wrap items-center justify-between gap-x-3 py-0.5"
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        <SeriesDot tone={SERIES_TONES[index]} />
        <Text variant="caption" numberOfLines={1} className="shrink">
          {bots[index].name}
        </Text>
      </View>
      <Text variant="small" weight="medium" tone={tone} className="max-w-full">
        {value}
      </Text>
    </View>
  ));

/** On a phone a row's label is above its cells, which are stacked if they or the text size are too large for columns. */
export const ComparisonTable = ({ bots, rows }) => {
  const isWide = useIsWide();
  const hasLargeText = useHasLargeText();
  const { width } = useWindowDimensions();
  const hasColumns = ({ cells }) =>
    isWide || (!hasLargeText && fitsColumns(cells, width - PHONE_INSET));

  return (
    <ListCard>
      {rows.some(hasColumns) && <ColumnTitles bots={bots} />}
      {rows.map(row => (
        <View
          accessible
          key={row.label}
          aria-label={[
            row.label,
            ...row.cells.map(
              ({ value }, index) => `${bots[index].name}: ${value}`
            )
          ].join('. ')}
          role="group"
          className={
            isWide ? 'flex-row items-center px-3.5 py-3' : 'gap-0.5 px-3.5 py-2'
          }
        >
          <Text
            variant={isWide ? 'small' : 'caption'}
            tone="secondary"
            className={isWide && 'w-40'}
          >
            {row.label}
          </Text>
          {hasColumns(row) ? (
            <ColumnCells cells={row.cells} />
          ) : (
            <StackedCells cells={row.cells} bots={bots} />
          )}
        </View>
      ))}
    </ListCard>
  );
};
