import { test as base, expect } from '@playwright/test';

import { connectOwner, createOwner, requestSignInToken } from './owners.js';

export { expect };

export const test = base.extend({
  // Push a pattern for each error that a test provokes, such as /status of 422/.
  expectedConsoleErrors: ({}, use) => use([]),

  // Returns the page of a new browser profile, which acts as another device.
  openDevice: async ({ browser, expectedConsoleErrors }, use) => {
    const contexts = [];
    const errors = [];
    await use(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      // A violation whose exception is caught reaches the console in no other way.
      await context.addInitScript(() =>
        document.addEventListener('securitypolicyviolation', event =>
          console.error(`Policy violation: ${event.violatedDirective}`)
        )
      );
      context.on('weberror', webError => errors.push(webError.error().stack));
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    const unexpectedErrors = errors.filter(
      error => !expectedConsoleErrors.some(pattern => pattern.test(error))
    );
    expect(unexpectedErrors, 'console errors and warnings').toEqual([]);
  },

  page: async ({ openDevice }, use) => use(await openDevice()),

  owner: async ({}, use) => use(await createOwner()),

  connectedOwner: async ({ owner }, use) => use(await connectOwner(owner))
});

/** Signs the page in with a mailed link and waits for the first signed-in screen. */
export const signIn = async (page, owner) => {
  const token = await requestSignInToken(owner.email);
  await page.goto(`/sign-in?token=${token}`);
  await page.getByRole('button', { name: 'Continue to Tickwell' }).click();
  await expect(page).not.toHaveURL(/sign-in/);
};
