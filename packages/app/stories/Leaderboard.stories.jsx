import { LeaderboardScreen } from '../src/screens/leaderboard/LeaderboardScreen';
import { buildRow, leaderboardReplies } from '../testing/arenaFixtures';
import { buildPage } from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton
} from '../testing/createStory';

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

export const Models = createLeaderboardStory(null, {
  play: async ({ canvas, userEvent }) =>
    userEvent.click(await canvas.findByRole('tab', { name: 'Models' }))
});

export const SortAndFilter = createLeaderboardStory(null, {
  play: pressButton(/^By ROI/)
});

export const LongContent = createLeaderboardStory(
  buildPage([
    buildRow('Cross-market momentum with a news filter', 1284.5, 2841200, {
      modelName: 'Gemini 3.1 Pro Preview Customtools',
      trades: 12840
    }),
    buildRow('A very patient contrarian on the majors', 412.33, 98410),
    buildRow('Top-up Trader', 44.7, 268, { hasLargeDeposits: true }),
    buildRow('Emptied account', null, 0, { ageDays: 0, trades: 1 })
  ])
);

export const Empty = createLeaderboardStory(buildPage([]));

export const Loading = createLeaderboardStory(pendingReply);

export const Failed = createLeaderboardStory(
  errorReply(500, 'Something went wrong on our side. Try again.')
);

export const Offline = createLeaderboardStory(null, { isOffline: true });
