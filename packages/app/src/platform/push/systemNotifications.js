import * as Notifications from 'expo-notifications';

import {
  createNotificationChannel,
  NOTIFICATION_CHANNEL_ID
} from './notificationChannel';

// Without a handler, the system shows nothing while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

/** Never rejects, because the heartbeat that runs bots awaits it. */
export const showSystemNotification = async pushEvent => {
  const { id, title, body } = pushEvent;
  try {
    await createNotificationChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { pushEvent } },
      trigger: { channelId: NOTIFICATION_CHANNEL_ID }
    });
  } catch (error) {
    console.warn(`Notification ${id} was not shown`, error);
  }
};

/** Includes the tap that launched the app. Returns the unsubscribe function. */
export const subscribeToNotificationTaps = listener => {
  const handleResponse = response => {
    const pushEvent = response?.notification.request.content.data?.pushEvent;
    if (!pushEvent) return;
    Notifications.clearLastNotificationResponse();
    listener(pushEvent);
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export const dismissSystemNotifications = () =>
  Notifications.dismissAllNotificationsAsync();
