import { DryRunScreen } from '../src/screens/dryRun/DryRunScreen';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import {
  addDetail,
  buildDecision,
  buildFailure,
  buildRejection
} from '../testing/decisionFixtures';
import {
  buildAnswer,
  buildPendingAnswer,
  createDryRunOptions,
  HOLD_ANSWER,
  TRIMMED_ANSWER
} from '../testing/dryRunFixtures';
import { LONG_MODEL, LONG_URL, UNBROKEN_NAME } from '../testing/longContent';

export default { title: 'Dry run' };

const createDryRunStory = ({
  play,
  isOffline,
  answers = [],
  params,
  ...options
} = {}) =>
  createStory(DryRunScreen, {
    ...createDryRunOptions({
      ...options,
      answers,
      params: {
        decisions: answers.map((_, index) => `run-${index + 1}`).join(','),
        models: answers
          .slice(1)
          .map(({ model }) => `key-1:${model}`)
          .join(','),
        ...params
      }
    }),
    isOffline,
    play
  });

const REJECTED_ANSWER = buildAnswer(
  buildRejection(),
  'deepseek/deepseek-chat',
  { latencyMs: 6800, costUsd: 0.001 }
);

export const Empty = createDryRunStory();

export const Loading = createDryRunStory({
  replies: { 'GET /me': pendingReply }
});

export const Waiting = createDryRunStory({
  answers: [
    buildPendingAnswer('anthropic/claude-sonnet', 'askingModel'),
    HOLD_ANSWER,
    buildPendingAnswer('x-ai/grok', 'checkingLimits')
  ]
});

export const ThreeModels = createDryRunStory({
  answers: [TRIMMED_ANSWER, REJECTED_ANSWER, HOLD_ANSWER]
});

export const FourModelsWithFailure = createDryRunStory({
  answers: [
    buildAnswer(buildFailure(), 'anthropic/claude-sonnet'),
    REJECTED_ANSWER,
    HOLD_ANSWER,
    {
      ...TRIMMED_ANSWER,
      model: LONG_MODEL
    }
  ]
});

export const Report = createDryRunStory({
  answers: [TRIMMED_ANSWER],
  play: pressButton(/Would buy/)
});

export const ExampleBalance = createDryRunStory({
  values: { stopLossPct: '3' },
  answers: [{ ...TRIMMED_ANSWER, exampleBalanceUsd: 1000 }]
});

export const Versions = createDryRunStory({
  answers: [TRIMMED_ANSWER, { ...HOLD_ANSWER, model: TRIMMED_ANSWER.model }],
  params: { compareVersion: 6, models: undefined }
});

export const Replay = createDryRunStory({
  answers: [{ ...HOLD_ANSWER, model: TRIMMED_ANSWER.model }],
  params: { replayDecisionId: 'decision-1' },
  replies: { 'GET /decisions/decision-1': addDetail(buildDecision()) }
});

export const NoModel = createDryRunStory({ bot: { model: null } });

export const NoKey = createDryRunStory({
  bot: { providerKeyId: null },
  replies: { 'GET /provider-keys': { items: [] } }
});

export const InvalidDraft = createDryRunStory({
  values: { prompt: 'Buy low' },
  play: pressButton('Run')
});

export const NotStarted = createDryRunStory({
  replies: {
    'POST /bots/bot-1/dry-run': errorReply(
      429,
      'Too many requests. Try again in a minute.'
    )
  },
  play: pressButton('Run')
});

export const Offline = createDryRunStory({
  answers: [HOLD_ANSWER],
  isOffline: true
});

export const Failed = createDryRunStory({
  replies: { 'GET /bots/bot-1': serverErrorReply }
});

export const LongContent = createDryRunStory({
  bot: { name: UNBROKEN_NAME, model: LONG_MODEL },
  answers: [
    {
      ...HOLD_ANSWER,
      model: LONG_MODEL,
      summary: `See ${LONG_URL}. ${'The range is still too narrow. '.repeat(20)}`,
      latencyMs: 118000,
      costUsd: 0.00002,
      inputTokens: 1048576
    }
  ]
});
