import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n';

const toStatus = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'unsupported'>} */
export const getNotificationPermission = async () =>
  toStatus(await Notifications.getPermissionsAsync());

export const NOTIFICATION_CHANNEL_ID = 'default';

/** Creates Android's channel if it is missing. On iOS this does nothing. */
export const createNotificationChannel = () =>
  Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: i18n.t('setup.notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH
  });

export const requestNotificationPermission = async () => {
  // Android shows the prompt only once a channel exists.
  await createNotificationChannel();
  return toStatus(await Notifications.requestPermissionsAsync());
};

export { openSettings as openNotificationSettings } from 'expo-linking';
