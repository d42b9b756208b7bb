/** A formula as a listener thinks of it: MathML, with brackets paired and wrappers removed. */
export type Term =
  | Token
  | Group
  | Scripted
  | { kind: 'fraction' | 'binomial'; top: Term[]; bottom: Term[] }
  | { kind: 'root'; body: Term[]; index: Term[] }
  | { kind: 'accent'; body: Term[]; mark: string }
  | { kind: 'table'; rows: Term[][][] };

export interface Token {
  /** A `word` is upright, as in `\sin` or `\mathrm{cm}`. A `phrase` is already spoken English. */
  kind: 'number' | 'letter' | 'bold' | 'word' | 'text' | 'sign' | 'phrase';
  text: string;
}

export interface Group {
  kind: 'group';
  open: string;
  close: string;
  body: Term[];
}

export interface Scripted {
  kind: 'scripted';
  base: Term[];
  below: Term[];
  above: Term[];
  /** Set over and under the base, rather than beside it. */
  isStacked: boolean;
}

/** What surrounds a row changes how some signs are read. */
export interface Context {
  /** Letters that the formula uses in both cases. */
  ambiguousCapitals: Set<string>;
  within?: 'brackets' | 'probability' | 'set' | 'limit';
  /** Reads a nested row. */
  say(terms: Term[], within?: Context['within']): string;
}

export function isToken(term: Term | undefined): term is Token {
  return term !== undefined && 'text' in term;
}

export function textOf(term: Term | undefined): string {
  return isToken(term) ? term.text : '';
}

export function only(terms: Term[]): Term | undefined {
  return terms.length === 1 ? terms[0] : undefined;
}

/** A row's tokens as written, with `#` for anything that has structure. */
export function spelling(terms: Term[]): string {
  return terms.map((term) => (isToken(term) ? term.text : '#')).join('');
}

/** The term without its scripts. */
export function coreOf(term: Term | undefined): Term | undefined {
  return term?.kind === 'scripted' ? coreOf(term.base.at(-1)) : term;
}

/** Short enough that a listener needs no "end" to know where it stops. */
export function isSimple(terms: Term[]): boolean {
  const term = only(textOf(terms[0]) === '−' ? terms.slice(1) : terms);
  return isToken(term) || (term?.kind === 'accent' && isSimple(term.body));
}

export function isVector(term: Term | undefined): boolean {
  const core = coreOf(term);
  if (core?.kind === 'accent') return /[→⃗]/.test(core.mark) || isVector(only(core.body));
  return core?.kind === 'bold' && /^[a-z]$/.test(core.text);
}
