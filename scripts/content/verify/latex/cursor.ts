import { depthChange, spell, Unreadable } from './tokens';

/** What a directive has bound, which decides how `f(x)` or `P(A)` is read. */
export interface Vocabulary {
  names: Set<string>;
  functions: Set<string>;
  /** Letters printed in bold, whose components are written `a_1`. */
  bold: Set<string>;
  /** Longest first. */
  phrases: string[][];
}

export const emptyVocabulary = (): Vocabulary => ({
  names: new Set(),
  functions: new Set(),
  bold: new Set(),
  phrases: [],
});

/** A reading position in a list of tokens. */
export class Cursor {
  private position = 0;
  /** Inside `|…|` the next bar closes. */
  insideBars = false;

  constructor(
    private readonly tokens: string[],
    readonly vocabulary: Vocabulary
  ) {}

  peek(ahead = 0): string {
    return this.tokens[this.position + ahead] ?? '';
  }

  rest(): string[] {
    return this.tokens.slice(this.position);
  }

  take(count: number): string[] {
    return this.tokens.slice(this.position, (this.position += count));
  }

  next(): string {
    return this.take(1)[0] ?? this.refuse();
  }

  sees(...tokens: string[]): boolean {
    return tokens.every((token, index) => this.peek(index) === token);
  }

  accept(...tokens: string[]): boolean {
    const seen = this.sees(...tokens);
    if (seen) this.position += tokens.length;
    return seen;
  }

  phrase(): string[] | undefined {
    return this.vocabulary.phrases.find((phrase) => this.sees(...phrase));
  }

  /** The tokens inside the bracket that opens here. */
  enclosed(): string[] {
    let depth = 0;
    const end = this.rest().findIndex((token) => (depth += depthChange(token)) === 0);
    return end < 1 || depthChange(this.peek()) < 1
      ? this.refuse()
      : this.take(end + 1).slice(1, -1);
  }

  /** One LaTeX argument: a braced group or a single token. */
  argument(): string[] {
    return this.sees('{') ? this.enclosed() : [this.next()];
  }

  /** A subscript and a superscript, in either order. */
  scripts(): { lower?: string[]; upper?: string[] } {
    const first = this.accept('_') ? this.argument() : undefined;
    const upper = this.accept('^') ? this.argument() : undefined;
    return { lower: first ?? (this.accept('_') ? this.argument() : undefined), upper };
  }

  refuse(): never {
    const place = this.peek() ? `at "${this.peek()}"` : 'to its end';
    throw new Unreadable(`cannot read "${spell(this.tokens)}" ${place}`);
  }
}
