import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BotDetailScreen } from './BotDetailScreen';
import {
  buildBotReplies,
  buildExposure,
  buildPage,
  buildPosition,
  buildStats
} from '../../../testing/botDetailFixtures';
import { buildFailure } from '../../../testing/decisionFixtures';
import {
  chooseMenuOption,
  networkErrorReply,
  renderScreen
} from '../../../testing/renderScreen';
import { getMinutesAgo } from '../../../testing/timeFixtures';

const renderBot = (bot, replies) =>
  renderScreen(BotDetailScreen, {
    params: { botId: 'bot-1' },
    replies: buildBotReplies(bot, replies)
  });

const pressText = async text => fireEvent.press(await screen.findByText(text));

const chooseBotAction = async name => {
  fireEvent.press(await screen.findByLabelText('More actions'));
  await chooseMenuOption(name);
};

test('a running bot counts down to its next decision', async () => {
  renderBot({ nextTickAt: getMinutesAgo(-2.9) });

  expect(await screen.findByText(/Next decision in 2:\d\d/)).toBeOnTheScreen();
});

test('choosing a period loads its chart', async () => {
  const { api } = renderBot();

  await pressText('7d');

  await waitFor(() =>
    expect(api.history.get.map(({ params }) => params?.period)).toContain('7d')
  );
});

test('choosing an earlier ledger loads its stats', async () => {
  renderBot(
    {},
    {
      'GET /bots/bot-1/ledgers': buildPage([
        {
          id: 'ledger-1',
          address: '0xc91e',
          startedAt: getMinutesAgo(9000),
          closedAt: getMinutesAgo(4000)
        }
      ]),
      'GET /bots/bot-1/stats': ({ params }) => [
        200,
        buildStats({ feesUsd: params.ledgerId === 'ledger-1' ? 7.77 : 1 })
      ]
    }
  );

  await pressText('Current account');
  await chooseMenuOption(/c91e/);

  expect(await screen.findByText('$7.77')).toBeOnTheScreen();
});

test('a position without a confirmed stop has a warning', async () => {
  renderBot(
    {},
    {
      'GET /bots/bot-1/positions': buildExposure({
        positions: [buildPosition({ isStopConfirmed: false })]
      })
    }
  );

  expect(
    await screen.findByText(/has not confirmed this stop/)
  ).toBeOnTheScreen();
});

test.each([
  [[], /BTC is closed/],
  [[{ symbol: 'BTC' }], /BTC is not fully closed/]
])(
  'Close with the remaining trades %j reports %s',
  async (openTrades, expected) => {
    renderBot({}, { 'POST /bots/bot-1/positions/BTC/close': { openTrades } });

    await pressText('Close');
    await chooseMenuOption('Close position');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  }
);

test('the error banner opens the last failure', async () => {
  const { navigations } = renderBot(
    { state: 'error' },
    { 'GET /bots/bot-1/decisions': buildPage([buildFailure()]) }
  );

  await pressText('See why');

  expect(navigations).toEqual([
    { name: 'DecisionDetail', params: { decisionId: 'failure-1' } }
  ]);
});

test('a running bot cannot be deleted', async () => {
  renderBot();

  await chooseBotAction('Delete');

  expect(
    await screen.findByText('Stop this bot before you delete it.')
  ).toBeOnTheScreen();
});

test('a confirmed Delete returns to Trade', async () => {
  const { navigations } = renderBot(
    { state: 'stopped' },
    { 'DELETE /bots/bot-1': {} }
  );

  await chooseBotAction('Delete');
  await chooseMenuOption('Delete bot');

  await waitFor(() => expect(navigations).toEqual([{ name: 'Trade' }]));
});

test('a retried Duplicate repeats its idempotency key', async () => {
  const { api } = renderBot({}, { 'POST /bots/bot-1/copy': networkErrorReply });
  await chooseBotAction('Duplicate');
  await screen.findByText(/did not reach Tickwell/);

  await chooseBotAction('Duplicate');

  await waitFor(() => expect(api.history.post).toHaveLength(2));
  const [firstKey, secondKey] = api.history.post.map(
    ({ headers }) => headers['Idempotency-Key']
  );
  expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
});
