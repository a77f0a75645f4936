import {
  buildBotReplies,
  buildPage,
  buildPosition,
  buildStats
} from './botDetailFixtures';
import { addDetail, buildDecision } from './decisionFixtures';
import { buildSavedBot } from './editorFixtures';
import { buildSeries, getMinutesAgo } from './timeFixtures';

export const buildRow = (botName, roiPct, pnlUsd, overrides) => ({
  botId: botName.toLowerCase().replace(/\W/g, '-'),
  botName,
  model: 'deepseek-chat',
  modelName: 'DeepSeek Chat',
  roiPct,
  pnlUsd,
  volumeUsd: Math.abs(pnlUsd) * 95,
  trades: 142,
  ageDays: 61,
  hasLargeDeposits: false,
  sparkline: buildSeries(0, pnlUsd, 48),
  ...overrides
});

export const ROWS = [
  buildRow('Quiet Momentum', 38.42, 3842),
  buildRow('Swing Basket', 21.07, 1054, { modelName: 'Qwen Max' }),
  buildRow('Trend Rider', 12.84, 642, { modelName: 'Claude Sonnet' }),
  buildRow('Mean Reverter', 4.19, 84, { modelName: 'Gemini Flash' }),
  buildRow('Funding Fade', 1.02, 31),
  buildRow('News Breakout', -6.75, -68, { modelName: 'GPT mini' }),
  buildRow('Night Scalper', -18.3, -915, { modelName: 'Grok' })
];

export const buildModelRow = (modelName, medianRoiPct, botCount) => ({
  model: modelName.toLowerCase().replace(' ', '-'),
  modelName,
  medianRoiPct,
  botCount,
  profitableBotCount: Math.floor(botCount * (medianRoiPct > 0 ? 0.7 : 0.3))
});

export const leaderboardReplies = {
  'GET /leaderboard': buildPage(ROWS),
  'GET /leaderboard/models': buildPage([
    buildModelRow('DeepSeek Chat', 8.12, 14),
    buildModelRow('Claude Sonnet', 3.4, 31),
    buildModelRow('Gemini Flash', -0.85, 9),
    buildModelRow('Grok', -18.3, 1)
  ])
};

export const buildProfile = overrides => {
  const { providerKeyId, isPublic, ...settings } = buildSavedBot();
  return {
    ...settings,
    modelName: 'Claude Sonnet',
    state: 'running',
    version: 2,
    isTestnet: false,
    shareUrl: 'https://tickwell.example/arena/bot-1',
    stats: buildStats(),
    positions: [buildPosition()],
    ...overrides
  };
};

/** Answers every request of the public screens for the one bot `bot-1`. */
export const buildProfileReplies = overrides => {
  const ownerReplies = buildBotReplies();
  return {
    'GET /public/bots/bot-1': buildProfile(overrides),
    'GET /public/bots/bot-1/equity': ownerReplies['GET /bots/bot-1/equity'],
    'GET /public/bots/bot-1/trades': ownerReplies['GET /bots/bot-1/trades'],
    'GET /public/bots/bot-1/decisions':
      ownerReplies['GET /bots/bot-1/decisions'],
    'GET /public/bots/bot-1/decisions/decision-1': addDetail(buildDecision()),
    'GET /public/bots/bot-1/versions': buildPage([
      buildProfile(),
      buildProfile({
        version: 1,
        maxLeverage: 3,
        prompt: 'Trade with the daily trend only. When in doubt, hold.',
        createdAt: getMinutesAgo(9000)
      })
    ])
  };
};

const buildRoiPoints = (roiPct, dayCount) =>
  buildSeries(0, roiPct, dayCount * 3 + 1).map((value, index) => ({
    at: getMinutesAgo((dayCount - index / 3) * 1440),
    roiPct: value
  }));

export const buildComparedBot = (name, roiPct, dayCount, overrides) =>
  buildProfile({
    id: name,
    name,
    roiPct,
    pnlUsd: roiPct * 50,
    transfersUsd: 0,
    stats: buildStats({ roiPct, pnlUsd: roiPct * 50 }),
    points: buildRoiPoints(roiPct, dayCount),
    ...overrides
  });

const COMPARED_BOTS = [
  buildComparedBot('Trend Rider', 12.84, 30),
  buildComparedBot('Swing Basket', 21.07, 30, { maxLeverage: 3 }),
  buildComparedBot('Night Scalper', -18.3, 12, {
    model: 'grok-4.7',
    modelName: 'Grok 4.7',
    symbols: ['SOL', 'DOGE', 'HYPE'],
    prompt: 'Scalp short bursts of momentum while Asia trades.'
  }),
  buildComparedBot('Funding Fade', 1.02, 22, { transfersUsd: 2400 })
];

export const buildComparison = bots => ({
  bots,
  benchmark: { symbol: 'BTC', roiPct: 5.6, points: buildRoiPoints(5.6, 30) }
});

/** A reply that compares the requested ones of COMPARED_BOTS, whose ids are their names. */
export const comparisonReply = ({ params }) => [
  200,
  buildComparison(COMPARED_BOTS.filter(({ id }) => params.botIds.includes(id)))
];
