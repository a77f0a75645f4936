import { buildSnapshot } from './snapshotFixtures';
import { getMinutesAgo } from './timeFixtures';

export const buildCheck = (
  name,
  result,
  requested = null,
  applied = null,
  limit = null,
  note = null
) => ({
  actionIndex: 0,
  name,
  result,
  requested,
  applied,
  limit,
  note
});

export const buildOrder = overrides => ({
  id: 'order-1',
  symbol: 'BTC',
  side: 'buy',
  type: 'market',
  role: 'entry',
  size: 0.02566,
  filledSize: 0,
  price: null,
  leverage: 5,
  status: 'open',
  reason: null,
  confirmedAt: null,
  fills: [],
  ...overrides
});

export const buildFill = overrides => ({
  id: 'fill-1',
  price: 97412,
  size: 0.02566,
  feeUsd: 1.12,
  realizedPnlUsd: 0,
  at: getMinutesAgo(2),
  ...overrides
});

export const buildAction = overrides => ({
  action: 'open_long',
  symbol: 'BTC',
  reason: null,
  validation: 'trimmed',
  plan: {
    isLong: true,
    orderType: 'market',
    size: 0.02566,
    leverage: 5,
    stopPrice: 95464
  },
  outcome: 'done',
  ...overrides
});

export const buildHold = overrides => ({
  id: 'hold-1',
  botId: 'bot-1',
  botVersion: 7,
  at: getMinutesAgo(7),
  dryRun: false,
  event: null,
  symbol: null,
  kind: 'hold',
  status: 'completed',
  stage: null,
  failureReason: null,
  failureMessage: null,
  nextStep: null,
  validation: 'accepted',
  summary: 'Range-bound, no edge after fees.',
  action: [],
  checks: [],
  notes: [],
  orders: [],
  feesUsd: 0,
  holdCount: 1,
  holdingSince: getMinutesAgo(57),
  model: 'claude-sonnet-4-5',
  modelName: 'Claude Sonnet 4.5',
  servedModel: 'claude-sonnet-4-5',
  inputTokens: 2140,
  outputTokens: 186,
  costUsd: 0.0092,
  latencyMs: 3200,
  ...overrides
});

/** An entry that was trimmed from 10x to 5x, filled, and protected by a confirmed stop. */
export const buildDecision = overrides =>
  buildHold({
    id: 'decision-1',
    at: getMinutesAgo(2),
    kind: 'trade',
    validation: 'trimmed',
    holdCount: 0,
    holdingSince: null,
    summary:
      'BTC reclaimed the 4h EMA 50 on rising volume while funding stays neutral. Going long with the trend.',
    action: [buildAction()],
    checks: [
      buildCheck('symbol', 'passed'),
      buildCheck('side', 'passed'),
      buildCheck('dailyLoss', 'passed'),
      buildCheck('openPositions', 'passed', 1, 1, 2),
      buildCheck(
        'leverage',
        'trimmed',
        10,
        5,
        5,
        'Asked for 10x. Your limit is 5x.'
      ),
      buildCheck(
        'orderSize',
        'trimmed',
        4000,
        2500,
        2500,
        'Asked for $4,000. Your limit is $2,500.'
      ),
      buildCheck('exposure', 'passed', 2500, 2500, 5000)
    ],
    orders: [
      buildOrder({
        status: 'filled',
        filledSize: 0.02566,
        fills: [buildFill()]
      }),
      buildOrder({
        id: 'order-2',
        side: 'sell',
        type: 'stop',
        role: 'stop',
        price: 95464,
        confirmedAt: getMinutesAgo(2)
      })
    ],
    feesUsd: 1.12,
    ...overrides
  });

export const buildRejection = overrides =>
  buildDecision({
    id: 'rejection-1',
    kind: 'rejected',
    validation: 'rejected',
    summary: 'ETH lost its range low while BTC stalls.',
    action: [
      buildAction({
        action: 'open_short',
        symbol: 'ETH',
        validation: 'rejected',
        plan: null,
        outcome: null
      })
    ],
    checks: [
      buildCheck('symbol', 'passed'),
      buildCheck(
        'side',
        'rejected',
        null,
        null,
        null,
        'This bot may not open short positions.'
      )
    ],
    orders: [],
    feesUsd: 0,
    ...overrides
  });

export const buildFailure = overrides =>
  buildHold({
    id: 'failure-1',
    kind: 'error',
    status: 'failed',
    validation: null,
    summary: null,
    holdCount: 0,
    servedModel: null,
    inputTokens: null,
    costUsd: null,
    latencyMs: 420,
    failureReason: 'no_credit',
    failureMessage: 'Your Anthropic account has no credit left.',
    nextStep:
      'Add credit or raise your spending limit at Anthropic, then try again.',
    ...overrides
  });

export const buildTakeProfit = overrides =>
  buildHold({
    id: 'event-1',
    kind: 'trade',
    event: 'takeProfit',
    symbol: 'ETH',
    botVersion: null,
    validation: null,
    holdCount: 0,
    model: null,
    modelName: null,
    servedModel: null,
    latencyMs: null,
    costUsd: null,
    summary: 'Take-profit filled at $3,412.50.',
    orders: [
      buildOrder({
        symbol: 'ETH',
        side: 'sell',
        role: 'takeProfit',
        price: 3412.5,
        size: 0.7,
        filledSize: 0.7,
        status: 'filled',
        fills: [buildFill({ price: 3412.5, size: 0.7, realizedPnlUsd: 61.3 })]
      })
    ],
    ...overrides
  });

/** Adds what only `GET /decisions/:id` returns. */
export const addDetail = (decision, overrides) => ({
  ...decision,
  contextSnapshot: buildSnapshot(),
  modelInput:
    '# Strategy\nFollow the 4h trend and enter on pullbacks.\n\n# Account\nequity 12486.55, free margin 11920.10',
  modelOutput:
    '{"summary": "Going long with the trend.", "actions": [{"action": "open_long", "symbol": "BTC", "notional_usd": 4000, "leverage": 10}]}',
  ...overrides
});
