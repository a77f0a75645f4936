import { NotificationSettingsScreen } from '../src/screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../src/screens/notifications/NotificationsScreen';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { LONG_URL, UNBROKEN_NAME } from '../testing/longContent';
import {
  buildNotification,
  buildPreferences,
  linkCode,
  notifications
} from '../testing/notificationFixtures';

export default { title: 'Notifications' };

const createListStory = (reply, options) =>
  createStory(NotificationsScreen, {
    replies: { 'GET /notifications': reply, 'POST /notifications/read': {} },
    ...options
  });

const createSettingsStory = (
  status,
  { replies, permission = 'granted', ...options } = {}
) => ({
  ...createStory(NotificationSettingsScreen, {
    replies: {
      'GET /messenger': { status },
      'GET /notification-preferences': buildPreferences({
        orderFilled: { push: false },
        dailySummary: { messenger: false }
      }),
      'POST /messenger/code': linkCode,
      ...replies
    },
    ...options
  }),
  beforeEach: () => {
    const browserNotification = window.Notification;
    window.Notification = { permission };
    return () => {
      window.Notification = browserNotification;
    };
  }
});

export const List = createListStory({ items: notifications });
export const ListEmpty = createListStory({ items: [] });
export const ListLoading = createListStory(pendingReply);
export const ListFailed = createListStory(serverErrorReply);
export const ListOffline = createListStory(
  { items: notifications },
  { isOffline: true }
);
export const ListLongContent = createListStory({
  items: Array.from({ length: 50 }, (_, index) =>
    buildNotification({
      id: `notification-${index}`,
      event: 'error',
      title: 'Bot stopped after repeated errors',
      body: `${UNBROKEN_NAME}: 3 decisions in a row failed. See ${LONG_URL}.`,
      ageMinutes: index * 20000
    })
  )
});

export const SettingsNew = createSettingsStory('unlinked', {
  permission: 'default'
});
export const SettingsCode = createSettingsStory('unlinked', {
  play: pressButton('Link Telegram')
});
export const SettingsCodeExpired = createSettingsStory('unlinked', {
  replies: { 'POST /messenger/code': { ...linkCode, expiresInSeconds: 0 } },
  play: pressButton('Link Telegram')
});
export const SettingsLinked = createSettingsStory('linked');
export const SettingsBlocked = createSettingsStory('blocked', {
  permission: 'denied'
});
export const SettingsWithoutMessenger = createSettingsStory('unavailable');
export const SettingsUnregistered = createSettingsStory('linked', {
  services: {
    pushChannel: { register: () => Promise.reject(new Error('timeout')) }
  }
});
export const SettingsLoading = createSettingsStory('linked', {
  replies: { 'GET /messenger': pendingReply }
});
export const SettingsFailed = createSettingsStory('linked', {
  replies: { 'GET /messenger': serverErrorReply }
});

export const SettingsOffline = createSettingsStory('linked', {
  isOffline: true
});
