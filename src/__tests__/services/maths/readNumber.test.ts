import fc from 'fast-check';

import { readTypedNumber } from '@/services/maths/readNumber';

import cases from './cases/numbers.json';
import { asCase, RUNS } from './support';

const read = (text) => asCase(readTypedNumber(text), (value) => value.valueOf());

it.each(cases)('reads $kind: "$input"', ({ input, expect: expected }) => {
  expect(read(input)).toBe(expected);
});

it.each([
  ['-1 1/2', -1.5],
  ['1½', 1.5],
  ['−¾', -0.75],
  ['3/-4', -0.75],
  ['1,5/2', 0.75],
  ['– 4', -4],
  ['1\u202f234\u00a0567', 1234567],
  ['1.234,5', 1234.5],
  ['1.000', 1],
  ['１２', 12],
  ['2.5E−3', 0.0025],
  ['7\r\n', 7],
  ['-12,345', 'error:ambiguous'],
  ['1,000/3', 'error:ambiguous'],
  ['1,23,4', 'error:not-a-number'],
  ['1 234/5', 'error:not-a-number'],
  ['1/2/3', 'error:not-a-number'],
  ['--4', 'error:not-a-number'],
  ['0x10', 'error:not-a-number'],
  ['e5', 'error:not-a-number'],
  ['3²', 'error:not-a-number'],
  ['1e999999999', 'error:too-large'],
  ['9'.repeat(101), 'error:too-long'],
])('reads "%s" as %s', (text, expected) => {
  expect(read(text)).toBe(expected);
});

it('offers both readings of an ambiguous comma', () => {
  expect(readTypedNumber('1,000').message).toMatch(/1000 or 1\.000/);
});

it('gives a number or a message for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123 ,./-+e−½x') });
  fc.assert(
    fc.property(fc.oneof(text, fc.string({ unit: 'binary' })), (typed) => {
      const outcome = readTypedNumber(typed);
      expect(outcome.ok ? outcome.value.toFraction() : outcome.message).toMatch(/\w/);
    }),
    { ...RUNS, numRuns: 3000 }
  );
});
