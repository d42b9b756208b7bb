import Decimal from 'decimal.js';
import Fraction from 'fraction.js';

import { MATHS_LIMITS } from './limits';
import { Refusal } from './outcome';

/** A non-zero decimal, with a bound on its relative error. */
export interface Inexact {
  value: Decimal;
  error: number;
}
export type Real = Fraction | Inexact;

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);

/** Twelve digits are shown; the rest make their rounding safe. */
const LARGEST_ERROR = 1e-17;
/** A series costs about the square of its digits: this buys 620 at 22 digits and 13 at 150. */
const SERIES_BUDGET = 300_000;
const DIGIT_LADDER = [22, 60, 150].map((precision) => Decimal.clone({ precision }));

export const isExact = (x: Real): x is Fraction => x instanceof Fraction;
export const signOf = (x: Real): number => (isExact(x) ? x.compare(0) : x.value.s);
export const negated = (x: Real): Real => (isExact(x) ? x.neg() : { ...x, value: x.value.neg() });
export const magnitudeOf = (x: Real): Real => (signOf(x) < 0 ? negated(x) : x);
export const digitsIn = (x: Fraction): number => String(x.n > x.d ? x.n : x.d).length;

export function decimalOf(x: Real, Digits: Decimal.Constructor): Decimal {
  return isExact(x) ? new Digits(String(x.s * x.n)).div(String(x.d)) : x.value;
}

/** log₁₀|x| as a double, even where x itself is outside a double's range. */
function orderOf(x: Decimal): number {
  return (
    x.e +
    Math.log10(Math.abs(parseFloat(x.toExponential(3, Decimal.ROUND_DOWN).split('e')[0] ?? '')))
  );
}

/**
 * Arithmetic that is exact while it can be, and otherwise knows how wrong it may be. It refuses
 * with "precision" rather than return doubtful digits; `withEnoughDigits` then tries with more.
 */
export class Arithmetic {
  readonly Digits: Decimal.Constructor;
  private readonly roundoff: number;
  /** The most digits, or the largest exponent, of any number that has been rounded so far. */
  private reach = 0;
  private spent = 0;

  constructor(Digits: Decimal.Constructor) {
    this.Digits = Digits;
    this.roundoff = 10 ** (1 - Digits.precision);
  }

  /** Accepts a freshly rounded decimal whose inputs gave it the relative error `inherited`. */
  rounded(value: Decimal, inherited = 0): Inexact {
    if (Math.abs(value.e) > MATHS_LIMITS.workingExponent) {
      throw new Refusal(value.e > 0 ? 'too-large' : 'too-small');
    }
    if (!(inherited < LARGEST_ERROR)) throw new Refusal('precision');
    this.reach = Math.max(this.reach, Math.abs(value.e));
    return { value, error: inherited + this.roundoff };
  }

  /** Accepts a decimal that may have cancelled, given log₁₀ of its absolute error. */
  cancelled(value: Decimal, errorOrder: number): Real {
    const error = value.isZero() ? Infinity : 10 ** (errorOrder - orderOf(value));
    // Numbers of this reach are too coarse to come so close without being equal.
    if (error >= 1 && this.Digits.precision >= 40 + 2 * this.reach) return ZERO;
    return this.rounded(value, error);
  }

  inexact(x: Real): Inexact {
    if (!isExact(x)) return x;
    this.reach = Math.max(this.reach, digitsIn(x));
    return this.rounded(decimalOf(x, this.Digits));
  }

  /** As `inexact`, for the input of a series such as sin or ln. Too many are refused as too slow. */
  seriesInput(x: Real): Inexact {
    this.spent += this.Digits.precision ** 2;
    if (this.spent > SERIES_BUDGET) throw new Refusal('precision');
    return this.inexact(x);
  }

  exact(x: Fraction): Real {
    return digitsIn(x) > MATHS_LIMITS.exactDigits ? this.inexact(x) : x;
  }

  add(a: Real, b: Real): Real {
    if (isExact(a) && isExact(b)) return this.exact(a.add(b));
    if (signOf(a) === 0) return b;
    if (signOf(b) === 0) return a;
    const [x, y] = [this.inexact(a), this.inexact(b)];
    const worst = Math.max(...[x, y].map(({ value, error }) => orderOf(value) + Math.log10(error)));
    return this.cancelled(x.value.plus(y.value), worst + Math.log10(2));
  }

  subtract(a: Real, b: Real): Real {
    return this.add(a, negated(b));
  }

  multiply(...factors: Real[]): Real {
    if (factors.some((factor) => signOf(factor) === 0)) return ZERO;
    return factors.reduce((a, b) => {
      if (isExact(a) && isExact(b)) return this.exact(a.mul(b));
      const [x, y] = [this.inexact(a), this.inexact(b)];
      return this.rounded(x.value.times(y.value), x.error + y.error);
    });
  }

  divide(a: Real, b: Real): Real {
    if (signOf(b) === 0) throw new Refusal('divide-by-zero');
    if (signOf(a) === 0) return ZERO;
    if (isExact(a) && isExact(b)) return this.exact(a.div(b));
    const [x, y] = [this.inexact(a), this.inexact(b)];
    return this.rounded(x.value.div(y.value), x.error + y.error);
  }

  /** The closest fraction whose denominator is at most `limit`. */
  nearbyFraction(x: Inexact, limit: number): Fraction {
    const [top, bottom] = x.value.toFraction(limit).map((part) => BigInt(part.toFixed()));
    return new Fraction(top ?? 0, bottom ?? 1);
  }

  /** Sees that √9 is 3, so that it can be a factorial's input or a negative number's power. */
  asFraction(x: Real): Fraction | null {
    if (isExact(x)) return x;
    if (Math.abs(x.value.e) > this.Digits.precision) throw new Refusal('precision');
    const candidate = this.nearbyFraction(x, 1000);
    return signOf(this.subtract(x, candidate)) === 0 ? candidate : null;
  }
}

/** Runs `work` with few digits, which is fast, and again with more when those are not enough. */
export function withEnoughDigits<Value>(work: (arithmetic: Arithmetic) => Value): Value {
  for (const Digits of DIGIT_LADDER) {
    try {
      return work(new Arithmetic(Digits));
    } catch (error) {
      if (!(error instanceof Refusal && error.kind === 'precision')) throw error;
    }
  }
  throw new Refusal('precision');
}
