import type { Locator } from '@playwright/test';

import { expect, test } from './support';

async function tabTo(target: Locator, key: string) {
  const { keyboard } = target.page();
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await keyboard.press(key);
}

test('a summary can be reached, covered and reported by keyboard alone', async ({ page }) => {
  const button = (name: string) => page.getByRole('button', { name });
  await page.goto('/topics');
  await tabTo(page.getByRole('radio', { name: 'Geometry' }), 'Space');
  await tabTo(button('Pythagorean theorem, Basic'), 'Enter');
  await tabTo(page.getByRole('tab', { name: 'Summary' }), 'Enter');
  await tabTo(button('Cover formulas'), 'Space');
  await expect(button("Tap to reveal: Pythagoras' theorem")).toBeVisible();
  await tabTo(button('Report a mistake: Finding the hypotenuse'), 'Enter');
  await tabTo(page.getByRole('textbox', { name: 'Message' }), 'a');
  await page.keyboard.type(' sign looks wrong');
  await tabTo(button('Preview the email'), 'Enter');
  await expect(page.getByText(/^a sign looks wrong.*Item: Finding the hypotenuse/s)).toBeVisible();
  await tabTo(button('Discard draft'), 'Enter');
  await expect(button('Keep writing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the tabs can be reached from the Topics list without passing every topic', async ({
  page,
}) => {
  await page.goto('/topics');
  await page.getByTestId('topic-row-linear-equations').waitFor();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('tab', { name: 'Me' })).toBeFocused();
});

test('going back returns the focus to the row that was opened', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Linear equations, Basic' });
  await page.goto('/topics');
  await tabTo(row, 'Enter');
  await tabTo(page.getByRole('button', { name: 'Back' }), 'Enter');
  await expect(row).toBeFocused();
});

test('a topic can be found, a trial started and its quiz taken by keyboard alone', async ({
  page,
}) => {
  const button = (name: string) => page.getByRole('button', { name });
  await page.goto('/search');
  await tabTo(page.getByRole('textbox', { name: 'Search topics' }), 's');
  await page.keyboard.type('urds');
  await tabTo(button('Surds, Algebra'), 'Enter');
  await tabTo(page.getByRole('tab', { name: 'Quiz, locked' }), 'Enter');
  await tabTo(button('Unlock'), 'Enter');
  await tabTo(button('Start free trial'), 'Enter');
  await tabTo(button('Start quiz'), 'Enter');
  for (let question = 1; question <= 10; question++) {
    await expect(page.getByText(`Question ${question} of 10`)).toBeVisible();
    await tabTo(page.getByTestId('choice').first(), 'Enter');
    await tabTo(button(question < 10 ? 'Next question' : 'See result'), 'Enter');
  }
  await expect(page.getByText(/^\d+ of 10 correct$/)).toBeVisible();
});
