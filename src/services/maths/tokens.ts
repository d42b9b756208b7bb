import type Fraction from 'fraction.js';

import { Refusal } from './outcome';
import { foldTyping, numeralValue } from './readNumber';

export const FUNCTION_NAMES = ['sqrt', 'sin', 'cos', 'tan', 'log', 'ln', 'abs'] as const;
export type FunctionName = (typeof FUNCTION_NAMES)[number];
export const CONSTANT_NAMES = ['pi', 'e'] as const;

export type Lexeme =
  | { type: 'number' | 'superscript'; text: string; value: Fraction }
  | { type: 'function'; text: FunctionName }
  | { type: 'constant'; text: (typeof CONSTANT_NAMES)[number] }
  | { type: 'variable' | 'symbol'; text: string };

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SPELLINGS: Record<string, Lexeme> = {
  '**': { type: 'symbol', text: '^' },
  '×': { type: 'symbol', text: '*' },
  '·': { type: 'symbol', text: '*' },
  '⋅': { type: 'symbol', text: '*' },
  '√': { type: 'function', text: 'sqrt' },
  π: { type: 'constant', text: 'pi' },
};
const PIECES = /[\d.,]+(?:e[+-]?\d+)?|[⁺⁻]?[⁰¹²³⁴-⁹]+|\*\*|[a-z][a-z\d]*|\S/uy;

function numberLexeme(text: string): Lexeme {
  const value = numeralValue(text);
  if (!value) throw new Refusal('syntax', `Check the number “${text}”`);
  return { type: 'number', text, value };
}

function superscriptLexeme(text: string): Lexeme | undefined {
  const digits = [...text].map((raised) => SUPERSCRIPT_DIGITS.indexOf(raised));
  const size = numeralValue(digits.filter((digit) => digit >= 0).join(''));
  if (!size) return undefined;
  return { type: 'superscript', text, value: text.startsWith('⁻') ? size.neg() : size };
}

function unknown(piece: string): Refusal {
  if (/^x\d*$/.test(piece)) return new Refusal('syntax', 'Check “x”: use × or * to multiply');
  return new Refusal('syntax', `Check “${piece}”: it is not a number, operator or function here`);
}

/** Splits an expression into lexemes. Letters run together, so "2pix" is 2, π and x. */
export function splitExpression(typed: string, variables: readonly string[]): Lexeme[] {
  const names: Lexeme[] = [
    ...FUNCTION_NAMES.map((text) => ({ type: 'function', text }) as const),
    ...CONSTANT_NAMES.map((text) => ({ type: 'constant', text }) as const),
    ...variables.map((text) => ({ type: 'variable', text }) as const),
  ].sort((a, b) => b.text.length - a.text.length);
  const text = foldTyping(typed);
  const lexemes: Lexeme[] = [];
  let wordStart = 0;

  for (let at = 0; at < text.length;) {
    if (text[at] === ' ') at += 1;
    if (!/[a-z]/.test(text[at - 1] ?? '')) wordStart = at;
    PIECES.lastIndex = at;
    const piece = PIECES.exec(text)?.[0] ?? '';
    if (/^[a-z]/.test(piece)) {
      const name = names.find((known) => piece.startsWith(known.text));
      if (!name) throw unknown(text.slice(wordStart, at) + piece);
      lexemes.push(name);
      at += name.text.length;
      continue;
    }
    if (/^[\d.,]/.test(piece)) lexemes.push(numberLexeme(piece));
    else if ('+-*/^()!°'.includes(piece)) lexemes.push({ type: 'symbol', text: piece });
    else {
      const lexeme = SPELLINGS[piece] ?? superscriptLexeme(piece);
      if (!lexeme) throw unknown(piece);
      lexemes.push(lexeme);
    }
    at += piece.length;
  }
  return lexemes;
}
