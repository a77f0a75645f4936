const fs = require('node:fs');
const path = require('node:path');

const STYLE = `
  main { display: grid; gap: 20px; width: max-content; padding: 20px; background: #dde1ec; font: 11px sans-serif }
  figure { margin: 0 }
  img { display: block; border-radius: 16px }`;

const renderFigure = (file, hasCaption) => `
  <figure>
    <img src="data:image/png;base64,${fs.readFileSync(file, 'base64')}">
    ${hasCaption ? path.basename(file, '.png') : ''}
  </figure>`;

/** Writes the PNG `files`, in rows of `columnCount`, to `outputFile`. */
const composeSheet = async (
  browser,
  files,
  { outputFile, columnCount = files.length, hasCaptions = false }
) => {
  const figures = files.map(file => renderFigure(file, hasCaptions));
  const page = await browser.newPage();
  await page.setContent(
    `<style>${STYLE}</style><main style="grid-template-columns: repeat(${columnCount}, auto)">${figures.join('')}</main>`
  );
  await page.locator('main').screenshot({ path: outputFile });
  await page.close();
};

module.exports = { composeSheet };
