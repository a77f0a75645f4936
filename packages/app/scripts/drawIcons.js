// Renders the app's icons into assets/ from the logo and the palette in src/theme.
const path = require('node:path');
const { chromium } = require('playwright-core');

const logo = require('../src/theme/logo.json');
const { palettes } = require('../src/theme/tokens.json');

const { primary, onPrimary } = palettes.light;

const ICONS = [
  // iOS rounds the corners itself.
  { file: 'icon.png', pixels: 1024, cornerRadius: 0 },
  // Android's launcher masks an adaptive icon to its central two thirds.
  { file: 'adaptive-icon.png', pixels: 1024, margin: 20 },
  { file: 'notification-icon.png', pixels: 96, margin: -5 },
  { file: 'splash-icon.png', pixels: 512, cornerRadius: logo.cornerRadius },
  { file: 'favicon.png', pixels: 96, cornerRadius: logo.cornerRadius }
];

/** Without `cornerRadius` the tick has no background. */
const buildSvg = ({ pixels, cornerRadius, margin = 0 }) => {
  const viewSize = logo.size + 2 * margin;
  const background = `<rect width="${logo.size}" height="${logo.size}" rx="${cornerRadius}" fill="${primary}"/>`;
  return `<svg width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">
    ${cornerRadius === undefined ? '' : background}
    <path d="${logo.path}" fill="none" stroke="${onPrimary}" stroke-width="${logo.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
};

const drawIcons = async () => {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium'
  });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(buildSvg(icon));
    await page.locator('svg').screenshot({
      path: path.join(__dirname, '../assets', icon.file),
      omitBackground: true
    });
  }
  await browser.close();
};

drawIcons();
