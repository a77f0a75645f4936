import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPageUrl, isAppUrl, isExternalUrl } from '../src/links.js';

for (const [url, expected] of [
  ['app://localhost/settings', 'window'],
  ['http://app.localhost/settings', 'window'],
  ['blob:app://localhost/1', 'window'],
  ['https://provider.test/keys', 'system'],
  ['http://app.localhost.provider.test/', 'system'],
  ['file:///notes.txt', 'nowhere'],
  ['data:text/html,text', 'nowhere']
]) {
  test(`opens ${url} in: ${expected}`, () => {
    assert.deepEqual(
      [isAppUrl(url), isExternalUrl(url)],
      [expected === 'window', expected === 'system']
    );
  });
}

test('maps a tickwell:// link to its page', () => {
  assert.equal(
    getPageUrl('tickwell://bots/1?tab=risk'),
    'app://localhost/bots/1?tab=risk'
  );
});

test('opens the start page for any other argument', () => {
  assert.equal(getPageUrl('https://provider.test/'), 'app://localhost/');
});
