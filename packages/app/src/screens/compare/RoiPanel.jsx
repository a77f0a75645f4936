import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeriesDot } from './SeriesDot';
import { SERIES_TONES } from './comparisonRows';
import {
  EquityChart,
  IconButton,
  ListCard,
  ListRow,
  SignedAmount,
  useIsWide
} from '../../components';
import {
  formatCompactUsd,
  formatNumber,
  formatSignedPercent,
  joinDetails
} from '../../format';
import { formatPnl } from '../leaderboard/describeRow';

const formatTick = value => `${formatNumber(value)}%`;

const buildSeries = ({ points }, label, tone) => ({
  label,
  tone,
  points: points.map(({ at, roiPct }) => ({ at, value: roiPct }))
});

const describeBot = (bot, t) =>
  joinDetails([
    bot.stats.startedAt ? formatPnl(bot.pnlUsd) : t('compare.noResults'),
    bot.isTestnet && t('compare.testnet'),
    bot.transfersUsd !== 0 &&
      t('compare.transfers', {
        amount: formatCompactUsd(bot.transfersUsd, { isSigned: true })
      }),
    bot.modelName
  ]);

/** The chart with its legend, from which a bot can be removed. */
export const RoiPanel = ({ comparison: { bots, benchmark }, onRemove }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const benchmarkName = t('compare.benchmark', {
    symbol: benchmark?.symbol ?? 'BTC'
  });
  // The cursor follows the first series, and the benchmark spans the whole chart.
  const series = useMemo(
    () => [
      ...(benchmark
        ? [buildSeries(benchmark, benchmarkName, 'secondary')]
        : []),
      ...bots.map((bot, index) =>
        buildSeries(bot, bot.name, SERIES_TONES[index])
      )
    ],
    [bots, benchmark, benchmarkName]
  );
  const hasChart = series.some(({ points }) => points.length > 0);

  return (
    <ListCard>
      {hasChart && (
        <View className="py-3.5 pl-3.5">
          <EquityChart
            hasAxes
            label={t('compare.chart')}
            series={series}
            baseline={0}
            height={isWide ? 300 : 210}
            backdrop="surface"
            formatValue={formatSignedPercent}
            formatTick={formatTick}
          />
        </View>
      )}
      {bots.map((bot, index) => (
        <ListRow
          key={bot.id}
          left={<SeriesDot tone={SERIES_TONES[index]} />}
          title={bot.name}
          subtitle={describeBot(bot, t)}
          className="gap-x-2 py-2 pr-0"
          detail={
            <SignedAmount value={bot.roiPct} format={formatSignedPercent} />
          }
          right={
            <IconButton
              icon="x"
              iconSize={16}
              tone="secondary"
              label={t('compare.remove', { name: bot.name })}
              className="-ml-2"
              onPress={() => onRemove(bot.id)}
            />
          }
        />
      ))}
      {hasChart && (
        <ListRow
          left={<SeriesDot tone="secondary" />}
          title={benchmarkName}
          subtitle={t(
            benchmark ? 'compare.benchmarkDetail' : 'compare.noBenchmark'
          )}
          className="gap-x-2 py-2 pr-11"
          detail={
            <SignedAmount
              value={benchmark?.roiPct}
              format={formatSignedPercent}
            />
          }
        />
      )}
    </ListCard>
  );
};
