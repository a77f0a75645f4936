import { screen } from '@testing-library/react-native';

import { buildBotReplies } from '../../../../testing/botDetailFixtures';
import { addDetail, buildDecision } from '../../../../testing/decisionFixtures';
import { deletedBots } from '../../../../testing/notificationFixtures';
import { errorReply, renderScreen } from '../../../../testing/renderScreen';
import { BotDetailScreen } from '../../botDetail/BotDetailScreen';
import { DecisionDetailScreen } from '../../decision/DecisionDetailScreen';

const replies = buildBotReplies(
  {},
  {
    'GET /bots/bot-1': errorReply(404, 'This bot does not exist.'),
    'GET /decisions/decision-1': addDetail(buildDecision()),
    'GET /deleted-bots': { items: deletedBots }
  }
);

test('a link to a deleted bot shows its history', async () => {
  renderScreen(BotDetailScreen, { params: { botId: 'bot-1' }, replies });

  expect(await screen.findByText(/Only you can see/)).toBeOnTheScreen();
});

test("a deleted bot's decision offers no replay", async () => {
  renderScreen(DecisionDetailScreen, {
    params: { decisionId: 'decision-1' },
    replies
  });

  await screen.findByText('Opened long BTC');

  expect(screen.queryByRole('button', { name: /Replay/ })).toBeNull();
});
