import { expect, signIn, test } from '../support/fixtures.js';
import { openMailedLink, requestLinkAsNewcomer } from '../support/newcomer.js';

test('a newcomer opens the mailed link and reaches the setup checklist', async ({
  page
}) => {
  await page.goto('/welcome');
  const link = await requestLinkAsNewcomer(page);

  await openMailedLink(page, link);

  await expect(page.getByText('Set up Tickwell')).toBeVisible();
});

test('a newcomer pastes the mailed link and reaches the setup checklist', async ({
  page
}) => {
  await page.goto('/welcome');
  const link = await requestLinkAsNewcomer(page);

  await page.getByRole('textbox', { name: 'Link or code' }).fill(link);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('Set up Tickwell')).toBeVisible();
});

test('the tab on "Check your inbox" follows a sign-in in another tab', async ({
  page
}) => {
  await page.goto('/welcome');
  const link = await requestLinkAsNewcomer(page);
  const otherTab = await page.context().newPage();

  await openMailedLink(otherTab, link);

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
