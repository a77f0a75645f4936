import { receiveSignInLink } from '../support/controls.js';
import { expect, signIn, test } from '../support/fixtures.js';
import { generateEmail } from '../support/owners.js';

/** Goes from a fresh install to "Check your inbox" and returns the mailed link. */
const requestLinkAsNewcomer = async page => {
  const email = generateEmail();
  await page.goto('/welcome');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  return receiveSignInLink(email, () =>
    page.getByRole('button', { name: 'Send sign-in link' }).click()
  );
};

test('a newcomer opens the mailed link and reaches the setup checklist', async ({
  page
}) => {
  const link = await requestLinkAsNewcomer(page);

  await page.goto(link);
  await page.getByRole('link', { name: /browser/ }).click();
  await page.getByRole('button', { name: 'Continue to Tickwell' }).click();

  await expect(page.getByText('Set up Tickwell')).toBeVisible();
});

test('a newcomer pastes the mailed link and reaches the setup checklist', async ({
  page
}) => {
  const link = await requestLinkAsNewcomer(page);

  await page.getByRole('textbox', { name: 'Link or code' }).fill(link);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('Set up Tickwell')).toBeVisible();
});

test('the tab on "Check your inbox" follows a sign-in in another tab', async ({
  page
}) => {
  const link = await requestLinkAsNewcomer(page);
  const otherTab = await page.context().newPage();

  await otherTab.goto(link);
  await otherTab.getByRole('link', { name: /browser/ }).click();
  await otherTab.getByRole('button', { name: 'Continue to Tickwell' }).click();

  await expect(page.getByText('No bots yet')).toBeVisible();
});

test(
  'the session survives a reload',
  { tag: '@wide' },
  async ({ page, connectedOwner }) => {
    await signIn(page, connectedOwner);

    await page.goto('/settings');

    await expect(page.getByText(connectedOwner.email).first()).toBeVisible();
  }
);
