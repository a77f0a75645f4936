import * as Notifications from 'expo-notifications';

import { i18n } from '../../i18n';

export const NOTIFICATION_CHANNEL_ID = 'default';

/** Creates Android's channel if it is missing. On iOS this does nothing. */
export const createNotificationChannel = () =>
  Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: i18n.t('setup.notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH
  });
