import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { QueryState, Screen, Text } from '.';
import {
  errorReply,
  networkErrorReply,
  pendingReply,
  renderScreen
} from '../../testing/renderScreen';
import { api } from '../api/client';

const BotScreen = () => {
  const query = useQuery({ queryKey: ['bot'], queryFn: () => api.get('/bot') });
  return (
    <Screen title="Bot">
      <QueryState query={query}>{bot => <Text>{bot.name}</Text>}</QueryState>
    </Screen>
  );
};

const renderBotScreen = reply =>
  renderScreen(BotScreen, { replies: { 'GET /bot': reply } });

test('shows a skeleton while the request is pending', async () => {
  renderBotScreen(pendingReply);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test("shows the server's reason for a failure", async () => {
  renderBotScreen(errorReply(500, 'The database is down.'));

  expect(await screen.findByText('The database is down.')).toBeOnTheScreen();
});

test('Retry loads the data', async () => {
  const { api } = renderBotScreen(errorReply(500, 'The database is down.'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.onGet('/bot').reply(200, { name: 'Trend Rider' });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Trend Rider')).toBeOnTheScreen();
});

test('shows the network banner when the API is unreachable', async () => {
  renderBotScreen(networkErrorReply);

  expect(await screen.findByText(/Waiting for network/)).toBeOnTheScreen();
});

test('keeps cached data, with its age, when a refetch fails', async () => {
  const { api, queryClient } = renderBotScreen({ name: 'Trend Rider' });
  await screen.findByText('Trend Rider');
  api.onGet('/bot').networkError();

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText('Last updated just now')).toBeOnTheScreen();
  expect(screen.getByText('Trend Rider')).toBeOnTheScreen();
});
