import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TradeScreen } from './TradeScreen';
import {
  buildBotReplies,
  buildDailyLoss,
  buildListedBot,
  buildOverview,
  buildPage,
  buildSummary
} from '../../../testing/botDetailFixtures';
import { buildConnection } from '../../../testing/credentialFixtures';
import {
  chooseMenuOption,
  errorReply,
  networkErrorReply,
  pendingReply,
  renderScreen
} from '../../../testing/renderScreen';
import { getMinutesAgo } from '../../../testing/timeFixtures';

const START = 'POST /bots/bot-1/start';
const NOT_CONNECTED = errorReply(
  409,
  'Connect and verify your exchange account',
  { code: 'exchange_not_connected' }
);

const renderTrade = (state, replies) =>
  renderScreen(TradeScreen, { replies: buildBotReplies({ state }, replies) });

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

const listPostBodies = api =>
  api.history.post.map(({ data }) => JSON.parse(data));

const renderHaltedBot = async resetsAt => {
  const dailyLoss = buildDailyLoss({ isReached: true, resetsAt });
  renderTrade('haltedByLimit', {
    'GET /overview': buildOverview([buildSummary({ dailyLoss })])
  });
  await screen.findByText('+$84.20');
};

test("a card shows the bot's last decision", async () => {
  renderTrade('running');

  expect(
    await screen.findByText('Opened long BTC · 2 min ago')
  ).toBeOnTheScreen();
});

test("today's figures show while the chart's history loads", async () => {
  renderTrade('running', { 'GET /overview/history': pendingReply });

  expect(await screen.findByText('+$84.20')).toBeOnTheScreen();
});

test('a card opens its bot', async () => {
  const { navigations } = renderTrade('running');

  fireEvent.press(await screen.findByText('Trend Rider'));

  expect(navigations).toEqual([
    { name: 'BotDetail', params: { botId: 'bot-1' } }
  ]);
});

test('the empty state leads to the leaderboard', async () => {
  const { navigations } = renderTrade('running', {
    'GET /bots': buildPage([])
  });
  await screen.findByText('No bots yet');

  await pressButton('Copy a public bot');

  expect(navigations).toEqual([{ name: 'Leaderboard' }]);
});

test('an API wallet near expiry is announced', async () => {
  renderTrade('running', {
    'GET /exchange-connection': buildConnection({ validDays: 5 })
  });

  expect(await screen.findByText(/expires in 5 days/)).toBeOnTheScreen();
});

describe('Start', () => {
  test('acceptance check 2: is blocked without an exchange connection', async () => {
    renderTrade('stopped', { [START]: NOT_CONNECTED });

    await pressButton('Start Trend Rider');

    expect(
      await screen.findByText('Connect and verify your exchange account')
    ).toBeOnTheScreen();
  });

  test('a refusal opens the screen that resolves it', async () => {
    const { navigations } = renderTrade('stopped', { [START]: NOT_CONNECTED });

    await pressButton('Start Trend Rider');
    await chooseMenuOption('Open exchange connection');

    await waitFor(() =>
      expect(navigations).toEqual([{ name: 'ExchangeConnection' }])
    );
  });

  test('shows the bot as running once the server answers', async () => {
    const { api } = renderTrade('stopped', { [START]: buildListedBot() });
    await screen.findByText('Stopped');
    api.onGet('/bots').reply(() => new Promise(() => {}));

    await pressButton('Start Trend Rider');

    expect(await screen.findByText('Running')).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const { api } = renderTrade('stopped', { [START]: pendingReply });
    const button = await screen.findByRole('button', {
      name: 'Start Trend Rider'
    });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(button).toBeBusy());
    expect(api.history.post).toHaveLength(1);
  });

  test('offline, says that the request did not arrive', async () => {
    renderTrade('stopped', { [START]: networkErrorReply });

    await pressButton('Start Trend Rider');

    expect(await screen.findByText(/did not reach Tickwell/)).toBeOnTheScreen();
  });

  test('is disabled until the daily loss limit resets', async () => {
    await renderHaltedBot(getMinutesAgo(-60));

    expect(
      screen.getByRole('button', { name: 'Start Trend Rider' })
    ).toBeDisabled();
  });

  test('is enabled after the reset, even with cached data', async () => {
    await renderHaltedBot(getMinutesAgo(1));

    expect(
      screen.getByRole('button', { name: 'Start Trend Rider' })
    ).toBeEnabled();
  });
});

describe('Stop', () => {
  const replies = {
    'POST /bots/bot-1/stop': buildListedBot({ state: 'stopped' })
  };

  test('says what stays open', async () => {
    renderTrade('running');
    await screen.findByText('+$84.20');

    await pressButton('Stop Trend Rider');

    expect(
      await screen.findByText(/Its open position stays open/)
    ).toBeOnTheScreen();
  });

  test.each([
    ['Stop and keep positions', false],
    ['Stop and close positions', true]
  ])('"%s" sends closePositions %s', async (option, closePositions) => {
    const { api } = renderTrade('running', replies);

    await pressButton('Stop Trend Rider');
    await chooseMenuOption(option);

    await waitFor(() =>
      expect(listPostBodies(api)).toEqual([{ closePositions }])
    );
  });

  test('offers to close positions while the overview is unavailable', async () => {
    renderTrade('running', { 'GET /overview': errorReply(500, 'Failed') });

    await pressButton('Stop Trend Rider');

    expect(
      await screen.findByText('Stop and close positions')
    ).toBeOnTheScreen();
  });

  test('Stop all names the positions that did not close', async () => {
    renderTrade('running', {
      'POST /bots/stop-all': { openTrades: [{ symbol: 'BTC' }] }
    });

    await pressButton('Stop all');
    await chooseMenuOption('Stop all and close everything');

    expect(await screen.findByText(/Still open: BTC/)).toBeOnTheScreen();
  });
});
