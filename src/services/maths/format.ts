import Decimal from 'decimal.js';
import type Fraction from 'fraction.js';

import { decimalOf, digitsIn, isExact, type Real } from './arithmetic';
import { Refusal } from './outcome';

const Shown = Decimal.clone({ precision: 12, toExpNeg: -7, toExpPos: 12 });
/** Longer fractions say less than their decimals do. */
const LONGEST_FRACTION = 24;

export const withMinusSigns = (text: string): string => text.replace(/-/g, '−');

const shownDigits = (x: Real) => new Shown(decimalOf(x, Shown)).toSignificantDigits();

/** Twelve significant digits, in a form that can be typed back in. */
export const decimalText = (x: Real): string => withMinusSigns(shownDigits(x).toString());

/** As `decimalText`, for a final answer: one past about 1.8 × 10³⁰⁸ is refused. */
export function answerText(x: Real): string {
  if (!Number.isFinite(shownDigits(x).toNumber())) throw new Refusal('too-large');
  return decimalText(x);
}

const fractionText = (x: Fraction): string => withMinusSigns(x.toFraction());

/** A solver's answer: `text` is a fraction where that is exact, and then `decimal` explains it. */
export interface ShownNumber {
  text: string;
  isRounded: boolean;
  decimal: string | null;
}

export function showNumber(x: Real): ShownNumber {
  const decimal = decimalText(x);
  if (!isExact(x) || digitsIn(x) > LONGEST_FRACTION) {
    return { text: decimal, isRounded: !isExact(x) || !isShownInFull(x), decimal: null };
  }
  const relation = isShownInFull(x) ? '=' : '≈';
  return {
    text: fractionText(x),
    isRounded: false,
    decimal: x.d === 1n ? null : `${relation} ${decimal}`,
  };
}

function isShownInFull(x: Fraction): boolean {
  const [top, bottom] = shownDigits(x)
    .toFraction()
    .map((part) => BigInt(part.toFixed()));
  return top === x.s * x.n && bottom === x.d;
}
