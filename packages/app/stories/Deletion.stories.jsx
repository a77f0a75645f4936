import { screen } from 'storybook/test';

import { DeleteAccountScreen } from '../src/screens/settings/deletion/DeleteAccountScreen';
import { DeletedBotScreen } from '../src/screens/settings/deletion/DeletedBotScreen';
import { DeletedBotsScreen } from '../src/screens/settings/deletion/DeletedBotsScreen';
import { buildBotReplies } from '../testing/botDetailFixtures';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { LONG_NAME, UNBROKEN_NAME } from '../testing/longContent';
import { deletedBots, openTrades } from '../testing/notificationFixtures';

export default { title: 'Deletion' };

const NOTE =
  'A long position of 0.0103 BTC is still open. Its stop stays at the exchange.';

const createAccountStory = (reply, options) =>
  createStory(DeleteAccountScreen, {
    replies: { 'GET /open-trades': reply, 'DELETE /me': { notes: [NOTE] } },
    ...options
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
  { play: pressButton('Delete account') }
);
export const AccountDeleted = createAccountStory(
  { items: openTrades },
  {
    play: async context => {
      await pressButton('Delete account')(context);
      await context.userEvent.click(
        await screen.findByText('Delete and leave them open')
      );
    }
  }
);

export const Bots = createListStory({ items: deletedBots });
export const BotsEmpty = createListStory({ items: [] });
export const BotsLoading = createListStory(pendingReply);
export const BotHistory = createBotStory('bot-1');
export const BotErased = createBotStory('bot-3');

export const AccountFailed = createAccountStory(serverErrorReply);
export const BotsFailed = createListStory(serverErrorReply);
export const BotsOffline = createListStory(
  { items: deletedBots },
  { isOffline: true }
);
export const BotsLongContent = createListStory({
  items: Array.from({ length: 30 }, (_, index) => ({
    ...deletedBots[0],
    id: `bot-${index}`,
    name: index % 2 ? LONG_NAME : UNBROKEN_NAME
  }))
});
export const AccountOffline = createAccountStory(
  { items: openTrades },
  { isOffline: true }
);
export const AccountLongContent = createAccountStory({
  items: Array.from({ length: 10 }, (_, index) => ({
    ...openTrades[0],
    id: `trade-${index}`,
    symbol: 'kPEPE',
    size: 987654321,
    entryPrice: 0.000012,
    stopPrice: 0.000011,
    unrealizedPnlUsd: -1234567.89
  }))
});
