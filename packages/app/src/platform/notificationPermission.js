import * as Notifications from 'expo-notifications';

import { createNotificationChannel } from './push/notificationChannel';

const toStatus = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'unsupported'>} */
export const getNotificationPermission = async () =>
  toStatus(await Notifications.getPermissionsAsync());

export const requestNotificationPermission = async () => {
  // Android shows the prompt only once a channel exists.
  await createNotificationChannel();
  return toStatus(await Notifications.requestPermissionsAsync());
};

export { openSettings as openNotificationSettings } from 'expo-linking';
