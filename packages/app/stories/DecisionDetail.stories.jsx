import { fireEvent, within } from 'storybook/test';

import { DecisionDetailScreen } from '../src/screens/decision/DecisionDetailScreen';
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
  buildHold,
  buildRejection,
  buildTakeProfit
} from '../testing/decisionFixtures';
import { buildLongDecision, LONG_DETAIL } from '../testing/longBotFixtures';
import { buildMarket, buildSnapshot } from '../testing/snapshotFixtures';

export default { title: 'Decision detail' };

const createDecisionStory = (reply, options) =>
  createStory(DecisionDetailScreen, {
    params: { decisionId: 'decision-1' },
    replies: { 'GET /decisions/decision-1': reply },
    ...options
  });

const ENTRY = addDetail(buildDecision());

const openSnapshotTab = name => async context => {
  await pressButton(/What the bot saw/)(context);
  const page = within(context.canvasElement.ownerDocument.body);
  // Not `userEvent`: its focus would scroll the sheet while that slides in.
  await fireEvent.click(await page.findByRole('tab', { name }));
};

export const Trimmed = createDecisionStory(ENTRY);
export const Rejected = createDecisionStory(addDetail(buildRejection()));
export const Failure = createDecisionStory(
  addDetail(buildFailure(), { modelOutput: null })
);
export const Hold = createDecisionStory(addDetail(buildHold()));
export const Pending = createDecisionStory(
  buildHold({
    kind: 'pending',
    status: 'pending',
    stage: 'queued',
    summary: null,
    model: null,
    latencyMs: null,
    costUsd: null
  })
);
export const TakeProfit = createDecisionStory(buildTakeProfit());
export const SnapshotMarkets = createDecisionStory(ENTRY, {
  play: openSnapshotTab('Markets')
});
export const SnapshotAccount = createDecisionStory(ENTRY, {
  play: openSnapshotTab('Account')
});
export const SnapshotNews = createDecisionStory(ENTRY, {
  play: openSnapshotTab('News')
});
export const SnapshotStale = createDecisionStory(
  addDetail(buildHold(), {
    contextSnapshot: buildSnapshot({
      markets: [
        buildMarket('SOL', 187.42, {
          status: 'stale',
          series: [
            {
              timeframe: '1h',
              status: 'missing',
              candles: null,
              indicators: []
            }
          ]
        })
      ]
    })
  }),
  { play: openSnapshotTab('Markets') }
);
export const RawAnswer = createDecisionStory(ENTRY, {
  play: pressButton('Raw model answer')
});
export const Loading = createDecisionStory(pendingReply);
export const NotFound = createDecisionStory(
  errorReply(404, 'This decision does not exist.')
);
export const Offline = createDecisionStory(ENTRY, { isOffline: true });

export const Failed = createDecisionStory(serverErrorReply);

const LONG_ENTRY = addDetail(buildLongDecision(), LONG_DETAIL);

export const LongContent = createDecisionStory(LONG_ENTRY);
export const LongContentSnapshot = createDecisionStory(LONG_ENTRY, {
  play: openSnapshotTab('Markets')
});
export const LongContentAnswer = createDecisionStory(LONG_ENTRY, {
  play: pressButton('Raw model answer')
});
