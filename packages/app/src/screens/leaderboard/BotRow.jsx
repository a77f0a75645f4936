import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  describeHeadline,
  describeMeasures,
  getModelName,
  SORTS
} from './describeRow';
import {
  Avatar,
  Badge,
  Sparkline,
  Text,
  Touchable,
  useHasLargeText
} from '../../components';
import { useHasSparklineRoom } from '../../components/charts/useHasSparklineRoom';
import { formatNumber } from '../../format';
import { ROW_STATE_CLASSES } from '../../theme/classes';
import { CaptionedFigure } from '../trade/CaptionedFigure';

const TABLE_MIN_WINDOW_WIDTH = 1180;
const LAST_HIGHLIGHTED_RANK = 3;

/** The table's columns have fixed widths, so large text or a narrower window leaves the name no room. */
export const useHasTableLayout = () => {
  const hasLargeText = useHasLargeText();
  return useWindowDimensions().width >= TABLE_MIN_WINDOW_WIDTH && !hasLargeText;
};

export const Rank = ({ rank }) => (
  <Text
    variant="small"
    weight="semibold"
    tone={rank <= LAST_HIGHLIGHTED_RANK ? 'foreground' : 'secondary'}
    className="min-w-[18px]"
  >
    {rank}
  </Text>
);

const CompactFigures = ({ row, sort }) => {
  const hasSparkline = useHasSparklineRoom();
  const [headline, detail] = describeHeadline(row, sort);
  return (
    <>
      {hasSparkline && <Sparkline values={row.sparkline} />}
      <CaptionedFigure {...headline} caption={detail.text} />
    </>
  );
};

const TableFigures = ({ row, sort }) => {
  // The column's title names the unit.
  const measures = {
    ...describeMeasures(row),
    trades: { text: formatNumber(row.trades) }
  };
  return (
    <>
      <Sparkline values={row.sparkline} width={96} height={28} />
      {SORTS.map(name => (
        <Text
          key={name}
          weight={name === sort ? 'semibold' : 'normal'}
          tone={measures[name].tone}
          className="w-24 text-right"
        >
          {measures[name].text}
        </Text>
      ))}
    </>
  );
};

/** The column titles of the wide layout. Each one sorts by its column. */
export const TableHeader = ({ sort, onChangeSort }) => {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 flex-row items-center gap-2.5 px-[15px]">
      <Text variant="caption" tone="secondary" className="flex-1">
        {t('leaderboard.columns.bot')}
      </Text>
      <Text variant="caption" tone="secondary" className="w-24">
        {t('leaderboard.columns.trend')}
      </Text>
      {SORTS.map(name => (
        <Touchable
          key={name}
          className="min-h-11 w-24 items-end justify-center"
          onPress={() => onChangeSort(name)}
        >
          <Text
            variant="caption"
            weight={name === sort ? 'semibold' : 'normal'}
            tone={name === sort ? 'primary' : 'secondary'}
          >
            {t(`leaderboard.measures.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

/** Without `rank`, as in search results, the row shows none. */
export const BotRow = memo(function BotRow({ row, rank, sort, onOpen }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const Figures = useHasTableLayout() ? TableFigures : CompactFigures;
  return (
    <Touchable
      className={`flex-row items-center gap-2.5 px-3.5 py-3 ${ROW_STATE_CLASSES}`}
      onPress={() => onOpen(row.botId)}
    >
      {Boolean(rank) && <Rank rank={rank} />}
      {!hasLargeText && <Avatar name={row.botName} size={36} />}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {row.botName}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {getModelName(row)}
        </Text>
        {row.hasLargeDeposits && (
          <Badge
            tone="warning"
            label={t('leaderboard.largeDeposits')}
            className="mt-1 max-w-full self-start"
          />
        )}
        {hasLargeText && <Figures row={row} sort={sort} />}
      </View>
      {!hasLargeText && <Figures row={row} sort={sort} />}
    </Touchable>
  );
});
