// One real Runner whose clock and network belong to the test. It reads a JSON command per line and
// answers each with the requests that the runner has started. driven_device.py is the other side.
import { createInterface } from 'node:readline';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { Runner } from '../../../packages/runner/src/index.js';

const pendingRequests = new Map();
let newRequests = [];
let notifications = [];
let errors = [];
let requestCount = 0;
let runner;
let stored;
let now;

const request = ({ method, path, body }) =>
  new Promise((resolve, reject) => {
    requestCount += 1;
    pendingRequests.set(requestCount, { resolve, reject });
    newRequests.push({ id: requestCount, method, path, body });
  });

const handlers = {
  boot: command => {
    pendingRequests.clear();
    stored = command.stored;
    runner = new Runner({
      device: command.device,
      now: () => now,
      request,
      storage: {
        read: async () => stored,
        write: async value => (stored = value)
      },
      onNotifications: async items => notifications.push(...items),
      onError: error => errors.push(error.message)
    });
  },
  call: ({ method }) => runner[method](),
  // A request of an earlier boot has no handler any more.
  respond: ({ id, response }) => {
    const pending = pendingRequests.get(id);
    pendingRequests.delete(id);
    if (response) pending?.resolve(response);
    else pending?.reject(new Error('No response'));
  }
};

for await (const line of createInterface({ input: process.stdin })) {
  const command = JSON.parse(line);
  now = command.now;
  handlers[command.type](command);
  await flushPromises();
  const { status } = runner;
  console.log(
    JSON.stringify({
      requests: newRequests,
      notifications,
      errors,
      status,
      stored
    })
  );
  [newRequests, notifications, errors] = [[], [], []];
}
