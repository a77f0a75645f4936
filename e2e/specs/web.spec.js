import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/devices.js';
import { getButton, getText } from '../support/locators.js';

test('the page title follows navigation, reload and Back', async ({
  computer
}) => {
  await computer.getByRole('tab', { name: 'Settings' }).click();
  await getText(computer, 'AI keys').click();
  await expect(computer).toHaveTitle('AI keys · Tickwell');

  await computer.reload();
  await expect(computer).toHaveTitle('AI keys · Tickwell');

  await computer.goBack();
  await expect(computer).toHaveTitle('Settings · Tickwell');
});

test('fills download as a UTF-8 CSV file', async ({ computer }) => {
  await getButton(computer, 'More actions').click();
  const [download] = await Promise.all([
    computer.waitForEvent('download'),
    getText(computer, 'Export fills as CSV').click()
  ]);

  expect(download.suggestedFilename()).toMatch(/^Trend-Rider-fills-.*\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffTime \(UTC\),Market,/
  );
});

test('an offline sign-out also signs out the other tab', async ({
  computer,
  bot,
  expectedConsoleErrors
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  const secondTab = await computer.context().newPage();
  await secondTab.goto('/');
  await expect(getText(secondTab, bot.name)).toBeVisible();
  await computer.route('**/auth/session', route => route.abort());

  await computer.getByRole('tab', { name: 'Settings' }).click();
  await getButton(computer, 'Sign out').click();
  await getButton(computer.getByRole('dialog'), 'Sign out').click();

  await expect(
    getText(secondTab, 'You were signed out in another tab.')
  ).toBeVisible();
});
