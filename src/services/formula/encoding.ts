/**
 * A drawing is a list of whole numbers that steer a pen: an operation and its arguments, or a
 * glyph, which is drawn at the pen and advances it. The compiler writes them; the app reads them.
 */

/** Places where a line may break, best first. Each is the operation with that index. */
export const BREAK_KINDS = [
  'statement',
  'clause',
  'relation',
  'sum',
  'product',
  'word',
  'factor',
  'bracketed',
] as const;
export type BreakKind = (typeof BREAK_KINDS)[number];

/** The commonest moves to the right have an operation each: TeX's three spaces, and a script's. */
export const SPACES = [167, 222, 278, 33] as const;
export const FIRST_SPACE = BREAK_KINDS.length;
/** Moves across by one signed argument. */
export const MOVE_ACROSS = FIRST_SPACE + SPACES.length;
/** Moves across by one signed argument, and to the height given by a second. */
export const MOVE_TO_LEVEL = MOVE_ACROSS + 1;
export const MOVE_TO_BASELINE = MOVE_TO_LEVEL + 1;
/** Fills a rectangle right of and below the pen: width, then height, both signed. */
export const RULE = MOVE_TO_BASELINE + 1;
export const FIRST_GLYPH = RULE + 1;

// A number is any leading digits from `]` to `~`, then a last digit from `(` to `[`.
// JSON escapes none of these characters.
const LAST_ZERO = 40;
const LAST_BASE = 52;
const LEADING_ZERO = 93;
const LEADING_BASE = 34;

export function encodeNumber(value: number): string {
  let digits = String.fromCharCode(LAST_ZERO + (value % LAST_BASE));
  for (let rest = Math.floor(value / LAST_BASE); rest > 0; rest = Math.floor(rest / LEADING_BASE)) {
    digits = String.fromCharCode(LEADING_ZERO + (rest % LEADING_BASE)) + digits;
  }
  return digits;
}

export function decodeNumbers(drawing: string): number[] {
  const numbers: number[] = [];
  let count = 0;
  let leading = 0;
  for (let index = 0, length = drawing.length; index < length; index++) {
    const code = drawing.charCodeAt(index);
    if (code < LEADING_ZERO) {
      numbers[count++] = leading * LAST_BASE + code - LAST_ZERO;
      leading = 0;
    } else {
      leading = leading * LEADING_BASE + code - LEADING_ZERO;
    }
  }
  return numbers;
}

/** Signed values are interleaved (0, −1, 1, −2…) so that small ones stay short. */
export function encodeSigned(value: number): string {
  return encodeNumber(value < 0 ? -2 * value - 1 : 2 * value);
}

export function toSigned(value = 0): number {
  return (value >> 1) ^ -(value & 1);
}
