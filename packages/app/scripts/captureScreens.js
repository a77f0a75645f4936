// Screenshots and checks stories. `--help` lists the options.
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('playwright-core');

const { DOCS_IMAGES } = require('./capture/docsImages');
const { composeSheet } = require('./capture/sheet');
const { createStoryCapturer } = require('./capture/story');
const { listStoryIds, serveStorybook } = require('./capture/storybook');

const USAGE = `Usage: npm run capture -- [filter] [options]
Screenshots stories into captures/ at the repository root. Exits with status 1
after a serious axe violation, a console error or warning, a touch target under
44 px, a horizontal overflow, a string outside Text or a word that breaks
across lines.
  filter             Regular expression for story ids, such as "settings--"
  --url <address>    A running Storybook (default: a fresh build)
  --widths <list>    Default: 320,390,1440
  --themes <list>    Default: light,dark
  --height <pixels>  Default: 844
  --font-scale <n>   A phone's text size setting: 2 is 200% (default: 1)
  --jobs <count>     Stories captured at the same time (default: 2)
  --sheet <name>     Also put the captures side by side in <name>-1.png, <name>-2.png, ...
  --columns <count>  Captures in a row of such a picture (default: 6)
  --rows <count>     Rows in such a picture (default: 1)
  --docs             Instead, redraw the pictures in docs/images/
$CHROMIUM_PATH names the browser (default: /usr/bin/chromium).`;

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'captures');
const DOCS_IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    widths: { type: 'string', default: '320,390,1440' },
    themes: { type: 'string', default: 'light,dark' },
    height: { type: 'string', default: '844' },
    'font-scale': { type: 'string', default: '1' },
    jobs: { type: 'string', default: '2' },
    sheet: { type: 'string' },
    columns: { type: 'string', default: '6' },
    rows: { type: 'string', default: '1' },
    docs: { type: 'boolean' },
    help: { type: 'boolean' }
  }
});

/** Returns each story's files, in the order of `storyIds`. A problem is printed and sets the exit status. */
const captureStories = async (browser, url, storyIds, { width, themes }) => {
  const filesByStory = [];
  const queue = storyIds.entries();
  const runJob = async () => {
    const { captureStory, close } = await createStoryCapturer(browser, {
      url,
      width,
      height: Number(options.height),
      fontScale: Number(options['font-scale']),
      outputDirectory: OUTPUT_DIRECTORY
    });
    for (const [index, storyId] of queue) {
      const { files, problems } = await captureStory(storyId, themes);
      filesByStory[index] = files;
      for (const problem of problems)
        console.error(`${storyId} at ${width} px: ${problem}`);
      if (problems.length > 0) process.exitCode = 1;
    }
    await close();
  };
  await Promise.all(Array.from({ length: Number(options.jobs) }, runJob));
  return filesByStory;
};

const writeContactSheets = async (browser, files) => {
  const columnCount = Number(options.columns);
  const pageSize = columnCount * Number(options.rows);
  for (let index = 0; index * pageSize < files.length; index++) {
    const outputFile = path.join(
      OUTPUT_DIRECTORY,
      `${options.sheet}-${index + 1}.png`
    );
    const sheetFiles = files.slice(index * pageSize, (index + 1) * pageSize);
    await composeSheet(browser, sheetFiles, {
      outputFile,
      columnCount,
      hasCaptions: true
    });
    console.log(outputFile);
  }
};

const writeCaptures = async (browser, url) => {
  const storyIds = await listStoryIds(
    url,
    new RegExp(positionals[0] ?? '', 'i')
  );
  const themes = options.themes.split(',');
  // Each width renders the stories anew, because a resize would lose what their `play` opened.
  const filesByWidth = [];
  for (const width of options.widths.split(',').map(Number))
    filesByWidth.push(
      await captureStories(browser, url, storyIds, { width, themes })
    );
  const files = storyIds.flatMap((_, index) =>
    filesByWidth.flatMap(filesByStory => filesByStory[index])
  );
  console.log(
    `${files.length} captures of ${storyIds.length} stories in ${OUTPUT_DIRECTORY}`
  );
  if (options.sheet) await writeContactSheets(browser, files);
};

const writeDocsImages = async (browser, url) => {
  fs.mkdirSync(DOCS_IMAGE_DIRECTORY, { recursive: true });
  for (const [fileName, { storyIds, width, theme }] of Object.entries(
    DOCS_IMAGES
  )) {
    const outputFile = path.join(DOCS_IMAGE_DIRECTORY, fileName);
    const filesByStory = await captureStories(browser, url, storyIds, {
      width,
      themes: [theme]
    });
    await composeSheet(browser, filesByStory.flat(), { outputFile });
    console.log(outputFile);
  }
};

const captureScreens = async () => {
  const storybook = options.url ? { url: options.url } : await serveStorybook();
  const browser = await chromium.launch({
    args: ['--disable-gpu', '--disable-software-rasterizer'],
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium'
  });
  try {
    await (options.docs ? writeDocsImages : writeCaptures)(
      browser,
      storybook.url
    );
  } finally {
    await browser.close();
    await storybook.close?.();
  }
};

if (options.help) console.log(USAGE);
else captureScreens();
