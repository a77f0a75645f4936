import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CandleChart } from './CandleChart';
import { FreshnessBadge } from './FreshnessBadge';
import { IndicatorTable } from './IndicatorTable';
import {
  Banner,
  Card,
  Chip,
  SectionHeader,
  SegmentedControl,
  SignedAmount,
  Stat,
  Text
} from '../../../components';
import {
  formatCompactUsd,
  formatPrice,
  formatSignedPercent
} from '../../../format';

const PRICE_COLUMNS = ['open', 'high', 'low', 'close'];

const MarketCard = ({ market }) => {
  const { t } = useTranslation();
  const { hourlyFundingPct, openInterestUsd, maxLeverage } = market;
  const stats = Object.entries({
    funding:
      hourlyFundingPct != null &&
      formatSignedPercent(hourlyFundingPct, { decimals: 4 }),
    openInterest: openInterestUsd != null && formatCompactUsd(openInterestUsd),
    maxLeverage: maxLeverage != null && `${maxLeverage}x`
  }).filter(([, value]) => value);

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading">{market.symbol}</Text>
          <FreshnessBadge status={market.status} />
        </View>
        <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading">{formatPrice(market.markPrice)}</Text>
          {market.change24hPct != null && (
            <Text variant="small" tone="secondary">
              <SignedAmount
                variant="small"
                value={market.change24hPct}
                format={formatSignedPercent}
              />{' '}
              {t('decision.snapshot.change')}
            </Text>
          )}
        </View>
      </View>
      {stats.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-2">
          {stats.map(([name, value]) => (
            <Stat
              key={name}
              label={t(`decision.snapshot.${name}`)}
              value={value}
            />
          ))}
        </View>
      )}
    </Card>
  );
};

const SeriesDetails = ({
  symbol,
  series: { timeframe, status, candles, indicators }
}) => {
  const { t } = useTranslation();
  const count = candles?.openTime.length;
  if (!count)
    return <Banner tone="warning" message={t('decision.snapshot.noCandles')} />;
  const label = t('decision.snapshot.chart', { count, timeframe, symbol });

  return (
    <>
      <Card className="gap-2.5">
        <SectionHeader
          title={label}
          right={<FreshnessBadge status={status} />}
          className="mt-0"
        />
        <CandleChart label={label} candles={candles} />
        <View className="flex-row flex-wrap justify-between gap-2">
          {PRICE_COLUMNS.map(column => (
            <Stat
              key={column}
              label={t(`decision.snapshot.ohlc.${column}`)}
              value={formatPrice(candles[column][count - 1])}
            />
          ))}
        </View>
      </Card>
      {indicators.length > 0 && <IndicatorTable indicators={indicators} />}
    </>
  );
};

/** One market and one timeframe at a time, so ten markets cost no more to draw than one. */
export const SnapshotMarkets = ({ markets }) => {
  const { t } = useTranslation();
  const [symbol, setSymbol] = useState(null);
  const [timeframe, setTimeframe] = useState(null);
  const market = markets.find(entry => entry.symbol === symbol) ?? markets[0];
  if (!market) return null;
  const series =
    market.series.find(entry => entry.timeframe === timeframe) ??
    market.series[0];

  return (
    <>
      {markets.length > 1 && (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {markets.map(entry => (
            <Chip
              key={entry.symbol}
              role="radio"
              label={entry.symbol}
              icon={entry.status === 'fresh' ? undefined : 'alert-circle'}
              isSelected={entry === market}
              onPress={() => setSymbol(entry.symbol)}
            />
          ))}
        </View>
      )}
      {market.status !== 'fresh' && (
        <Banner
          tone="warning"
          message={t(`decision.snapshot.marketWarnings.${market.status}`)}
        />
      )}
      {market.isUnavailable && (
        <Banner message={t('decision.snapshot.unavailable')} />
      )}
      <MarketCard market={market} />
      {market.series.length > 1 && (
        <SegmentedControl
          label={t('decision.snapshot.timeframe')}
          options={market.series.map(({ timeframe: value }) => ({
            value,
            label: value
          }))}
          value={series.timeframe}
          onChange={setTimeframe}
        />
      )}
      {series && <SeriesDetails symbol={market.symbol} series={series} />}
    </>
  );
};
