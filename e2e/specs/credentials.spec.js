import { control } from '../support/controls.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { getText } from '../support/locators.js';

const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

const submitWallet = async (page, account) => {
  await page.getByLabel('Account address').fill(account.accountAddress);
  await page
    .getByLabel('API wallet private key', { exact: true })
    .fill(account.apiWalletPrivateKey);
  await pressButton(page, 'Verify');
};

const submitAiKey = async (page, key) => {
  await page.getByLabel('API key', { exact: true }).fill(key);
  await pressButton(page, 'Save and test');
};

test('an owner connects, switches and disconnects an exchange account', async ({
  page,
  owner
}) => {
  await signIn(page, owner);
  await page.goto('/settings/exchange');

  await submitWallet(
    page,
    await control.post('/accounts', { equityUsd: 2500 })
  );
  await expect(getText(page, '$2,500.00')).toBeVisible();

  await pressButton(page, 'Replace API wallet');
  await submitWallet(page, await control.post('/accounts', { equityUsd: 700 }));
  await page.getByText('Switch account', { exact: true }).click();
  await expect(getText(page, '$700.00')).toBeVisible();

  await pressButton(page, 'Disconnect');
  await page
    .getByRole('dialog')
    .getByText('Disconnect', { exact: true })
    .click();
  await expect(
    page.getByRole('heading', { name: 'Connect your exchange' })
  ).toBeVisible();
});

test('an owner corrects a rejected AI key, then deletes it', async ({
  page,
  owner
}) => {
  await signIn(page, owner);
  await page.goto('/settings/ai-keys');
  await pressButton(page, 'Add a key');

  await submitAiKey(page, 'mistyped-key');
  await expect(page.getByText('OpenAI does not accept this key')).toBeVisible();

  await submitAiKey(page, 'dev-key-1234');
  await expect(page.getByText('OpenAI · •••• 1234')).toBeVisible();
  await expect(page.getByText('Working', { exact: true })).toBeVisible();

  await pressButton(page, 'Delete OpenAI');
  await page.getByText('Delete key', { exact: true }).click();
  await expect(page.getByText('No AI keys yet')).toBeVisible();
});
