import { withEnoughDigits } from './arithmetic';
import { type ShownNumber, showNumber } from './format';
import { checkLength, MATHS_LIMITS } from './limits';
import { type Outcome, outcomeOf, Refusal } from './outcome';
import { parseExpression, type Tree } from './parser';
import { expandPolynomial } from './polynomial';
import { foldTyping } from './readNumber';
import { realRoots } from './roots';

export type EquationAnswer =
  ShownNumber[] | 'no real roots' | 'no solution' | 'infinitely many solutions';

/** The left side minus the right. With no "=", the right side is 0. */
function parseEquation(text: string): Tree {
  checkLength(text, MATHS_LIMITS.expressionLength);
  const [left = '', right = '0', ...extra] = foldTyping(text).split('=');
  if (extra.length > 0) throw new Refusal('syntax', 'Check the equation: use one = sign');
  if (left === '' || right === '') {
    throw new Refusal('syntax', 'Enter both sides of an equation in x, such as x² − 5x + 6 = 0');
  }
  return {
    type: 'binary',
    operator: '-',
    left: parseExpression(left, ['x']),
    right: parseExpression(right, ['x']),
  };
}

export function solveEquation(text: string): Outcome<EquationAnswer> {
  return outcomeOf(() => {
    const tree = parseEquation(text);
    return withEnoughDigits((maths): EquationAnswer => {
      const polynomial = expandPolynomial(maths, tree);
      if (polynomial.length === 0) return 'infinitely many solutions';
      if (polynomial.length === 1) return 'no solution';
      if (polynomial.length > 4) throw new Refusal('degree');
      const roots = realRoots(maths, polynomial);
      return roots.length === 0 ? 'no real roots' : roots.map(showNumber);
    });
  });
}
