import { expect, startTrial, test } from './support';

test('the Summary is one tap away, however far the student has read', async ({ page }) => {
  await page.goto('/topic/quadratic-equations');
  await page.getByRole('button', { name: /^Next topic/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('tab', { name: 'Summary' })).toBeInViewport();
  await page.getByRole('tab', { name: 'Summary' }).click();
  await expect(page).toHaveURL('/topic/quadratic-equations/summary');
  await expect(
    page.getByRole('img', { name: /^x equals .*plus or minus .*square root/ })
  ).toBeVisible();
});

test('the reading place survives a reload', async ({ page }) => {
  await page.goto('/topic/quadratic-equations');
  const heading = page.getByRole('heading', { name: 'Disguised quadratics' });
  await expect(page.getByRole('button', { name: /^Next topic/ })).toBeAttached();
  await heading.evaluate((element) => element.scrollIntoView());
  await page.waitForFunction(() =>
    /"explanation":0\.\d/.test(localStorage.getItem('visits.v1') ?? '')
  );
  await page.goto('/topics');
  await page.getByRole('button', { name: 'Continue reading, Quadratic equations' }).click();
  await expect(heading).toBeInViewport();
});

test('inline maths sits on the baseline of the words beside it', async ({ page }) => {
  await page.goto('/topic/pythagorean-theorem');
  const sentence = page.getByRole('group', { name: /Call it c,/ });
  const offset = await sentence.evaluate((paragraph) => {
    const formula = paragraph.querySelector('[data-testid=formula]')!;
    const marker = document.createElement('span');
    marker.style.display = 'inline-block';
    formula.nextElementSibling!.append(marker);
    return (
      formula.querySelector('path')!.getBoundingClientRect().bottom -
      marker.getBoundingClientRect().bottom
    );
  });
  expect(Math.abs(offset)).toBeLessThan(1);
});

test('formulas grow with the text and follow the theme', async ({ page }) => {
  const ink = page
    .getByRole('img', { name: 'c squared equals a squared plus b squared' })
    .locator('path');
  await page.goto('/topic/pythagorean-theorem');
  const before = await ink.boundingBox();
  await page.goto('/me');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: '200%' }).click();
  await page.goto('/topic/pythagorean-theorem');
  await expect(ink).toHaveAttribute('fill', '#FFFFFF');
  expect((await ink.boundingBox())!.width / before!.width).toBeCloseTo(2, 1);
});

test('a link in a sentence works by keyboard', async ({ page }) => {
  await page.goto('/topic/pythagorean-theorem');
  await page.getByRole('link', { name: 'cosine rule' }).press('Enter');
  await expect(page).toHaveURL('/topic/cosine-rule');
  await page.goBack();
  await expect(page.getByRole('heading', { level: 1, name: 'Pythagorean theorem' })).toBeVisible();
});

test('a category can be jumped to, and its formula sheet holds no locked topic', async ({
  page,
}) => {
  await page.goto('/topics');
  await page.getByRole('radio', { name: 'Trigonometry' }).click();
  await expect(page.getByTestId('topic-row-sine-rule')).toBeInViewport();
  await page.getByRole('button', { name: 'Formula sheet: Trigonometry' }).click();
  await expect(
    page.getByRole('heading', { name: 'Sine, cosine and tangent', level: 2 })
  ).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Pro adds 5 topics to this sheet.')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
  await expect(page.getByRole('heading', { name: 'Hyperbolic functions' })).toHaveCount(0);
});

test('tapping the Topics tab again returns its list to the top', async ({ page }) => {
  const first = page.getByTestId('topic-row-expanding-brackets');
  await page.goto('/topics');
  await page.getByTestId('topic-row-logarithms').scrollIntoViewIfNeeded();
  await expect(first).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Topics' }).click();
  await expect(first).toBeInViewport();
});

test('a tablet shows every category at once, and a link may have capitals', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/sheet/Geometry');
  await expect(page.getByRole('radio', { name: 'Geometry' })).toBeChecked();
  for (const name of ['Favourites', 'Other']) {
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('the app asks the network for nothing but its own files', async ({
  page,
  context,
  baseURL,
}) => {
  const requested: string[] = [];
  context.on('request', (request) => requested.push(request.url()));
  await startTrial(page);
  for (const link of [
    '/topic/unit-circle',
    '/sheet',
    '/search',
    '/tools/graph',
    '/tools/glossary',
    '/me',
    '/feedback',
  ]) {
    await page.goto(link, { waitUntil: 'networkidle' });
  }
  expect(requested.length).toBeGreaterThan(0);
  expect(requested.filter((url) => !url.startsWith(`${baseURL}/`))).toEqual([]);
});

test('the section bar shows when it hides sections, and leads to them', async ({ page }) => {
  await page.goto('/topic/pythagorean-theorem');
  const quiz = page.getByRole('tab', { name: 'Quiz' });
  await expect(quiz).toBeAttached();
  await expect(quiz).not.toBeInViewport();
  await page.getByTestId('more-sections').click();
  await expect(quiz).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('more-sections')).toHaveCount(0);

  await quiz.click();
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await page.getByRole('button', { name: 'Start quiz' }).click();
  await page.getByTestId('choice').first().waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Tips' }).click();
  await page.getByText('Curiosity', { exact: true }).waitFor();
  await expect(page.getByTestId('more-sections')).toHaveCount(0);
});
