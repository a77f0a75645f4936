import {
  control,
  getExchangeAccount,
  queueDecision
} from '../support/controls.js';
import { HOLD, LONG_BTC } from '../support/decisions.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { getButton, getText } from '../support/locators.js';
import { createBot } from '../support/owners.js';

// The first cycle runs at Start, the second within 90 s, and the third 60 s later.
const THREE_CYCLES_TIMEOUT_MS = 180_000;

test('an owner whose key runs out of credit keeps the stop, learns why and starts again', async ({
  page,
  connectedOwner: owner
}) => {
  test.slow();
  const bot = await createBot(owner, { frequencyMin: 1 });
  const startButton = getButton(page, `Start ${bot.name}`);
  await signIn(page, owner);
  await page.goto(`/bots/${bot.id}`);

  await test.step('open a position', async () => {
    await queueDecision(owner.apiKey, LONG_BTC);
    await startButton.click();
    await expect(getText(page, 'Opened long BTC')).toBeVisible();
    // The next Start runs a cycle at once, which shortens the test by a minute.
    await getButton(page, `Stop ${bot.name}`).click();
    await getText(page, 'Stop and keep positions').click();
    await expect(startButton).toBeVisible();
  });

  await test.step('three failures stop the bot, with its stop in force', async () => {
    await control.post('/replies', {
      apiKey: owner.apiKey,
      failure: 'noCredit',
      count: 3
    });
    await startButton.click();
    await expect(
      getText(page, /Its stops stay active.*no credit left.*Add credit/)
    ).toBeVisible({ timeout: THREE_CYCLES_TIMEOUT_MS });
    await expect(getText(page, /^Stop \$/)).toBeVisible();
    expect((await getExchangeAccount(owner)).openOrders).toContainEqual(
      expect.objectContaining({ orderType: 'Stop Market', reduceOnly: true })
    );
  });

  await test.step('follow the next step to the key and test it', async () => {
    await getButton(page, 'See why').click();
    await getButton(page, 'Open AI keys').click();
    await expect(getText(page, /^No credit$/)).toBeVisible();
    await getButton(page, 'Test Main key').click();
    await expect(getText(page, /^Working$/)).toBeVisible();
  });

  await test.step('start again', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await queueDecision(owner.apiKey, HOLD);
    await startButton.click();
    await expect(getText(page, HOLD.summary)).toBeVisible();
  });
});
