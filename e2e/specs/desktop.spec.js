import { once } from 'node:events';

import { canRunDesktop, Desktop } from '../support/desktop.js';
import { expect, test } from '../support/fixtures.js';
import {
  connectOwner,
  createBot,
  createOwner,
  requestSignInToken
} from '../support/owners.js';

// One window serves all tests, because its start takes most of the time.
test.describe.serial('the desktop app', { tag: '@wide' }, () => {
  test.skip(
    !canRunDesktop && !process.env.CI,
    'Needs Linux and the packages of packages/desktop; see docs/desktop.md'
  );

  const desktop = new Desktop();
  let owner;
  let bot;

  const expectPageText = text =>
    expect
      .poll(() => desktop.readPageText(), { timeout: 60_000 })
      .toContain(text);
  const expectWindowTitles = titles =>
    expect.poll(() => desktop.listWindowTitles()).toEqual(titles);
  const expectTrayLabel = label =>
    expect.poll(() => desktop.readTrayMenu()).toContain(`"${label}"`);

  const stopByRiskEdit = async settings => {
    const { version } = await owner.api.post(`/bots/${bot.id}/start`);
    await owner.api.patch(`/bots/${bot.id}`, { version, ...settings });
  };

  test.beforeAll(async () => {
    owner = await connectOwner(await createOwner());
    bot = await createBot(owner, { name: 'Trend Rider' });
    // The stand-in model can trade, and a fill would add a notification.
    await owner.api.patch('/notification-preferences', {
      event: 'orderFilled',
      push: false
    });
    await desktop.start();
    desktop.launchApp(
      `tickwell://sign-in?token=${await requestSignInToken(owner.email)}`
    );
    await expectPageText('Continue to Tickwell');
    // The first Tab reaches Back, and the second the scrolling content.
    await desktop.pressKeys('Tab', 'Tab', 'Tab', 'Return');
  });

  test.afterAll(() => desktop.stop());

  test('shows the same bots', () => expectPageText('Trend Rider'));

  test('shows a bot that another device creates', async () => {
    await createBot(owner, { name: 'Funding Fade' });

    await expectPageText('Funding Fade');
  });

  test('keeps counting running bots in the tray after its window is closed', async () => {
    await expectTrayLabel('No bots running');
    await desktop.closeWindow();
    await expectWindowTitles([]);

    await owner.api.post(`/bots/${bot.id}/start`);

    await expectTrayLabel('1 bot running');
    await owner.api.post(`/bots/${bot.id}/stop`);
  });

  test('hosts a bot while its window is closed', async () => {
    const { items } = await owner.api.get('/devices');
    const computer = items.find(({ kind }) => kind === 'computer');

    await owner.api.post(`/bots/${bot.id}/start`, {
      hostDeviceId: computer.id
    });

    await expectTrayLabel('1 bot running on this computer');
    await owner.api.post(`/bots/${bot.id}/stop`);
  });

  test('notifies while its window is closed, and a click opens the bot', async () => {
    await stopByRiskEdit({ maxLeverage: 3 });

    await expect.poll(() => desktop.countNotifications()).toBe(1);
    await desktop.clickNotification();
    await expectWindowTitles(['Trend Rider · Tickwell']);
  });

  test('a second start exits and brings back the one window', async () => {
    await desktop.closeWindow();
    await expectWindowTitles([]);

    const [exitCode] = await once(desktop.launchApp(), 'exit');

    expect(exitCode).toBe(0);
    await expectWindowTitles([expect.stringContaining('Tickwell')]);
  });

  test("loads a screen's URL directly and stays signed in", async () => {
    desktop.launchApp('tickwell://settings');

    await expectWindowTitles(['Settings · Tickwell']);
    await expectPageText(owner.email);
  });

  test('signing out removes its notifications from the screen', async () => {
    await stopByRiskEdit({ maxLeverage: 4 });
    await expect.poll(() => desktop.countNotifications()).toBeGreaterThan(0);

    await owner.api.delete('/auth/sessions');

    await expect.poll(() => desktop.countNotifications()).toBe(0);
  });
});
