import { receiveSignInLink } from './controls.js';
import { getButton } from './locators.js';
import { generateEmail } from './owners.js';

/** Goes from the risk warning to "Check your inbox" with a new address, and returns the mailed link. */
export const requestLinkAsNewcomer = async page => {
  const email = generateEmail();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Sign in with e-mail').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  return receiveSignInLink(email, () =>
    getButton(page, 'Send sign-in link').click()
  );
};

export const openMailedLink = async (page, link) => {
  await page.goto(link);
  await page.getByRole('link', { name: /browser/ }).click();
  await getButton(page, 'Continue to Tickwell').click();
};
