import Fraction from 'fraction.js';

import {
  type Arithmetic,
  digitsIn,
  isExact,
  magnitudeOf,
  negated,
  ONE,
  type Real,
  signOf,
  ZERO,
} from './arithmetic';
import { MATHS_LIMITS } from './limits';
import { Refusal } from './outcome';

/** Past this, repeated squaring has no advantage over logarithms. */
const LARGEST_SQUARED_POWER = 1_000_000;

const undefinedBecause = (reason: string) => new Refusal('undefined', `Undefined: ${reason}`);

export function squareRoot(maths: Arithmetic, x: Real): Real {
  if (signOf(x) < 0) throw undefinedBecause('a negative number has no real square root');
  if (signOf(x) === 0) return ZERO;
  const { value, error } = maths.inexact(x);
  return maths.rounded(value.sqrt(), error / 2);
}

export function naturalLog(maths: Arithmetic, x: Real): Real {
  if (signOf(x) <= 0) throw undefinedBecause('a logarithm needs a positive number');
  if (isExact(x) && x.equals(1)) return ZERO;
  const { value, error } = maths.seriesInput(x);
  return maths.cancelled(value.ln(), Math.log10(error));
}

export function exponential(maths: Arithmetic, x: Real): Real {
  if (signOf(x) === 0) return ONE;
  const { value, error } = maths.seriesInput(x);
  const size = Math.abs(value.toNumber());
  if (size > MATHS_LIMITS.workingExponent * Math.LN10) {
    throw new Refusal(value.isPositive() ? 'too-large' : 'too-small');
  }
  return maths.rounded(value.exp(), size * error);
}

function positivePower(maths: Arithmetic, base: Real, exponent: Real): Real {
  if (!isExact(exponent) || exponent.d !== 1n || exponent.n > LARGEST_SQUARED_POWER) {
    return exponential(maths, maths.multiply(exponent, naturalLog(maths, base)));
  }
  const times = Number(exponent.n);
  // A digit count overstates the size of a power by up to 3.3 times (for base 2).
  if (isExact(base) && digitsIn(base) * times <= 4 * MATHS_LIMITS.exactDigits) {
    return maths.exact(base.pow(exponent));
  }
  const { value, error } = maths.inexact(base);
  return maths.rounded(value.pow(exponent.valueOf()), times * error);
}

/** A negative base takes the real root where there is one, so (−8)^(1/3) is −2. */
export function raise(maths: Arithmetic, base: Real, exponent: Real): Real {
  if (signOf(base) > 0) return positivePower(maths, base, exponent);
  if (signOf(base) === 0) {
    if (signOf(exponent) === 0) throw undefinedBecause('0 to the power 0 has no value');
    if (signOf(exponent) < 0) throw new Refusal('divide-by-zero');
    return ZERO;
  }
  const ratio = maths.asFraction(exponent);
  if (!ratio || ratio.d % 2n === 0n) {
    throw undefinedBecause('this power of a negative number is not real');
  }
  const size = positivePower(maths, magnitudeOf(base), ratio);
  return ratio.n % 2n === 0n ? size : negated(size);
}

export function factorialOf(maths: Arithmetic, x: Real): Real {
  const count = maths.asFraction(x);
  if (!count || count.d !== 1n || count.lt(0)) {
    throw undefinedBecause('a factorial needs a whole number, 0 or more');
  }
  if (count.gt(MATHS_LIMITS.factorial)) throw new Refusal('too-large');
  let product = 1n;
  for (let factor = 2n; factor <= count.n; factor += 1n) product *= factor;
  return maths.exact(new Fraction(product));
}
