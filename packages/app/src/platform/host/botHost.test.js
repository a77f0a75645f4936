// Timers are frozen throughout, as they can be while the screen is off.
jest.useFakeTimers();

const HEARTBEAT = 'POST /devices/phone/heartbeat';
const CYCLE = 'POST /bots/bot-1/cycles';

const buildHeartbeat = (botCount, fields) => ({
  nextHeartbeatInMs: 30000,
  bots: Array.from({ length: botCount }, (_, index) => ({
    botId: `bot-${index + 1}`,
    leaseToken: 1,
    dueInMs: 10000
  })),
  isBackup: false,
  notifications: { items: [], cursor: 'cursor' },
  ...fields
});

/** Loads the host as a new process does, with a stored session and no mounted component. */
const startProcess = ({ hasService = true, token = 'token', replies }) => {
  jest.resetModules();
  const service = {
    startRunner: jest.fn(() => true),
    setRunnerTitle: jest.fn(),
    stopRunner: jest.fn()
  };
  jest.doMock('../../../modules/bot-runner', () => ({
    TICK_TASK_KEY: 'BotRunnerTick',
    BotRunner: hasService ? service : null
  }));
  jest.doMock('../tokenStorage', () => ({
    readToken: async () => token,
    deleteToken: async () => {}
  }));
  const { AppRegistry, AppState } = require('react-native');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const api = require('../../../testing/mockApi').mockApi({
    'POST /devices': { id: 'phone' },
    [CYCLE]: { dueInMs: 60000 },
    'DELETE /bots/bot-1/lease': {},
    ...replies
  });
  const host = require('./botHost');
  host.registerBotHost({ apiUrl: 'http://127.0.0.1' });
  const runTick = registerTask.mock.calls[0][1]();

  return {
    api,
    host,
    service,
    AppState,
    backgroundTask: require('expo-background-task'),
    runCheck: require('expo-task-manager').defineTask.mock.calls[0][1],
    countRequests: suffix =>
      api.history.post.filter(({ url }) => url.endsWith(suffix)).length,
    tickFor: async seconds => {
      for (let elapsed = 0; elapsed <= seconds; elapsed += 5) {
        await runTick();
        jest.setSystemTime(Date.now() + 5000);
      }
    }
  };
};

test('runs a bot from the headless task alone', async () => {
  const phone = startProcess({ replies: { [HEARTBEAT]: buildHeartbeat(1) } });

  await phone.tickFor(60);

  expect(['/heartbeat', '/cycles'].map(phone.countRequests)).toEqual([3, 2]);
});

test.each([
  [1, false, '1 bot running on this phone'],
  [2, false, '2 bots running on this phone'],
  [0, true, 'Standing by for your computer']
])(
  'with %i bots and backup %s, the notification reads "%s"',
  async (botCount, isBackup, expected) => {
    const phone = startProcess({
      replies: { [HEARTBEAT]: buildHeartbeat(botCount, { isBackup }) }
    });

    await phone.tickFor(0);

    expect(phone.service.startRunner).toHaveBeenLastCalledWith(
      expected,
      'Running bots'
    );
  }
);

test.each([
  ['there is no work', { replies: { [HEARTBEAT]: buildHeartbeat(0) } }],
  ['nobody is signed in', { token: null }],
  [
    'the session is revoked',
    { replies: { [HEARTBEAT]: () => [401, { reason: 'Sign in.' }] } }
  ]
])('stops the service when %s', async (_, options) => {
  const phone = startProcess(options);

  await phone.tickFor(0);

  expect(phone.service.stopRunner).toHaveBeenCalled();
  expect(phone.service.startRunner).not.toHaveBeenCalled();
});

test('keeps the service when its bot was restarted with a new lease token', async () => {
  const phone = startProcess({
    replies: {
      [HEARTBEAT]: buildHeartbeat(1),
      [CYCLE]: () => [409, { code: 'lease_stale' }]
    }
  });

  await phone.tickFor(10);

  expect(phone.countRequests('/cycles')).toBe(1);
  expect(phone.service.stopRunner).not.toHaveBeenCalled();
});

test('keeps the service and says that it is waiting for network', async () => {
  const phone = startProcess({
    replies: { [HEARTBEAT]: () => Promise.reject(new Error('Network Error')) }
  });

  await phone.tickFor(0);

  expect(phone.service.setRunnerTitle).toHaveBeenCalledWith(
    expect.stringContaining('Waiting for network')
  );
  expect(phone.service.stopRunner).not.toHaveBeenCalled();
});

test('hands new notifications to its subscribers', async () => {
  const items = [{ title: 'Order filled' }];
  const phone = startProcess({
    replies: {
      [HEARTBEAT]: buildHeartbeat(0, {
        notifications: { items, cursor: 'next' }
      })
    }
  });
  const listener = jest.fn();
  phone.host.subscribeToHeartbeatNotifications(listener);

  await phone.tickFor(0);

  expect(listener).toHaveBeenCalledWith(items);
});

test('runs a bot while a notification is still being shown', async () => {
  const phone = startProcess({
    replies: {
      [HEARTBEAT]: buildHeartbeat(1, {
        notifications: { items: [{ title: 'Order filled' }], cursor: 'next' }
      })
    }
  });
  phone.host.subscribeToHeartbeatNotifications(() => new Promise(() => {}));

  await phone.tickFor(10);

  expect(phone.countRequests('/cycles')).toBe(1);
});

test.each([
  [0, 'registerTaskAsync'],
  [1, 'unregisterTaskAsync']
])(
  'with %i bots, calls %s for the background check',
  async (botCount, expected) => {
    const phone = startProcess({
      replies: { [HEARTBEAT]: buildHeartbeat(botCount) }
    });

    await phone.tickFor(5);

    expect(phone.backgroundTask[expected]).toHaveBeenCalledTimes(1);
  }
);

test('restarts the service from the background check', async () => {
  const phone = startProcess({ replies: { [HEARTBEAT]: buildHeartbeat(1) } });

  await phone.runCheck();

  expect(phone.service.startRunner).toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0]
])(
  'with a service: %s, leaving the app releases %i leases',
  async (hasService, expectedCount) => {
    const phone = startProcess({
      hasService,
      replies: { [HEARTBEAT]: buildHeartbeat(1) }
    });
    await phone.tickFor(0);
    const stopHost = phone.host.startBotHost();

    phone.AppState.addEventListener.mock.calls.at(-1)[1]('background');
    await jest.advanceTimersByTimeAsync(0);
    stopHost();

    expect(phone.api.history.delete).toHaveLength(expectedCount);
  }
);
