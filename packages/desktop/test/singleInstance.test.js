import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { claimSingleInstance } from '../src/singleInstance.js';

const createDataDirectory = context => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tickwell-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
};

test('a second start hands its link to the first', async context => {
  const dataDirectory = createDataDirectory(context);
  const first = await claimSingleInstance(dataDirectory);
  context.after(() => first.close());

  const results = await Promise.all([
    once(first, 'launch'),
    claimSingleInstance(dataDirectory, 'tickwell://settings')
  ]);

  assert.deepEqual(results, [['tickwell://settings'], null]);
});

test('starts despite the socket file of a killed instance', async context => {
  const dataDirectory = createDataDirectory(context);
  writeFileSync(path.join(dataDirectory, 'instance.sock'), '');

  const instance = await claimSingleInstance(dataDirectory);
  context.after(() => instance.close());

  assert.equal(instance.listening, true);
});
