import { LeaderboardScreen } from '../src/screens/leaderboard/LeaderboardScreen';
import {
  buildModelRow,
  buildRow,
  leaderboardReplies
} from '../testing/arenaFixtures';
import { buildPage } from '../testing/botDetailFixtures';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { LONG_MODEL_NAME } from '../testing/longBotFixtures';
import { LONG_NAME, UNBROKEN_NAME } from '../testing/longContent';

export default { title: 'Leaderboard' };

const createLeaderboardStory = (reply, options) =>
  createStory(LeaderboardScreen, {
    tab: 'Leaderboard',
    isSignedIn: false,
    replies: {
      ...leaderboardReplies,
      ...(reply && { 'GET /leaderboard': reply })
    },
    ...options
  });

export const Bots = createLeaderboardStory();

const createModelsStory = reply =>
  createLeaderboardStory(null, {
    replies: {
      'GET /leaderboard': buildPage([]),
      'GET /leaderboard/models': reply
    },
    play: async ({ canvas, userEvent }) =>
      userEvent.click(await canvas.findByRole('tab', { name: 'Models' }))
  });

export const Models = createModelsStory(
  leaderboardReplies['GET /leaderboard/models']
);

export const ModelsLoading = createModelsStory(pendingReply);

export const ModelsLongContent = createModelsStory(
  buildPage([
    buildModelRow(LONG_MODEL_NAME, 12845.67, 12840),
    buildModelRow(UNBROKEN_NAME, -99.99, 1)
  ])
);

export const SortAndFilter = createLeaderboardStory(null, {
  play: pressButton(/^By ROI/)
});

export const LongContent = createLeaderboardStory(
  buildPage([
    buildRow(LONG_NAME, 12845.67, 128456789, {
      modelName: LONG_MODEL_NAME,
      trades: 128400,
      hasLargeDeposits: true
    }),
    buildRow(UNBROKEN_NAME, 10412.33, 98410, {
      modelName: LONG_MODEL_NAME,
      trades: 128400,
      ageDays: 1284
    }),
    buildRow('Top-up Trader', 44.7, 268, { hasLargeDeposits: true }),
    buildRow('Emptied account', null, 0, { ageDays: 0, trades: 1 }),
    ...Array.from({ length: 46 }, (_, index) =>
      buildRow(`Grid ${index + 1}`, -0.001 - index, -0.001 - index * 50)
    )
  ])
);

export const Empty = createLeaderboardStory(buildPage([]));

export const Loading = createLeaderboardStory(pendingReply);

export const Failed = createLeaderboardStory(serverErrorReply);

export const Offline = createLeaderboardStory(null, { isOffline: true });
