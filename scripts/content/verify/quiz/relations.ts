import { judge } from '../compare';
import { evaluate } from '../evaluate';
import type { Statement } from '../latex/statements';
import { spell, Unreadable } from '../latex/tokens';
import { subtract, type Value } from '../maths/values';
import type { Scope } from '../scope';
import type { Setup } from '../setup';

const EXACT = { relative: 1e-9, absolute: 1e-9 };

export const sidesOf = ({ sides }: Statement, setup: Setup) =>
  sides.map(({ tokens }) => setup.parse(tokens));

/** The last side of an equation taken from the one before it, as a function of the scope. */
export function residualOf(statement: Statement, setup: Setup): (scope: Scope) => Value {
  const [left, right] = statement.sides.slice(-2).map(({ tokens }) => setup.parse(tokens));
  if (!left || !right) throw new Unreadable(`"${spell(statement.tokens)}" is not an equation`);
  return (scope) => subtract(evaluate(left, scope), evaluate(right, scope));
}

/** Statements joined by "or" are alternatives; the rest must all hold. */
export function truthOf(statements: Statement[], setup: Setup): (scope: Scope) => boolean {
  const tests = statements.map((statement) => {
    const [first, ...others] = sidesOf(statement, setup);
    if (others.length === 0) throw new Unreadable(`"${spell(statement.tokens)}" has no relation`);
    const links = others.map((right, k) => ({
      left: others[k - 1] ?? first!,
      relation: statement.sides[k + 1]!.after,
      right,
    }));
    return (scope: Scope) => links.every((link) => judge(link, scope, EXACT).holds);
  });
  const quantifier = statements.some(({ after }) => after === '\\text{or}') ? 'some' : 'every';
  return (scope) => tests[quantifier]((test) => test(scope));
}
