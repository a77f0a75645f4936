import moment from 'moment';

import { buildSeries, getMinutesAgo } from './timeFixtures';

const buildCandleSeries = (timeframe, intervalSeconds, price) => {
  const prices = buildSeries(price * 0.96, price, 31);
  const open = prices.slice(0, -1);
  const close = prices.slice(1);
  const buildIndicator = (name, period, values) => ({
    name,
    periods: [period],
    lines: [{ name: 'value', values }]
  });
  return {
    timeframe,
    status: 'fresh',
    candles: {
      openTime: close.map(
        (_, index) =>
          moment().startOf('hour').unix() - (30 - index) * intervalSeconds
      ),
      open,
      close,
      high: close.map((value, index) => Math.max(value, open[index]) * 1.0012),
      low: close.map((value, index) => Math.min(value, open[index]) * 0.999),
      volume: close.map(() => 120)
    },
    indicators: [
      buildIndicator('ema', 20, [price * 0.989, price * 0.99]),
      buildIndicator('ema', 50, [price * 0.979, price * 0.98]),
      buildIndicator('rsi', 14, [58.2, 61.7])
    ]
  };
};

export const buildMarket = (symbol, markPrice, overrides) => ({
  symbol,
  status: 'fresh',
  isUnavailable: false,
  lastClosedAt: null,
  markPrice,
  change24hPct: 2.14,
  maxLeverage: 40,
  hourlyFundingPct: 0.00125,
  openInterestUsd: 2.84e9,
  series: [
    buildCandleSeries('1h', 3600, markPrice),
    buildCandleSeries('4h', 14400, markPrice)
  ],
  ...overrides
});

const buildFeed = (titles, direction) => ({
  status: 'fresh',
  fetchedAt: getMinutesAgo(4),
  items: titles.map((title, index) => ({
    title,
    at: getMinutesAgo(direction * (200 - index * 45)),
    isAllDay: false
  }))
});

export const buildSnapshot = overrides => ({
  takenAt: getMinutesAgo(2),
  pricesAt: getMinutesAgo(2),
  account: {
    equityUsd: 12486.55,
    freeMarginUsd: 11920.1,
    isExampleBalance: false,
    dayPnlUsd: 76.58,
    dayStartEquityUsd: 12409.97,
    takerFeePct: 0.045,
    makerFeePct: 0.015
  },
  positions: [
    {
      symbol: 'ETH',
      side: 'short',
      size: 0.4,
      entryPrice: 3412.5,
      leverage: 3,
      unrealizedPnlUsd: 5.72,
      stopPrice: 3480.7
    }
  ],
  openOrders: [],
  recentDecisions: [
    {
      at: getMinutesAgo(7),
      summary: 'Range-bound, no edge after fees.',
      actions: [],
      outcome: 'held 11 times'
    }
  ],
  markets: [buildMarket('BTC', 97412), buildMarket('ETH', 3398.2)],
  news: buildFeed(
    [
      'Miners’ reserves fall to a three-year low',
      'Stablecoin supply grows for a ninth week',
      'Ether staking queue clears',
      'Bitcoin funds record a fifth day of inflows'
    ],
    1
  ),
  calendar: buildFeed(['US consumer price index'], -1),
  ...overrides
});
