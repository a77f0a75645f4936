import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, Stat, Text, useHasLargeText } from '../../../components';
import {
  formatCompactUsd,
  formatDate,
  formatNumber,
  formatPercent,
  formatSignedPercent,
  formatShortUsd,
  formatSignedShortUsd
} from '../../../format';
import { describeSignedValue } from '../../../theme/classes';
import { formatModelCost } from '../../decision/describeDecision';

const describeSignedStat = (name, value, formatValue) => {
  const { text, tone } = describeSignedValue(value, formatValue);
  return { name, value: text, tone };
};

export const formatStats = stats => [
  describeSignedStat('roi', stats.roiPct, formatSignedPercent),
  describeSignedStat('pnl', stats.pnlUsd, formatSignedShortUsd),
  { name: 'winRate', value: formatPercent(stats.winRatePct, { decimals: 0 }) },
  { name: 'volume', value: formatCompactUsd(stats.volumeUsd) },
  { name: 'trades', value: formatNumber(stats.tradeCount) },
  {
    name: 'maxDrawdown',
    value: formatPercent(stats.maxDrawdownPct, { decimals: 1 })
  },
  { name: 'fees', value: formatShortUsd(stats.feesUsd) },
  { name: 'modelCost', value: formatModelCost(stats.modelCostUsd) },
  { name: 'funding', value: formatSignedShortUsd(stats.fundingUsd) }
];

export const StatsSkeleton = ({ isInline = false }) => (
  <View className="flex-row flex-wrap gap-y-4">
    {Array.from({ length: 9 }, (_, index) => (
      <View
        key={index}
        className={isInline ? 'flex-1 gap-1.5' : 'w-1/3 gap-1.5'}
      >
        <Skeleton className="h-3 w-1/2" />
        <Skeleton className="w-3/4" />
      </View>
    ))}
  </View>
);

/** A bot's results since its first start. `isInline` spreads them over one row instead of three columns. */
export const StatsGrid = ({ stats, isInline = false }) => {
  const { t } = useTranslation();
  const columnClass = useHasLargeText() ? 'w-full' : 'w-1/3';
  const { startedAt, unpricedDecisionCount } = stats;

  return (
    <View className="gap-3">
      <View
        className={
          isInline
            ? 'flex-row flex-wrap justify-between gap-3'
            : 'flex-row flex-wrap gap-y-3'
        }
      >
        {formatStats(stats).map(({ name, ...stat }) => (
          <Stat
            key={name}
            label={t(`botDetail.stats.${name}`)}
            className={isInline ? undefined : columnClass}
            {...stat}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {t('botDetail.stats.since', { date: formatDate(startedAt) })}
        {unpricedDecisionCount > 0 &&
          ` ${t('botDetail.stats.unpriced', { count: unpricedDecisionCount })}`}
      </Text>
    </View>
  );
};
