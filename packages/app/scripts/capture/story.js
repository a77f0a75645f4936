/* global axe, document, MutationObserver */
const path = require('node:path');

const { openPreview, showStory } = require('./storybook');

const STABLE_FRAME_COUNT = 4;
const STORY_TIMEOUT_MS = 120_000;
const FAILING_IMPACTS = ['serious', 'critical'];
const FAILING_MESSAGE_TYPES = ['error', 'warning'];
// A development build of Reanimated warns of the preference that the captures emulate.
const EXPECTED_MESSAGE = '[Reanimated] Reduced motion setting is enabled';

// Sheets and charts lay themselves out in JavaScript, over several frames, and signal no end.
const waitForStableLayout = page =>
  page.evaluate(async frameCount => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.documentElement, {
      subtree: true,
      childList: true,
      attributes: true
    });
    while (stableFrameCount++ < frameCount)
      await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);

const listViolations = async page => {
  const violations = await page.evaluate(
    async () => (await axe.run({ resultTypes: ['violations'] })).violations
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(
      ({ id, nodes: [node] }) =>
        `axe ${id}: ${node.failureSummary.split('\n')[1].trim()} ${node.html}`
    );
};

/**
 * Opens Storybook's preview in a new browser profile. `captureStory(storyId, themes)` renders a story
 * once, screenshots and checks it in each theme, and resolves to `{files, problems}`.
 */
const createStoryCapturer = async (
  browser,
  { url, width, height, fontScale, outputDirectory }
) => {
  const problems = new Set();
  const page = await browser.newPage({
    viewport: { width, height },
    reducedMotion: 'reduce'
  });
  page.setDefaultTimeout(STORY_TIMEOUT_MS);
  page.on('pageerror', error => problems.add(`exception: ${error.message}`));
  page.on('console', message => {
    if (message.text().startsWith(EXPECTED_MESSAGE)) return;
    if (FAILING_MESSAGE_TYPES.includes(message.type()))
      problems.add(`console ${message.type()}: ${message.text()}`);
  });
  await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
  await openPreview(page, url, fontScale);

  const fileSuffix = fontScale === 1 ? '' : `-x${fontScale}`;

  const captureStory = async (storyId, themes) => {
    const files = [];
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      if (theme === themes[0]) await showStory(page, storyId);
      await waitForStableLayout(page);

      const file = path.join(
        outputDirectory,
        `${storyId}-${width}-${theme}${fileSuffix}.png`
      );
      await page.screenshot({ path: file, animations: 'disabled' });
      files.push(file);

      const layoutProblems = await page.evaluate(() =>
        window.listLayoutProblems()
      );
      for (const problem of [
        ...layoutProblems,
        ...(await listViolations(page))
      ])
        problems.add(problem);
    }

    const result = { files, problems: [...problems] };
    problems.clear();
    return result;
  };

  return { captureStory, close: () => page.close() };
};

module.exports = { createStoryCapturer };
