import Decimal from 'decimal.js';

import { decimalOf, withEnoughDigits } from '../arithmetic';
import { evaluateTree } from '../evaluate';
import { checkLength, MATHS_LIMITS } from '../limits';
import { type Outcome, outcomeOf, Refusal } from '../outcome';
import { parseExpression, type Tree, variablesIn } from '../parser';
import { foldTyping } from '../readNumber';
import { type Bounds, BINARY_BOUNDS, fixedPowerBounds, type Span, UNARY_BOUNDS } from './bounds';

/** A function of x, in radians, compiled to closures over doubles. */
export interface Curve {
  at: (x: number) => number;
  over: (xs: Span) => Bounds;
}

type Sampler = Curve['at'];

// One closure for each operator, so that sampling does no look-ups.
const UNARY: Record<keyof typeof UNARY_BOUNDS, (f: Sampler) => Sampler> = {
  negate: (f) => (x) => -f(x),
  abs: (f) => (x) => Math.abs(f(x)),
  sqrt: (f) => (x) => Math.sqrt(f(x)),
  ln: (f) => (x) => Math.log(f(x)),
  log: (f) => (x) => Math.log10(f(x)),
  sin: (f) => (x) => Math.sin(f(x)),
  cos: (f) => (x) => Math.cos(f(x)),
  tan: (f) => (x) => Math.tan(f(x)),
  degrees: (f) => (x) => (f(x) * Math.PI) / 180,
};

const BINARY: Record<keyof typeof BINARY_BOUNDS, (f: Sampler, g: Sampler) => Sampler> = {
  '+': (f, g) => (x) => f(x) + g(x),
  '-': (f, g) => (x) => f(x) - g(x),
  '*': (f, g) => (x) => f(x) * g(x),
  '/': (f, g) => (x) => f(x) / g(x),
  '^': (f, g) => (x) => f(x) ** g(x),
};

const isConstant = (tree: Tree) => variablesIn(tree).length === 0;

function constantCurve(tree: Tree): Curve {
  const value = decimalOf(
    withEnoughDigits((maths) => evaluateTree(maths, tree, 'rad')),
    Decimal
  ).toNumber();
  if (!Number.isFinite(value)) throw new Refusal('too-large');
  const bounds: Span = { low: value, high: value };
  return { at: () => value, over: () => bounds };
}

function chain(inner: Curve['over'], outer: (span: Span) => Bounds): Curve['over'] {
  return (xs) => {
    const span = inner(xs);
    return typeof span === 'string' ? span : outer(span);
  };
}

/** An exact exponent says what a negative base gives: x^(1/3) is odd, x^(2/3) even, x^0.5 nothing. */
function fixedPower(base: Curve, exponent: Tree): Curve {
  const power = constantCurve(exponent).at(0);
  const ratio = withEnoughDigits((maths) => maths.asFraction(evaluateTree(maths, exponent, 'rad')));
  const negativeSign = !ratio || ratio.d % 2n === 0n ? NaN : ratio.n % 2n === 0n ? 1 : -1;
  const raise = (y: number) => (y < 0 ? negativeSign * (-y) ** power : y >= 0 ? y ** power : NaN);
  const { at } = base;
  return {
    at: (x) => raise(at(x)),
    over: chain(base.over, (span) => fixedPowerBounds(span, power, raise)),
  };
}

function compile(tree: Tree): Curve {
  if (tree.type === 'variable') return { at: (x) => x, over: (xs) => xs };
  if (tree.type === 'unary' && !isConstant(tree)) {
    if (tree.operator === 'factorial') {
      throw new Refusal('undefined', 'A factorial needs whole numbers, so it has no curve');
    }
    const { at, over } = compile(tree.operand);
    return { at: UNARY[tree.operator](at), over: chain(over, UNARY_BOUNDS[tree.operator]) };
  }
  if (tree.type !== 'binary' || isConstant(tree)) return constantCurve(tree);

  const left = compile(tree.left);
  if (tree.operator === '^' && isConstant(tree.right)) return fixedPower(left, tree.right);
  const right = compile(tree.right);
  if (tree.operator === '/' && isConstant(tree.right) && right.at(0) === 0)
    throw new Refusal('divide-by-zero');
  const combine = BINARY_BOUNDS[tree.operator];
  return {
    at: BINARY[tree.operator](left.at, right.at),
    over: (xs) => {
      const a = left.over(xs);
      const b = right.over(xs);
      if (a === 'undefined' || b === 'undefined') return 'undefined';
      return a === 'doubtful' || b === 'doubtful' ? 'doubtful' : combine(a, b);
    },
  };
}

export interface TypedCurve extends Curve {
  tree: Tree;
}

/** Reads a function of x. A leading "y =" or "f(x) =" is ignored. */
export function readCurve(text: string): Outcome<TypedCurve> {
  return outcomeOf(() => {
    checkLength(text, MATHS_LIMITS.expressionLength);
    const tree = parseExpression(foldTyping(text).replace(/^(y|[fgh] ?\(x\)) ?=/, ''), ['x']);
    return { ...compile(tree), tree };
  });
}
