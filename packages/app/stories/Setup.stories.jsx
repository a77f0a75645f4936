import { Screen } from '../src/components';
import { SetupProgressCard } from '../src/screens/setup/SetupProgressCard';
import { SetupScreen } from '../src/screens/setup/SetupScreen';
import {
  brokenAccountReplies,
  connectedAccountReplies,
  newAccountReplies
} from '../testing/accountFixtures';
import { createStory, errorReply, pendingReply } from '../testing/createStory';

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
    'GET /provider-keys': errorReply(500, 'Something went wrong on our side.')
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
