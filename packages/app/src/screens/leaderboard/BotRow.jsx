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
  useIsWide
} from '../../components';
import { ROW_STATE_CLASSES } from '../../theme/classes';

// Below this width, in points at the default text size, the name needs the sparkline's room.
const SPARKLINE_MIN_WIDTH = 350;
const LAST_HIGHLIGHTED_RANK = 3;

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
  const { width, fontScale } = useWindowDimensions();
  const [headline, detail] = describeHeadline(row, sort);
  return (
    <>
      {width / fontScale >= SPARKLINE_MIN_WIDTH && (
        <Sparkline values={row.sparkline} />
      )}
      <View className="min-w-16 items-end">
        <Text weight="semibold" tone={headline.tone}>
          {headline.text}
        </Text>
        <Text variant="caption" tone="secondary">
          {detail.text}
        </Text>
      </View>
    </>
  );
};

const TableFigures = ({ row, sort }) => {
  const measures = describeMeasures(row);
  return (
    <>
      <Sparkline values={row.sparkline} width={96} height={28} />
      {SORTS.map(name => (
        <Text
          key={name}
          weight={name === sort ? 'semibold' : 'normal'}
          tone={measures[name].tone}
          className="w-[84px] text-right"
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
          className="min-h-11 w-[84px] items-end justify-center"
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
  const Figures = useIsWide() ? TableFigures : CompactFigures;
  return (
    <Touchable
      className={`flex-row items-center gap-2.5 px-3.5 py-3 ${ROW_STATE_CLASSES}`}
      onPress={() => onOpen(row.botId)}
    >
      {Boolean(rank) && <Rank rank={rank} />}
      <Avatar name={row.botName} size={36} />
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
      </View>
      <Figures row={row} sort={sort} />
    </Touchable>
  );
});
