import Fraction from 'fraction.js';

import { decimalText, withMinusSigns } from './format';
import { MATHS_LIMITS } from './limits';
import type { Outcome } from './outcome';
import { readTypedNumber } from './readNumber';

export interface Approximation {
  fraction: string;
  mixed: string;
  error: string;
  isExact: boolean;
}

export type ApproximationOutcome =
  | { ok: true; value: Approximation }
  | { ok: false; errors: { decimal?: string; maxDenominator?: string } };

/** Walks the continued fraction; the last step may be partial (a semiconvergent). */
function closestFraction(x: Fraction, limit: bigint): Fraction {
  if (x.d <= limit) return x;
  let [p0, q0, p1, q1] = [0n, 1n, 1n, 0n];
  let [top, bottom] = [x.n, x.d];
  for (let term = top / bottom; q0 + term * q1 <= limit; term = top / bottom) {
    [p0, q0, p1, q1] = [p1, q1, p0 + term * p1, q0 + term * q1];
    [top, bottom] = [bottom, top % bottom];
  }
  const steps = (limit - q0) / q1;
  const convergent = new Fraction(x.s * p1, q1);
  const partial = new Fraction(x.s * (p0 + steps * p1), q0 + steps * q1);
  return x.sub(partial).abs().lt(x.sub(convergent).abs()) ? partial : convergent;
}

function denominatorError(limit: Outcome<Fraction>): string | undefined {
  if (!limit.ok && limit.kind === 'ambiguous') return limit.message;
  const isAllowed =
    limit.ok &&
    limit.value.d === 1n &&
    limit.value.gte(1) &&
    limit.value.lte(MATHS_LIMITS.maxDenominator);
  return isAllowed ? undefined : 'Must be a whole number from 1 to 1,000,000';
}

/** The fraction closest to `decimal` among those with a denominator up to `maxDenominator`. */
export function approximateDecimal(decimal: string, maxDenominator: string): ApproximationOutcome {
  const x = readTypedNumber(decimal);
  const limit = readTypedNumber(maxDenominator);
  const errors = {
    decimal: x.ok ? undefined : x.message,
    maxDenominator: denominatorError(limit),
  };
  if (!x.ok || !limit.ok || errors.maxDenominator) return { ok: false, errors };

  const best = closestFraction(x.value, limit.value.n);
  return {
    ok: true,
    value: {
      fraction: withMinusSigns(`${best.s * best.n}/${best.d}`),
      mixed: withMinusSigns(best.toFraction(true)),
      error: decimalText(x.value.sub(best).abs()),
      isExact: best.equals(x.value),
    },
  };
}
