import { expect, expectAccessible, startTrial, test } from './support';
import { answerQuestion } from './support/quiz';

test('Acceptance 3: a trial opens Pro topics, sections and tools, and Me shows its end', async ({
  page,
}) => {
  await page.goto('/topic/integration-by-parts');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByTestId('formula').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Tips' }).click();
  await expect(page.getByRole('heading', { name: 'Curiosity' })).toBeVisible();
  await page.getByRole('tab', { name: 'Examples' }).click();
  await page.getByRole('button', { name: /Example 1/ }).click();
  await page.getByRole('button', { name: 'Next step' }).click();
  await expect(page.getByRole('heading', { name: /^Step 1 of/ })).toBeVisible();
  const back = page.getByRole('button', { name: 'Back', exact: true });
  await back.click();
  await page.getByRole('tab', { name: 'Quiz' }).click();
  await page.getByRole('button', { name: 'Start quiz' }).click();
  await expect(page.getByTestId('choice')).toHaveCount(4);

  await page.goto('/tools');
  for (const [tool, link] of [
    ['Graphing calculator', 'graph'],
    ['Systems solver', 'systems'],
    ['3×3 matrix solver', 'matrix'],
    ['Glossary', 'glossary'],
  ]) {
    await page.getByRole('button', { name: tool }).click();
    await expect(page).toHaveURL(`/tools/${link}`);
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await back.click();
  }
  await page.getByRole('tab', { name: 'Me' }).click();
  await expect(page.getByText(/^Trial until \d+ \w+ 20\d\d$/)).toBeVisible();
});

test('Acceptance 11: eight right answers give 80% and "ready", and enter the history', async ({
  page,
}) => {
  await startTrial(page);
  await page.goto('/topic/pythagorean-theorem/quiz');
  await page.getByRole('button', { name: 'Start quiz' }).click();
  for (let number = 1; number <= 10; number++) {
    await expect(page.getByText(`Question ${number} of 10`)).toBeVisible();
    await answerQuestion(page, 'pythagorean-theorem', number > 2);
    if (number === 1) await expectAccessible(page);
    await page.getByRole('button', { name: number < 10 ? 'Next question' : 'See result' }).click();
  }
  await expect(page.getByText('80%', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ready', exact: true })).toBeVisible();
  await expect(page.getByText('You chose:')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back to topic' }).click();
  await expect(page.getByRole('button', { name: 'Start quiz' })).toBeVisible();
  await page.goto('/me');
  await expect(page.getByText(/^80% · Ready · 8 of 10/)).toBeVisible();
});
