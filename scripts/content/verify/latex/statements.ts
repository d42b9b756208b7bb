import { isText, type Piece, splitTokens, textOf } from './tokens';

/** A chain such as `a = b < c`. Each side after the first carries its relation. */
export interface Statement {
  tokens: string[];
  sides: Piece[];
  /** The separator before it, such as `\Rightarrow` or `\text{or}`. */
  after: string;
  rounding: { digits: number; significant: boolean } | null;
}

const EQUALITIES = ['=', '\\equiv', '\\approx'];
const RELATIONS = [...EQUALITIES, '<', '>', '\\le', '\\ge', '\\ne', '\\in'];
const ARROW = /^\\(?:(?:Long)?(?:[rR]ight|[lL]eftright)arrow|implies|iff|therefore)$/;
const CONNECTIVE =
  /^[,;]? ?(?:or|and|if|for|for all|where|when|so|then|gives|with|but|since|provided|i\.e\.)$/;

const isRelation = (token: string) => RELATIONS.includes(token);
export const isEquality = (token: string) => EQUALITIES.includes(token);
const hasRelation = (tokens: string[]) => splitTokens(tokens, isRelation).length > 1;
const isSpace = (token: string) => /^(?:\\q?quad|\\newline|;)$/.test(token);

const isBreak = (token: string) =>
  isSpace(token) || ARROW.test(token) || (isText(token) && CONNECTIVE.test(textOf(token)));

/** A comma separates statements in `x = 1, y = 2`, but not in `a, b > 0` or `x = 1, 2`. */
function splitAtCommas({ after, tokens }: Piece): Piece[] {
  const pieces: Piece[] = [];
  for (const piece of splitTokens(tokens, (token) => token === ',')) {
    const last = pieces.at(-1);
    if (!last) pieces.push({ after, tokens: piece.tokens });
    else if (hasRelation(last.tokens) && hasRelation(piece.tokens)) pieces.push(piece);
    else if (piece.tokens.length > 0) last.tokens.push(',', ...piece.tokens);
  }
  return pieces;
}

/** Drops a leading label (`\text{mean:}`) and the brackets of an aside (`(a \ne 0)`). */
function unwrap(tokens: string[]): string[] {
  if (isText(tokens[0]) && tokens[0]?.endsWith(':}')) return tokens.slice(1);
  if (isText(tokens[0]) && tokens[1] === ':') return tokens.slice(2);
  const inner = tokens.slice(1, -1);
  const isAside = tokens[0] === '(' && tokens.at(-1) === ')' && !hasRelation(tokens);
  return isAside && hasRelation(inner) ? inner : tokens;
}

export function toStatement(tokens: string[], after = ''): Statement {
  const note = tokens.find((token) => token.startsWith('\\rounded'));
  const maths = tokens.filter((token) => token !== note);
  return {
    tokens,
    after,
    sides: splitTokens(maths, isRelation),
    rounding: note ? { digits: parseInt(textOf(note)), significant: note.includes('s.') } : null,
  };
}

export function splitStatements(tokens: string[]): Statement[] {
  const statements: Statement[] = [];
  let separator = '';
  for (const piece of splitTokens(tokens, isBreak).flatMap(splitAtCommas)) {
    if (!separator || !isSpace(piece.after)) separator = piece.after;
    const maths = unwrap(piece.tokens);
    if (maths.every(isText)) continue;
    statements.push(toStatement(maths, separator));
    separator = '';
  }
  return statements;
}

/** Conditions, such as `a \ne 0` after an equation, say where the claims hold. */
export function separateConditions(statements: Statement[]) {
  const equates = ({ sides }: Statement) => sides.some(({ after }) => isEquality(after));
  const isCondition = (statement: Statement, index: number) =>
    statement.sides.length > 1 &&
    !equates(statement) &&
    !ARROW.test(statement.after) &&
    statements.slice(0, index).some(equates);
  return {
    claims: statements.filter((statement, index) => !isCondition(statement, index)),
    conditions: statements.filter(isCondition),
  };
}
