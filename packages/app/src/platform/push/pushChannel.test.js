import { scheduleNotificationAsync } from 'expo-notifications';

import { createPushChannel } from './pushChannel';
import { showSystemNotification } from './systemNotifications';
import { mockApi } from '../../../testing/mockApi';
import { subscribeToHeartbeatNotifications } from '../host/botHost';
import { useHostStatus } from '../host/hostStore';

jest.mock('../host/botHost', () => ({
  refreshHost: jest.fn(async () => {}),
  subscribeToHeartbeatNotifications: jest.fn()
}));

const deliverHeartbeat = ids => {
  createPushChannel().onReceive(showSystemNotification);
  const [listener] = subscribeToHeartbeatNotifications.mock.lastCall;
  return listener(ids.map(id => ({ id, title: 'Stop hit', body: 'Sold.' })));
};

const listShownIds = () =>
  scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);

beforeEach(() => scheduleNotificationAsync.mockClear());

test("a heartbeat's events are shown in order, without a mounted app", async () => {
  await deliverHeartbeat(['first', 'second']);

  expect(listShownIds()).toEqual(['first', 'second']);
});

test('an event that the system refuses does not fail the heartbeat', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('refused'));

  await expect(deliverHeartbeat(['first'])).resolves.toBeUndefined();
});

test('registration stores the token on the device record', async () => {
  useHostStatus.setState({ deviceId: 'phone-1' });
  const api = mockApi({ 'PATCH /devices/phone-1': {} });

  const pushToken = await createPushChannel().register();

  expect(JSON.parse(api.history.patch[0].data)).toEqual({ pushToken });
});

test('registration fails while no heartbeat has succeeded', async () => {
  useHostStatus.setState({ deviceId: null });

  await expect(createPushChannel().register()).rejects.toThrow(
    'deviceId is null'
  );
});
