import type { Page } from '@playwright/test';

import documents from '../../assets/content/documents.json';
import { parseRuns } from '../../src/services/text/runs';

const words = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Reads the question on screen and picks its key from the compiled quiz, or a wrong choice. */
export async function answerQuestion(page: Page, topicId: string, right: boolean) {
  const [, , json] = documents.find(([kind, id]) => kind === 'practice' && id === topicId)!;
  const { quiz, formulas } = JSON.parse(json!);
  const spoken = (text: string) =>
    words(
      parseRuns(text)
        .map((run) => (run.type === 'maths' ? formulas[run.latex][1] : run.text))
        .join('')
    );

  const choices = page.getByTestId('choice');
  await choices.first().waitFor();
  const shown = await choices.evaluateAll((all) => all.map((choice) => choice.ariaLabel!));
  const question = quiz.questions.find((candidate) =>
    candidate.choices.every((choice) => shown.map(words).includes(spoken(choice)))
  );
  const key = shown.map(words).indexOf(spoken(question.choices[question.correctIndex]));
  await choices.nth(right ? key : (key + 1) % 4).click();
}
