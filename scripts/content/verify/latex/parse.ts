import { FUNCTIONS } from '../maths/functions';
import { Cursor, emptyVocabulary } from './cursor';
import { type Grammar, readStructure, startsStructure } from './structures';
import { isBold, isNumeral, isSymbol, isText, nameOf, Unreadable } from './tokens';
import { numeral, type Tree, tree } from './tree';

const SIGNS: Record<string, string> = { '+': 'plus', '-': 'minus', '\\pm': 'pm', '\\mp': 'mp' };
const PRODUCTS: Record<string, string> = {
  '\\times': 'cross',
  '\\cdot': 'multiply',
  '\\div': 'divide',
  '/': 'divide',
};
const SUFFIXES: Record<string, string> = {
  '!': 'factorial',
  '\\degree': 'degree',
  '\\%': 'percent',
};

export function parse(tokens: string[], vocabulary = emptyVocabulary()): Tree {
  const cursor = new Cursor(tokens, vocabulary);
  const result = separated(cursor, ',', 'list', () => separated(cursor, ':', 'ratio', sum));
  return cursor.peek() ? cursor.refuse() : result;
}

const grammar: Grammar = { parse, sum, term, juxtaposed };
const argument = (cursor: Cursor) => parse(cursor.argument(), cursor.vocabulary);
const bracketed = (cursor: Cursor) => parse(cursor.enclosed(), cursor.vocabulary);

function separated(cursor: Cursor, mark: string, op: string, read: (cursor: Cursor) => Tree) {
  const first = read(cursor);
  const items = [first];
  while (cursor.accept(mark)) items.push(read(cursor));
  return items.length > 1 ? tree(op, items) : first;
}

function signed(cursor: Cursor, read: (cursor: Cursor) => Tree): Tree {
  const sign = SIGNS[cursor.peek()];
  if (!sign || cursor.phrase()) return read(cursor);
  cursor.next();
  return tree(sign, [signed(cursor, read)]);
}

function sum(cursor: Cursor): Tree {
  const first = signed(cursor, term);
  const terms = [first];
  while (SIGNS[cursor.peek()]) terms.push(signed(cursor, term));
  return terms.length > 1 ? tree('add', terms) : first;
}

function term(cursor: Cursor): Tree {
  let result = juxtaposed(cursor);
  for (let op; (op = cursor.sees('\\text{of}') ? 'multiply' : PRODUCTS[cursor.peek()]);) {
    cursor.next();
    const right = signed(cursor, juxtaposed);
    if (right.op !== 'dots') result = tree(op, [result, right]);
    else if (!startsFactor(cursor) && !PRODUCTS[cursor.peek()]) cursor.refuse();
    else result = tree('elided', [result]);
  }
  return result;
}

/** As text, `min` and `sec` are units. */
const isFunction = (token: string) =>
  Object.hasOwn(FUNCTIONS, nameOf([token])) && !/^\\text\{(?:min|sec)\}$/.test(token);

function startsFactor(cursor: Cursor): boolean {
  const token = cursor.peek();
  if (cursor.phrase()) return true;
  if (token === '|') return !cursor.insideBars;
  return token !== '\\text{of}' && (isSymbol(token) || isFunction(token) || startsStructure(token));
}

function juxtaposed(cursor: Cursor, stops: (token: string) => boolean = () => false): Tree {
  let result = factor(cursor);
  while (!stops(cursor.peek()) && (startsFactor(cursor) || followsFactorial(cursor, result))) {
    const token = cursor.peek();
    const isBound = cursor.phrase() || cursor.vocabulary.names.has(nameOf([token]));
    if (isText(token) && !isFunction(token) && !isBound && cursor.peek(1) !== '(') {
      const unit = cursor.next() + (cursor.accept('^') ? cursor.argument().join('') : '');
      result = tree('unit', [result], unit);
      if (cursor.sees('/') && isText(cursor.peek(1))) cursor.next();
    } else {
      const right = factor(cursor);
      result = right.op === 'dots' ? tree('elided', [result]) : tree('multiply', [result, right]);
    }
  }
  return result;
}

/** A numeral starts a factor only in the likes of `3!\,2!`. */
const followsFactorial = (cursor: Cursor, left: Tree) =>
  isNumeral(cursor.peek()) && (left.args[1] ?? left).op === 'factorial';

