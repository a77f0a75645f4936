import { Screen } from '../src/components';
import { SetupProgressCard } from '../src/screens/setup/SetupProgressCard';
import { SetupScreen } from '../src/screens/setup/SetupScreen';
import {
  brokenAccountReplies,
  connectedAccountReplies,
  newAccountReplies
} from '../testing/accountFixtures';
import {
  createStory,
  pendingReply,
  serverErrorReply
} from '../testing/createStory';
import { LONG_URL } from '../testing/longContent';

export default { title: 'Setup' };

export const NewAccount = createStory(SetupScreen, {
  replies: newAccountReplies
});
export const Problems = createStory(SetupScreen, {
  replies: brokenAccountReplies
});
export const Offline = createStory(SetupScreen, {
  replies: connectedAccountReplies,
  isOffline: true
});
export const Loading = createStory(SetupScreen, {
  replies: { ...newAccountReplies, 'GET /provider-keys': pendingReply }
});
export const Failed = createStory(SetupScreen, {
  replies: {
    ...newAccountReplies,
    'GET /provider-keys': serverErrorReply
  }
});
export const LongContent = createStory(SetupScreen, {
  replies: {
    ...connectedAccountReplies,
    'GET /exchange-connection': { status: 'ok', equityUsd: 987654321.09 },
    'GET /provider-keys': {
      items: [{ status: 'invalid', failure: { message: `See ${LONG_URL}.` } }]
    }
  }
});
export const ProgressCard = createStory(
  () => (
    <Screen isLarge title="Trade">
      <SetupProgressCard />
    </Screen>
  ),
  { tab: 'Trade', replies: connectedAccountReplies }
);
