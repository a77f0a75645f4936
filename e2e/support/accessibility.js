import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails if axe finds a serious or critical violation on the page. */
export const expectNoSeriousViolation = async page => {
  // Contrast is too low halfway through a fade.
  await expect
    .poll(() =>
      page.evaluate(() =>
        document
          .getAnimations()
          .some(({ playState }) => playState === 'running')
      )
    )
    .toBe(false);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(failures, 'axe violations').toEqual([]);
};