function factor(cursor: Cursor): Tree {
  let result = primary(cursor);
  for (;;) {
    const suffix = SUFFIXES[cursor.peek()];
    if (suffix && cursor.next()) result = tree(suffix, [result]);
    else if (cursor.accept("'")) result = tree('derivative', [result, numeral('1')], 'x');
    else if (cursor.accept('^', '*') || cursor.accept('^', '\\ast'))
      result = tree('function', [result], 'conj');
    else if (['T', '\\top', '\\text{T}'].some((mark) => cursor.accept('^', mark)))
      result = tree('transpose', [result]);
    else if (cursor.sees('^') && !cursor.phrase() && cursor.next())
      result = tree('power', [result, argument(cursor)]);
    else return result;
  }
}

function primary(cursor: Cursor): Tree {
  const phrase = cursor.phrase();
  if (phrase) return symbolOrCall(cursor, nameOf(cursor.take(phrase.length)));
  const token = cursor.peek();
  if (isNumeral(token)) return numberOrMixed(cursor);
  if (isFunction(token)) return standardFunction(cursor);
  if (!isSymbol(token)) return readStructure(cursor, grammar);
  const name = nameOf(cursor.take(1));
  if (isBold(token) && /^[ijk0]$/.test(name)) return tree('basis', [], name);
  if (!cursor.accept('_')) return symbolOrCall(cursor, name);
  const index = cursor.argument();
  const fullName = `${name}_${nameOf(index)}`;
  const { names, bold } = cursor.vocabulary;
  const isIndexed = names.has(name) || (bold.has(name) && !isBold(token));
  return isIndexed && !names.has(fullName) && !isText(index[0])
    ? tree('index', [tree('symbol', [], name), parse(index, cursor.vocabulary)], fullName)
    : symbolOrCall(cursor, fullName);
}

function numberOrMixed(cursor: Cursor): Tree {
  const whole = numeral(cursor.next());
  const parts = [whole.text, cursor.peek(1), cursor.peek(2)];
  if (!cursor.sees('\\frac') || !parts.every((part) => /^\d+$/.test(part))) return whole;
  return tree('add', [whole, readStructure(cursor, grammar)]);
}

function symbolOrCall(cursor: Cursor, name: string): Tree {
  const { functions, names } = cursor.vocabulary;
  if (!functions.has(name)) {
    if (/^[fg]$/.test(name) && cursor.sees('(') && !names.has(name))
      throw new Unreadable(`bind the function ${name}, as in ${name}(x) = $x^3$`);
    return tree('symbol', [], name);
  }
  let primes = 0;
  while (cursor.accept("'")) primes++;
  const upper = cursor.accept('^') ? cursor.argument() : null;
  const isInverse = upper?.join('') === '-1';
  if (upper && !isInverse && upper[0] !== '(') cursor.refuse();
  const order = upper && !isInverse ? parse(upper, cursor.vocabulary) : numeral(`${primes}`);
  const isComposite = functions.has(cursor.peek());
  if (!isComposite && !cursor.sees('(')) cursor.refuse();
  const input = isComposite ? primary(cursor) : bracketed(cursor);
  return tree(isInverse ? 'inverse' : 'call', [input, order], name);
}

/** Without brackets, `\sin 2x \cos x` takes `2x`: the argument ends where a new thing starts. */
const endsArgument = (token: string) =>
  isFunction(token) ||
  isBold(token) ||
  isText(token) ||
  startsStructure(token) ||
  ['e', 'i'].includes(token);

function standardFunction(cursor: Cursor): Tree {
  const name = nameOf(cursor.take(1));
  const { lower, upper } = cursor.scripts();
  const input = cursor.sees('(')
    ? bracketed(cursor)
    : signed(cursor, () => juxtaposed(cursor, endsArgument));
  if (upper?.join('') === '-1') return tree('function', [input], `arc${name}`);
  const result = lower
    ? tree('logarithm', [input, parse(lower, cursor.vocabulary)])
    : tree('function', [input], name);
  return upper ? tree('power', [result, parse(upper, cursor.vocabulary)]) : result;
}
