import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, startTrial, test } from './support';
import { TOPICS } from './support/library';

const DAY = 24 * 60 * 60 * 1000;
const LOCKED = /Pro, locked$/;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const topicRows = (page: Page) => page.getByTestId(/^topic-row-/);

/** Waits for the whole Topics list, which draws its later rows while it is still. */
async function listTopics(page: Page) {
  await expect(topicRows(page)).toHaveCount(TOPICS.length);
  const idsOf = (rows: Locator) =>
    rows.evaluateAll((all) => all.map((row) => row.dataset.testid!.replace('topic-row-', '')));
  const lock = button(page, LOCKED);
  return {
    open: await idsOf(topicRows(page).filter({ hasNot: lock })),
    locked: await idsOf(topicRows(page).filter({ has: lock })),
  };
}

async function tapLockedTopic(page: Page) {
  await page.goto('/topics');
  const { locked } = await listTopics(page);
  const row = page.getByTestId(`topic-row-${locked[0]}`);
  await row.getByRole('button', { name: LOCKED }).click();
  return { id: locked[0], row };
}

test('Acceptance 1: a fresh install has more than 70 open topics, and Pro topics show a lock', async ({
  page,
}) => {
  await page.goto('/topics');
  const { open, locked } = await listTopics(page);
  expect(open.length).toBeGreaterThan(70);
  expect(open.length + locked.length).toBeGreaterThan(120);
  expect(locked.length).toBeGreaterThan(0);
});

test('Acceptance 2: tapping a Pro topic opens the Paywall, which offers the free trial', async ({
  page,
}) => {
  await tapLockedTopic(page);
  await expect(page).toHaveURL(/\/paywall$/);
  await expect(button(page, 'Start free trial')).toBeVisible();
  await expectAccessible(page);
});

test('A purchase returns to the list that opened the Paywall, unlocked', async ({ page }) => {
  const { row } = await tapLockedTopic(page);
  await button(page, 'Start free trial').click();
  await expect(page).toHaveURL(/\/topics$/);
  await expect(row).toBeVisible();
  await expect(button(page, LOCKED)).toHaveCount(0);
});

test('Acceptance 12: offline, Pro checked 2 days earlier opens, and Subscribe says the store is unavailable', async ({
  page,
  context,
}) => {
  const { id, row } = await tapLockedTopic(page);
  await button(page, 'Start free trial').click();
  await expect(row).toBeVisible();

  // A browser cannot load the app offline, so only the store is cut off while it restarts.
  await page.goto('/paywall');
  await page.getByRole('radio', { name: 'Unreachable' }).click();
  await expect(page.getByText('Store unavailable, try again')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await page.goto(`/topic/${id}/summary`);
  await expect(page.getByTestId('formula').first()).toBeVisible();
  await expect(button(page, 'Unlock')).toHaveCount(0);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(button(page, /^Pro status, Trial/)).toBeVisible();
  await expect(page.getByText(/go online/)).toHaveCount(0);
  await context.setOffline(true);
  await button(page, /^Pro status/).click();
  await page.getByRole('radio', { name: 'Normal' }).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('Store unavailable, try again')).toBeVisible();
});

test('After 7 days without the store, Pro stays open under a banner', async ({ page }) => {
  await startTrial(page);
  await page.goto('/paywall');
  await page.getByRole('radio', { name: 'Unreachable' }).click();
  await page.clock.setSystemTime(Date.now() + 8 * DAY);
  await page.goto('/me');
  await expect(page.getByText(/go online/)).toBeVisible();
  await expect(button(page, /^Pro status, Trial/)).toBeVisible();
});

test("The test store's state survives a reload", async ({ page }) => {
  await page.goto('/paywall');
  await page.getByRole('radio', { name: 'Expired' }).click();
  await expect(page.getByText(/^Expired on/)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Expired' })).toBeChecked();
  await expect(button(page, 'Subscribe')).toBeEnabled();
});
