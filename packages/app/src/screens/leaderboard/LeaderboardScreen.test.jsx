import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { LeaderboardScreen } from './LeaderboardScreen';
import { pressAndroidBack, testOnAndroid } from '../../../testing/androidBack';
import {
  buildRow,
  leaderboardReplies,
  ROWS
} from '../../../testing/arenaFixtures';
import { buildPage } from '../../../testing/botDetailFixtures';
import { renderScreen } from '../../../testing/renderScreen';

const renderLeaderboard = (reply = buildPage(ROWS)) =>
  renderScreen(LeaderboardScreen, {
    isSignedIn: false,
    replies: { ...leaderboardReplies, 'GET /leaderboard': reply }
  });

const expectRequest = (api, params) =>
  waitFor(() =>
    expect(
      api.history.get.findLast(({ url }) => url === '/leaderboard').params
    ).toMatchObject(params)
  );

const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a visitor without public bots is offered no own-bot control', async () => {
  renderLeaderboard(buildPage([]));

  await screen.findByText('No public bots yet');

  expect(screen.queryByText('Build the first one')).toBeNull();
});

test('a row opens its profile', async () => {
  const { navigations } = renderLeaderboard();

  await press('button', /Swing Basket/);

  expect(navigations).toEqual([
    { name: 'PublicProfile', params: { botId: 'swing-basket' } }
  ]);
});

test('the sorted measure becomes the headline', async () => {
  const { api } = renderLeaderboard();

  await press('button', /By ROI/);
  await press('radio', /Volume/);

  await expectRequest(api, { sort: 'volume' });
  expect(await screen.findByText('$365K')).toBeOnTheScreen();
});

test('choosing a model lists its bots', async () => {
  const { api } = renderLeaderboard();

  await press('tab', 'Models');
  await press('button', /Claude Sonnet/);

  await expectRequest(api, { model: 'claude-sonnet' });
});

test('a search result is not presented as No. 1', async () => {
  const { api } = renderLeaderboard();
  await press('button', 'Search');

  fireEvent.changeText(screen.getByPlaceholderText(/Search bots/), ' quiet ');
  await expectRequest(api, { search: 'quiet' });

  await screen.findByText('Quiet Momentum');
  expect(screen.queryByText('No. 1')).toBeNull();
});

testOnAndroid('the back button closes the search', async () => {
  renderLeaderboard();
  await screen.findByText('Quiet Momentum');
  await press('button', 'Search');
  expect(screen.getByPlaceholderText(/Search bots/)).toBeOnTheScreen();

  await pressAndroidBack();

  expect(screen.queryByPlaceholderText(/Search bots/)).toBeNull();
});

test('a bot with large deposits is labelled', async () => {
  const labelledRow = buildRow('Top-up', 44, 268, { hasLargeDeposits: true });
  renderLeaderboard(buildPage([ROWS[0], labelledRow]));

  expect(await screen.findByText('Large deposits')).toBeOnTheScreen();
});

test('a bot that is on two pages is listed once', async () => {
  renderLeaderboard(({ params }) => [
    200,
    params.cursor
      ? buildPage(ROWS.slice(2, 4))
      : buildPage(ROWS.slice(0, 3), 'next')
  ]);
  await screen.findByText('Trend Rider');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await screen.findByText('Mean Reverter');
  expect(screen.getAllByText('Trend Rider')).toHaveLength(1);
});
