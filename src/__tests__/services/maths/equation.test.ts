import fc from 'fast-check';
import Fraction from 'fraction.js';

import { calculateExpression } from '@/services/maths/calculator';
import { solveEquation } from '@/services/maths/equation';

import cases from './cases/equation.json';
import { ascii, asCase, RUNS } from './support';

const solve = (text, show = (root) => ascii(root.text)) =>
  asCase(solveEquation(text), (answer) => (Array.isArray(answer) ? answer.map(show) : answer));
const toTwelve = (root) => Number(ascii(calculateExpression(root.text, 'rad').value));

it.each(cases)('solves $kind: $input', ({ input, expect: expected }) => {
  const rounded = Array.isArray(expected)
    ? expected.map((x) => Number(x.toPrecision(12)))
    : expected;
  expect(solve(input, toTwelve)).toEqual(rounded);
});

it.each([
  ['6x²−x−2=0', ['-1/2', '2/3']],
  ['(x−√2)²=0', ['1.41421356237']],
  ['(x−π)³=0', ['3.14159265359']],
  ['(x−√2)²(x+1)=0', ['-1', '1.41421356237']],
  ['x(x²−2)=0', ['-1.41421356237', '0', '1.41421356237']],
  ['x³=2', ['1.25992104989']],
  ['x³=1e-300', ['1e-100']],
  ['x³+1e30x+1=0', ['-1e-30']],
  ['(x−1)(x²−2x+1−2e-20)=0', ['0.999999999859', '1', '1.00000000014']],
  ['(x+1)^4=x^4', ['-1/2']],
  ['x^√4=9', ['-3', '3']],
  ['√2×√2x=2x', 'infinitely many solutions'],
  ['x=x+1', 'no solution'],
  ['x/0=1', 'error:divide-by-zero'],
  ['x²/x=0', 'error:not-polynomial'],
  ['x^-1=2', 'error:not-polynomial'],
  ['sin x=0', 'error:not-polynomial'],
  ['(x+1)^9999=0', 'error:degree'],
  ['((x+1)^12)^12=0', 'error:degree'],
  ['x2=4', 'error:syntax'],
  ['y=2', 'error:syntax'],
  ['x=1=2', 'error:syntax'],
  ['(x=1)', 'error:parentheses'],
])('solves %s', (text, expected) => {
  expect(solve(text)).toEqual(expected);
});

it('finds exactly the distinct roots of factored cubics, at any scale', () => {
  const size = fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -1e9, max: 1e9 }));
  const root = fc.tuple(size, fc.constantFrom(1, 3, 10, 997)).map(([p, q]) => new Fraction(p, q));
  fc.assert(
    fc.property(fc.tuple(root, root, root), fc.integer({ min: -30, max: 30 }), (roots, scale) => {
      const factors = roots.map((x) => `(x-(${x.toFraction()}))`).join('');
      const ascending = [...roots].sort((a, b) => a.compare(b)).map((x) => x.toFraction());
      expect(solve(`1e${scale}${factors}=0`)).toEqual([...new Set(ascending)]);
    }),
    RUNS
  );
});

it('gives roots of any cubic across which its sign changes', () => {
  const term = fc.tuple(
    fc.integer({ min: -99, max: 99 }).filter(Boolean),
    fc.integer({ min: -9, max: 9 })
  );
  fc.assert(
    fc.property(fc.array(term, { minLength: 4, maxLength: 4 }), (terms) => {
      const side = terms.map(([size, scale], power) => `(${size}e${scale})x^${power}`).join('+');
      const signAt = (x) =>
        Math.sign(Number(ascii(calculateExpression(side.replace(/x/g, `(${x})`), 'rad').value)));
      const roots = solve(side);
      expect([1, 3]).toContain(roots.length);
      for (const x of roots) expect(signAt(`${x}*(1-1e-11)`) * signAt(`${x}*(1+1e-11)`)).toBe(-1);
    }),
    RUNS
  );
});
