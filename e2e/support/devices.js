import { test as base, expect, signIn } from './fixtures.js';
import { getText } from './locators.js';
import { createBot } from './owners.js';

export { expect };

const WIDE_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  isMobile: false,
  hasTouch: false
};

/** `phone` and `computer` are signed in as `connectedOwner`, who has one stopped `bot`. */
export const test = base.extend({
  bot: async ({ connectedOwner }, use) =>
    use(await createBot(connectedOwner, { name: 'Trend Rider' })),

  phone: async ({ page, connectedOwner, bot }, use) => {
    await signIn(page, connectedOwner);
    await expect(getText(page, bot.name)).toBeVisible();
    await use(page);
  },

  computer: async ({ openDevice, connectedOwner, bot }, use) => {
    const page = await openDevice(WIDE_OPTIONS);
    await signIn(page, connectedOwner);
    await expect(getText(page, bot.name)).toBeVisible();
    await use(page);
  }
});
