import type { Cursor, Vocabulary } from './cursor';
import { toStatement } from './statements';
import { depthChange, isLetter, isText, nameOf, splitTokens } from './tokens';
import { mainLetter, numeral, type Tree, tree } from './tree';

/** The parser's rules, passed in because they and these structures contain each other. */
export interface Grammar {
  parse(tokens: string[], vocabulary: Vocabulary): Tree;
  sum(cursor: Cursor): Tree;
  term(cursor: Cursor): Tree;
  juxtaposed(cursor: Cursor, stops?: (token: string) => boolean): Tree;
}

type Read = (tokens: string[]) => Tree;
type Reader = (cursor: Cursor, read: Read, grammar: Grammar) => Tree;

const split = (tokens: string[], mark: string) =>
  splitTokens(tokens, (token) => token === mark).map((piece) => piece.tokens);

const fraction: Reader = (cursor, read, grammar) => {
  const [top, bottom] = [cursor.argument(), cursor.argument()];
  if (top[0] !== 'd' || bottom[0] !== 'd' || !isLetter(bottom[1]))
    return tree('divide', [read(top), read(bottom)]);
  const order = bottom[2] === '^' ? bottom.slice(3) : [];
  const head = order.length > 0 ? ['d', '^', ...order] : ['d'];
  if (head.some((token, index) => top[index] !== token)) cursor.refuse();
  const operand = top.length > head.length ? read(top.slice(head.length)) : null;
  return tree(
    'derivative',
    [operand ?? grammar.juxtaposed(cursor), order.length > 0 ? read(order) : numeral('1')],
    nameOf(bottom.slice(1, 2))
  );
};

const integral: Reader = (cursor, read) => {
  const { lower, upper } = cursor.scripts();
  const limits = lower && upper ? [read(lower), read(upper)] : [];
  const op = limits.length > 0 ? 'integral' : 'antiderivative';
  if (cursor.peek(4) === '}' && cursor.accept('\\frac', '{', 'd')) {
    const variable = nameOf(cursor.take(2).slice(0, 1));
    return tree(op, [tree('divide', [numeral('1'), read(cursor.argument())]), ...limits], variable);
  }
  let depth = 0;
  const end = cursor
    .rest()
    .findIndex(
      (token, index) =>
        (depth += depthChange(token)) === 0 && token === 'd' && isLetter(cursor.peek(index + 1))
    );
  if (end < 0) cursor.refuse();
  const body = end > 0 ? read(cursor.take(end)) : numeral('1');
  return tree(op, [body, ...limits], nameOf(cursor.take(2).slice(1)));
};

const series =
  (op: string): Reader =>
  (cursor, read, grammar) => {
    const { lower = [], upper } = cursor.scripts();
    const body = upper
      ? grammar.term(cursor)
      : grammar.juxtaposed(cursor, (token) => token === '\\sum');
    const [index = [], start] = split(lower, '=');
    if (start && upper) return tree(op, [body, read(start), read(upper)], nameOf(index));
    return op === 'sum' && !start && !upper ? tree('total', [body]) : cursor.refuse();
  };

const limit: Reader = (cursor, read, grammar) => {
  const [variable = [], target = []] = split(cursor.scripts().lower ?? [], '\\to');
  const side = /\^([+-])$/.exec(target.join(''))?.[1];
  const point = read(side ? target.slice(0, -2) : target);
  const direction = numeral(side ? `${side}1` : '0');
  return tree('limit', [grammar.term(cursor), point, direction], nameOf(variable));
};

/** `{}^nC_r` and `{}^nP_r`. */
const selection: Reader = (cursor, read) => {
  const total = read(cursor.argument());
  if (cursor.accept('C', '_')) return tree('choose', [total, read(cursor.argument())]);
  if (!cursor.accept('P', '_')) cursor.refuse();
  const chosen = read(cursor.argument());
  return tree('multiply', [tree('choose', [total, chosen]), tree('factorial', [chosen])]);
};

const COMMANDS: Record<string, Reader> = {
  '\\frac': fraction,
  '\\int': integral,
  '\\sum': series('sum'),
  '\\prod': series('product'),
  '\\lim': limit,
  '\\infty': () => numeral('Infinity'),
  '\\cdots': () => tree('dots'),
  '\\binom': (cursor, read) => tree('choose', [read(cursor.argument()), read(cursor.argument())]),
  '\\overline': (cursor, read) => tree('function', [read(cursor.argument())], 'conj'),
  '\\boxed': (cursor, read) => read(cursor.argument()),
  '\\sqrt': (cursor, read) => {
    const index = cursor.sees('[') ? read(cursor.enclosed()) : numeral('2');
    return tree('power', [read(cursor.argument()), tree('divide', [numeral('1'), index])]);
  },
};

function branch([value = [], condition = []]: string[][], read: Read): Tree {
  const maths = (tokens: string[]) => tokens.filter((token) => !isText(token) && token !== ',');
  const { sides } = toStatement(maths(condition));
  const tests = sides
    .slice(1)
    .map(({ after, tokens }, at) => tree('test', [read(sides[at]!.tokens), read(tokens)], after));
  return tree('branch', [read(maths(value)), ...tests]);
}

function environment(cursor: Cursor, read: Read): Tree {
  const name = cursor.peek();
  const rows = split(cursor.enclosed(), '\\newline')
    .filter((row) => row.length > 0)
    .map((row) => split(row, '&'));
  if (name === '\\begin{cases}')
    return tree(
      'cases',
      rows.map((row) => branch(row, read))
    );
  if (!name.endsWith('matrix}')) cursor.refuse();
  const isColumn = rows.every((row) => row.length === 1);
  const matrix = tree(
    'list',
    isColumn ? rows.flat().map(read) : rows.map((row) => tree('list', row.map(read)))
  );
  return name === '\\begin{vmatrix}' ? tree('function', [matrix], 'det') : matrix;
}

export const startsStructure = (token: string) => token in COMMANDS || depthChange(token) > 0;

/** Brackets, bars, fractions, matrices, sums, integrals and limits. */
export function readStructure(cursor: Cursor, grammar: Grammar): Tree {
  const read: Read = (tokens) => grammar.parse(tokens, cursor.vocabulary);
  const token = cursor.peek();
  const command = COMMANDS[token];
  if (command && cursor.next()) return command(cursor, read, grammar);
  if (cursor.accept('{', '}', '^') || cursor.accept('^')) return selection(cursor, read, grammar);
  if (token.startsWith('\\begin')) return environment(cursor, read);
  if (cursor.accept('|')) {
    const wasInside = cursor.insideBars;
    cursor.insideBars = true;
    const inner = grammar.sum(cursor);
    cursor.insideBars = wasInside;
    return cursor.accept('|') ? tree('function', [inner], 'abs') : cursor.refuse();
  }
  const inner = read(cursor.enclosed());
  if (token === '\\{') return tree('set', inner.op === 'list' ? inner.args : [inner]);
  const hasLimits = cursor.sees('_') || (cursor.sees('^') && cursor.peek(2) === '_');
  if (token !== '[' || !hasLimits) return inner;
  const { lower = [], upper = [] } = cursor.scripts();
  return tree('between', [inner, read(lower), read(upper)], mainLetter(inner));
}
