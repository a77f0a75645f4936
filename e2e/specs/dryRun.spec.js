import {
  control,
  getExchangeAccount,
  listModelInputs,
  queueDecision
} from '../support/controls.js';
import { HOLD, LONG_BTC, OVERSIZED_LONG } from '../support/decisions.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { getButtonContaining } from '../support/locators.js';
import { createBot } from '../support/owners.js';

const openEditor = async (page, owner, tab) => {
  const bot = await createBot(owner);
  await signIn(page, owner);
  await page.goto(`/bots/${bot.id}/edit?tab=${tab}`);
  return bot;
};

const countDryRuns = async (owner, bot) =>
  (await owner.api.get(`/bots/${bot.id}/decisions?dryRun=true`)).items.length;

test('acceptance check 5: unsaved limits trim a dry run as the Risk tab says, and no order is sent', async ({
  page,
  connectedOwner: owner
}) => {
  await openEditor(page, owner, 'risk');
  await page.getByRole('radio', { name: 'Balanced' }).click();
  await page.getByLabel('Per order').fill('$750');
  await expect(page.getByText('$750', { exact: true })).toBeVisible();

  await queueDecision(owner.apiKey, OVERSIZED_LONG);
  await getButtonContaining(page, 'Dry run').click();

  await expect(
    getButtonContaining(
      page,
      /Trimmed.*Would buy .* BTC at 3x.*order limit is \$750/
    )
  ).toBeVisible();
  expect((await getExchangeAccount(owner)).orders).toEqual([]);
});

test('two models are compared, and a reload pays for no new run', async ({
  page,
  connectedOwner: owner
}) => {
  const bot = await openEditor(page, owner, 'model');
  await queueDecision(owner.apiKey, HOLD);
  await queueDecision(owner.apiKey, HOLD);
  await getButtonContaining(page, 'Compare models on live data').click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { checked: false })
    .first()
    .click();
  await expect(page.getByText('Would hold')).toHaveCount(2);

  await page.reload();

  await expect(page.getByText('Would hold')).toHaveCount(2);
  expect(await countDryRuns(owner, bot)).toBe(2);
});

test('two prompt versions answer on one snapshot', async ({
  page,
  connectedOwner: owner
}) => {
  const bot = await createBot(owner);
  const newPrompt = 'Fade every breakout and take profit early.';
  await owner.api.patch(`/bots/${bot.id}`, { version: 1, prompt: newPrompt });
  await signIn(page, owner);
  await page.goto(`/bots/${bot.id}/edit`);
  await queueDecision(owner.apiKey, HOLD);
  await queueDecision(owner.apiKey, HOLD);

  await getButtonContaining(page, 'Version 2').click();
  await getButtonContaining(page, /^Version 1/).click();
  await getButtonContaining(page, 'Compare with draft in a dry run').click();

  await expect(
    getButtonContaining(page, /Current prompt.*Would hold/)
  ).toBeVisible();
  await expect(
    getButtonContaining(page, /Version 1.*Would hold/)
  ).toBeVisible();
  const inputs = (await listModelInputs(owner.apiKey)).slice(-2);
  const oldInput = inputs.find(text => text.includes(bot.prompt));
  expect(inputs).toContain(oldInput.replace(bot.prompt, newPrompt));
});

test('a past decision is replayed with the draft, and no order is sent', async ({
  page,
  connectedOwner: owner
}) => {
  const bot = await openEditor(page, owner, 'prompt');
  const draftPrompt = 'Buy every dip of more than one percent.';
  await page.getByRole('textbox', { name: 'Prompt' }).fill(draftPrompt);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await queueDecision(owner.apiKey, HOLD);
  await page.goto(`/bots/${bot.id}`);
  await getButtonContaining(page, `Start ${bot.name}`).click();
  await getButtonContaining(page, /^Held/).click();

  await queueDecision(owner.apiKey, LONG_BTC);
  await getButtonContaining(page, 'Replay with my current draft').click();

  await expect(
    getButtonContaining(page, /Held.*No edge after fees/)
  ).toBeVisible();
  await expect(
    getButtonContaining(page, /Would buy .* BTC at 2x/)
  ).toBeVisible();
  const [past, replay] = (await listModelInputs(owner.apiKey)).slice(-2);
  expect(replay).toBe(past.replace(bot.prompt, draftPrompt));
  expect((await getExchangeAccount(owner)).orders).toEqual([]);
});

test('an unsaved bot gets a model and two answers before an exchange is connected', async ({
  page,
  connectedOwner: owner
}) => {
  await owner.api.delete('/exchange-connection');
  await signIn(page, owner);
  await page.goto('/bots/new');
  await page
    .getByPlaceholder(/^Tell the model/)
    .fill('Follow the four-hour trend and exit when it reverses.');
  await queueDecision(owner.apiKey, OVERSIZED_LONG);
  await queueDecision(owner.apiKey, HOLD);
  const unusedModels = page
    .getByRole('dialog')
    .getByRole('radio', { checked: false });

  await getButtonContaining(page, 'Dry run').click();
  await getButtonContaining(page, 'Choose a model').click();
  await unusedModels.first().click();
  await expect(page.getByText(/^Would buy .* BTC at 2x/)).toBeVisible();
  await getButtonContaining(page, 'Add a model').click();
  await unusedModels.first().click();

  await expect(page.getByText('Would hold')).toBeVisible();
  await expect(page.getByText(/example balance of \$1,000/)).toBeVisible();
});

test('a retired model leads back to the Model tab', async ({
  page,
  connectedOwner: owner
}) => {
  await openEditor(page, owner, 'risk');
  await control.post('/replies', {
    apiKey: owner.apiKey,
    failure: 'modelNotFound'
  });
  await getButtonContaining(page, 'Dry run').click();
  await getButtonContaining(page, /does not offer this model/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /model$/ })
    .click();
  await expect(page.getByRole('tab', { name: 'Model' })).toHaveAttribute(
    'aria-selected',
    'true'
  );
});

test(
  'the panel beside the editor marks an answer as outdated after an edit',
  { tag: '@wide' },
  async ({ page, connectedOwner: owner }) => {
    await openEditor(page, owner, 'risk');
    const panel = page.getByRole('complementary', { name: 'Dry run' });
    await queueDecision(owner.apiKey, HOLD);
    await panel.getByRole('button', { name: 'Run', exact: true }).click();
    await expect(panel.getByText('Would hold')).toBeVisible();

    await page.getByLabel('Stop-loss').fill('3');

    await expect(
      panel.getByText('You have edited the bot since this run.')
    ).toBeVisible();
  }
);
