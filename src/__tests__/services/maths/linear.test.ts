import fc from 'fast-check';
import Fraction from 'fraction.js';

import { showNumber } from '@/services/maths/format';
import {
  determinantOf,
  inverseOf,
  mapGrid,
  matrixProduct,
  matrixSum,
  readGrid,
  totalOf,
  transposeOf,
} from '@/services/maths/matrix';
import { solveLinearSystem } from '@/services/maths/system';

import matrices from './cases/matrix.json';
import systems from './cases/system.json';
import { RUNS } from './support';

const matrix = (...rows) => readGrid(rows.map((row) => row.split(' '))).matrix;
const texts = (grid) => grid && mapGrid(grid, (cell) => cell.toFraction());
const entry = fc
  .tuple(fc.integer({ min: -4, max: 4 }), fc.constantFrom(1, 1, 3, 10))
  .map(([p, q]) => new Fraction(p, q));
const sized = (item, length) => fc.array(item, { minLength: length, maxLength: length });

describe('matrices', () => {
  it.each(matrices)('handles $kind, determinant $determinant', ({ a, determinant, inverse }) => {
    expect(determinantOf(readGrid(a).matrix).toFraction()).toBe(determinant);
    expect(texts(inverseOf(readGrid(a).matrix))).toEqual(inverse);
  });

  it('transposes, adds and multiplies in the right order', () => {
    const [a, b] = [matrix('1 2 3', '4 5 6', '7 8 9'), matrix('0 1 0', '0 0 1', '1/2 0 0')];
    expect(transposeOf(a)).toEqual(matrix('1 4 7', '2 5 8', '3 6 9'));
    expect(matrixSum(a, b)).toEqual(matrix('1 3 3', '4 5 7', '7.5 8 9'));
    expect(matrixProduct(a, b)).toEqual(matrix('1.5 1 2', '3 4 5', '4.5 7 8'));
  });

  it('multiplies any matrix by its inverse to give the identity', () => {
    fc.assert(
      fc.property(sized(sized(entry, 3), 3), (a) => {
        fc.pre(inverseOf(a) !== null);
        expect(matrixProduct(a, inverseOf(a))).toEqual(matrix('1 0 0', '0 1 0', '0 0 1'));
      }),
      RUNS
    );
  });

  it('says which cells are not numbers', () => {
    expect(readGrid([['1', '3/0']])).toEqual({
      matrix: null,
      errors: [[null, 'A denominator cannot be 0']],
    });
  });
});

describe('systems', () => {
  it.each(systems)('handles $kind: $rows', ({ rows, expect: expected }) => {
    const solution = solveLinearSystem(readGrid(rows).matrix);
    expect(solution?.map((x) => x.toFraction()) ?? 'no unique solution').toEqual(expected);
  });

  it('applies the pivot rule after scaling columns too', () => {
    expect(solveLinearSystem(matrix('1e-20 1 3', '1e-20 -1 1'))).toEqual(matrix('2e20 1')[0]);
    expect(solveLinearSystem(matrix('1 1 2', '1 1.00000000001 2'))).toBeNull();
  });

  it('solves exactly those systems with a non-zero determinant', () => {
    fc.assert(
      fc.property(sized(sized(entry, 4), 3), (rows) => {
        const solution = solveLinearSystem(rows);
        expect(solution === null).toBe(determinantOf(rows).equals(0));
        for (const row of solution ? rows : []) {
          expect(totalOf(solution.map((x, i) => x.mul(row[i])))).toEqual(row[3]);
        }
      }),
      RUNS
    );
  });
});

it.each([
  ['-3', { text: '−3', isRounded: false, decimal: null }],
  ['0.7', { text: '7/10', isRounded: false, decimal: '= 0.7' }],
  ['13/17', { text: '13/17', isRounded: false, decimal: '≈ 0.764705882353' }],
  ['1e-40', { text: '1e−40', isRounded: false, decimal: null }],
  ['1e40/3', { text: '3.33333333333e+39', isRounded: true, decimal: null }],
])('shows %s as a fraction unless that is too long', (typed, shown) => {
  expect(showNumber(matrix(typed)[0][0])).toEqual(shown);
});
