import { CopyBotScreen } from '../src/screens/publicProfile/CopyBotScreen';
import { PublicDecisionScreen } from '../src/screens/publicProfile/PublicDecisionScreen';
import { PublicProfileScreen } from '../src/screens/publicProfile/PublicProfileScreen';
import { PublicVersionsScreen } from '../src/screens/publicProfile/PublicVersionsScreen';
import { buildProfile, buildProfileReplies } from '../testing/arenaFixtures';
import { buildPage, buildStats } from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  networkErrorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { addDetail } from '../testing/decisionFixtures';
import {
  buildLongDecision,
  HUGE_EQUITY,
  HUGE_EXPOSURE,
  HUGE_STATS,
  LONG_DECISION_PAGE,
  LONG_DETAIL,
  LONG_SETTINGS
} from '../testing/longBotFixtures';

export default { title: 'Public profile' };

const createPublicStory = (Component, { params, ...options } = {}) =>
  createStory(Component, {
    isSignedIn: false,
    params: { botId: 'bot-1', ...params },
    replies: buildProfileReplies(),
    ...options
  });

export const Running = createPublicStory(PublicProfileScreen);

export const Settings = createPublicStory(PublicProfileScreen, {
  play: pressButton(/Prompt and settings/)
});

export const Risks = createPublicStory(PublicProfileScreen, {
  play: pressButton('Read the risks')
});

export const Empty = createPublicStory(PublicProfileScreen, {
  replies: {
    ...buildProfileReplies({
      state: 'stopped',
      stats: buildStats({ startedAt: null }),
      positions: []
    }),
    'GET /public/bots/bot-1/decisions': buildPage([])
  }
});

export const Private = createPublicStory(PublicProfileScreen, {
  replies: {
    'GET /public/bots/bot-1': errorReply(
      404,
      'This bot is private or no longer exists.'
    )
  }
});

export const Loading = createPublicStory(PublicProfileScreen, {
  replies: { 'GET /public/bots/bot-1': pendingReply }
});

export const Offline = createPublicStory(PublicProfileScreen, {
  isOffline: true
});

export const CopyLoading = createPublicStory(CopyBotScreen, {
  isSignedIn: true,
  replies: { 'POST /bots/bot-1/copy': pendingReply }
});

export const CopyFailed = createPublicStory(CopyBotScreen, {
  isSignedIn: true,
  replies: {
    'POST /bots/bot-1/copy': errorReply(
      422,
      'You can have up to 20 bots. Delete one first.'
    )
  }
});

export const CopyOffline = createPublicStory(CopyBotScreen, {
  isSignedIn: true,
  isOffline: true,
  replies: { 'POST /bots/bot-1/copy': networkErrorReply }
});

export const Failed = createPublicStory(PublicProfileScreen, {
  replies: { 'GET /public/bots/bot-1': serverErrorReply }
});

const LONG_REPLIES = {
  ...buildProfileReplies({
    ...LONG_SETTINGS,
    version: 1284,
    isTestnet: true,
    stats: HUGE_STATS,
    positions: HUGE_EXPOSURE.positions.slice(0, 2)
  }),
  'GET /public/bots/bot-1/equity': HUGE_EQUITY,
  'GET /public/bots/bot-1/decisions': LONG_DECISION_PAGE
};

export const LongContent = createPublicStory(PublicProfileScreen, {
  replies: LONG_REPLIES
});

export const LongContentSettings = createPublicStory(PublicProfileScreen, {
  replies: buildProfileReplies({
    ...LONG_SETTINGS,
    prompt: LONG_SETTINGS.prompt.slice(0, 120)
  }),
  play: pressButton(/Prompt and settings/)
});

const createDecisionStory = (reply, options) =>
  createPublicStory(PublicDecisionScreen, {
    params: { decisionId: 'decision-1' },
    ...(reply && {
      replies: { 'GET /public/bots/bot-1/decisions/decision-1': reply }
    }),
    ...options
  });

export const Decision = createDecisionStory();
export const DecisionLoading = createDecisionStory(pendingReply);
export const DecisionFailed = createDecisionStory(serverErrorReply);
export const DecisionOffline = createDecisionStory(null, { isOffline: true });
export const DecisionLongContent = createDecisionStory(
  addDetail(buildLongDecision(), LONG_DETAIL)
);

const createVersionsStory = (reply, options) =>
  createPublicStory(PublicVersionsScreen, {
    ...(reply && { replies: { 'GET /public/bots/bot-1/versions': reply } }),
    ...options
  });

export const Versions = createVersionsStory();
export const VersionChanges = createVersionsStory(null, {
  params: { version: 2 }
});
export const VersionsLoading = createVersionsStory(pendingReply);
export const VersionsFailed = createVersionsStory(serverErrorReply);
export const VersionsOffline = createVersionsStory(null, { isOffline: true });
export const VersionsLongContent = createVersionsStory(
  buildPage(
    Array.from({ length: 30 }, (_, index) =>
      buildProfile({
        ...(index % 3 === 0 && LONG_SETTINGS),
        version: 1284 - index
      })
    )
  )
);
