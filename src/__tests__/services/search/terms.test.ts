import { prepareTermFinder } from '@/services/search/terms';

const find = prepareTermFinder([
  { term: 'Arc', definition: 'Part of a circle, of length $\\frac{a}{b}$.' },
  { term: 'Unit circle', definition: 'It has radius 1.' },
  { term: 'Circle', definition: 'A round shape.' },
  { term: "L'Hôpital's rule", definition: 'A way to find limits.' },
]);
const names = (query) => find(query).map(({ term }) => term);

it('lists terms that start with the query, then contain it, then are defined by it', () => {
  expect(names(' CIRC ')).toEqual(['Circle', 'Unit circle', 'Arc']);
});

it('ignores accents and apostrophes, and does not search LaTeX', () => {
  expect(names('lhopital')).toEqual(["L'Hôpital's rule"]);
  expect(names('frac')).toEqual([]);
});

it('keeps every term, in order, for an empty query', () => {
  expect(names('')).toEqual(['Arc', 'Unit circle', 'Circle', "L'Hôpital's rule"]);
});
