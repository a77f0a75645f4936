import { SettingsScreen } from '../src/screens/settings/SettingsScreen';
import {
  brokenAccountReplies,
  connectedAccountReplies,
  user
} from '../testing/accountFixtures';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { LONG_EMAIL } from '../testing/longContent';

export default { title: 'Settings' };

const createSettingsStory = options =>
  createStory(SettingsScreen, {
    tab: 'Settings',
    replies: connectedAccountReplies,
    ...options
  });

export const SignedIn = createSettingsStory();
export const Visitor = createSettingsStory({ isSignedIn: false });
export const Loading = createSettingsStory({
  replies: { 'GET /me': pendingReply }
});
export const Failed = createSettingsStory({
  replies: { 'GET /me': serverErrorReply }
});
export const Offline = createSettingsStory({ isOffline: true });
export const LongContent = createSettingsStory({
  replies: {
    ...brokenAccountReplies,
    'GET /me': {
      ...user,
      email: LONG_EMAIL
    }
  }
});
export const RiskWarning = createSettingsStory({
  play: pressButton(/Risk warning/)
});
