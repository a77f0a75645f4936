import moment from 'moment';

import { DEFAULT_SETTINGS } from '../src/screens/editor/form/fields';

export const TREND_PROMPT = [
  'Trade with the 4h trend only.',
  'Go long when price closes above the EMA 50 and the 15m RSI crosses back over 45. Skip the trade if the ATR is shrinking.',
  'Close when MACD turns down on the 4h chart. Stay flat for an hour before major economic releases.',
  'When in doubt, hold.'
].join('\n\n');

export const buildSavedBot = overrides => ({
  ...DEFAULT_SETTINGS,
  id: 'bot-1',
  version: 7,
  state: 'stopped',
  createdAt: moment().subtract(2, 'hours').toISOString(),
  name: 'Trend Rider',
  prompt: TREND_PROMPT,
  symbols: ['BTC', 'ETH'],
  indicators: ['ema', 'rsi', 'atr'],
  useNews: true,
  useCalendar: true,
  frequencyMin: 5,
  sizingValue: 2500,
  maxLeverage: 5,
  takeProfitPct: 5,
  maxExposureUsd: 5000,
  maxOpenPositions: 2,
  maxDailyLossPct: 5,
  providerKeyId: 'key-1',
  model: 'anthropic/claude-sonnet',
  ...overrides
});

export const MARKETS = [
  ['BTC', 97709, 1.84, 2.9e9, 40],
  ['ETH', 3398.2, -0.42, 1.4e9, 25],
  ['SOL', 187.31, 3.12, 4.6e8, 20],
  ['HYPE', 24.118, -2.75, 2.2e8, 10],
  ['XRP', 2.3412, 0.58, 9.1e7, 20],
  ['DOGE', 0.33817, -1.06, 5.4e7, 10],
  ['kPEPE', 0.017842, 12.4, 3.8e7, 10],
  ['NEAR', 5.0731, null, 8.2e6, 10]
].map(([symbol, markPrice, change24hPct, volume24hUsd, maxLeverage]) => ({
  symbol,
  markPrice,
  change24hPct,
  volume24hUsd,
  maxLeverage,
  sizeDecimals: 4
}));

const PREVIEW = {
  modelInput: `You manage a perpetual futures account.\n\nOWNER'S STRATEGY\n${TREND_PROMPT}\n\nBTC 15m candles, oldest to newest\n97310,97455,97288,97402,118\n97402,97731,97390,97709,164`,
  estimatedInputTokens: 2060,
  estimatedOutputTokens: 200,
  estimatedCostUsd: 0.009,
  estimatedDailyCostUsd: 2.59,
  exampleBalanceUsd: null
};

let userCount = 0;

/**
 * The replies that the editor needs. `draft` is the server's draft: uploads replace its values, and
 * a test can change it. Each call has its own user unless `userId` is given, and so its own local draft.
 */
export const createEditorServer = ({
  bot = null,
  values = {},
  outdatedFields = [],
  userId
} = {}) => {
  const draft = {
    bot,
    values,
    outdatedFields,
    revision: 1,
    createdBotId: null,
    conflicts: []
  };
  const path = `/drafts/${bot?.id ?? 'new'}`;
  const replies = {
    'GET /me': { id: userId ?? `user-${Date.now()}-${++userCount}` },
    'GET /markets': { items: MARKETS },
    'GET /bots': { items: bot ? [bot] : [] },
    'POST /bots/preview': PREVIEW,
    ...(bot && { [`GET /bots/${bot.id}`]: bot }),
    [`GET ${path}`]: () => [200, draft],
    [`PATCH ${path}`]: ({ data }) => {
      Object.assign(draft, {
        values: JSON.parse(data).values,
        outdatedFields: [],
        revision: draft.revision + 1
      });
      return [200, draft];
    }
  };
  return { draft, replies, params: bot ? { botId: bot.id } : undefined };
};

/** Versions 3, 2 and 1 of one bot, with the replies of the version history. */
export const createVersionServer = () => {
  const firstPrompt = TREND_PROMPT.replace('over 45', 'over 30').replace(
    ' Skip the trade if the ATR is shrinking.',
    ''
  );
  const versions = [
    { version: 3 },
    { version: 2, prompt: firstPrompt, maxLeverage: 10, symbols: ['BTC'] },
    {
      version: 1,
      prompt: firstPrompt,
      maxLeverage: 10,
      symbols: ['BTC'],
      useNews: false,
      isPublic: true
    }
  ].map((changes, index) =>
    buildSavedBot({
      ...changes,
      createdAt: moment()
        .subtract(index * 4, 'days')
        .toISOString()
    })
  );
  const server = createEditorServer({ bot: versions[0] });
  Object.assign(server.replies, {
    'GET /bots/bot-1/versions': { items: versions, nextCursor: null },
    ...Object.fromEntries(
      versions.map(item => [`GET /bots/bot-1/versions/${item.version}`, item])
    ),
    'GET /bots/bot-1/version-results': {
      items: [
        {
          version: 3,
          decisionCount: 1152,
          tradeCount: 14,
          pnlUsd: 642.1,
          modelCostUsd: 10.37
        },
        {
          version: 2,
          decisionCount: 864,
          tradeCount: 21,
          pnlUsd: -118.45,
          modelCostUsd: 7.78
        },
        {
          version: 1,
          decisionCount: 1,
          tradeCount: 0,
          pnlUsd: 0,
          modelCostUsd: 0.01
        }
      ]
    }
  });
  return server;
};
