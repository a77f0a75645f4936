const { execFileSync } = require('node:child_process');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '../..');

/** Builds Storybook and serves it. A built story loads much faster than one from the dev server. */
const serveStorybook = async () => {
  execFileSync('npx', ['storybook', 'build', '--quiet'], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit'
  });
  const { preview } = await import('vite');
  const server = await preview({
    root: APP_DIRECTORY,
    build: { outDir: 'storybook-static' }
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
};

const listStoryIds = async (url, filter) => {
  const { entries } = await (await fetch(new URL('index.json', url))).json();
  const storyIds = Object.keys(entries).filter(id => filter.test(id));
  if (storyIds.length === 0) throw new Error(`No story id matches ${filter}`);
  return storyIds;
};

const openPreview = async (page, url, fontScale) => {
  await page.goto(new URL(`iframe.html?fontScale=${fontScale}`, url).href);
  await page.waitForFunction(() => window.__STORYBOOK_PREVIEW__);
  await page.evaluate(() => window.__STORYBOOK_PREVIEW__.ready().then(Boolean));
};

/**
 * Replaces the preview's story without a page load, and resolves once its `play` has run.
 * Storybook logs a failed render or `play` to the console.
 */
const showStory = async (page, storyId) => {
  await page.evaluate(
    storyId =>
      new Promise(resolve => {
        const channel = window.__STORYBOOK_ADDONS_CHANNEL__;
        channel.once('storyFinished', () => resolve());
        channel.emit('setCurrentStory', { storyId, viewMode: 'story' });
      }),
    storyId
  );
  await page
    .locator('[data-testid=story], .sb-show-errordisplay')
    .waitFor({ state: 'attached' });
};

module.exports = { listStoryIds, openPreview, serveStorybook, showStory };
