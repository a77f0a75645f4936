// The phone's one runner. Android's service ticks it with the screen off, and an interval ticks it
// while the app is open. botHost.web.js has the same exports.
import { SIGNED_OUT_STATUS } from '@tickwell/runner';
import { addNetworkStateListener } from 'expo-network';
import { AppRegistry, AppState } from 'react-native';

import {
  defineBackgroundCheck,
  setBackgroundCheckEnabled
} from './backgroundCheck';
import { updateForegroundService } from './foregroundService';
import { useHostStatus } from './hostStore';
import { createPhoneRunner } from './phoneRunner';
import { BotRunner, TICK_TASK_KEY } from '../../../modules/bot-runner';
import { setApiUrl } from '../../api/client';
import { restoreSession, useSession } from '../../store/session';

const FOREGROUND_TICK_INTERVAL_MS = 1000;

const notificationListeners = new Set();
let runner = null;
let isSessionRestored = false;
let pendingDelivery = Promise.resolve();

const applyStatus = status => {
  useHostStatus.setState(status);
  const isServiceRunning = updateForegroundService(status);
  if (status.state === 'waitingForNetwork') return;
  // A background task that ends can destroy the React instance that the service is using.
  setBackgroundCheckEnabled(
    status.state === 'online' && !isServiceRunning
  ).catch(console.warn);
};

const notifyListeners = notifications =>
  Promise.all(
    [...notificationListeners].map(listener => listener(notifications))
  );

// Resolves before the delivery: Android can be slow to show them, and the runner would wait.
const queueNotifications = async notifications => {
  pendingDelivery = pendingDelivery
    .then(() => notifyListeners(notifications))
    .catch(console.error);
};

const replaceRunner = token => {
  const newRunner =
    token &&
    createPhoneRunner({
      // A late reply for an earlier session must not restart the service.
      onStatus: status => runner === newRunner && applyStatus(status),
      onNotifications: queueNotifications
    });
  runner = newRunner;
  if (!token) applyStatus(SIGNED_OUT_STATUS);
};

/** Returns a task that works in a process whose app was never mounted, and never rejects. */
const createHeadlessTask = runWork => async () => {
  try {
    if (!isSessionRestored) await restoreSession();
    if (runner) await runWork(runner);
    else applyStatus(SIGNED_OUT_STATUS);
  } catch (error) {
    console.error(error);
  }
};

/** Fetches notifications. On Android it also restarts a service that the system has ended. */
const runBackgroundCheck = async current => {
  await current.sendHeartbeat();
  // With a lease that it cannot serve, the phone would count as back, then as silent again.
  if (!BotRunner && AppState.currentState === 'background')
    await current.suspend();
  await pendingDelivery;
};

/** An entry point calls this before it registers the root component. */
export const registerBotHost = ({ apiUrl }) => {
  setApiUrl(apiUrl);
  useHostStatus.setState({
    kind: 'phone',
    runsInBackground: BotRunner !== null
  });
  useSession.subscribe(({ token }, previous) => {
    isSessionRestored = true;
    if (token !== previous.token) replaceRunner(token);
  });

  const runTick = createHeadlessTask(current => current.tick());
  AppRegistry.registerHeadlessTask(TICK_TASK_KEY, () => runTick);
  defineBackgroundCheck(createHeadlessTask(runBackgroundCheck));
};

/** Sends a heartbeat now, and runs what is due. */
export const refreshHost = async () => {
  if (BotRunner || AppState.currentState !== 'background')
    await runner?.refresh();
};

/** Runs the host for the mounted app. Returns the stop function. */
export const startBotHost = () => {
  const timer = setInterval(() => {
    if (AppState.currentState !== 'background') runner?.tick();
  }, FOREGROUND_TICK_INTERVAL_MS);
  const subscriptions = [
    addNetworkStateListener(refreshHost),
    AppState.addEventListener('change', state => {
      if (state === 'active') refreshHost();
      if (state === 'background' && !BotRunner) runner?.suspend();
    })
  ];
  return () => {
    clearInterval(timer);
    subscriptions.forEach(subscription => subscription.remove());
  };
};

/** `listener` gets each heartbeat's new notifications. Returns the unsubscribe function. */
export const subscribeToHeartbeatNotifications = listener => {
  notificationListeners.add(listener);
  return () => notificationListeners.delete(listener);
};
