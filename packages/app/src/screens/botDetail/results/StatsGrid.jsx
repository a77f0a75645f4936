import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stat, Text, useHasLargeText } from '../../../components';
import {
  formatCompactUsd,
  formatDate,
  formatNumber,
  formatPercent,
  formatSignedPercent,
  formatSignedUsd,
  formatUsd
} from '../../../format';
import { getSignTone } from '../../../theme/classes';
import { formatModelCost } from '../../decision/describeDecision';

// A value that is shown as 0.00 is neither a gain nor a loss.
const getRoundedTone = value => getSignTone(Math.round(value * 100));

export const formatStats = stats => [
  {
    name: 'roi',
    value: formatSignedPercent(stats.roiPct),
    tone: getRoundedTone(stats.roiPct)
  },
  {
    name: 'pnl',
    value: formatSignedUsd(stats.pnlUsd, {
      decimals: Math.abs(stats.pnlUsd) >= 1e4 ? 0 : 2
    }),
    tone: getRoundedTone(stats.pnlUsd)
  },
  { name: 'winRate', value: formatPercent(stats.winRatePct, { decimals: 0 }) },
  { name: 'volume', value: formatCompactUsd(stats.volumeUsd) },
  { name: 'trades', value: formatNumber(stats.tradeCount) },
  {
    name: 'maxDrawdown',
    value: formatPercent(stats.maxDrawdownPct, { decimals: 1 })
  },
  { name: 'fees', value: formatUsd(stats.feesUsd) },
  { name: 'modelCost', value: formatModelCost(stats.modelCostUsd) },
  { name: 'funding', value: formatSignedUsd(stats.fundingUsd) }
];

/** A bot's results since its first start. `isInline` spreads them over one row instead of three columns. */
export const StatsGrid = ({ stats, isInline = false }) => {
  const { t } = useTranslation();
  const columnClass = useHasLargeText() ? 'w-1/2' : 'w-1/3';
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
