import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/**
 * Playwright's `test`, which also fails on any console error or uncaught exception, in any tab.
 * A test that provokes one says so: `expectedErrors.push(/its message/)`.
 */
export const test = base.extend<{ expectedErrors: RegExp[] }>({
  expectedErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      const expected: RegExp[] = [];
      context.on('weberror', (event) => errors.push(String(event.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await runTest(expected);
      const unexpected = errors.filter((error) => !expected.some((known) => known.test(error)));
      expect(unexpected, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

/** Fails with each axe violation on the page as it stands, and the elements that cause it. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(({ id, help, nodes }) => ({
    rule: `${id}: ${help}`,
    elements: nodes.slice(0, 5).map(({ html }) => html.slice(0, 200)),
  }));
  expect(found, 'axe violations').toEqual([]);
}

/** Starts a trial in the test store through the Paywall, and ends on the Topics tab. */
export async function startTrial(page: Page) {
  await page.goto('/paywall');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page).toHaveURL(/\/topics$/);
}
