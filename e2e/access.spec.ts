import { expect, expectAccessible, startTrial, test } from './support';
import { setTextScale } from './support/library';

const TOPIC = '/topic/quadratic-equations';
const SECTIONS = [
  '',
  '/summary',
  '/calculator',
  '/examples',
  '/examples/1',
  '/tips',
  '/quiz',
  '/quiz/questions',
  '/notes',
];
const TOOLS = ['calculator', 'fraction', 'equation', 'graph', 'systems', 'matrix', 'glossary'];
const LINKS = [
  ...['/topics', '/search', '/tools', '/me', '/sheet', '/feedback', '/paywall', '/nowhere'],
  ...SECTIONS.map((section) => TOPIC + section),
  ...TOOLS.map((tool) => `/tools/${tool}`),
];
const LOOKS = [
  { colorScheme: 'light', textScale: 1, width: 390 },
  { colorScheme: 'dark', textScale: 2, width: 320 },
] as const;

for (const { colorScheme, textScale, width } of LOOKS) {
  test(`axe is clean on every screen: ${colorScheme}, ${width} px, ${100 * textScale}% text`, async ({
    page,
  }) => {
    test.setTimeout(600_000);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 740 });
    await setTextScale(page, textScale);
    await startTrial(page);
    for (const link of LINKS) {
      await test.step(link, async () => {
        await page.goto(link, { waitUntil: 'networkidle' });
        await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expectAccessible(page);
      });
    }
  });
}

test('axe is clean on a locked section, search results and a dialog', async ({ page }) => {
  await page.goto(`${TOPIC}/quiz`);
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Notes' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('a note');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Keep note' }).waitFor();
  await expectAccessible(page);
  await page.goto('/search');
  await page.getByLabel('Search topics').fill('integration');
  await page.getByTestId('topic-row-integration-by-parts').waitFor();
  await expectAccessible(page);
});
