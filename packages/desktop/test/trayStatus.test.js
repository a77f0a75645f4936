import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeStatus } from '../src/trayStatus.js';

const session = { token: 'token' };
const createBots = (...states) => states.map(state => ({ state }));

for (const [account, expected] of [
  [{ session: null, bots: null }, 'Not signed in'],
  [{ session, bots: null }, 'Waiting for network'],
  [
    { session, bots: createBots('stopped', 'haltedByLimit') },
    'No bots running'
  ],
  [{ session, bots: createBots('running', 'error') }, '1 bot running'],
  [{ session, bots: createBots('running', 'running') }, '2 bots running']
]) {
  test(`says "${expected}"`, () =>
    assert.equal(describeStatus(account), expected));
}

test('says how many of the running bots are on this computer', () => {
  const account = { session, bots: createBots('running', 'running') };

  assert.equal(
    describeStatus(account, 1),
    '2 bots running, 1 on this computer'
  );
});
