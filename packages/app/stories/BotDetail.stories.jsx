import { expect, waitFor } from 'storybook/test';

import { BotDetailScreen } from '../src/screens/botDetail/BotDetailScreen';
import {
  buildBotReplies,
  buildDailyLoss,
  buildExposure,
  buildListedBot,
  buildPage,
  buildPosition,
  buildStats
} from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { buildHold } from '../testing/decisionFixtures';
import {
  HUGE_EQUITY,
  HUGE_EXPOSURE,
  HUGE_STATS,
  LONG_DECISION_PAGE,
  LONG_SETTINGS,
  LONG_TRADE_PAGE
} from '../testing/longBotFixtures';
import { LONG_NAME } from '../testing/longContent';
import { getMinutesAgo } from '../testing/timeFixtures';

export default { title: 'Bot detail' };

const createBotStory = (bot, replies, options) =>
  createStory(BotDetailScreen, {
    params: { botId: 'bot-1' },
    preferences: { isNotificationStepSkipped: true },
    replies: buildBotReplies(bot, replies),
    ...options
  });

const openHistoryTab =
  name =>
  async ({ canvas, userEvent }) => {
    const tab = await canvas.findByRole('tab', { name });
    await userEvent.click(tab);
    await waitFor(() => expect(canvas.queryByLabelText('Loading')).toBeNull());
    tab.scrollIntoView();
  };

export const Running = createBotStory();

export const Halted = createBotStory(
  { state: 'haltedByLimit' },
  {
    'GET /bots/bot-1/positions': buildExposure({
      positions: [],
      exposureUsd: 0,
      dailyLoss: buildDailyLoss({ pnlUsd: -281, isReached: true })
    })
  }
);

export const StoppedByErrors = createBotStory(
  {
    name: LONG_NAME,
    state: 'error',
    stateReason: 'Your Anthropic account has no credit left.'
  },
  {
    'GET /bots/bot-1/positions': buildExposure({
      positions: [
        buildPosition({ isStopConfirmed: false }),
        buildPosition(
          { restingSize: 4.2, isStopConfirmed: false, notionalUsd: 790 },
          {
            id: 'trade-4',
            symbol: 'SOL',
            side: 'short',
            status: 'pending',
            stopPrice: 191.9,
            liquidationPrice: null
          }
        )
      ]
    }),
    'GET /bots/bot-1/ledgers': buildPage([
      {
        id: 'ledger-1',
        address: '0x7a3fc91e',
        startedAt: getMinutesAgo(90000),
        closedAt: getMinutesAgo(45000)
      }
    ])
  }
);

export const Empty = createBotStory(
  {
    state: 'draft',
    model: null,
    modelName: null,
    isPublic: false,
    copiedFromName: 'Quiet Momentum'
  },
  {
    'GET /bots/bot-1/stats': buildStats({ startedAt: null }),
    'GET /bots/bot-1/positions': buildExposure({
      positions: [],
      exposureUsd: 0,
      dailyLoss: null
    }),
    'GET /bots/bot-1/decisions': buildPage([])
  }
);

export const ExpandedHolds = createBotStory(
  {},
  {
    'GET /bots/bot-1/decisions': ({ params }) => [
      200,
      params.since
        ? buildPage(
            [7, 12, 17].map(age =>
              buildHold({ id: `hold-${age}`, at: getMinutesAgo(age) })
            ),
            'cursor'
          )
        : buildPage([buildHold({ holdCount: 11 })])
    ]
  },
  { play: pressButton(/Held · 11 times/) }
);

export const ClosedTrades = createBotStory(
  {},
  {},
  { play: openHistoryTab('Closed trades') }
);

export const Menu = createBotStory(
  {},
  {},
  { play: pressButton('More actions') }
);

// The list omits the bot, because its copy would stand in for the reply.
const createUnavailableStory = reply =>
  createBotStory(
    {},
    {
      'GET /bots': buildPage([
        buildListedBot({ id: 'bot-2', name: 'Funding Fade' })
      ]),
      'GET /bots/bot-1': reply
    }
  );

export const Loading = createUnavailableStory(pendingReply);
export const Failed = createUnavailableStory(serverErrorReply);
export const NotFound = createUnavailableStory(
  errorReply(404, 'This bot does not exist.')
);

export const Offline = createBotStory({}, {}, { isOffline: true });

const createSectionsStory = reply =>
  createBotStory(
    {},
    {
      'GET /bots/bot-1/equity': reply,
      'GET /bots/bot-1/stats': reply,
      'GET /bots/bot-1/positions': reply,
      'GET /bots/bot-1/decisions': reply
    }
  );

export const LoadingSections = createSectionsStory(pendingReply);
export const FailedSections = createSectionsStory(serverErrorReply);

const createLongStory = options =>
  createBotStory(
    { ...LONG_SETTINGS, copiedFromName: LONG_NAME },
    {
      'GET /bots/bot-1/equity': HUGE_EQUITY,
      'GET /bots/bot-1/stats': HUGE_STATS,
      'GET /bots/bot-1/positions': HUGE_EXPOSURE,
      'GET /bots/bot-1/decisions': LONG_DECISION_PAGE,
      'GET /bots/bot-1/trades': LONG_TRADE_PAGE
    },
    options
  );

export const LongContent = createLongStory();
export const LongContentDecisions = createLongStory({
  play: openHistoryTab('Decisions')
});
export const LongContentTrades = createLongStory({
  play: openHistoryTab('Closed trades')
});
