import Decimal from 'decimal.js';
import fc from 'fast-check';

import { calculateExpression } from '@/services/maths/calculator';
import { solveEquation } from '@/services/maths/equation';
import { readCurve } from '@/services/maths/graph/curve';
import { curvePath } from '@/services/maths/graph/viewport';

import cases from './cases/calculator.json';
import { ascii, asCase, RUNS } from './support';

const calculate = (text, unit = 'deg') => asCase(calculateExpression(text, unit));

it.each(cases)('handles $kind: $input in $angle', ({ input, angle, expect: expected }) => {
  expect(calculate(input, angle)).toBe(expected);
});

it.each([
  ['0.1+0.2-0.3', '0'],
  ['sin 180°', '0'],
  ['tan 90°', 'error:undefined'],
  ['6÷2(1+2)', '9'],
  ['2**3 =', '8'],
  ['2^3²', '512'],
  ['√√16', '2'],
  ['2√3×√3', '6'],
  ['ln 8/ln 2', '3'],
  ['1.5e3+1E-3', '1500.001'],
  ['2e', '5.43656365692'],
  ['5!/3!', '20'],
  ['200!/198!', '39800'],
  ['(-2)^√9', '-8'],
  ['(-8)^(2/3)', '4'],
  ['(-1)^(10^30+1)', '-1'],
  ['(-2)^π', 'error:undefined'],
  ['0^-1', 'error:divide-by-zero'],
  ['1/sin(180)', 'error:divide-by-zero'],
  ['1/(√2×√2-2)', 'error:divide-by-zero'],
  ['√(sin(20)^2+cos(20)^2-1)', '0'],
  ['ln(tan(45))', '0'],
  ['10^400/10^399', '10'],
  ['10^-400', '1e-400'],
  ['√(10^40+1)-10^20', '5e-21'],
  ['(1+10^-30)^(10^30)', '2.71828182846'],
  ['ln(1+10^-40)', '1e-40'],
  ['e^(10^-50)-1', '1e-50'],
  ['sin(10^100)', '-0.984807753012'],
  ['π-3.14159265358979323846264338', '3.2795028842e-27'],
  ['π+10^-200-π', 'error:precision'],
  ['1,000+1', 'error:ambiguous'],
  ['2 3', 'error:syntax'],
  ['log2(8)', 'error:syntax'],
  ['sin^-1(1)', 'error:syntax'],
  ['sin π/2', 'error:syntax'],
  ['5!!', 'error:syntax'],
  ['()', 'error:syntax'],
  ['', 'error:syntax'],
  ['constructor', 'error:syntax'],
])('gives %s = %s in degrees', (text, expected) => {
  expect(calculate(text)).toBe(expected);
});

it.each([
  ['sin(30°)', '0.5'],
  ['1-cos(10^-20)', '5e-41'],
  ['sin(10^22)', '-0.852200849767'],
  ['sin(10^-300)', '1e-300'],
  ['tan(101π/2)', 'error:undefined'],
  ['sin(10^500)', 'error:precision'],
  [`${'0sin2+'.repeat(5)}(π+10^-80-π)`, '1e-80'],
  [`${'0sin2+'.repeat(50)}(π+10^-80-π)`, 'error:precision'],
])('gives %s = %s in radians', (text, expected) => {
  expect(calculate(text, 'rad')).toBe(expected);
});

it.each([
  ['1/0', 'Cannot divide by zero'],
  ['(1', 'Check parentheses'],
  ['2+sinh(1)', 'Check “sinh”: it is not a number, operator or function here'],
  ['2x3', 'Check “x”: use × or * to multiply'],
  ['9^9^9', 'The number is too large'],
  ['2^(10^200)', 'The number is too large'],
  ['1001!', 'The number is too large'],
  ['9^-9^9', 'The number is too close to zero to work with'],
  ['('.repeat(10_000), 'Use at most 500 characters'],
  [`${'('.repeat(101)}1${')'.repeat(101)}`, 'Nest parentheses at most 100 deep'],
])('names the cause of refusal %#', (text, message) => {
  expect(calculateExpression(text, 'deg').message).toBe(message);
});

it('agrees with plain 120-digit arithmetic on random expressions', () => {
  const Long = Decimal.clone({ precision: 120 });
  const { term } = fc.letrec((tie) => ({
    term: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      fc.integer({ min: 1, max: 9999 }).map((n) => [`${n / 100}`, new Long(n).div(100)]),
      fc
        .tuple(fc.constantFrom('sin', 'cos', 'tan', 'sqrt', 'ln', 'log'), tie('term'))
        .map(([name, [text, x]]) => [
          `${name}(${text})`,
          x.abs().lt(1e9) ? x[name]() : new Long(NaN),
        ]),
      fc
        .tuple(
          fc.constantFrom(
            ...Object.entries({ '+': 'add', '-': 'sub', '*': 'mul', '/': 'div', '^': 'pow' })
          ),
          tie('term'),
          tie('term')
        )
        .map(([[sign, method], [a, x], [b, y]]) => [
          `(${a})${sign}(${b})`,
          y.abs().lt(1e3) ? x[method](y) : new Long(NaN),
        ])
    ),
  }));
  fc.assert(
    fc.property(term, ([text, value]) => {
      fc.pre(value.isFinite() && !value.isZero() && Math.abs(value.e) < 50);
      expect(Number(calculate(text, 'rad'))).toBe(value.toSignificantDigits(12).toNumber());
    }),
    RUNS
  );
});

it('can read back any answer that it shows', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, min: -1e300, max: 1e300 }), (x) => {
      const shown = calculateExpression(String(x), 'deg').value;
      expect(calculate(shown)).toBe(ascii(shown));
    }),
    RUNS
  );
});

it('gives an answer or a message for any text, in every tool that parses', () => {
  const pieces = [...'0129xxeπ√+-×/^^()()²⁻!°.,= ', 'sin', 'tan(', 'ln', '99', 'e300', '10^'];
  const nearMaths = fc.string({ unit: fc.constantFrom(...pieces) });
  const frame = { x: 0, y: 0, span: 20, width: 300, height: 300 };
  fc.assert(
    fc.property(
      fc.oneof({ arbitrary: nearMaths, weight: 9 }, fc.string({ unit: 'binary' })),
      (text) => {
        const curve = readCurve(text);
        if (curve.ok) expect(curvePath(curve.value, frame)).not.toMatch(/NaN|Infinity/);
        const answers = [calculateExpression(text, 'rad'), solveEquation(text)];
        expect(JSON.stringify(answers)).not.toMatch(/NaN|Infinity|"message":""/);
      }
    ),
    { ...RUNS, numRuns: 8000 }
  );
});
