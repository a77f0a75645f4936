import { screen } from 'storybook/test';

import { DeleteAccountScreen } from '../src/screens/settings/deletion/DeleteAccountScreen';
import { DeletedBotScreen } from '../src/screens/settings/deletion/DeletedBotScreen';
import { DeletedBotsScreen } from '../src/screens/settings/deletion/DeletedBotsScreen';
import { buildBotReplies } from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton
} from '../testing/createStory';
import { deletedBots, openTrades } from '../testing/notificationFixtures';

export default { title: 'Deletion' };

const SERVER_ERROR = errorReply(500, 'Something went wrong on our side.');
const NOTE =
  'A long position of 0.0103 BTC is still open. Its stop stays at the exchange.';

const createAccountStory = (reply, play) =>
  createStory(DeleteAccountScreen, {
    replies: { 'GET /open-trades': reply, 'DELETE /me': { notes: [NOTE] } },
    play
  });

const createListStory = (reply, options) =>
  createStory(DeletedBotsScreen, {
    replies: { 'GET /deleted-bots': reply },
    ...options
  });

const createBotStory = botId =>
  createStory(DeletedBotScreen, {
    params: { botId },
    replies: buildBotReplies(
      {},
      { 'GET /deleted-bots': { items: deletedBots } }
    )
  });

export const Account = createAccountStory({ items: [] });
export const AccountLoading = createAccountStory(pendingReply);
export const AccountWithPositions = createAccountStory({ items: openTrades });
export const AccountConfirmation = createAccountStory(
  { items: openTrades },
  pressButton('Delete account')
);
export const AccountDeleted = createAccountStory(
  { items: openTrades },
  async context => {
    await pressButton('Delete account')(context);
    await context.userEvent.click(
      await screen.findByText('Delete and leave them open')
    );
  }
);

export const Bots = createListStory({ items: deletedBots });
export const BotsEmpty = createListStory({ items: [] });
export const BotsLoading = createListStory(pendingReply);
export const BotHistory = createBotStory('bot-1');
export const BotErased = createBotStory('bot-3');

export const AccountFailed = createAccountStory(SERVER_ERROR);
export const BotsFailed = createListStory(SERVER_ERROR);
export const BotsOffline = createListStory(
  { items: deletedBots },
  { isOffline: true }
);
