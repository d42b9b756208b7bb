import Fraction from 'fraction.js';

import { checkLength, MATHS_LIMITS } from './limits';
import { type Outcome, outcomeOf, Refusal } from './outcome';

/** Each captures the whole part, with any grouping marks, and then the decimal part. */
const NUMERAL_STYLES = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Folds the many ways that keyboards write spaces, signs, letters and digits. */
export function foldTyping(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[−–‐‑]/g, '-')
    .replace(/[÷⁄∕]/g, '/')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The exact value of an unsigned numeral such as "1,5", "1 234.5" or "6e-3"; null if it is none. */
export function numeralValue(numeral: string): Fraction | null {
  const [, digits = '', exponent = '0'] = /^(.*?)(?:e([+-]?\d+))?$/.exec(numeral) ?? [];
  if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) {
    const readings = `${digits.replace(',', '')} or ${digits.replace(',', '.')}`;
    throw new Refusal('ambiguous', `Did you mean ${readings}? Type it without the comma`);
  }
  const parts = NUMERAL_STYLES.map((style) => style.exec(digits)).find(Boolean);
  if (!parts || !/\d/.test(digits)) return null;
  const power = Number(exponent);
  if (Math.abs(power) > MATHS_LIMITS.typedExponent) {
    throw new Refusal(power > 0 ? 'too-large' : 'too-small');
  }
  const scale = new Fraction(10).pow(power - (parts[2]?.length ?? 0));
  return scale.mul(BigInt(digits.replace(/\D/g, '')));
}

function signed(text: string, read: (unsigned: string) => Fraction): Fraction {
  const size = read(text.replace(/^[+-] ?/, ''));
  return text.startsWith('-') ? size.neg() : size;
}

function plainNumber(text: string): Fraction {
  const value = numeralValue(text);
  if (!value) throw new Refusal('not-a-number');
  return value;
}

function quotient(top: Fraction, bottom: Fraction): Fraction {
  if (bottom.equals(0)) throw new Refusal('not-a-number', 'A denominator cannot be 0');
  return top.div(bottom);
}

function unsignedNumber(text: string): Fraction {
  const [top = '', bottom, ...extra] = text.split(/ ?\/ ?/);
  if (bottom === undefined) return plainNumber(top);
  if (extra.length > 0) throw new Refusal('not-a-number');
  const [, whole, numerator] = /^(\d+) (\d+)$/.exec(top) ?? [];
  if (!whole || !numerator) return quotient(plainNumber(top), signed(bottom, plainNumber));

  const part = quotient(plainNumber(numerator), plainNumber(bottom));
  if (part.gte(1) || !/^\d+$/.test(bottom)) {
    throw new Refusal('not-a-number', 'Write a mixed number with a proper fraction, as in 1 1/2');
  }
  return part.add(plainNumber(whole));
}

/** Reads a field that takes one number: a decimal, a fraction or a mixed number. */
export function readTypedNumber(text: string): Outcome<Fraction> {
  return outcomeOf(() => {
    checkLength(text, MATHS_LIMITS.numberLength);
    const spelledOut = text.replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKC')}`);
    return signed(foldTyping(spelledOut), unsignedNumber);
  });
}
