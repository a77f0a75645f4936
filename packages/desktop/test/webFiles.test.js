import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { serveWebFile } from '../src/webFiles.js';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tickwell-'));
const webDirectory = path.join(rootDirectory, 'web');
mkdirSync(webDirectory);
writeFileSync(path.join(webDirectory, 'index.html'), 'the app');
writeFileSync(path.join(webDirectory, 'bundle.js'), 'the bundle');
writeFileSync(path.join(rootDirectory, 'outside.txt'), 'outside');
writeFileSync(path.join(rootDirectory, 'web-sibling.txt'), 'outside');
after(() => rmSync(rootDirectory, { recursive: true }));

const requestPath = urlPath =>
  serveWebFile(webDirectory, `app://localhost${urlPath}`);

test('serves a file with its type', async () => {
  const response = await requestPath('/bundle.js?hash=1');
  assert.match(response.headers.get('Content-Type'), /^text\/javascript/);
  assert.equal(await response.text(), 'the bundle');
});

for (const urlPath of ['/', '/bots/1/edit', '/sign-in?token=a.b']) {
  test(`serves the app for the screen ${urlPath}`, async () => {
    assert.equal(await (await requestPath(urlPath)).text(), 'the app');
  });
}

for (const urlPath of [
  '/missing.js',
  '/../outside.txt',
  '/%2e%2e/outside.txt',
  '/..%2foutside.txt',
  '/..%5coutside.txt',
  '/..%2fweb-sibling.txt',
  '/bundle.js%00.js',
  '/%'
]) {
  test(`answers 404 for ${urlPath}`, async () => {
    assert.equal((await requestPath(urlPath)).status, 404);
  });
}
