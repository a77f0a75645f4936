import { expect, test } from '../support/devices.js';
import { getButton, getText } from '../support/locators.js';

test('a deleted bot leaves the list without a failed request', async ({
  phone,
  bot
}) => {
  await getText(phone, bot.name).click();
  await getButton(phone, 'More actions').click();
  await getText(phone, /^Delete$/).click();
  await getText(phone, 'Delete bot').click();

  await expect(getText(phone, 'No bots yet')).toBeVisible();
});
