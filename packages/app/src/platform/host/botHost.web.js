// On the desktop the shell runs the bots, and the page shows its status. A browser hosts nothing.
import { useHostStatus } from './hostStore';
import { desktopShell, sendToShell, subscribeToShell } from '../desktopShell';

export const registerBotHost = () => {
  if (desktopShell)
    useHostStatus.setState({ kind: 'computer', runsInBackground: true });
};

export const refreshHost = async () => sendToShell({ type: 'refreshHost' });

export const startBotHost = () => {
  const unsubscribe = subscribeToShell('hostStatus', ({ status }) =>
    useHostStatus.setState(status)
  );
  refreshHost();
  return unsubscribe;
};

/** The page sends no heartbeats. */
export const subscribeToHeartbeatNotifications = () => () => {};
