import {
  addDetail,
  buildDecision,
  buildHold,
  buildOrder
} from './decisionFixtures';
import { createLimitsOptions } from './modelFixtures';

const PLANNED_ORDERS = [
  buildOrder({ id: null, status: null }),
  buildOrder({
    id: null,
    status: null,
    side: 'sell',
    type: 'stop',
    role: 'stop',
    price: 95464
  })
];

/** Makes `decision` a dry run's answer by `model`. */
export const buildAnswer = (decision, model, overrides) =>
  addDetail(decision, {
    dryRun: true,
    model,
    modelName: model,
    servedModel: model,
    feesUsd: 0,
    action: decision.action.map(action => ({ ...action, outcome: null })),
    orders: decision.orders.length > 0 ? PLANNED_ORDERS : [],
    ...overrides
  });

export const TRIMMED_ANSWER = buildAnswer(
  buildDecision(),
  'anthropic/claude-sonnet'
);

export const HOLD_ANSWER = buildAnswer(buildHold(), 'openai/gpt-mini', {
  summary: 'Inflation data is due in 3 hours.',
  latencyMs: 2100,
  costUsd: 0.002
});

export const buildPendingAnswer = (model, stage) =>
  buildHold({
    dryRun: true,
    model,
    stage,
    kind: 'pending',
    status: 'pending',
    latencyMs: null,
    costUsd: null
  });

/** Harness options in which each requested variant gets the next of `answers`, as `run-1`, `run-2`… */
export const createDryRunOptions = ({
  answers = [],
  replies,
  ...options
} = {}) => {
  let decisionCount = 0;
  const startRun = ({ data }) => [
    202,
    {
      decisionIds: JSON.parse(data).variants.map(() => `run-${++decisionCount}`)
    }
  ];
  const answerReplies = answers.map((answer, index) => {
    const id = `run-${index + 1}`;
    return [
      `GET /decisions/${id}`,
      typeof answer === 'function' ? answer : { ...answer, id }
    ];
  });
  return createLimitsOptions({
    ...options,
    replies: {
      'POST /dry-runs': startRun,
      'POST /bots/bot-1/dry-run': startRun,
      ...Object.fromEntries(answerReplies),
      ...replies
    }
  });
};
