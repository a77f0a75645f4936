import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CompareScreen } from './CompareScreen';
import { buildDifferenceRows, parseBotIds } from './comparisonRows';
import {
  buildProfile,
  comparisonReply,
  leaderboardReplies
} from '../../../testing/arenaFixtures';
import { errorReply, renderScreen } from '../../../testing/renderScreen';

const renderComparison = (botIds, reply = comparisonReply) =>
  renderScreen(CompareScreen, {
    isSignedIn: false,
    params: { botIds },
    replies: { ...leaderboardReplies, 'GET /public/comparison': reply }
  });

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

test('only the settings that differ are listed', () => {
  const bots = [buildProfile(), buildProfile({ maxLeverage: 3 })];

  expect(buildDifferenceRows(bots)).toEqual([
    { label: 'Leverage', cells: [{ value: '5x' }, { value: '3x' }] }
  ]);
});

test('an address yields at most four distinct bots', () => {
  expect(parseBotIds('a,a,,b,c,d,e')).toEqual(['a', 'b', 'c', 'd']);
});

test('a fifth bot cannot be chosen', async () => {
  renderComparison('Trend Rider,Swing Basket,Night Scalper,Funding Fade');

  await pressButton('Add or remove bots');

  expect(
    await screen.findByRole('checkbox', { name: /Quiet Momentum/ })
  ).toBeDisabled();
});

test('a removed bot leaves the comparison', async () => {
  renderComparison('Trend Rider,Swing Basket');

  await pressButton('Remove Swing Basket');

  await waitFor(() =>
    expect(screen.queryAllByText('Swing Basket').length).toBe(0)
  );
});

test('a comparison with a missing bot can start over', async () => {
  renderComparison('gone', errorReply(404, 'This bot is private.'));

  await pressButton('Start over');

  expect(screen.getByText('Put bots side by side')).toBeOnTheScreen();
});
