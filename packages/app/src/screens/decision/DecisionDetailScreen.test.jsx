import { fireEvent, screen } from '@testing-library/react-native';

import { DecisionDetailScreen } from './DecisionDetailScreen';
import {
  addDetail,
  buildDecision,
  buildFailure,
  buildOrder
} from '../../../testing/decisionFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { buildMarket, buildSnapshot } from '../../../testing/snapshotFixtures';

const renderDecision = (decision = addDetail(buildDecision())) =>
  renderScreen(DecisionDetailScreen, {
    params: { decisionId: 'decision-1' },
    replies: { 'GET /decisions/decision-1': decision }
  });

const pressText = async text => fireEvent.press(await screen.findByText(text));

test('a trimmed check shows the requested and the applied value', async () => {
  renderDecision();

  expect(
    await screen.findByLabelText(/^Leverage, 10x trimmed to 5x/)
  ).toBeOnTheScreen();
});

test('the remaining checks appear on request', async () => {
  renderDecision();

  await pressText('3 more checks passed');

  expect(screen.getByText('Direction')).toBeOnTheScreen();
});

test.each([
  ['2027-01-10T09:39:00Z', 'Confirmed, held at the exchange'],
  [null, 'Waiting for the exchange to confirm']
])('a stop with confirmedAt %s reads "%s"', async (confirmedAt, expected) => {
  renderDecision(
    buildDecision({
      orders: [
        buildOrder({ role: 'stop', type: 'stop', price: 95464, confirmedAt })
      ]
    })
  );

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an unknown model price is not shown as free', async () => {
  renderDecision(buildDecision({ costUsd: null }));

  expect(await screen.findByText('Price unknown')).toBeOnTheScreen();
});

test('the snapshot marks stale market data', async () => {
  const contextSnapshot = buildSnapshot({
    markets: [buildMarket('BTC', 97412, { status: 'stale' })]
  });
  renderDecision(addDetail(buildDecision(), { contextSnapshot }));

  await pressText('What the bot saw');

  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});

test('the snapshot includes the exact model input', async () => {
  renderDecision(
    addDetail(buildDecision(), { modelInput: '<b>Input</b> {{name}}' })
  );

  await pressText('What the bot saw');
  await pressText('Exact input');

  expect(screen.getByText('<b>Input</b> {{name}}')).toBeOnTheScreen();
});

test('a failure opens the screen of its next step', async () => {
  const { navigations } = renderDecision(
    buildFailure({ failureReason: 'model_not_found' })
  );

  await pressText('Choose a model');

  expect(navigations).toEqual([
    { name: 'BotEditor', params: { botId: 'bot-1', tab: 'model' } }
  ]);
});

test.each([
  [
    'Version 7',
    { name: 'BotVersions', params: { botId: 'bot-1', version: 7 } }
  ],
  [
    'Replay with my current draft',
    {
      name: 'DryRun',
      params: { botId: 'bot-1', replayDecisionId: 'decision-1' }
    }
  ]
])('"%s" opens its route', async (text, expected) => {
  const { navigations } = renderDecision();

  await pressText(text);

  expect(navigations).toEqual([expected]);
});
