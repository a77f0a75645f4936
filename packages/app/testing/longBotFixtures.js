// The extremes that the server allows, for the LongContent stories of screens that show a bot.
import {
  buildDailyLoss,
  buildExposure,
  buildPage,
  buildPoints,
  buildPosition,
  buildStats,
  buildTrade
} from './botDetailFixtures';
import {
  buildAction,
  buildCheck,
  buildDecision,
  buildFill,
  buildHold,
  buildOrder
} from './decisionFixtures';
import { LONG_MODEL, LONG_URL, UNBROKEN_NAME } from './longContent';
import { buildMarket, buildSnapshot } from './snapshotFixtures';
import { getMinutesAgo } from './timeFixtures';
import { INDICATOR_NAMES } from '../src/screens/editor/form/indicators';

export const LONG_MODEL_NAME = 'Llama 4 Maverick 17b 128e Instruct Fp8 Preview';
const SENTENCE = 'Volume is rising while funding stays neutral. ';
const LONG_SUMMARY = `${LONG_URL} `.padEnd(500, SENTENCE);
const TINY_PRICE = 0.001234;
const HUGE_SIZE = 8103727714;
const SYMBOLS =
  'FARTCOIN BTC ETH SOL HYPE kPEPE DOGE MOODENG VIRTUAL kBONK'.split(' ');
const TIMEFRAMES = ['1m', '5m', '15m', '1h', '4h', '1d'];

export const LONG_SETTINGS = {
  name: UNBROKEN_NAME,
  model: LONG_MODEL,
  modelName: LONG_MODEL_NAME,
  prompt: `${LONG_URL} `.padEnd(8000, SENTENCE),
  symbols: SYMBOLS,
  timeframes: TIMEFRAMES,
  indicators: INDICATOR_NAMES,
  sizingValue: 100000000,
  maxExposureUsd: 100000000,
  maxOpenPositions: 10,
  maxLeverage: 50
};

export const HUGE_STATS = buildStats({
  roiPct: 12845.67,
  pnlUsd: 128456789.12,
  volumeUsd: 48.2e9,
  feesUsd: 21690432.18,
  fundingUsd: -1284567.89,
  tradeCount: 128400,
  winRatePct: 100,
  maxDrawdownPct: 99.9,
  modelCostUsd: 0.00004,
  unpricedDecisionCount: 12840
});

export const HUGE_EQUITY = {
  equityUsd: 128461789.12,
  pnlUsd: 128456789.12,
  roiPct: 12845.67,
  transfersUsd: -25000000,
  points: buildPoints(128456789.12, 400),
  markers: []
};

const buildHugeTrade = (symbol, index) => ({
  id: `trade-${index}`,
  symbol,
  side: 'short',
  size: HUGE_SIZE,
  leverage: 50,
  entryPrice: TINY_PRICE,
  exitPrice: TINY_PRICE * 1.1,
  stopPrice: TINY_PRICE * 1.2,
  takeProfitPrice: TINY_PRICE * 0.5,
  liquidationPrice: TINY_PRICE * 1.5,
  pnlUsd: -1284567.89
});

export const HUGE_EXPOSURE = buildExposure({
  positions: SYMBOLS.map((symbol, index) =>
    buildPosition(
      { notionalUsd: 9999999, unrealizedPnlUsd: -1284567.89 },
      buildHugeTrade(symbol, index)
    )
  ),
  exposureUsd: 99999990,
  dailyLoss: buildDailyLoss({ pnlUsd: -12845678, limitUsd: 14000000 })
});

export const LONG_TRADE_PAGE = buildPage(
  SYMBOLS.map((symbol, index) => buildTrade(buildHugeTrade(symbol, index)))
);

export const buildLongDecision = overrides =>
  buildDecision({
    model: LONG_MODEL,
    modelName: LONG_MODEL_NAME,
    botVersion: 1284,
    inputTokens: 128400,
    latencyMs: 118400,
    costUsd: 0.00004,
    summary: LONG_SUMMARY,
    notes: [LONG_URL],
    action: SYMBOLS.slice(0, 3).map(symbol =>
      buildAction({ action: 'open_short', symbol, reason: SENTENCE.repeat(2) })
    ),
    checks: [0, 1, 2].flatMap(actionIndex =>
      [
        buildCheck('orderSize', 'trimmed', 999999999, 1e8, 1e8),
        buildCheck('exposure', 'passed', 99999990, 99999990, 1e8)
      ].map(check => ({ ...check, actionIndex }))
    ),
    orders: [
      buildOrder({
        symbol: SYMBOLS[0],
        side: 'sell',
        size: HUGE_SIZE,
        filledSize: HUGE_SIZE * 0.75,
        status: 'partiallyFilled',
        fills: [0, 1, 2].map(() =>
          buildFill({ price: TINY_PRICE, size: HUGE_SIZE / 4, feeUsd: 1125.5 })
        )
      })
    ],
    ...overrides
  });

export const LONG_DECISION_PAGE = buildPage(
  Array.from({ length: 50 }, (_, index) => {
    const overrides = { id: `row-${index}`, at: getMinutesAgo(index * 2e5) };
    return index % 2 === 0
      ? buildLongDecision(overrides)
      : buildHold({ ...overrides, holdCount: 128400, summary: LONG_SUMMARY });
  })
);

const buildTinyMarket = symbol => {
  const market = buildMarket(symbol, TINY_PRICE, { change24hPct: 1284.56 });
  const [series] = market.series;
  return {
    ...market,
    series: TIMEFRAMES.map(timeframe => ({ ...series, timeframe }))
  };
};

/** The overrides of `addDetail`. */
export const LONG_DETAIL = {
  contextSnapshot: buildSnapshot({ markets: SYMBOLS.map(buildTinyMarket) }),
  modelOutput: JSON.stringify({ summary: LONG_SUMMARY.repeat(4) })
};
