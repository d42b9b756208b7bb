import { expect, startTrial, test } from './support';
import { expectNothingClipped, setTextScale, TOPICS } from './support/library';

const CATEGORIES = [...new Set(TOPICS.map(({ category }) => category))];

test.use({ viewport: { width: 320, height: 640 } });

for (const textScale of [1, 2]) {
  for (const category of CATEGORIES) {
    test(`every ${category} topic reads whole at 320 px and ${100 * textScale}% text`, async ({
      page,
    }) => {
      test.setTimeout(600_000);
      await setTextScale(page, textScale);
      await startTrial(page);
      await page.getByRole('tab', { name: 'Search' }).click();
      const ending = page.getByRole('button', { name: 'Report a mistake', exact: true });
      const examples = page.getByRole('button', { name: /Example \d/ });
      const back = page.getByRole('button', { name: 'Back', exact: true });
      for (const { id, title } of TOPICS.filter((topic) => topic.category === category)) {
        await page.getByLabel('Search topics').fill(title);
        const row = page.getByTestId(`topic-row-${id}`).last();
        await row.waitFor();
        await expectNothingClipped(page, `${id}, in a list`);
        await row.getByRole('button').first().click();
        await expect(ending).toBeAttached();
        await expectNothingClipped(page, `${id}, explanation`);

        await page.getByRole('tab', { name: 'Summary' }).click();
        await expect(
          page.getByRole('button', { name: /^Report a mistake: / }).first()
        ).toBeVisible();
        await expect(ending).toBeAttached();
        await expectNothingClipped(page, `${id}, summary`);

        await page.getByRole('tab', { name: 'Tips' }).press('Enter');
        await page.getByText('Curiosity', { exact: true }).first().waitFor();
        await expectNothingClipped(page, `${id}, tips`);

        await page.getByRole('tab', { name: 'Examples' }).press('Enter');
        await examples.first().waitFor();
        for (const example of await examples.all()) {
          await example.press('Enter');
          await page.getByRole('button', { name: 'Show all' }).press('Enter');
          await page.getByText(/^Step 3 of/).waitFor();
          await expectNothingClipped(page, `${id}, an example`);
          await back.press('Enter');
        }
        await back.click();
      }
    });
  }
}
