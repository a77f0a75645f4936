import { SettingsScreen } from '../src/screens/settings/SettingsScreen';
import {
  brokenAccountReplies,
  connectedAccountReplies,
  user
} from '../testing/accountFixtures';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton
} from '../testing/createStory';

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
  replies: { 'GET /me': errorReply(500, 'Something went wrong on our side.') }
});
export const Offline = createSettingsStory({ isOffline: true });
export const LongContent = createSettingsStory({
  replies: {
    ...brokenAccountReplies,
    'GET /me': {
      ...user,
      email: 'mira.kowalczyk.trading.account@a-rather-long-company.example'
    }
  }
});
export const RiskWarning = createSettingsStory({
  play: pressButton(/Risk warning/)
});
