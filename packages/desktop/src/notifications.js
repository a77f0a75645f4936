import { Notification } from '@webviewjs/webview';

import { ICON_PATH } from './paths.js';

// Linux notification servers read the body as markup, and it can quote a bot's name or a model.
const escapeBody = body =>
  process.platform === 'linux'
    ? body
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : body;

// A reference keeps each notification's click handler from being garbage-collected.
const openNotifications = new Set();

export const showNotification = ({ title, body = '', onClick }) => {
  const notification = new Notification(title, {
    body: escapeBody(body),
    icon: ICON_PATH,
    // On Linux, only a notification with the action "default" reports a click.
    persistent: true,
    actions: [{ action: 'default', title: 'Open' }]
  })
    .on('click', onClick)
    .on('close', () => openNotifications.delete(notification))
    .on('error', ({ error }) => console.error(error));
  openNotifications.add(notification);
};

export const closeNotifications = () =>
  openNotifications.forEach(notification => notification.close());
