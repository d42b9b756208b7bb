import { isLetter, isNumeral } from './latex/tokens';

/** A recurring decimal is expanded far past the digits that were printed. */
const LONGEST_PRINTED_NUMERAL = 16;

const nextDigit = (digit: string) => `${(Number(digit) + 1) % 10}`;

/** The `n` of `\sum_{r=1}^n` is a limit, not an exponent. */
function isExponent(tokens: string[], index: number): boolean {
  const before = tokens.slice(0, index).join(' ');
  return before.endsWith('^') && !/\\(?:sum|prod|int) _ (?:\S+|\{[^{}]*\}) \^$/.test(before);
}

function replacement(tokens: string[], index: number): string[] | null {
  const token = tokens[index]!;
  const isArbitrary = /^(?:c|C|\\cdots)$/.test(tokens[index + 1] ?? '');
  // `- c` after an integral and `- \cdots` mean what `+ c` and `+ \cdots` do.
  if (isArbitrary && (tokens.includes('\\int') || tokens[index + 1] === '\\cdots')) {
    if (token === '+' || token === '-') return null;
  }
  if (token === '+') return ['-'];
  if (token === '-') return ['+'];
  if (isLetter(token) && isExponent(tokens, index)) return ['{', token, '+', '1', '}'];
  if (!isNumeral(token)) return null;
  const place = token.length > LONGEST_PRINTED_NUMERAL ? /(?<=\.)\d/ : /\d(?=…?$)/;
  return [token.replace(place, nextDigit)];
}

/** Every copy of a statement with one sign, digit or exponent changed. */
export function mutantsOf(tokens: string[]): string[][] {
  return tokens.flatMap((_, index) => {
    const changed = replacement(tokens, index);
    return changed ? [[...tokens.slice(0, index), ...changed, ...tokens.slice(index + 1)]] : [];
  });
}
