import { desktopShell } from './desktopShell';
import { i18n } from '../i18n';
import { showErrorToast } from '../store/toast';

const toStatus = permission =>
  permission === 'default' ? 'undetermined' : permission;

export const getNotificationPermission = async () => {
  if (desktopShell) return 'granted';
  // Safari on iOS has no Notification outside an installed web app.
  return 'Notification' in window
    ? toStatus(window.Notification.permission)
    : 'unsupported';
};

export const requestNotificationPermission = async () =>
  toStatus(await window.Notification.requestPermission());

// A page cannot open the browser's settings.
export const openNotificationSettings = async () =>
  showErrorToast(new Error(i18n.t('setup.notifications.browserHint')));
