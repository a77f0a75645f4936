import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { Runner } from '../src/index.js';

const HEARTBEAT = 'POST /devices/device/heartbeat';
const CLAIM = 'POST /bots/bot/lease';
const CYCLE = 'POST /bots/bot/cycles';
const DUE_BOT = { botId: 'bot', leaseToken: 7, dueInMs: 0 };

const replyWith = body => async () => ({ status: 200, body });
const failWith = status => async () => ({ status, body: null });
const loseConnection = () => Promise.reject(new Error('No response'));
const neverReply = () => new Promise(() => {});
const replyToHeartbeat = fields =>
  replyWith({
    nextHeartbeatInMs: 30000,
    bots: [],
    isBackup: false,
    notifications: { items: [], cursor: 'start' },
    ...fields
  });

const createSetup = ({
  bots = [],
  stored = { deviceId: 'device' },
  name = 'Pixel'
} = {}) => {
  const setup = {
    now: 0,
    stored,
    requests: [],
    errors: [],
    showNotifications: async () => {},
    replies: {
      'POST /devices': replyWith({ id: 'device' }),
      [HEARTBEAT]: replyToHeartbeat({ bots }),
      [CLAIM]: replyWith({ leaseToken: 8 }),
      [CYCLE]: replyWith({ dueInMs: 60000 }),
      'DELETE /bots/bot/lease': replyWith(null)
    },
    listBodies: route =>
      setup.requests
        .filter(sent => sent.route === route)
        .map(({ body }) => body),
    countRequests: route => setup.listBodies(route).length,
    tickAt: async (...seconds) => {
      for (const second of seconds) {
        setup.now = second * 1000;
        setup.runner.tick();
        await flushPromises();
      }
    }
  };
  setup.runner = new Runner({
    device: { kind: 'phone', name, runsInBackground: true },
    now: () => setup.now,
    request: ({ method, path, body }) => {
      const route = `${method} ${path}`;
      setup.requests.push({ route, body });
      return (setup.replies[route] ?? failWith(404))();
    },
    storage: {
      read: async () => setup.stored,
      write: async value => (setup.stored = value)
    },
    onNotifications: items => setup.showNotifications(items),
    onError: error => setup.errors.push(error.message)
  });
  return setup;
};

for (const [situation, stored] of [
  ['on its first run', null],
  ['when the account does not know its id', { deviceId: 'removed' }]
]) {
  test(`registers the device ${situation}`, async () => {
    const setup = createSetup({ stored });

    await setup.tickAt(0);

    assert.equal(setup.stored.deviceId, 'device');
  });
}

test('truncates a long device name between code points', async () => {
  const setup = createSetup({ stored: null, name: `a${'📱'.repeat(60)}` });

  await setup.tickAt(0);

  assert.equal(
    setup.listBodies('POST /devices')[0].name,
    `a${'📱'.repeat(59)}`
  );
});

test('sends heartbeats at the interval that the server names', async () => {
  const setup = createSetup();

  await setup.tickAt(0, 5, 25, 30, 55, 60);

  assert.equal(setup.countRequests(HEARTBEAT), 3);
});

test('keeps sending heartbeats after the clock is set back', async () => {
  const setup = createSetup();

  await setup.tickAt(3600, 5);

  assert.equal(setup.countRequests(HEARTBEAT), 2);
});

test('requests a cycle only once it is due', async () => {
  const setup = createSetup({ bots: [{ ...DUE_BOT, dueInMs: 12000 }] });

  await setup.tickAt(0, 10);
  assert.equal(setup.countRequests(CYCLE), 0);
  await setup.tickAt(15, 20);

  assert.equal(setup.countRequests(CYCLE), 1);
});

test('skips a bot whose request is in flight, but not the heartbeat', async () => {
  const setup = createSetup({ bots: [DUE_BOT] });
  setup.replies[CYCLE] = neverReply;

  await setup.tickAt(0, 5, 30);

  assert.deepEqual([CYCLE, HEARTBEAT].map(setup.countRequests), [1, 2]);
});

test('claims a lease before it requests the cycle', async () => {
  const setup = createSetup({ bots: [{ ...DUE_BOT, leaseToken: null }] });

  await setup.tickAt(0);

  assert.deepEqual(setup.listBodies(CYCLE), [
    { deviceId: 'device', leaseToken: 8 }
  ]);
});

test('drops a bot when its claim is refused', async () => {
  const setup = createSetup({ bots: [{ ...DUE_BOT, leaseToken: null }] });
  setup.replies[CLAIM] = failWith(409);

  await setup.tickAt(0, 5);

  assert.deepEqual(setup.runner.status.botIds, []);
  assert.equal(setup.countRequests(CLAIM), 1);
});

test('drops a bot that has moved when its cycle is refused', async () => {
  const setup = createSetup({ bots: [{ ...DUE_BOT, dueInMs: 5000 }] });
  await setup.tickAt(0);
  setup.replies[CYCLE] = failWith(409);
  setup.replies[HEARTBEAT] = replyToHeartbeat({ bots: [] });

  await setup.tickAt(5, 10);

  assert.deepEqual(setup.runner.status.botIds, []);
  assert.equal(setup.countRequests(CYCLE), 1);
});

test('requests no cycle while it is waiting for network', async () => {
  const setup = createSetup({ bots: [{ ...DUE_BOT, dueInMs: 40000 }] });
  await setup.tickAt(0);
  setup.replies[HEARTBEAT] = loseConnection;

  await setup.tickAt(30, 45, 50);

  assert.equal(setup.runner.status.state, 'waitingForNetwork');
  assert.equal(setup.countRequests(CYCLE), 0);
});

test('stops for good after a 401', async () => {
  const setup = createSetup();
  setup.replies[HEARTBEAT] = failWith(401);

  await setup.tickAt(0, 30, 60);

  assert.equal(setup.runner.status.state, 'signedOut');
  assert.equal(setup.requests.length, 1);
});

test('sends the stored notification cursor and stores the next', async () => {
  const stored = { deviceId: 'device', notificationCursor: 'earlier' };
  const setup = createSetup({ stored });

  await setup.tickAt(0, 30);

  assert.deepEqual(
    setup.listBodies(HEARTBEAT).map(body => body.notificationCursor),
    ['earlier', 'start']
  );
});

test('runs its bots when a notification cannot be shown', async () => {
  const setup = createSetup();
  setup.replies[HEARTBEAT] = replyToHeartbeat({
    bots: [DUE_BOT],
    notifications: { items: [{ title: 'Order filled' }], cursor: 'next' }
  });
  setup.showNotifications = () => Promise.reject(new Error('Not shown'));

  await setup.tickAt(0);

  assert.deepEqual(
    [setup.errors, setup.countRequests(CYCLE)],
    [['Not shown'], 1]
  );
});

test('follows a heartbeat in flight with another on refresh', async () => {
  const setup = createSetup();

  await Promise.all([setup.runner.tick(), setup.runner.refresh()]);

  assert.equal(setup.countRequests(HEARTBEAT), 2);
});

test('releases its leases and sends nothing more when suspended', async () => {
  const setup = createSetup({ bots: [DUE_BOT] });
  await setup.tickAt(0);

  await setup.runner.suspend();
  await setup.tickAt(90);

  assert.deepEqual(setup.requests.at(-1), {
    route: 'DELETE /bots/bot/lease',
    body: { deviceId: 'device', leaseToken: 7 }
  });
});
