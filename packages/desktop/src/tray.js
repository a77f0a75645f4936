import { readFileSync } from 'node:fs';

import { ICON_PATH } from './paths.js';
import { describeStatus } from './trayStatus.js';

const createMenu = status => ({
  items: [
    { id: 'status', label: status, enabled: false },
    { role: 'separator' },
    { id: 'open', label: 'Open Tickwell' },
    { id: 'quit', label: 'Quit Tickwell' }
  ]
});

export const createTray = (application, account, { onOpen, onQuit }) => {
  let status = describeStatus(account);
  const tray = application.createTrayIcon({
    id: 'tickwell',
    icon: { data: readFileSync(ICON_PATH) },
    tooltip: 'Tickwell',
    menu: createMenu(status)
  });

  account.on('update', () => {
    // Replacing the menu closes it if it is open.
    if (describeStatus(account) === status) return;
    status = describeStatus(account);
    tray.setMenu(createMenu(status));
  });

  application.on('custom-menu-click', ({ customMenuEvent: { id } }) => {
    if (id === 'open') onOpen();
    if (id === 'quit') onQuit();
  });
};
