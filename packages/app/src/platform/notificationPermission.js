import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n';

const toStatus = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'unsupported'>} */
export const getNotificationPermission = async () =>
  toStatus(await Notifications.getPermissionsAsync());

export const requestNotificationPermission = async () => {
  // Android shows the prompt only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('setup.notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH
  });
  return toStatus(await Notifications.requestPermissionsAsync());
};

export { openSettings as openNotificationSettings } from 'expo-linking';
