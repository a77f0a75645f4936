import { expectNoSeriousViolation } from '../support/accessibility.js';
import { control, queueDecision } from '../support/controls.js';
import { LONG_BTC } from '../support/decisions.js';
import { expect, test } from '../support/devices.js';
import { getButton, getText } from '../support/locators.js';

const LOSS_PATTERN = /^−\$\d+\.\d\d$/;

const createLosingTrade = async (page, owner, bot) => {
  await queueDecision(owner.apiKey, LONG_BTC);
  await getButton(page, `Start ${bot.name}`).click();
  await expect(getText(page, 'Opened long BTC')).toBeVisible();
  // A liquidation loses money without moving the prices that other tests share.
  await control.post(`/accounts/${owner.accountAddress}/liquidations`, {
    coin: 'BTC'
  });
  // A close request makes the server read the account before its routine check.
  await owner.api.post(`/bots/${bot.id}/positions/BTC/close`);
};

test('an owner follows a loss to its trade, its decision and what the bot saw', async ({
  phone: page,
  connectedOwner: owner,
  bot
}) => {
  test.slow();
  await createLosingTrade(page, owner, bot);

  await test.step('Trade shows the loss', async () => {
    await expect(getText(page, LOSS_PATTERN)).toBeVisible();
    await expectNoSeriousViolation(page);
  });

  await test.step('Bot detail lists the losing trade with its cause', async () => {
    await getText(page, bot.name).click();
    await page.getByRole('tab', { name: 'Closed trades' }).click();
    await expect(getText(page, /^Liquidated ·/)).toBeVisible();
    await expectNoSeriousViolation(page);
  });

  await test.step("the opening decision gives the model's reason", async () => {
    await getButton(page, 'Why it opened').click();
    await expect(page).toHaveURL(/\/decisions\//);
    await expect(getText(page, LONG_BTC.summary)).toBeVisible();
    await expectNoSeriousViolation(page);
  });

  await test.step('the snapshot shows the market at that time', async () => {
    await page.getByRole('button', { name: /What the bot saw/ }).click();
    await expect(getText(page.getByRole('dialog'), /^BTC$/)).toBeVisible();
    await expectNoSeriousViolation(page);
  });
});
