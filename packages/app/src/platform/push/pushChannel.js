// On a phone, events arrive with the host's heartbeat. pushChannel.web.js has the same export.
import { api } from '../../api/client';
import {
  refreshHost,
  subscribeToHeartbeatNotifications
} from '../host/botHost';
import { getThisDeviceId } from '../host/hostStore';

/**
 * @typedef {import('../../api/schema').components['schemas']['Notification']} PushEvent
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string>} register Subscribes this device and resolves to its token.
 * @property {(handler: (event: PushEvent) => unknown) => () => void} onReceive Calls `handler` once for each event. Returns the unsubscribe function.
 * @property {() => Promise<void>} fetchEvents Asks the server for new events now.
 */

const register = async () => {
  if (!getThisDeviceId()) await refreshHost();
  const deviceId = getThisDeviceId();
  if (!deviceId)
    throw new Error('deviceId is null: no heartbeat has reached the server');
  const pushToken = `heartbeat:${deviceId}`;
  await api.patch(`/devices/${deviceId}`, { pushToken });
  return pushToken;
};

const onReceive = handler =>
  subscribeToHeartbeatNotifications(async events => {
    for (const event of events) await handler(event);
  });

/** @returns {PushChannel} */
export const createPushChannel = () => ({
  register,
  onReceive,
  fetchEvents: refreshHost
});
