import { TradeScreen } from '../src/screens/trade/TradeScreen';
import { newAccountReplies } from '../testing/accountFixtures';
import {
  buildBotHistory,
  buildBotReplies,
  buildDailyLoss,
  buildListedBot,
  buildOverview,
  buildOverviewHistory,
  buildPage,
  buildSummary
} from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { buildConnection } from '../testing/credentialFixtures';
import { buildHold } from '../testing/decisionFixtures';
import { buildComputer, ON_ANDROID } from '../testing/hostFixtures';
import { buildLongDecision, LONG_MODEL_NAME } from '../testing/longBotFixtures';
import { LONG_NAME, UNBROKEN_NAME } from '../testing/longContent';
import { buildSeries, getMinutesAgo } from '../testing/timeFixtures';

export default { title: 'Trade' };

const BOTS = [
  buildListedBot(),
  buildListedBot({
    id: 'bot-2',
    name: 'Funding Fade',
    modelName: 'DeepSeek Chat'
  }),
  buildListedBot({
    id: 'bot-3',
    name: 'News Breakout',
    modelName: 'GPT-5 Mini',
    state: 'haltedByLimit'
  })
];
const SUMMARIES = [
  buildSummary(),
  buildSummary({
    botId: 'bot-2',
    todayPnlUsd: 12.75,
    openPositionCount: 0,
    lastDecision: buildHold({ at: getMinutesAgo(0.7) })
  }),
  buildSummary({
    botId: 'bot-3',
    todayPnlUsd: -50.4,
    openPositionCount: 0,
    dailyLoss: buildDailyLoss({ isReached: true })
  })
];

const createTradeStory = (replies, options) =>
  createStory(TradeScreen, {
    tab: 'Trade',
    preferences: { isNotificationStepSkipped: true },
    replies: buildBotReplies(
      {},
      {
        'GET /bots': buildPage(BOTS),
        'GET /overview': buildOverview(SUMMARIES),
        'GET /overview/history': buildOverviewHistory([
          buildBotHistory('bot-1'),
          buildBotHistory('bot-2'),
          buildBotHistory('bot-3', buildSeries(100, 0, 24))
        ]),
        ...replies
      }
    ),
    ...options
  });

export const Default = createTradeStory();

export const OnComputer = createTradeStory(
  { 'GET /devices': buildPage([buildComputer()]) },
  { hostStatus: { ...ON_ANDROID, kind: 'computer', deviceId: 'computer' } }
);

export const NeedsAttention = createTradeStory({
  'GET /exchange-connection': buildConnection({ validDays: 5 }),
  'GET /bots': buildPage([
    buildListedBot({
      name: LONG_NAME,
      modelName: LONG_MODEL_NAME,
      state: 'error',
      stateReason: 'Your OpenRouter account has no credit left.'
    }),
    buildListedBot({ id: 'bot-2', name: 'Funding Fade', state: 'stopped' }),
    buildListedBot({
      id: 'bot-4',
      name: 'Quiet Momentum',
      model: null,
      modelName: null,
      state: 'draft'
    })
  ])
});

export const Empty = createTradeStory({
  ...newAccountReplies,
  'GET /bots': buildPage([]),
  'GET /overview': { ...buildOverview([]), accountEquityUsd: null }
});

export const Loading = createTradeStory({
  'GET /bots': pendingReply,
  'GET /overview': pendingReply
});

export const Failed = createTradeStory({
  'GET /bots': serverErrorReply
});

export const Offline = createTradeStory({}, { isOffline: true });

export const StopConfirmation = createTradeStory(
  {},
  { play: pressButton('Stop Trend Rider') }
);

export const StartRefused = createTradeStory(
  {
    'GET /bots': buildPage([buildListedBot({ state: 'stopped' })]),
    'POST /bots/bot-1/start': errorReply(
      409,
      'Connect and verify your exchange account',
      { code: 'exchange_not_connected' }
    )
  },
  { play: pressButton('Start Trend Rider') }
);

export const LongContent = createTradeStory({
  'GET /bots': buildPage(
    Array.from({ length: 50 }, (_, index) =>
      buildListedBot({
        id: `bot-${index + 1}`,
        name: index % 2 === 0 ? UNBROKEN_NAME : LONG_NAME,
        modelName: LONG_MODEL_NAME
      })
    )
  ),
  'GET /overview': {
    ...buildOverview([
      buildSummary({
        todayPnlUsd: -12845678.75,
        openPositionCount: 10,
        lastDecision: buildLongDecision()
      }),
      ...SUMMARIES.slice(1)
    ]),
    accountEquityUsd: 128461789.12,
    todayPnlUsd: -12845716.4
  }
});
