import { type Arithmetic, negated, ONE, type Real, signOf, ZERO } from './arithmetic';
import { evaluateTree } from './evaluate';
import { MATHS_LIMITS } from './limits';
import { Refusal } from './outcome';
import { type Tree, variablesIn } from './parser';

/** Coefficients from the constant upwards, with no trailing zeros: the zero polynomial is []. */
export type Polynomial = Real[];

function trimmed(coefficients: Real[]): Polynomial {
  const last = coefficients[coefficients.length - 1];
  return last && signOf(last) === 0 ? trimmed(coefficients.slice(0, -1)) : coefficients;
}

function sum(maths: Arithmetic, a: Polynomial, b: Polynomial): Polynomial {
  const length = Math.max(a.length, b.length);
  return trimmed(Array.from({ length }, (_, i) => maths.add(a[i] ?? ZERO, b[i] ?? ZERO)));
}

function product(maths: Arithmetic, a: Polynomial, b: Polynomial): Polynomial {
  if (a.length + b.length - 2 > MATHS_LIMITS.workingDegree) throw new Refusal('degree');
  const terms: Real[] = [];
  a.forEach((x, i) =>
    b.forEach((y, j) => {
      terms[i + j] = maths.add(terms[i + j] ?? ZERO, maths.multiply(x, y));
    })
  );
  return terms;
}

function power(maths: Arithmetic, base: Polynomial, exponent: Real): Polynomial {
  const times = maths.asFraction(exponent);
  if (!times || times.d !== 1n || times.lt(0)) throw new Refusal('not-polynomial');
  if (times.gt(MATHS_LIMITS.workingDegree)) throw new Refusal('degree');
  let result: Polynomial = [ONE];
  for (let done = 0n; done < times.n; done += 1n) result = product(maths, result, base);
  return result;
}

/** Multiplies out an expression in x. Angles in its constant parts are in radians. */
export function expandPolynomial(maths: Arithmetic, tree: Tree): Polynomial {
  const expand = (node: Tree) => expandPolynomial(maths, node);
  const constant = (node: Tree) => {
    if (variablesIn(node).length > 0) throw new Refusal('not-polynomial');
    return evaluateTree(maths, node, 'rad');
  };
  if (tree.type === 'variable') return [ZERO, ONE];
  if (tree.type === 'unary' && tree.operator === 'negate') return expand(tree.operand).map(negated);
  if (tree.type !== 'binary' || variablesIn(tree).length === 0) return trimmed([constant(tree)]);
  switch (tree.operator) {
    case '+':
      return sum(maths, expand(tree.left), expand(tree.right));
    case '-':
      return sum(maths, expand(tree.left), expand(tree.right).map(negated));
    case '*':
      return product(maths, expand(tree.left), expand(tree.right));
    case '/':
      return product(maths, expand(tree.left), [maths.divide(ONE, constant(tree.right))]);
    case '^':
      return power(maths, expand(tree.left), constant(tree.right));
  }
}
