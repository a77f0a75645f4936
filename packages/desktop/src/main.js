import { Application } from '@webviewjs/webview';
import { hostname } from 'node:os';
import path from 'node:path';

import { Account } from './account.js';
import { ComputerHost } from './computerHost.js';
import { closeNotifications, showNotification } from './notifications.js';
import { DATA_DIRECTORY } from './paths.js';
import { claimSingleInstance } from './singleInstance.js';
import { createTray } from './tray.js';
import { createWindow } from './window.js';

// The optional argument is a link such as tickwell://sign-in?token=...
const link = process.argv[2];

const instance = await claimSingleInstance(DATA_DIRECTORY, link);
if (!instance) process.exit(0);

const application = new Application();
await application.whenReady();

const account = new Account();
const host = new ComputerHost({
  name: hostname(),
  storagePath: path.join(DATA_DIRECTORY, 'device.json')
});

const appWindow = createWindow(application, {
  link,
  messageHandlers: {
    session: ({ session }) => {
      if (session?.token !== account.session?.token) closeNotifications();
      account.setSession(session);
      host.setSession(session);
    },
    refreshHost: () => {
      // A page that has just loaded needs the status, also while a heartbeat is slow.
      sendHostStatus();
      host.refresh();
    },
    notification: ({ title, body, data }) =>
      showNotification({
        title,
        body,
        onClick: () => {
          appWindow.show();
          appWindow.sendMessage({ type: 'notificationClick', data });
        }
      })
  }
});

const sendHostStatus = () =>
  appWindow.sendMessage({ type: 'hostStatus', status: host.status });
host.on('update', sendHostStatus);

const quitApplication = async () => {
  await host.stop();
  instance.close();
  application.exit();
  process.exit(0);
};

createTray(application, {
  account,
  host,
  onOpen: appWindow.show,
  // application.exit() deadlocks inside a menu handler.
  onQuit: () => setTimeout(quitApplication)
});

instance.on('launch', appWindow.show);
process.on('SIGINT', quitApplication);
process.on('SIGTERM', quitApplication);
