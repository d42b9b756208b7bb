import { createHash } from 'node:crypto';

import { evaluate } from './evaluate';
import { emptyVocabulary } from './latex/cursor';
import { parse } from './latex/parse';
import { isBold, isLetter, isSymbol, nameOf, tokenise, Unreadable } from './latex/tokens';
import type { Tree } from './latex/tree';
import { real, type Value } from './maths/values';
import { type Binding, DEGREE, Scope } from './scope';
import { compileScript, type Script } from './script';

const USUAL_RANGE = [0.2, 2.5] as const;
const COUNT_RANGE = [2, 7] as const;

/** Seeded by the name and the point's number, so that no draw depends on any other. */
const uniform = (name: string, point: number) =>
  createHash('sha256').update(`${name} ${point}`).digest().readUInt32BE() / 2 ** 32;

function drawBetween(name: string, point: number, low: number, high: number, whole: boolean) {
  const share = uniform(name, point);
  return whole ? low + Math.floor(share * (high - low + 1)) : low + share * (high - low);
}

export const splitClauses = (argument: string) =>
  (argument.match(/(?:\$[^$]*\$|'[^'$;]*'|\{[^{}]*\}|[^;])+/g) ?? [])
    .map((clause) => clause.trim())
    .filter(Boolean);

/** What the clauses of one directive say, and the sample points that follow from them. */
export class Setup {
  readonly vocabulary = emptyVocabulary();
  /** The relative tolerance of ≈. */
  within = 0.01;
  private angleUnit = 1;
  private readonly bindings = new Map<string, (point: number) => Binding>();
  private readonly filters: Script[] = [];

  /** `printed` holds the tokens that the directive is about; `tools` adds to the oracles. */
  constructor(
    clauses: string[],
    printed: string[],
    private readonly tools?: (scope: Scope) => Record<string, unknown>
  ) {
    this.vocabulary.bold = new Set(printed.filter(isBold).map((token) => nameOf([token])));
    if (printed.includes('\\degree')) this.angleUnit = DEGREE;
    clauses.forEach((clause) => this.read(clause));
  }

  parse(tokens: string[]): Tree {
    return parse(tokens, this.vocabulary);
  }

  /** Null if an `if` clause rules the point out. */
  scopeAt(point: number): Scope | null {
    const bindings = new Map([...this.bindings].map(([name, bind]) => [name, bind(point)]));
    const scope = new Scope(
      { bindings, draw: (name) => this.draw(name, point) },
      { angleUnit: this.angleUnit, percent: 0.01, sign: 1 }
    );
    return this.filters.every((filter) => filter(scope)) ? scope : null;
  }

  /** Binds a name to LaTeX, as a function if it has parameters. */
  define(name: string, parameters: string[], tokens: string[]): void {
    let parsed: Tree | undefined;
    const valueIn = (scope: Scope) => evaluate((parsed ??= this.parse(tokens)), scope);
    this.bind(name, parameters, valueIn);
  }

  private bind(name: string, parameters: string[], valueIn: Binding): void {
    const asFunction: Binding =
      (scope) =>
      (...inputs: Value[]) =>
        valueIn(parameters.reduce((inner, key, k) => inner.with(key, inputs[k] ?? NaN), scope));
    this.vocabulary.names.add(name);
    if (parameters.length > 0) this.vocabulary.functions.add(name);
    this.bindings.set(name, () => (parameters.length > 0 ? asFunction : valueIn));
  }

  private read(clause: string): void {
    const range = /^(\w+|\$[^$]+\$) in (int )?(.+?)\.\.(.+)$/.exec(clause);
    const binding = /^(\w+|\$[^$]+\$)(?:\(([\w, ]+)\))?\s*=(?![=>])\s*(.+)$/.exec(clause);
    if (clause === 'degrees') this.angleUnit = DEGREE;
    else if (/^within \d*\.?\d+$/.test(clause)) this.within = Number(clause.split(' ')[1]);
    else if (clause.startsWith('if ')) this.filters.push(compileScript(clause.slice(3)));
    else if (binding) this.readBinding(this.target(binding[1]!), binding[2], binding[3]!);
    else if (range) this.readRange(this.target(range[1]!), Boolean(range[2]), range.slice(3));
    else throw new Unreadable(`cannot understand the clause "${clause}"`);
  }

  /** The name on the left of a clause. A phrase is taught to the parser on the way. */
  private target(written: string): string {
    if (!written.startsWith('$') && !/^[A-Z]{2,}$/.test(written)) return written;
    const tokens = tokenise(written.replaceAll('$', ''));
    if (tokens.length > 1 || !isSymbol(tokens[0])) this.vocabulary.phrases.push(tokens);
    this.vocabulary.phrases.sort((a, b) => b.length - a.length);
    return nameOf(tokens);
  }

  private readBinding(name: string, parameterList: string | undefined, source: string): void {
    const parameters = parameterList?.split(/\s*,\s*/) ?? [];
    if (/^\$[^$]+\$$/.test(source))
      return this.define(name, parameters, tokenise(source.slice(1, -1)));
    const script = compileScript(source);
    this.bind(name, parameters, (scope) => script(scope, this.tools?.(scope)));
    if (/^(?:\w+|\([\w, ]*\))\s*=>/.test(source)) this.vocabulary.functions.add(name);
  }

  private readRange(name: string, whole: boolean, ends: string[]): void {
    const scripts = ends.map(compileScript);
    this.vocabulary.names.add(name);
    this.bindings.set(name, (point) => (scope) => {
      const [low = NaN, high = NaN] = scripts.map((script) => real(script(scope) as Value));
      return drawBetween(name, point, low, high, whole);
    });
  }

  /** Only a single letter is drawn at random, so a word or a misspelt oracle is refused. */
  private draw(name: string, point: number): Value | undefined {
    const letter = name.replace(/_.*|(?<=.)(?:bar|hat)$/, '');
    if (!isLetter(letter) && !isLetter(`\\${letter}`)) return undefined;
    if (name === 'n') return drawBetween(name, point, ...COUNT_RANGE, true);
    const entry = (key: number) => drawBetween(`${name}${key}`, point, ...USUAL_RANGE, false);
    if (!this.vocabulary.bold.has(letter)) return entry(0);
    if (name === 'I')
      return [
        [1, 0],
        [0, 1],
      ];
    return /^[A-Z]/.test(name) ? [[1, 2].map(entry), [3, 4].map(entry)] : [1, 2, 3].map(entry);
  }
}
