import { ExchangeConnectionScreen } from '../src/screens/exchange/ExchangeConnectionScreen';
import { ReplaceApiWalletScreen } from '../src/screens/exchange/ReplaceApiWalletScreen';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import {
  ACCOUNT_ADDRESS,
  API_WALLET_KEY,
  buildConnection,
  buildFailedConnection,
  RECOVERY_PHRASE
} from '../testing/credentialFixtures';

export default { title: 'Exchange connection' };

const BOTS = {
  items: [
    { name: 'Trend Rider', state: 'running' },
    { name: 'Night Scalper', state: 'running' }
  ]
};

const submitKey = key => async context => {
  const { canvas, userEvent } = context;
  await userEvent.click(await canvas.findByLabelText('Account address'));
  await userEvent.paste(ACCOUNT_ADDRESS);
  await userEvent.click(canvas.getByLabelText('API wallet private key'));
  await userEvent.paste(key);
  await pressButton('Verify')(context);
};

const createSubmitStory = reply =>
  createStory(ExchangeConnectionScreen, {
    replies: { 'PUT /exchange-connection': reply },
    play: submitKey(API_WALLET_KEY)
  });

const createConnectionStory = (reply, options) =>
  createStory(ExchangeConnectionScreen, {
    replies: { 'GET /exchange-connection': reply, 'GET /bots': BOTS },
    ...options
  });

export const Empty = createStory(ExchangeConnectionScreen, {
  params: { step: 1 }
});
export const Guide = createStory(ExchangeConnectionScreen, {
  play: pressButton(/How do I/)
});
export const RecoveryPhrase = createStory(ExchangeConnectionScreen, {
  play: submitKey(RECOVERY_PHRASE)
});
export const Verifying = createSubmitStory(pendingReply);
export const NotAuthorized = createSubmitStory(
  buildFailedConnection('authorization', { isSaved: false })
);
export const ExchangeDown = createSubmitStory(
  errorReply(
    503,
    'The exchange is not answering, so nothing was checked or changed. Try again in a minute.'
  )
);
export const Connected = createConnectionStory(buildConnection());
export const FundsInSpot = createConnectionStory(
  buildFailedConnection('collateral', { equityUsd: 0 })
);
export const Expiring = createConnectionStory(
  buildConnection({ validDays: 6 })
);
export const Expired = createConnectionStory(
  buildConnection({ validDays: -2 })
);
export const Disconnect = createConnectionStory(buildConnection(), {
  play: pressButton('Disconnect')
});
export const Replace = createStory(ReplaceApiWalletScreen, {
  replies: { 'GET /exchange-connection': buildConnection() }
});
export const Loading = createConnectionStory(pendingReply);
export const Failed = createConnectionStory(serverErrorReply);
export const Offline = createConnectionStory(buildConnection(), {
  isOffline: true
});
export const LongContent = createConnectionStory(
  buildConnection({
    equityUsd: 987654321.09,
    takerFeeRate: 0.000144,
    makerFeeRate: -0.00003
  })
);
