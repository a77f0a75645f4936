import { expect, signIn, test } from '../support/fixtures.js';
import { createBot } from '../support/owners.js';

const registerComputer = owner =>
  owner.api.post('/devices', { kind: 'computer', name: 'Studio PC' });

test('moves a running bot to a computer', async ({ page, connectedOwner }) => {
  await registerComputer(connectedOwner);
  const bot = await createBot(connectedOwner);
  await connectedOwner.api.post(`/bots/${bot.id}/start`);
  await signIn(page, connectedOwner);
  await page.goto(`/bots/${bot.id}`);

  await page.getByRole('button', { name: 'Runs on Server. Change' }).click();
  await page.getByRole('radio', { name: /Studio PC/ }).click();

  await expect(
    page.getByRole('button', { name: 'Runs on Studio PC. Change' })
  ).toBeVisible();
  await expect(page.getByText('Moved to the computer.')).toBeVisible();
});

test('removes a computer and keeps its bot running', async ({
  page,
  connectedOwner
}) => {
  const computer = await registerComputer(connectedOwner);
  const bot = await createBot(connectedOwner, { name: 'Trend Rider' });
  await connectedOwner.api.post(`/bots/${bot.id}/start`, {
    hostDeviceId: computer.id
  });
  await signIn(page, connectedOwner);
  await page.goto('/settings/devices');

  await page.getByRole('button', { name: 'Options for Studio PC' }).click();
  await page.getByText('Remove', { exact: true }).click();
  await page.getByText('Move to server and remove').click();

  await expect(page.getByText('No devices yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Trend Rider.*Running/ })
  ).toBeVisible();
});
