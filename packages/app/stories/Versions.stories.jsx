import { VersionsScreen } from '../src/screens/editor/versions/VersionsScreen';
import { createStory, errorReply, pendingReply } from '../testing/createStory';
import { createVersionServer } from '../testing/editorFixtures';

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
    'GET /bots/bot-1/versions': errorReply(
      500,
      'Something went wrong on our side.'
    )
  }
});
export const Offline = createVersionsStory({ isOffline: true });
