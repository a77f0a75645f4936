import { randomUUID } from 'node:crypto';

import { control, queueDecision } from '../support/controls.js';
import { LONG_BTC } from '../support/decisions.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getText } from '../support/locators.js';
import { openMailedLink, requestLinkAsNewcomer } from '../support/newcomer.js';
import { createBot } from '../support/owners.js';

test('a visitor copies a public bot and gets it running', async ({
  page,
  owner,
  expectedConsoleErrors
}) => {
  test.slow();
  expectedConsoleErrors.push(/status of 409/);
  const source = await createBot(owner, { isPublic: true });
  const apiKey = `dev-${randomUUID()}`;
  const account = await control.post('/accounts', { equityUsd: 10_000 });
  const startButton = page.getByRole('button', { name: /^Start Trend/ });

  await test.step('copy the settings and sign in', async () => {
    await page.goto(`/arena/${source.id}`);
    await getButton(page, 'Copy settings').click();
    const link = await requestLinkAsNewcomer(page);
    await openMailedLink(page, link);
    await expect(getText(page, `Copied from ${source.name}.`)).toBeVisible();
  });

  await test.step('add an AI key from the editor and save', async () => {
    await page.getByRole('tab', { name: 'Model' }).click();
    await getButton(page, 'Add an AI key').click();
    await page.getByLabel('API key', { exact: true }).fill(apiKey);
    await getButton(page, 'Save and test').click();
    await page.getByRole('radio', { name: /^GPT/ }).first().click();
    await getButton(page, 'Save').click();
  });

  await test.step('a refused Start leads to the exchange form', async () => {
    await startButton.click();
    await getText(page, 'Open exchange connection').click();
    await page.getByLabel('Account address').fill(account.accountAddress);
    await page
      .getByLabel('API wallet private key', { exact: true })
      .fill(account.apiWalletPrivateKey);
    await getButton(page, 'Verify').click();
    await expect(getText(page, '$10,000.00')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('start the bot', async () => {
    await queueDecision(apiKey, LONG_BTC);
    await startButton.click();
    await expect(getText(page, 'Opened long BTC')).toBeVisible();
  });
});
