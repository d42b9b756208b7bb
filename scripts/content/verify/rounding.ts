import { evaluate } from './evaluate';
import type { Statement } from './latex/statements';
import { hasOp, nodesOf, type Tree } from './latex/tree';
import { norm, subtract } from './maths/values';
import type { Scope } from './scope';

const WRAPPERS = ['plus', 'minus', 'pm', 'degree', 'percent', 'unit', 'list', 'set'];

const isScale = ({ op, text, args }: Tree) =>
  op === 'basis' || op === 'symbol' || (op === 'power' && args[0]?.text === '10') || text === 'exp';

/** The numerals of a stated result, such as `-1.2 \times 10^3`. Null for a calculation. */
export function shownNumerals(side: Tree): Tree[] | null {
  const [first, second] = side.args;
  if (side.op === 'number') return [side];
  if (['multiply', 'cross'].includes(side.op) && isScale(second!)) return shownNumerals(first!);
  const isCompound = side.op === 'add' && hasOp(side, 'symbol', 'basis', 'pm');
  if (!WRAPPERS.includes(side.op) && !isCompound) return null;
  const parts = side.args.map(shownNumerals);
  return parts.every((part) => part !== null) ? parts.flat() : null;
}

/** The place value of the last digit that counts: 0.01 for 7.07, and 100 for 1200. */
export function lastPlace({ text }: Tree, stated: Statement['rounding'] = null): number {
  if (stated) {
    const leading = stated.significant ? Math.floor(Math.log10(parseFloat(text))) + 1 : 0;
    return 10 ** (leading - stated.digits);
  }
  const decimals = /\.(\d+)/.exec(text)?.[1];
  return 10 ** (decimals ? -decimals.length : (/[1-9](0*)$/.exec(text)?.[1]?.length ?? 0));
}

/** How far `side` can move when each numeral is uncertain by the given amount. */
export function slack(
  side: Tree,
  scope: Scope,
  numerals: Tree[],
  doubt: (numeral: Tree) => number
) {
  const effects = numerals.map((numeral) => {
    const nudged = scope.adjust({ nudge: { numeral, by: doubt(numeral) } });
    return norm(subtract(evaluate(side, nudged), evaluate(side, scope)));
  });
  return side.op === 'list' ? Math.max(0, ...effects) : effects.reduce((a, b) => a + b, 0);
}

/** The doubt that numerals such as `1.414\ldots` bring. */
export function truncationSlack(side: Tree, scope: Scope): number {
  const truncated = nodesOf(side).filter(({ text }) => text.endsWith('…'));
  return slack(side, scope, truncated, lastPlace);
}
