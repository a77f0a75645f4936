import { queueDecision } from '../support/controls.js';
import { expect, test } from '../support/devices.js';
import { getButton, getText } from '../support/locators.js';

// Shorter than the polling interval, so only the socket can meet it.
const expectLive = expect.configure({ timeout: 8000 });

const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

const openOnBoth = (pages, path) =>
  Promise.all(pages.map(page => page.goto(path)));

test('a start, its decision, its fill and the stop reach the other device', async ({
  phone,
  computer,
  bot,
  connectedOwner
}) => {
  await queueDecision(connectedOwner.apiKey, {
    summary: 'The trend turned up.',
    actions: [
      {
        action: 'open_long',
        symbol: 'BTC',
        leverage: 1,
        reason: 'Above the average.'
      }
    ]
  });

  await connectedOwner.api.post(`/bots/${bot.id}/start`);

  await expectLive(getButton(phone, 'Stop Trend Rider')).toBeVisible();
  await expect(getText(computer, 'Opened long BTC')).toBeVisible();
  await expectLive(getText(phone, 'Opened long BTC')).toBeVisible();
  await expectLive(getButton(computer, 'Close BTC position')).toBeVisible();

  await getButton(phone, 'Stop Trend Rider').click();
  await getText(phone, 'Stop and close positions').click();

  await expectLive(getButton(computer, 'Start Trend Rider')).toBeVisible();
  await expect(getText(computer, 'No open positions')).toBeVisible();
});

test('a draft follows its owner, and the saved bot reaches the list', async ({
  phone,
  computer
}) => {
  await openOnBoth([phone, computer], '/bots/new');

  await getField(phone, 'Prompt').fill(
    'Fade extreme funding and exit when it normalizes.'
  );
  await expectLive(getField(computer, 'Prompt')).toHaveValue(
    /^Fade extreme funding/
  );
  await phone.goto('/');
  await getField(computer, 'Name').fill('Funding Fade');
  await getButton(computer, 'Save').click();

  await expectLive(getText(phone, 'Funding Fade')).toBeVisible();
});

test('a deleted AI key and a removed connection disappear everywhere', async ({
  phone,
  computer,
  connectedOwner: owner
}) => {
  await phone.goto('/settings/ai-keys');
  await computer.goto('/settings/exchange');
  await expect(getText(phone, 'Main key')).toBeVisible();
  await expect(getText(computer, 'Disconnect')).toBeVisible();

  await owner.api.delete(`/provider-keys/${owner.providerKeyId}`);
  await owner.api.delete('/exchange-connection');

  await expectLive(getText(phone, 'No AI keys yet')).toBeVisible();
  await expectLive(getText(computer, 'Connect your exchange')).toBeVisible();
});

test('a new device appears in the list', async ({
  computer,
  connectedOwner
}) => {
  await computer.goto('/settings/devices');
  await expect(computer).toHaveTitle(/Devices/);

  await connectedOwner.api.post('/devices', {
    kind: 'phone',
    name: 'Spare phone'
  });

  await expectLive(getText(computer, 'Spare phone')).toBeVisible();
});

test('a notification preference reaches the other device', async ({
  phone,
  computer
}) => {
  const getSwitch = page =>
    page.getByRole('switch', { name: 'Stop hit by Push' });
  await openOnBoth([phone, computer], '/settings/notifications');
  await expect(getSwitch(computer)).toBeChecked();

  await getSwitch(phone).click();

  await expectLive(getSwitch(computer)).not.toBeChecked();
});

test('edits to two fields merge, and a conflict keeps both texts', async ({
  phone,
  computer,
  bot,
  expectedConsoleErrors
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  await openOnBoth([phone, computer], `/bots/${bot.id}/edit`);
  await expect(getField(phone, 'Prompt')).toBeVisible();

  await phone.route('**/drafts/*', route => route.abort());
  await getField(phone, 'Name').fill('Named on the phone');
  await getField(phone, 'Prompt').fill('Written on the phone.');
  await getField(computer, 'Prompt').fill('Written on the computer.');
  await expect(getText(computer, 'Draft saved')).toBeVisible();
  await phone.unroute('**/drafts/*');
  await getButton(phone, 'Keep both texts').click();

  for (const page of [phone, computer]) {
    await expect(getField(page, 'Name')).toHaveValue('Named on the phone');
    await expect(getField(page, 'Prompt')).toHaveValue(
      'Written on the phone.\nWritten on the computer.'
    );
  }
});

test('signing out everywhere leaves no bot on the other device', async ({
  phone,
  bot,
  connectedOwner,
  expectedConsoleErrors
}) => {
  expectedConsoleErrors.push(/status of 401/);
  const readStorage = () => phone.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(bot.name);

  await connectedOwner.api.delete('/auth/sessions');

  await expectLive(getText(phone, bot.name)).toBeHidden();
  await expect.poll(readStorage).not.toContain(bot.name);
});
