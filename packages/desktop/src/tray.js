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

export const createTray = (application, { account, host, onOpen, onQuit }) => {
  const getStatus = () => describeStatus(account, host.status.botIds.length);
  let status = getStatus();
  const tray = application.createTrayIcon({
    id: 'tickwell',
    icon: { data: readFileSync(ICON_PATH) },
    tooltip: 'Tickwell',
    menu: createMenu(status)
  });

  const updateMenu = () => {
    // Replacing the menu closes it if it is open.
    if (getStatus() === status) return;
    status = getStatus();
    tray.setMenu(createMenu(status));
  };
  account.on('update', updateMenu);
  host.on('update', updateMenu);

  application.on('custom-menu-click', ({ customMenuEvent: { id } }) => {
    if (id === 'open') onOpen();
    if (id === 'quit') onQuit();
  });
};
