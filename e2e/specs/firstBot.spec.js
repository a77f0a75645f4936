import { randomUUID } from 'node:crypto';

import {
  control,
  getExchangeAccount,
  queueDecision
} from '../support/controls.js';
import { LONG_BTC } from '../support/decisions.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getText } from '../support/locators.js';
import { openMailedLink, requestLinkAsNewcomer } from '../support/newcomer.js';

const RECOVERY_PHRASE =
  'apple river stone cloud tiger maple ocean lemon piano garden silver window';

test('a newcomer goes from the first launch to a protected position and closes it', async ({
  page
}) => {
  test.slow();
  const apiKey = `dev-${randomUUID()}`;
  const account = await control.post('/accounts', { equityUsd: 10_000 });
  const walletKeyField = page.getByLabel('API wallet private key', {
    exact: true
  });
  const promptField = page.getByRole('textbox', { name: 'Prompt' });

  await test.step('accept the risks and sign in by the mailed link', async () => {
    await page.goto('/');
    const link = await requestLinkAsNewcomer(page);
    await openMailedLink(page, link);
  });

  await test.step('acceptance check 3: a recovery phrase is refused', async () => {
    await getButton(page, 'Connect your exchange').click();
    await page.getByLabel('Account address').fill(account.accountAddress);
    await walletKeyField.fill(RECOVERY_PHRASE);
    await getButton(page, 'Verify').click();
    await expect(
      getText(page, 'Only an API wallet key is accepted.')
    ).toBeVisible();
  });

  await test.step('connect the exchange and add an AI key', async () => {
    await walletKeyField.fill(account.apiWalletPrivateKey);
    await getButton(page, 'Verify').click();
    await expect(getText(page, '$10,000.00')).toBeVisible();
    await getButton(page, 'Continue setup').click();

    await getButton(page, 'Add an AI key').click();
    await page.getByLabel('API key', { exact: true }).fill(apiKey);
    await getButton(page, 'Save and test').click();
    await expect(getText(page, '1 key works.')).toBeVisible();
    await getButton(page, 'Later').click();
  });

  await test.step('acceptance check 4: a prompt of 10 characters is refused', async () => {
    await getButton(page, 'New bot').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('First bot');
    await promptField.fill('Buy the up');
    await getButton(page, 'Save').click();
    await expect(
      getText(page, 'Prompt must be at least 20 characters')
    ).toBeVisible();
  });

  await test.step('choose a model and dry-run the bot', async () => {
    await promptField.fill('Follow the trend and exit when it reverses.');
    await page.getByRole('tab', { name: 'Model' }).click();
    await page.getByRole('radio', { name: /^GPT/ }).first().click();
    await queueDecision(apiKey, LONG_BTC);
    await getButton(page, 'Dry run').click();
    await expect(getText(page, /^Would buy .* BTC at 2x/)).toBeVisible();
    expect((await getExchangeAccount(account)).orders).toEqual([]);
    await getButton(page, 'Back').click();
  });

  await test.step('start the bot and read its first decision', async () => {
    await getButton(page, 'Save').click();
    await queueDecision(apiKey, LONG_BTC);
    await getButton(page, 'Start First bot').click();
    await page.getByRole('button', { name: /^Opened long BTC/ }).click();
    await expect(getText(page, /^Filled$/)).toBeVisible();
    await expect(
      getText(page, 'Confirmed, held at the exchange')
    ).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('stop the bot and close its position', async () => {
    await getButton(page, 'Stop First bot').click();
    await getText(page, 'Stop and close positions').click();
    await expect(getText(page, 'No open positions')).toBeVisible();
    await expect(getButton(page, 'Start First bot')).toBeVisible();
    expect(await getExchangeAccount(account)).toMatchObject({
      positions: [],
      openOrders: []
    });
  });
});
