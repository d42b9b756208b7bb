import Fraction from 'fraction.js';

import { type Arithmetic, magnitudeOf, negated, ONE, type Real } from './arithmetic';
import { exponential, factorialOf, naturalLog, raise, squareRoot } from './functions';
import type { BinaryOperator, Tree, UnaryOperator } from './parser';
import { type AngleUnit, inRadians, piOf, trigRatio } from './trigonometry';

const UNARY: Record<UnaryOperator, (maths: Arithmetic, x: Real, unit: AngleUnit) => Real> = {
  negate: (_, x) => negated(x),
  abs: (_, x) => magnitudeOf(x),
  sqrt: squareRoot,
  ln: naturalLog,
  log: (maths, x) => maths.divide(naturalLog(maths, x), naturalLog(maths, new Fraction(10))),
  sin: (maths, x, unit) => trigRatio(maths, 'sin', x, unit),
  cos: (maths, x, unit) => trigRatio(maths, 'cos', x, unit),
  tan: (maths, x, unit) => trigRatio(maths, 'tan', x, unit),
  factorial: factorialOf,
  degrees: (maths, x, unit) => (unit === 'deg' ? x : inRadians(maths, x)),
};

const BINARY: Record<BinaryOperator, (maths: Arithmetic, a: Real, b: Real) => Real> = {
  '+': (maths, a, b) => maths.add(a, b),
  '-': (maths, a, b) => maths.subtract(a, b),
  '*': (maths, a, b) => maths.multiply(a, b),
  '/': (maths, a, b) => maths.divide(a, b),
  '^': raise,
};

export function evaluateTree(
  maths: Arithmetic,
  tree: Tree,
  unit: AngleUnit,
  variables: ReadonlyMap<string, Real> = new Map()
): Real {
  const valueOf = (node: Tree): Real => {
    switch (node.type) {
      case 'number':
        return node.value;
      case 'constant':
        return node.name === 'pi' ? piOf(maths) : exponential(maths, ONE);
      case 'variable': {
        const value = variables.get(node.name);
        if (!value) throw new Error(`No value was given for ${node.name}`);
        return value;
      }
      case 'unary':
        return UNARY[node.operator](maths, valueOf(node.operand), unit);
      case 'binary':
        if (node.operator === '^' && node.left.type === 'constant' && node.left.name === 'e') {
          return exponential(maths, valueOf(node.right));
        }
        return BINARY[node.operator](maths, valueOf(node.left), valueOf(node.right));
    }
  };
  return valueOf(tree);
}
