import { findTopicFolders, readTopic } from '../../content/source';
import { sharesOf, verifyFolders } from '../../content/verify/library';
import { NO_COUNTS, verifyTopic } from '../../content/verify/topic';

const library = findTopicFolders();

test('every topic verifies, and the library meets its thresholds', () => {
  const { errors, counts } = verifyFolders([...library.values()]);
  expect(errors).toEqual([]);
  expect(sharesOf(counts).filter(({ isMet }) => !isMet)).toEqual([]);
}, 600_000);

test.each([
  ['cardsChecked', 'cardsWithFormula', 75],
  ['mutantsCaught', 'mutants', 95],
  ['questionsComputed', 'questions', 50],
])('%s out of %s must reach %i in 100', (part, whole, least) => {
  const met = (count) =>
    sharesOf({ ...NO_COUNTS, [whole]: 100, [part]: count }).filter(({ isMet }) => isMet).length;
  expect(met(least)).toBe(met(least - 1) + 1);
});

test.each([
  [[], 'needs either'],
  [[{ name: 'unchecked', argument: '' }], 'needs its reason'],
  [[{ name: 'chek', argument: '' }], '@chek has no meaning'],
])('a card with the directives %j is an error and is not counted', (directives, message) => {
  const { source } = readTopic(library.get('pythagorean-theorem'));
  const { errors, counts } = verifyTopic({
    ...source,
    summary: [{ ...source.summary[0], directives }],
  });
  expect(errors[0].message).toContain(message);
  expect(counts).toMatchObject({ cardsWithFormula: 1, cardsChecked: 0 });
});
