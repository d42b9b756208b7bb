import type Fraction from 'fraction.js';

import { checkLength, MATHS_LIMITS } from './limits';
import { Refusal } from './outcome';
import { type FunctionName, type Lexeme, splitExpression } from './tokens';

export type BinaryOperator = '+' | '-' | '*' | '/' | '^';
export type UnaryOperator = FunctionName | 'negate' | 'factorial' | 'degrees';

export type Tree =
  | { type: 'number'; value: Fraction }
  | { type: 'constant'; name: 'pi' | 'e' }
  | { type: 'variable'; name: string }
  | { type: 'unary'; operator: UnaryOperator; operand: Tree }
  | { type: 'binary'; operator: BinaryOperator; left: Tree; right: Tree };

const unary = (operator: UnaryOperator, operand: Tree): Tree => ({
  type: 'unary',
  operator,
  operand,
});
const binary = (operator: BinaryOperator, left: Tree, right: Tree): Tree => ({
  type: 'binary',
  operator,
  left,
  right,
});

function checkParentheses(lexemes: Lexeme[]): void {
  let depth = 0;
  for (const { text } of lexemes) {
    if (text === '(') depth += 1;
    if (text === ')') depth -= 1;
    if (depth < 0) break;
    if (depth > MATHS_LIMITS.nesting) {
      throw new Refusal('too-long', `Nest parentheses at most ${MATHS_LIMITS.nesting} deep`);
    }
  }
  if (depth !== 0) throw new Refusal('parentheses');
}

/** Recursive descent, with one method for each level of precedence, loosest first. */
class Grammar {
  private readonly lexemes: Lexeme[];
  private at = 0;

  constructor(lexemes: Lexeme[]) {
    this.lexemes = lexemes;
  }

  whole(): Tree {
    const tree = this.sum();
    if (this.peek()) throw this.unexpected();
    return tree;
  }

  private sum(): Tree {
    let tree = this.product();
    for (let sign = this.take('+', '-'); sign; sign = this.take('+', '-')) {
      tree = binary(sign, tree, this.product());
    }
    return tree;
  }

  private product(): Tree {
    let tree = this.signed();
    for (;;) {
      const operator = this.take('*', '/') ?? (this.impliesProduct() ? '*' : undefined);
      if (!operator) return tree;
      tree = binary(operator, tree, this.signed());
    }
  }

  /** "2π" and "(2)3" are products; "2 3" and "x2" are more likely slips. */
  private impliesProduct(): boolean {
    const next = this.peek();
    if (next?.type === 'number') return this.lexemes[this.at - 1]?.text === ')';
    return next !== undefined && (next.type !== 'symbol' || next.text === '(');
  }

  private signed(): Tree {
    const sign = this.take('+', '-');
    if (sign) return sign === '-' ? unary('negate', this.signed()) : this.signed();
    const base = this.suffixed();
    return this.take('^') ? binary('^', base, this.signed()) : base;
  }

  private suffixed(): Tree {
    let tree = this.atom();
    if (this.take('!')) tree = unary('factorial', tree);
    if (this.take('°')) tree = unary('degrees', tree);
    const next = this.peek();
    if (next?.type !== 'superscript') return tree;
    this.at += 1;
    return binary('^', tree, { type: 'number', value: next.value });
  }

  private atom(): Tree {
    if (this.take('(')) {
      const inner = this.sum();
      if (!this.take(')')) throw this.unexpected();
      return inner;
    }
    const next = this.peek();
    if (!next || next.type === 'symbol' || next.type === 'superscript') throw this.unexpected();
    this.at += 1;
    if (next.type === 'number') return { type: 'number', value: next.value };
    if (next.type === 'function') return unary(next.text, this.argument(next.text));
    if (next.type === 'constant') return { type: 'constant', name: next.text };
    return { type: 'variable', name: next.text };
  }

  /** Without parentheses, "sin 2x" is sin(2x), but a root takes one factor: "√2x" is √2 × x. */
  private argument(name: FunctionName): Tree {
    if (this.peek()?.text === '(') return this.atom();
    const advice = `Check “${name}”: put its input in parentheses straight after it`;
    if (this.peek()?.text === '^' || this.peek()?.type === 'superscript') {
      throw new Refusal('syntax', advice);
    }
    let tree = this.signed();
    if (name === 'sqrt') return tree;
    while (this.peek()?.type === 'variable' || this.peek()?.type === 'constant') {
      tree = binary('*', tree, this.signed());
    }
    // "log2(8)" and "sin π/2" each have two common readings.
    const endsInPi = this.lexemes[this.at - 1]?.text === 'pi';
    if (this.peek()?.text === '(' || (endsInPi && this.peek()?.text === '/')) {
      throw new Refusal('syntax', advice);
    }
    return tree;
  }

  private peek(): Lexeme | undefined {
    return this.lexemes[this.at];
  }

  private take<Text extends string>(...symbols: Text[]): Text | undefined {
    const found = symbols.find((symbol) => symbol === this.peek()?.text);
    if (found) this.at += 1;
    return found;
  }

  private unexpected(): Refusal {
    const next = this.peek();
    const cause = next ? `something is missing before “${next.text}”` : 'it ends too soon';
    return new Refusal('syntax', `Check the expression: ${cause}`);
  }
}

/** The one parser behind every tool. `variables` are the lower-case names that it accepts. */
export function parseExpression(text: string, variables: readonly string[] = []): Tree {
  checkLength(text, MATHS_LIMITS.expressionLength);
  const lexemes = splitExpression(text, variables);
  if (lexemes.length === 0) throw new Refusal('syntax', 'Enter an expression');
  checkParentheses(lexemes);
  return new Grammar(lexemes).whole();
}

export function variablesIn(tree: Tree): string[] {
  if (tree.type === 'unary') return variablesIn(tree.operand);
  if (tree.type === 'binary') return [...variablesIn(tree.left), ...variablesIn(tree.right)];
  return tree.type === 'variable' ? [tree.name] : [];
}
