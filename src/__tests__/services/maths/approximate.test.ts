import fc from 'fast-check';
import Fraction from 'fraction.js';

import { approximateDecimal } from '@/services/maths/approximate';

import cases from './cases/fraction.json';
import { ascii, RUNS } from './support';

it.each(cases)('handles $kind: "$input" within $maxDenominator', (sample) => {
  const outcome = approximateDecimal(sample.input, String(sample.maxDenominator));
  expect(outcome.ok ? ascii(outcome.value.fraction) : 'error').toBe(sample.expect);
});

it('gives the mixed form and the exact error', () => {
  expect(approximateDecimal('-2,333333', '100').value).toEqual({
    fraction: '−7/3',
    mixed: '−2 1/3',
    error: '3.33333333333e−7',
    isExact: false,
  });
});

it('reports an error for each field', () => {
  expect(approximateDecimal('Infinity', '1000001').errors).toEqual({
    decimal: expect.stringMatching(/Enter a number/),
    maxDenominator: expect.stringMatching(/whole number from 1 to/),
  });
});

it('is as close as a search of every denominator', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5e6, max: 5e6 }),
      fc.integer({ min: 1, max: 60 }),
      (n, limit) => {
        const x = new Fraction(n, 1e6);
        const found = new Fraction(
          ascii(approximateDecimal(`${n}e-6`, String(limit)).value.fraction)
        );
        expect(Number(found.d)).toBeLessThanOrEqual(limit);
        for (let q = 1; q <= limit; q += 1) {
          expect(
            x
              .sub(found)
              .abs()
              .lte(x.sub(x.mul(q).round().div(q)).abs())
          ).toBe(true);
        }
      }
    ),
    RUNS
  );
});
