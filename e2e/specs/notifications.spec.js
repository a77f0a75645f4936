import { randomInt } from 'node:crypto';

import { control, queueDecision } from '../support/controls.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { getButtonContaining } from '../support/locators.js';
import { createBot } from '../support/owners.js';

const OPEN_LONG = {
  summary: 'The trend is up.',
  actions: [
    { action: 'open_long', symbol: 'BTC', leverage: 2, reason: 'Trend.' }
  ]
};
const HALT_TITLE = 'Bot halted: daily loss limit';

const chooseOption = (page, name) =>
  getButtonContaining(page.getByRole('dialog'), name).click();

/** Headless Chromium has no notification center, so each tab records what it would show. */
const recordNotifications = context =>
  context.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        this.title = title;
        window.shownNotifications.push(this);
      }
      close() {}
    };
  });

const listShownTitles = async context => {
  const titlesByTab = await Promise.all(
    context
      .pages()
      .map(tab =>
        tab.evaluate(() => window.shownNotifications.map(({ title }) => title))
      )
  );
  return titlesByTab.flat();
};

const signInForPush = async (page, owner) => {
  await recordNotifications(page.context());
  await signIn(page, owner);
  await page.waitForFunction(() => localStorage.getItem('tickwell.pushCursor'));
};

const openPosition = async (owner, settings) => {
  const bot = await createBot(owner, { frequencyMin: 1440, ...settings });
  await queueDecision(owner.apiKey, OPEN_LONG);
  await owner.api.post(`/bots/${bot.id}/start`);
  await expect
    .poll(async () => (await owner.api.get('/notifications')).items)
    .toMatchObject([{ event: 'orderFilled' }]);
  return bot;
};

const getPositions = async owner =>
  (await control.get(`/accounts/${owner.accountAddress}`)).positions;

test('acceptance check 10: the daily loss limit halts the bot and pushes once, with two tabs open', async ({
  page,
  connectedOwner: owner
}) => {
  const context = page.context();
  await signInForPush(page, owner);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(
    getButtonContaining(secondTab, 'Notifications').first()
  ).toBeVisible();
  const bot = await openPosition(owner, {
    sizingValue: 1000,
    maxExposureUsd: 2000,
    maxDailyLossPct: 1
  });

  // A liquidation loses $500 of $10,000 without moving the prices that other tests share.
  await control.post(`/accounts/${owner.accountAddress}/liquidations`, {
    coin: 'BTC'
  });
  // A manual close request makes the server read the account without waiting for its routine check.
  await owner.api.post(`/bots/${bot.id}/positions/BTC/close`);

  for (const tab of [page, secondTab])
    await expect(
      getButtonContaining(tab, 'Notifications, 3 unread')
    ).toBeVisible();
  await expect
    .poll(async () => (await listShownTitles(context)).sort())
    .toEqual([HALT_TITLE, 'Order filled', 'Position liquidated']);
  expect((await owner.api.get(`/bots/${bot.id}`)).state).toBe('haltedByLimit');
});

test('acceptance check 12: with "order filled" push turned off, a fill is not pushed and is in the timeline', async ({
  page,
  connectedOwner: owner
}) => {
  await signInForPush(page, owner);
  await page.goto('/settings/notifications');
  const saveResponse = page.waitForResponse(
    response => response.request().method() === 'PATCH'
  );
  await page.getByRole('switch', { name: 'Order filled by Push' }).click();
  await saveResponse;

  const bot = await openPosition(owner);
  // The feed is ordered, so a later push proves that the fill was passed over.
  await owner.api.patch(`/bots/${bot.id}`, {
    version: bot.version,
    maxLeverage: 4
  });

  await expect
    .poll(() => listShownTitles(page.context()))
    .toEqual(['Bot stopped']);
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(page).toHaveURL(new RegExp(`/bots/${bot.id}$`));
  await getButtonContaining(page, /Opened long BTC/).click();
  await expect(page.getByText(/^Filled/).first()).toBeVisible();
});

test('a code links Telegram live, and a fill arrives in the chat', async ({
  page,
  connectedOwner: owner
}) => {
  const chatId = randomInt(2 ** 40);
  await signIn(page, owner);
  await page.goto('/settings/notifications');
  await getButtonContaining(page, 'Link Telegram').click();
  const code = await page.getByText(/^\w{5}-\w{5}$/).textContent();

  await control.post('/messenger/updates', { chatId, text: `/start ${code}` });
  await expect(page.getByText('Linked', { exact: true })).toBeVisible();
  await openPosition(owner);

  await expect
    .poll(
      async () =>
        (await control.get(`/messenger/messages?chatId=${chatId}`)).items[0]
          .text
    )
    .toMatch(/^Order filled\nTrend follower: Bought/);
});

test('deleting a bot closes its position first, and its decisions stay readable', async ({
  page,
  connectedOwner: owner,
  expectedConsoleErrors
}) => {
  // The open screen refetches the bot when its deletion is announced.
  expectedConsoleErrors.push(/status of 404 .*\/bots\/\w+\)$/);
  const bot = await openPosition(owner);
  await owner.api.post(`/bots/${bot.id}/stop`);
  await signIn(page, owner);
  await page.goto(`/bots/${bot.id}`);

  await getButtonContaining(page, /^More/).click();
  await chooseOption(page, /^Delete/);
  await expect(
    page.getByText(/Still open at the exchange: Long .* BTC/)
  ).toBeVisible();
  await chooseOption(page, 'Close and delete');
  await expect(page.getByText('Trend follower was deleted.')).toBeVisible();

  expect(await getPositions(owner)).toEqual([]);
  await page.goto('/settings');
  await getButtonContaining(page, /Recently deleted/).click();
  await getButtonContaining(page, /Trend follower/).click();
  await getButtonContaining(page, /Opened long BTC/).click();
  await expect(page).toHaveURL(/\/decisions\//);
});

test('deleting the account names the position that stays open and ends every sign-in', async ({
  page,
  connectedOwner: owner,
  expectedConsoleErrors
}) => {
  expectedConsoleErrors.push(/status of 401/);
  await openPosition(owner);
  await signIn(page, owner);
  await page.goto('/settings/delete-account');

  await getButtonContaining(page, 'Delete account').click();
  await chooseOption(page, 'Delete and leave them open');

  await expect(
    page.getByText(/BTC is still open. Its stop stays at the exchange/)
  ).toBeVisible();
  await expect(owner.api.get('/me')).rejects.toThrow('401');
  expect(await getPositions(owner)).toHaveLength(1);
});
