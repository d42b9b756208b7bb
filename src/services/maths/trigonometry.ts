import Fraction from 'fraction.js';

import { type Arithmetic, isExact, negated, ONE, type Real, signOf, ZERO } from './arithmetic';
import { Refusal } from './outcome';

export type AngleUnit = 'deg' | 'rad';

export const piOf = (maths: Arithmetic): Real => maths.rounded(maths.Digits.acos(-1));

export function inRadians(maths: Arithmetic, degrees: Real): Real {
  return maths.multiply(degrees, new Fraction(1, 180), piOf(maths));
}

/** Splits an angle into whole right angles and the rest, which is exactly 0 on an axis. */
function reduce(maths: Arithmetic, angle: Real, unit: AngleUnit) {
  const right = unit === 'deg' ? new Fraction(90) : maths.divide(piOf(maths), new Fraction(2));
  const ratio = maths.divide(angle, right);
  const count = isExact(ratio) ? ratio.round() : new Fraction(BigInt(ratio.value.toFixed(0)));
  const rest = maths.subtract(angle, maths.multiply(count, right));
  return {
    quadrant: (count.mod(4).valueOf() + 4) % 4,
    rest: unit === 'deg' ? inRadians(maths, rest) : rest,
  };
}

/** Within 45° of zero, none of these magnifies a relative error by more than π/2. */
function nearZero(maths: Arithmetic, name: 'sin' | 'cos' | 'tan', radians: Real): Real {
  if (signOf(radians) === 0) return name === 'cos' ? ONE : ZERO;
  const { value, error } = maths.seriesInput(radians);
  // The series of a tiny angle ends at its first term, which decimal.js is slow to notice.
  const first = name === 'cos' ? new maths.Digits(1) : value;
  return maths.rounded(value.e < -maths.Digits.precision ? first : value[name](), 2 * error);
}

export function trigRatio(
  maths: Arithmetic,
  name: 'sin' | 'cos' | 'tan',
  angle: Real,
  unit: AngleUnit
): Real {
  const { quadrant, rest } = reduce(maths, angle, unit);
  if (name === 'tan') {
    const slope = nearZero(maths, 'tan', rest);
    if (quadrant % 2 === 0) return slope;
    if (signOf(slope) === 0) {
      throw new Refusal('undefined', 'Undefined: tan has no value at this angle');
    }
    return negated(maths.divide(ONE, slope));
  }
  const sineQuadrant = name === 'cos' ? (quadrant + 1) % 4 : quadrant;
  const size = nearZero(maths, sineQuadrant % 2 === 0 ? 'sin' : 'cos', rest);
  return sineQuadrant < 2 ? size : negated(size);
}
