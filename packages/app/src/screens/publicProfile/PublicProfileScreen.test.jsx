import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { CopyBotScreen } from './CopyBotScreen';
import { PublicProfileScreen } from './PublicProfileScreen';
import { PublicVersionsScreen } from './PublicVersionsScreen';
import { buildProfileReplies } from '../../../testing/arenaFixtures';
import { networkErrorReply, renderScreen } from '../../../testing/renderScreen';
import { usePreferences } from '../../store/preferences';

const renderAsVisitor = (Component, params) =>
  renderScreen(Component, {
    isSignedIn: false,
    params: { botId: 'bot-1', ...params },
    replies: buildProfileReplies()
  });

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

test('a timeline entry opens the public decision', async () => {
  const { navigations } = renderAsVisitor(PublicProfileScreen);

  await pressButton(/Opened long BTC/);

  expect(navigations).toMatchObject([
    { name: 'PublicDecision', params: { botId: 'bot-1' } }
  ]);
});

test('a bot with a silent host reads "Paused"', async () => {
  renderScreen(PublicProfileScreen, {
    isSignedIn: false,
    params: { botId: 'bot-1' },
    replies: buildProfileReplies({ isPaused: true })
  });

  expect(await screen.findByText(/^Paused · /)).toBeOnTheScreen();
});

test('the risk warning opens from the profile', async () => {
  renderAsVisitor(PublicProfileScreen);

  await pressButton('Read the risks');

  expect(screen.getByText('AI can be wrong')).toBeOnTheScreen();
});

test('Share hands the link to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  renderAsVisitor(PublicProfileScreen);

  await pressButton('Share this bot');

  expect(share).toHaveBeenCalledWith({
    message: 'https://tickwell.example/arena/bot-1'
  });
});

test('a bot that became private disappears although it is cached', async () => {
  const { api, queryClient } = renderAsVisitor(PublicProfileScreen);
  await screen.findByText('Trend Rider');

  api.onGet('/public/bots/bot-1').reply(404, { reason: 'It is private.' });
  await act(() => queryClient.refetchQueries());

  await screen.findByText('It is private.');
  expect(screen.queryByText('Trend Rider')).toBeNull();
});

test('a visitor’s copy is kept for after the sign-in', async () => {
  renderAsVisitor(PublicProfileScreen);

  await pressButton('Copy settings');

  expect(usePreferences.getState().routeAfterSignIn).toMatchObject({
    name: 'CopyBot',
    params: { botId: 'bot-1' }
  });
});

test('a version’s changes need only public routes', async () => {
  const { api } = renderAsVisitor(PublicVersionsScreen, { version: '2' });

  await screen.findByLabelText(/Leverage.*3x.*5x/);

  expect(api.history.get.map(({ url }) => url)).toEqual([
    '/public/bots/bot-1/versions'
  ]);
});

test('a retried copy repeats its idempotency key and opens the draft', async () => {
  const { api, navigations } = renderScreen(CopyBotScreen, {
    params: { botId: 'bot-1', requestId: 'request-1' },
    replies: { 'POST /bots/bot-1/copy': networkErrorReply }
  });
  await screen.findByText('The settings were not copied');

  api.onPost('/bots/bot-1/copy').reply(201, { id: 'copy-1' });
  await pressButton('Retry');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'BotEditor', params: { botId: 'copy-1' } }
    ])
  );
  expect(
    api.history.post.map(({ headers }) => headers['Idempotency-Key'])
  ).toEqual(['request-1', 'request-1']);
});
