import { expect, signIn, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { createBot } from '../support/owners.js';

const getPrompt = page => page.getByRole('textbox', { name: 'Prompt' });

const openEditor = async (page, owner, bot) => {
  await signIn(page, owner);
  await page.goto(bot ? `/bots/${bot.id}/edit` : '/bots/new');
  await expect(getPrompt(page)).toBeVisible();
};

test('a template is edited, fixed, previewed and saved', async ({
  page,
  owner
}) => {
  await openEditor(page, owner);
  await getButton(page, 'Templates').click();
  await page.getByText('Range trader').click();
  await getButton(page, 'Use template').click();
  const prompt = `${await getPrompt(page).inputValue()}\n\nConfirm with MACD.`;
  await getPrompt(page).fill(prompt);
  await getButton(page, 'Add MACD').click();

  await getButton(page, 'Preview').click();
  await expect(page.getByRole('dialog')).toContainText('Confirm with MACD.');
  await getButton(page, 'Close').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved as version 1')).toBeVisible();

  const { items } = await owner.api.get('/bots');
  expect(items).toMatchObject([
    {
      name: 'Range trader',
      prompt,
      indicators: ['rsi', 'macd', 'bollinger', 'adx']
    }
  ]);
});

test('a failed Save focuses the field at fault on another tab', async ({
  page,
  owner
}) => {
  await openEditor(page, owner, await createBot(owner));
  await page.getByRole('tab', { name: 'Risk' }).click();
  const stopLoss = page.getByRole('textbox', { name: 'Stop-loss' });
  await stopLoss.fill('90');
  await page.getByRole('tab', { name: 'Context' }).click();
  await getButton(page, 'Save').click();
  await expect(stopLoss).toBeFocused();
});

test('an earlier version is compared and restored', async ({
  page,
  connectedOwner: owner
}) => {
  const bot = await createBot(owner);
  await owner.api.patch(`/bots/${bot.id}`, {
    version: 1,
    prompt: bot.prompt.replace('reverses', 'stalls')
  });
  await openEditor(page, owner, bot);
  await getButton(page, 'Version 2').click();
  await page.getByRole('button', { name: /^Version 1/ }).click();
  await page.getByRole('radio', { name: 'Against your draft' }).click();
  await expect(page.getByText('stalls. reverses.')).toBeVisible();

  await getButton(page, 'Compare with draft in a dry run').click();
  await expect(getButton(page, 'Run again')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Restore').click();
  await page.getByText('Restore prompt and settings').click();
  await expect(getPrompt(page)).toHaveValue(bot.prompt);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved as version 3')).toBeVisible();
});

test('a prompt typed offline meets another device’s without loss', async ({
  page,
  openDevice,
  owner,
  expectedConsoleErrors
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  const bot = await createBot(owner);
  const computer = await openDevice();
  await openEditor(page, owner, bot);
  await openEditor(computer, owner, bot);

  await page.route('**/drafts/*', route => route.abort());
  await getPrompt(page).fill('Written on the phone.');
  await page.reload();
  await expect(page.getByText('Saved on device')).toBeVisible();
  await getPrompt(computer).fill('Written on the computer.');
  await expect(computer.getByText('Draft saved')).toBeVisible();
  await page.unroute('**/drafts/*');

  await getButton(page, 'Keep both texts').click();
  await expect(getPrompt(computer)).toHaveValue(
    'Written on the phone.\nWritten on the computer.'
  );
});
