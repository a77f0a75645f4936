import { VersionsScreen } from '../src/screens/editor/versions/VersionsScreen';
import {
  createStory,
  errorReply,
  pendingReply,
  serverErrorReply
} from '../testing/createStory';
import {
  buildSavedBot,
  createVersionServer,
  TREND_PROMPT
} from '../testing/editorFixtures';
import { LONG_MODEL, LONG_URL, UNBROKEN_NAME } from '../testing/longContent';

export default { title: 'Versions' };

const createVersionsStory = ({ version, replies, isOffline } = {}) =>
  createStory(VersionsScreen, {
    isOffline,
    params: { botId: 'bot-1', version },
    replies: { ...createVersionServer().replies, ...replies }
  });

export const List = createVersionsStory();
export const Changes = createVersionsStory({ version: 3 });
export const FirstVersion = createVersionsStory({ version: 1 });
export const Loading = createVersionsStory({
  replies: { 'GET /bots/bot-1/versions': pendingReply }
});
export const Missing = createVersionsStory({
  version: 9,
  replies: {
    'GET /bots/bot-1/versions/9': errorReply(
      404,
      'This version does not exist.'
    )
  }
});

export const Failed = createVersionsStory({
  replies: {
    'GET /bots/bot-1/versions': serverErrorReply
  }
});
export const Offline = createVersionsStory({ isOffline: true });

const LONG_VERSIONS = Array.from({ length: 50 }, (_, index) =>
  buildSavedBot({
    version: 1200 - index,
    createdAt: '2025-12-28T21:45:00Z',
    ...(index % 2 === 0 && {
      name: UNBROKEN_NAME,
      prompt: `Read ${LONG_URL} first. ${TREND_PROMPT.repeat(20)}`,
      symbols: ['BTC', 'ETH', 'SOL', 'HYPE', 'XRP', 'DOGE', 'kPEPE', 'NEAR'],
      maxExposureUsd: 100000000,
      model: LONG_MODEL
    })
  })
);
const LONG_REPLIES = {
  'GET /bots/bot-1/versions': { items: LONG_VERSIONS, nextCursor: null },
  'GET /bots/bot-1/versions/1200': LONG_VERSIONS[0],
  'GET /bots/bot-1/versions/1199': LONG_VERSIONS[1],
  'GET /bots/bot-1/version-results': {
    items: [
      {
        version: 1200,
        decisionCount: 525600,
        tradeCount: 12840,
        pnlUsd: -1234567.89,
        modelCostUsd: 48210.5
      }
    ]
  }
};

export const LongContent = createVersionsStory({ replies: LONG_REPLIES });
export const ChangesLongContent = createVersionsStory({
  version: 1200,
  replies: LONG_REPLIES
});
export const ChangesLoading = createVersionsStory({
  version: 3,
  replies: { 'GET /bots/bot-1/versions/3': pendingReply }
});
export const ChangesFailed = createVersionsStory({
  version: 3,
  replies: { 'GET /bots/bot-1/versions/3': serverErrorReply }
});
export const ChangesOffline = createVersionsStory({
  version: 3,
  isOffline: true
});
