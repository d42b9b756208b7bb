import { readFileSync } from 'node:fs';
import path from 'node:path';

import { searchTopics } from '@/services/search';
import { searchIndexSchema } from '@/types/search';

const readCompiled = (name) => JSON.parse(readFileSync(`assets/content/${name}.json`, 'utf8'));
const [, , indexText] = readCompiled('documents').find(([kind]) => kind === 'search');
const index = searchIndexSchema.parse(JSON.parse(indexText));

const queries = readFileSync(path.join(__dirname, 'queries.tsv'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((row) => row.split('\t'))
  .map(([query, ids]) => ({ query, acceptable: ids.split(',') }));

test.each([
  [1, 90],
  [3, 97],
])("a right topic is in the first %i for %i%% of students' queries", (places, percent) => {
  const misses = queries.flatMap(({ query, acceptable }) => {
    const found = searchTopics(index, query).slice(0, places);
    return found.some((id) => acceptable.includes(id)) ? [] : `${query}: ${found.join(', ')}`;
  });
  const allowed = Math.floor((queries.length * (100 - percent)) / 100);
  expect(misses.length > allowed ? misses : []).toEqual([]);
});

test.each([
  ['pythagora', 'pythagorean-theorem'],
  ['slope', 'straight-line-graphs'],
  ['SOHCAHTOA', 'right-angled-trigonometry'],
  ['how do i find the nth term', 'sequences'],
  ['a+bi', 'complex-numbers'],
  ['v = u + at', 'kinematics'],
  ['sin(A−B)', 'compound-double-angles'],
  ['P(A|B)', 'conditional-probability'],
  ['given that', 'conditional-probability'],
  ['|x|', 'modulus-function'],
  ['<=', 'inequalities'],
])('"%s" finds %s first', (query, id) => {
  expect(searchTopics(index, query)[0]).toBe(id);
});

const { topics } = readCompiled('catalogue');

test('every topic comes first for its own title, even with a letter missing from a long word', () => {
  const misses = topics.flatMap(({ id, title }) => {
    const slips = [...title.matchAll(/[a-z]{6,}/gi)].flatMap(({ 0: word, index: start }) =>
      [...word].map((_, at) => title.slice(0, start + at) + title.slice(start + at + 1))
    );
    return [title, ...slips].filter((query) => searchTopics(index, query)[0] !== id);
  });
  expect(misses).toEqual([]);
});

test("a topic that is first stays in the first three as its title's next word is begun", () => {
  const drops = topics.flatMap(({ id, title }) =>
    [...title.matchAll(/ [a-z]/gi)]
      .filter((space) => searchTopics(index, title.slice(0, space.index))[0] === id)
      .map((space) => title.slice(0, space.index + 2))
      .filter((query) => !searchTopics(index, query).slice(0, 3).includes(id))
  );
  expect(drops).toEqual([]);
});

test('the index is under 500 KB', () => {
  expect(indexText.length).toBeLessThan(500_000);
});
