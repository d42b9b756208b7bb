import { Refusal } from './outcome';

export const MATHS_LIMITS = {
  expressionLength: 500,
  nesting: 100,
  numberLength: 100,
  /** The largest power of ten that can be typed after an "e". */
  typedExponent: 999,
  /** Fractions with more digits than this carry on as decimals. */
  exactDigits: 1000,
  /** The largest power of ten, positive or negative, in the middle of a calculation. */
  workingExponent: 10_000,
  factorial: 1000,
  /** The highest power of x while an equation is expanded; it may cancel to a cubic. */
  workingDegree: 12,
  maxDenominator: 1_000_000,
};

export function checkLength(text: string, limit: number): void {
  if (text.length > limit) throw new Refusal('too-long', `Use at most ${limit} characters`);
}
