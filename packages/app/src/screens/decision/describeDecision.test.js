import {
  describePlannedAction,
  describeRealizedPnl,
  formatModelCost,
  getDecisionBadge,
  getDecisionTitle
} from './describeDecision';
import {
  buildAction,
  buildDecision,
  buildFailure,
  buildFill,
  buildHold,
  buildOrder,
  buildRejection,
  buildTakeProfit
} from '../../../testing/decisionFixtures';

const buildWithAction = overrides =>
  buildDecision({ action: [buildAction(overrides)] });

test.each([
  ['Opened long BTC', buildDecision()],
  ['Limit order: long BTC', buildWithAction({ plan: { orderType: 'limit' } })],
  [
    'Reduced BTC',
    buildWithAction({ action: 'close', plan: { isFullClose: false } })
  ],
  [
    'Opened long BTC and 1 more',
    buildDecision({ action: [...buildRejection().action, buildAction()] })
  ],
  ['Short ETH', buildRejection()],
  ['Held', buildHold({ holdCount: 11 })],
  ['No decision', buildFailure()],
  ['ETH take-profit', buildTakeProfit()]
])('titles a decision "%s"', (expected, decision) => {
  expect(getDecisionTitle(decision)).toBe(expected);
});

test.each([null, 'skipped', 'rejected', 'unknown', 'failed'])(
  'does not say "Opened" for the outcome %s',
  outcome => {
    expect(getDecisionTitle(buildWithAction({ outcome }))).toBe('Long BTC');
  }
);

test.each([
  ['unknown', 'Unconfirmed'],
  ['rejected', 'Not placed']
])('the outcome %s has the badge "%s"', (outcome, expected) => {
  expect(getDecisionBadge(buildWithAction({ outcome })).label).toBe(expected);
});

test('a planned entry names its size, leverage and stop', () => {
  expect(describePlannedAction(buildAction())).toBe(
    'Would buy 0.02566 BTC at 5x, stop $95,464'
  );
});

test('an entry does not show the loss of its later stop', () => {
  const orders = [
    buildOrder({ role: 'stop', fills: [buildFill({ realizedPnlUsd: -50 })] })
  ];

  expect(describeRealizedPnl(buildDecision({ orders }))).toBeNull();
});

test('a cost below a tenth of a cent is not shown as zero', () => {
  expect(formatModelCost(0.00032)).toBe('$0.00032');
});
