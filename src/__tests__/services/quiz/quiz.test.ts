import fc from 'fast-check';

import { drawQuestions, markQuiz, readinessOf } from '@/services/quiz';

const SEEDED = { seed: 11, numRuns: 200 };
const bankOf = (size) =>
  Array.from({ length: size }, (_, n) => ({
    id: `q${n}`,
    prompt: '',
    explanation: '',
    choices: [0, 1, 2, 3].map((choice) => `q${n} choice ${choice}`),
    correctIndex: n % 4,
  }));

function randomFrom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed, numRuns: 100 });
  return () => numbers.pop() / 2 ** 30;
}

it('draws ten different questions, and the key follows its choice through the shuffle', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 40 }), fc.nat(), (size, seed) => {
      const bank = bankOf(size);
      const drawn = drawQuestions(bank, randomFrom(seed));
      expect(new Set(drawn.map(({ id }) => id)).size).toBe(10);
      for (const { id, choices, correctIndex, authoredIndexes } of drawn) {
        const original = bank.find((question) => question.id === id);
        expect([...choices].sort()).toEqual(original.choices);
        expect(choices[correctIndex]).toBe(original.choices[original.correctIndex]);
        expect(authoredIndexes.map((index) => original.choices[index])).toEqual(choices);
      }
      expect(bank).toEqual(bankOf(size));
    }),
    SEEDED
  );
});

it('favours no question and no position for the key', () => {
  const first = Array(12).fill(0);
  const keyAt = Array(4).fill(0);
  for (let seed = 0; seed < 1200; seed++) {
    const [question] = drawQuestions(bankOf(12), randomFrom(seed));
    first[Number(question.id.slice(1))]++;
    keyAt[question.correctIndex]++;
  }
  first.forEach((count) => expect(Math.abs(count - 100)).toBeLessThan(40));
  keyAt.forEach((count) => expect(Math.abs(count - 300)).toBeLessThan(60));
});

it('records answers by their authored index, and scores them against the authored key', () => {
  const picks = fc.array(fc.nat(3), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(picks, fc.nat(), (picked, seed) => {
      const { questionIds, answers, correct, percent } = markQuiz(
        drawQuestions(bankOf(12), randomFrom(seed)),
        picked
      );
      const right = questionIds.filter((id, at) => answers[at] === Number(id.slice(1)) % 4);
      expect([correct, percent]).toEqual([right.length, 10 * right.length]);
    }),
    SEEDED
  );
});

it.each([
  [0, 'not ready'],
  [49, 'not ready'],
  [50, 'almost'],
  [74, 'almost'],
  [75, 'ready'],
  [89, 'ready'],
  [90, 'excellent'],
  [100, 'excellent'],
])('rates %i per cent as %s', (percent, level) => {
  expect(readinessOf(percent)).toBe(level);
});
