import { fireEvent, screen } from '@testing-library/react-native';

import { useDeleteBot } from './useDeleteBot';
import { openTrades } from '../../../testing/notificationFixtures';
import { chooseMenuOption, renderScreen } from '../../../testing/renderScreen';
import { Button } from '../../components';

const BOT = { id: 'bot-1', name: 'Trend Rider', state: 'stopped' };

const DeleteButton = () => (
  <Button label="Delete" onPress={useDeleteBot(BOT)} />
);

const requestDeletion = tradeBotId => {
  const harness = renderScreen(DeleteButton, {
    replies: {
      'GET /open-trades': { items: [{ ...openTrades[0], botId: tradeBotId }] },
      'POST /bots/bot-1/stop': BOT,
      'DELETE /bots/bot-1': {}
    }
  });
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return harness;
};

test('a position that could not be closed prevents the deletion', async () => {
  const { api } = requestDeletion('bot-1');

  await chooseMenuOption('Close and delete');

  await screen.findByText(/nothing was deleted/);
  expect(api.history.delete).toEqual([]);
});

test("another bot's position is not closed", async () => {
  const { api } = requestDeletion('bot-2');

  await chooseMenuOption('Delete bot');

  await screen.findByText('Trend Rider was deleted.');
  expect(api.history.post).toEqual([]);
});
