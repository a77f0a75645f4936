import { randomUUID } from 'node:crypto';

import { queueDecision } from '../support/controls.js';
import { LONG_BTC } from '../support/decisions.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { getButtonContaining } from '../support/locators.js';
import { openMailedLink, requestLinkAsNewcomer } from '../support/newcomer.js';
import { createBot, createOwner } from '../support/owners.js';

const createPublicBot = owner =>
  createBot(owner, {
    name: `Arena ${randomUUID().slice(0, 8)}`,
    isPublic: true
  });

/** Returns a stopped public bot with one position, once the leaderboard lists it. */
const createRankedBot = async owner => {
  const { api } = owner;
  const bot = await createPublicBot(owner);
  const countItems = async path => (await api.get(path)).items.length;
  await queueDecision(owner.apiKey, LONG_BTC);
  await api.post(`/bots/${bot.id}/start`);
  await expect
    .poll(() => countItems(`/bots/${bot.id}/decisions?filter=trades`))
    .toBe(1);
  await api.post(`/bots/${bot.id}/stop`);
  await expect
    .poll(() => countItems(`/leaderboard?search=${bot.name}`))
    .toBe(1);
  return bot;
};

const expectCopyInEditor = async (page, source) => {
  await expect(page.getByText(`Copied from ${source.name}.`)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Prompt' })).toHaveValue(
    source.prompt
  );
};

test('acceptance check 1: a fresh install shows the leaderboard without own-bot controls', async ({
  page
}) => {
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand' }).click();

  await getButtonContaining(page, 'Browse the leaderboard').click();

  await expect(page.getByText(/^(No\. 1|No public bots yet)$/)).toBeVisible();
  await expect(
    getButtonContaining(page, /^(Start|Stop|New bot|Edit)\b/)
  ).toHaveCount(0);
});

test('acceptance check 11: Copy settings gives a private draft with the same prompt and no key', async ({
  page,
  connectedOwner
}) => {
  const source = await createPublicBot(connectedOwner);
  const copier = await createOwner();
  await signIn(page, copier);
  await page.goto(`/arena/${source.id}`);

  await getButtonContaining(page, 'Copy settings').click();

  await expectCopyInEditor(page, source);
  expect((await copier.api.get('/bots')).items).toMatchObject([
    { state: 'draft', isPublic: false, providerKeyId: null }
  ]);
});

test('a visitor who copies lands in the draft after opening the mailed link in a new tab', async ({
  page,
  owner
}) => {
  const source = await createPublicBot(owner);
  await page.goto(`/arena/${source.id}`);
  await getButtonContaining(page, 'Copy settings').click();
  const link = await requestLinkAsNewcomer(page);

  const mailTab = await page.context().newPage();
  await page.close();
  await openMailedLink(mailTab, link);

  await expectCopyInEditor(mailTab, source);
});

test('a visitor finds a newly started bot and reads what it saw', async ({
  page,
  connectedOwner
}) => {
  const bot = await createRankedBot(connectedOwner);
  await page.goto('/leaderboard');
  await getButtonContaining(page, 'Search').click();
  await page.getByRole('textbox').fill(bot.name.toUpperCase());

  await getButtonContaining(page, bot.name).click();
  await getButtonContaining(page, /Opened long BTC/).click();

  await expect(getButtonContaining(page, /What the bot saw/)).toBeVisible();
});

test(
  'an owner compares a public bot with a private one of their own',
  { tag: '@wide' },
  async ({ page, connectedOwner }) => {
    const publicBot = await createRankedBot(connectedOwner);
    await createBot(connectedOwner, { name: 'Kept private', maxLeverage: 7 });
    await signIn(page, connectedOwner);
    await page.goto(`/arena/${publicBot.id}`);

    await getButtonContaining(page, 'Compare').click();
    await getButtonContaining(page, 'Add or remove bots').click();
    await page.getByRole('checkbox', { name: /Kept private/ }).click();
    await getButtonContaining(page, 'Close').click();

    await expect(
      page.getByLabel(/^Leverage\..*Kept private: 7x/)
    ).toBeVisible();
  }
);
