import { showToast } from '../../store/toast';
import {
  desktopShell,
  showShellNotification,
  subscribeToShell
} from '../desktopShell';

const tapListeners = new Set();
const openNotifications = new Set();

const showBrowserNotification = pushEvent => {
  const { id, title, body } = pushEvent;
  const notification = new window.Notification(title, { body, tag: id });
  openNotifications.add(notification);
  notification.onclose = () => openNotifications.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach(listener => listener(pushEvent));
  };
};

export const showSystemNotification = async pushEvent => {
  const { title, body } = pushEvent;
  if (desktopShell)
    return showShellNotification({ title, body, data: pushEvent });
  if (window.Notification?.permission !== 'granted') return;
  try {
    showBrowserNotification(pushEvent);
  } catch {
    // Mobile browsers grant the permission, but allow notifications only from a service worker.
    showToast(`${title}. ${body}`);
  }
};

export const subscribeToNotificationTaps = listener => {
  if (desktopShell)
    return subscribeToShell('notificationClick', ({ data }) => listener(data));
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
};

/** The desktop shell closes its own notifications when the session changes. */
export const dismissSystemNotifications = async () =>
  openNotifications.forEach(notification => notification.close());
