import { CompareScreen } from '../src/screens/compare/CompareScreen';
import {
  buildComparedBot,
  buildComparison,
  comparisonReply,
  leaderboardReplies
} from '../testing/arenaFixtures';
import { buildListedBot, buildPage } from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { HUGE_STATS, LONG_SETTINGS } from '../testing/longBotFixtures';
import { LONG_NAME, UNBROKEN_NAME } from '../testing/longContent';

export default { title: 'Compare' };

const createCompareStory = (botIds, reply = comparisonReply, options = {}) =>
  createStory(CompareScreen, {
    params: { botIds },
    replies: {
      ...leaderboardReplies,
      'GET /bots': buildPage([buildListedBot({ id: 'Trend Rider' })]),
      'GET /comparison': reply
    },
    ...options
  });

export const FourBots = createCompareStory(
  'Trend Rider,Swing Basket,Night Scalper,Funding Fade'
);

export const TwoBots = createCompareStory('Trend Rider,Swing Basket');

export const Picker = createCompareStory('Trend Rider', comparisonReply, {
  play: pressButton('Add or remove bots')
});

export const Empty = createCompareStory();

export const Loading = createCompareStory('Trend Rider', pendingReply);

export const MissingBot = createCompareStory(
  'Trend Rider',
  errorReply(404, 'This bot is private or no longer exists.')
);

export const Failed = createCompareStory('Trend Rider', serverErrorReply);

export const Offline = createCompareStory(
  'Trend Rider,Swing Basket',
  comparisonReply,
  { isOffline: true }
);

const LONG_BOTS = [
  buildComparedBot(UNBROKEN_NAME, 12845.67, 30, {
    ...LONG_SETTINGS,
    stats: HUGE_STATS,
    transfersUsd: -25000000,
    isTestnet: true
  }),
  buildComparedBot(LONG_NAME, -99.99, 30),
  buildComparedBot('Night Scalper', 0.001, 12),
  buildComparedBot('Funding Fade', 4210.5, 22)
];

export const LongContent = createCompareStory(
  LONG_BOTS.map(({ id }) => id).join(),
  buildComparison(LONG_BOTS)
);
