import type { QuizQuestion } from '@/types/practice';
import type { Readiness } from '@/types/saved';

export const QUIZ_LENGTH = 10;

/** A question as asked: its choices shuffled, and `correctIndex` moved to match. */
export interface DrawnQuestion extends QuizQuestion {
  /** For each choice as shown, its index as authored. */
  authoredIndexes: number[];
}

function inRandomOrder<Item>(items: Item[], random: () => number): Item[] {
  const remaining = [...items];
  return items.flatMap(() => remaining.splice(Math.floor(random() * remaining.length), 1));
}

export function drawQuestions(questions: QuizQuestion[], random: () => number): DrawnQuestion[] {
  return inRandomOrder(questions, random)
    .slice(0, QUIZ_LENGTH)
    .map((question) => {
      const shown = inRandomOrder(
        question.choices.map((text, index) => ({ text, index })),
        random
      );
      return {
        ...question,
        choices: shown.map(({ text }) => text),
        correctIndex: shown.findIndex(({ index }) => index === question.correctIndex),
        authoredIndexes: shown.map(({ index }) => index),
      };
    });
}

export function readinessOf(percent: number): Readiness {
  if (percent >= 90) return 'excellent';
  if (percent >= 75) return 'ready';
  return percent >= 50 ? 'almost' : 'not ready';
}

/** `picks` are the chosen positions, as shown. */
export function markQuiz(questions: DrawnQuestion[], picks: number[]) {
  const correct = questions.filter((question, at) => picks[at] === question.correctIndex).length;
  const percent = Math.round((100 * correct) / questions.length);
  return {
    questionIds: questions.map(({ id }) => id),
    answers: picks.flatMap((pick, at) => questions[at]?.authoredIndexes[pick] ?? []),
    correct,
    total: questions.length,
    percent,
    level: readinessOf(percent),
  };
}
