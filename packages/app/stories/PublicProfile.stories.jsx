import { CopyBotScreen } from '../src/screens/publicProfile/CopyBotScreen';
import { PublicDecisionScreen } from '../src/screens/publicProfile/PublicDecisionScreen';
import { PublicProfileScreen } from '../src/screens/publicProfile/PublicProfileScreen';
import { PublicVersionsScreen } from '../src/screens/publicProfile/PublicVersionsScreen';
import { buildProfileReplies } from '../testing/arenaFixtures';
import { buildPage, buildStats } from '../testing/botDetailFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton
} from '../testing/createStory';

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

export const NotStarted = createPublicStory(PublicProfileScreen, {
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

export const Decision = createPublicStory(PublicDecisionScreen, {
  params: { decisionId: 'decision-1' }
});

export const Versions = createPublicStory(PublicVersionsScreen);

export const VersionChanges = createPublicStory(PublicVersionsScreen, {
  params: { version: 2 }
});

export const Copying = createPublicStory(CopyBotScreen, {
  isSignedIn: true,
  replies: { 'POST /bots/bot-1/copy': pendingReply }
});

export const CopyRefused = createPublicStory(CopyBotScreen, {
  isSignedIn: true,
  replies: {
    'POST /bots/bot-1/copy': errorReply(
      422,
      'You can have up to 20 bots. Delete one first.'
    )
  }
});

export const Failed = createPublicStory(PublicProfileScreen, {
  replies: {
    'GET /public/bots/bot-1': errorReply(
      500,
      'Something went wrong on our side.'
    )
  }
});
