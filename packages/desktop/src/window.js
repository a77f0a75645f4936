import { readFileSync } from 'node:fs';
import path from 'node:path';
import openInSystem from 'open';

import { getPageUrl, isAppUrl, isExternalUrl } from './links.js';
import { DATA_DIRECTORY, ICON_PATH, WEB_DIRECTORY } from './paths.js';
import { serveWebFile } from './webFiles.js';

// macOS routes Copy and Paste through the menu bar.
const EDIT_MENU = {
  items: [
    {
      label: 'Edit',
      submenu: {
        items: ['undo', 'redo', 'cut', 'copy', 'paste', 'selectall'].map(
          role => ({ role })
        )
      }
    }
  ]
};

const openExternalUrl = ({ url }) => {
  if (isExternalUrl(url)) openInSystem(url).catch(console.error);
};

/**
 * Opens the web app. The page's side of the messages is packages/app/src/platform/desktopShell.js.
 *
 * @param {object} options
 * @param {string} [options.link] A tickwell:// link to open first.
 * @param {Record<string, (message: object) => void>} options.messageHandlers By message type.
 */
export const createWindow = (application, { link, messageHandlers }) => {
  if (process.platform === 'darwin') application.setMenu(EDIT_MENU);

  const browserWindow = application.createBrowserWindow({
    title: 'Tickwell',
    width: 1360,
    height: 860,
    logical: true
  });
  browserWindow.setMinSize(360, 560, true);
  browserWindow.setWindowIcon(readFileSync(ICON_PATH));
  browserWindow.registerProtocol('app', ({ url }) =>
    serveWebFile(WEB_DIRECTORY, url)
  );
  browserWindow.on('close', event => {
    event.preventDefault();
    browserWindow.hide();
  });

  const webview = browserWindow.createWebview({
    url: getPageUrl(link),
    webContext: application.createWebContext({
      dataDirectory: path.join(DATA_DIRECTORY, 'webview')
    }),
    preload: 'window.tickwellDesktop = true;',
    clipboard: true,
    enableDevtools: false,
    navigationHandler: isAppUrl,
    newWindowHandler: () => false
  });
  webview.on('navigation', openExternalUrl);
  webview.on('new-window', openExternalUrl);
  webview.on('title-changed', ({ title }) =>
    browserWindow.setTitle(title || 'Tickwell')
  );
  webview.onIpcMessage(({ body }) => {
    const message = JSON.parse(body);
    messageHandlers[message.type](message);
  });

  return {
    /** Brings the window to the front, on the page of `nextLink` if there is one. */
    show: nextLink => {
      if (nextLink) webview.loadUrl(getPageUrl(nextLink));
      browserWindow.show();
      browserWindow.setMinimized(false);
      browserWindow.focus();
    },
    sendMessage: detail =>
      webview.evaluateScript(
        `dispatchEvent(new CustomEvent('tickwellDesktopMessage', ${JSON.stringify({ detail })}))`
      )
  };
};
