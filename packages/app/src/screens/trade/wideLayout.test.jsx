import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TradeScreen } from './TradeScreen';
import { buildBotReplies } from '../../../testing/botDetailFixtures';
import { errorReply } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';

beforeAll(() =>
  Dimensions.set({
    window: { width: 1440, height: 900, scale: 1, fontScale: 1 }
  })
);

test('the first bot opens beside the list', async () => {
  renderScreen(TradeScreen, { replies: buildBotReplies() });

  expect(await screen.findByText('Positions and limits')).toBeOnTheScreen();
});

test('a list that fails to load is requested once', async () => {
  const { api } = renderScreen(TradeScreen, {
    replies: buildBotReplies(
      {},
      { 'GET /bots': errorReply(500, 'Out of order') }
    )
  });

  await screen.findByText('Out of order');

  expect(api.history.get.filter(({ url }) => url === '/bots')).toHaveLength(1);
});
