import moment from 'moment';

import { connectedAccountReplies } from './accountFixtures';
import {
  buildDecision,
  buildFailure,
  buildHold,
  buildRejection,
  buildTakeProfit
} from './decisionFixtures';
import { buildSeries, getMinutesAgo } from './timeFixtures';

const DAY_MIN = 1440;

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

export const buildListedBot = overrides => ({
  id: 'bot-1',
  name: 'Trend Rider',
  model: 'claude-sonnet-4-5',
  modelName: 'Claude Sonnet 4.5',
  state: 'running',
  stateReason: null,
  hostType: 'server',
  nextTickAt: getMinutesAgo(-2.7),
  frequencyMin: 5,
  maxExposureUsd: 5000,
  maxOpenPositions: 2,
  isPublic: true,
  copiedFromName: null,
  ...overrides
});

export const buildDailyLoss = overrides => ({
  pnlUsd: 84.2,
  limitUsd: 278,
  isReached: false,
  resetsAt: moment().add(6, 'hours').toISOString(),
  ...overrides
});

export const buildSummary = overrides => ({
  botId: 'bot-1',
  todayPnlUsd: 84.2,
  dailyLoss: buildDailyLoss(),
  openPositionCount: 1,
  lastDecision: buildDecision(),
  ...overrides
});

export const buildPoints = (pnlUsd, dayCount) =>
  buildSeries(0, pnlUsd, 90).map((value, index) => ({
    at: getMinutesAgo(((89 - index) / 89) * dayCount * DAY_MIN),
    pnlUsd: value,
    equityUsd: 5000 + value
  }));

export const buildOverview = (bots = [buildSummary()]) => ({
  accountEquityUsd: 12486.55,
  todayPnlUsd: 46.55,
  bots
});

export const buildBotHistory = (
  botId,
  sparkline = buildSeries(0, 100, 24)
) => ({ botId, sparkline });

export const buildOverviewHistory = (bots = [buildBotHistory('bot-1')]) => ({
  points: bots.length > 0 ? buildPoints(310, 7) : [],
  bots
});

export const buildTrade = overrides => ({
  id: 'trade-1',
  botId: 'bot-1',
  symbol: 'ETH',
  side: 'long',
  status: 'closed',
  size: 0,
  leverage: 3,
  entryPrice: 3324.9,
  exitPrice: 3412.5,
  stopPrice: 3258.4,
  takeProfitPrice: null,
  liquidationPrice: null,
  pnlUsd: 59.17,
  closeCause: 'takeProfit',
  openingDecisionId: 'opening-1',
  closingDecisionId: 'closing-1',
  openedAt: getMinutesAgo(600),
  closedAt: getMinutesAgo(150),
  ...overrides
});

export const buildPosition = (overrides, tradeOverrides) => ({
  trade: buildTrade({
    id: 'trade-2',
    symbol: 'BTC',
    status: 'open',
    size: 0.02566,
    leverage: 5,
    entryPrice: 97412,
    stopPrice: 95464,
    liquidationPrice: 78916,
    ...tradeOverrides
  }),
  notionalUsd: 2499,
  unrealizedPnlUsd: 7.62,
  restingSize: 0,
  isStopConfirmed: true,
  isClosing: false,
  ...overrides
});

export const buildExposure = overrides => ({
  positions: [buildPosition()],
  exposureUsd: 2499,
  dailyLoss: buildDailyLoss(),
  ...overrides
});

export const buildStats = overrides => ({
  startedAt: getMinutesAgo(30 * DAY_MIN),
  roiPct: 12.84,
  pnlUsd: 642.1,
  volumeUsd: 184200,
  feesUsd: 82.89,
  fundingUsd: -6.4,
  tradeCount: 38,
  winRatePct: 58,
  maxDrawdownPct: 4.1,
  modelCostUsd: 31.07,
  unpricedDecisionCount: 0,
  ...overrides
});

const buildMarker = (dayCount, kind, pnlUsd) => ({
  at: getMinutesAgo(dayCount * DAY_MIN),
  kind,
  pnlUsd,
  version: 7,
  symbol: 'BTC'
});

/** Answers every request of Trade and Bot detail for the one bot `bot-1`. */
export const buildBotReplies = (botOverrides, replies) => {
  const bot = buildListedBot(botOverrides);
  return {
    ...connectedAccountReplies,
    'GET /bots': buildPage([bot]),
    'GET /overview': buildOverview(),
    'GET /overview/history': buildOverviewHistory(),
    'GET /bots/bot-1': bot,
    'GET /bots/bot-1/stats': buildStats(),
    'GET /bots/bot-1/equity': {
      equityUsd: 5642.1,
      pnlUsd: 642.1,
      roiPct: 12.84,
      transfersUsd: 0,
      points: buildPoints(642.1, 30),
      markers: [
        buildMarker(24, 'trade', 80),
        buildMarker(18, 'trade', -42),
        buildMarker(11, 'version'),
        buildMarker(5, 'trade', 120)
      ]
    },
    'GET /bots/bot-1/positions': buildExposure(),
    'GET /bots/bot-1/ledgers': buildPage([]),
    'GET /bots/bot-1/decisions': buildPage([
      buildDecision({ summary: 'Reclaimed the 4h EMA on rising volume.' }),
      buildHold({ holdCount: 11 }),
      buildRejection({ at: getMinutesAgo(62) }),
      buildTakeProfit({ at: getMinutesAgo(150) }),
      buildFailure({ at: getMinutesAgo(1600) })
    ]),
    'GET /bots/bot-1/trades': buildPage([
      buildTrade(),
      buildTrade({
        id: 'trade-3',
        symbol: 'SOL',
        side: 'short',
        entryPrice: 187.42,
        exitPrice: 191.17,
        pnlUsd: -42.3,
        closeCause: 'stop'
      })
    ]),
    'GET /open-trades': buildPage([]),
    ...replies
  };
};
