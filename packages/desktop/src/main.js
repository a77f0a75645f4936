import { Application } from '@webviewjs/webview';

import { Account } from './account.js';
import { showNotification } from './notifications.js';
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

const appWindow = createWindow(application, {
  link,
  messageHandlers: {
    session: ({ session }) => account.setSession(session),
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

const quitApplication = () => {
  instance.close();
  application.exit();
  process.exit(0);
};

createTray(application, account, {
  onOpen: appWindow.show,
  // application.exit() deadlocks inside a menu handler.
  onQuit: () => setTimeout(quitApplication)
});

instance.on('launch', appWindow.show);
process.on('SIGINT', quitApplication);
process.on('SIGTERM', quitApplication);
