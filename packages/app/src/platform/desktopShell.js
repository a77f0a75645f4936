// The page's side of the desktop shell; the other side is packages/desktop/src/window.js.
// On a phone and in a browser there is no shell, and these functions do nothing.
import { useSession } from '../store/session';

const SHELL_EVENT = 'tickwellDesktopMessage';

/** True inside the desktop shell, which sets it before the page loads. */
export const desktopShell = globalThis.tickwellDesktop;

export const sendToShell = message => {
  if (desktopShell) window.ipc.postMessage(JSON.stringify(message));
};

/** Calls `listener` with each message of `type`. Returns the unsubscribe function. */
export const subscribeToShell = (type, listener) => {
  if (!desktopShell) return () => {};
  const handleEvent = ({ detail }) => detail.type === type && listener(detail);
  window.addEventListener(SHELL_EVENT, handleEvent);
  return () => window.removeEventListener(SHELL_EVENT, handleEvent);
};

/** Hands the shell the session now and after each change. Returns the unsubscribe function. */
export const shareSessionWithShell = apiUrl => {
  const sendSession = ({ token }) =>
    sendToShell({ type: 'session', session: token && { apiUrl, token } });
  sendSession(useSession.getState());
  return useSession.subscribe(sendSession);
};

/** A click opens the window and sends `{type: 'notificationClick', data}`. */
export const showShellNotification = ({ title, body, data }) =>
  sendToShell({ type: 'notification', title, body, data });
