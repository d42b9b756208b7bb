import { evaluate, ORDERINGS } from './evaluate';
import { Unreadable } from './latex/tokens';
import { hasOp, nodesOf, type Tree } from './latex/tree';
import { aligned, isDefined, norm, real, show, subtract, type Value } from './maths/values';
import type { Scope } from './scope';

export interface Tolerance {
  relative: number;
  absolute: number;
}

/** Two sides of a chain and the relation between them. */
export interface Link {
  left: Tree;
  relation: string;
  right: Tree;
}

export interface Verdict {
  /** Null where a side is undefined. */
  holds: boolean | null;
  left: Value;
  right: Value;
}

/** Loose enough for numerical calculus, and far tighter than any slip in a formula. */
export const NUMERICAL: Tolerance = { relative: 2e-6, absolute: 2e-7 };
const ANCHOR_GAP = 0.04;
const REMAINDER_SHARE = 0.2;

export function isClose(first: Value, second: Value, tolerance: Tolerance): boolean {
  const [a, b] = aligned(first, second);
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((part, k) => isClose(part, b[k]!, tolerance));
  if (Array.isArray(a))
    return (a.length === 1 || b === 0) && a.every((x) => isClose(x, b, tolerance));
  if (Array.isArray(b)) return isClose(b, a, tolerance);
  if (!isDefined(a) || !isDefined(b)) return a === b;
  const allowed = tolerance.absolute + tolerance.relative * Math.max(norm(a), norm(b));
  return norm(subtract(a, b)) <= allowed;
}

export function isSameSet(a: Value[], b: Value[], tolerance: Tolerance): boolean {
  const covers = (these: Value[], those: Value[]) =>
    these.every((item) => those.some((other) => isClose(item, other, tolerance)));
  return covers(a, b) && covers(b, a);
}

export const hasTwoSigns = (side: Tree) => hasOp(side, 'pm', 'mp');
export const bothSigns = (side: Tree, scope: Scope) =>
  [1, -1].map((sign) => evaluate(side, scope.adjust({ sign })));

/** How much `side` changes over a short step, which cancels any constant of integration. */
export function changeOver(side: Tree, letter: string, scope: Scope): Value {
  const from = real(scope.value(letter)) + ANCHOR_GAP;
  const anchored = scope.adjust({ anchor: { letter, from } });
  return subtract(evaluate(side, anchored), evaluate(side, anchored.with(letter, from)));
}

function integrationLetter(sides: Tree[], scope: Scope): string | null {
  const integrals = sides.flatMap(nodesOf).filter(({ op }) => op === 'antiderivative');
  if (integrals.length === 0) return null;
  return integrals.find(({ text }) => text === 'x' || !scope.binds(text))?.text ?? 'x';
}

/** What a series that ends in `+ \cdots` may leave out. */
function remainder(side: Tree, scope: Scope): number {
  const [last, dots] = side.op === 'add' ? side.args.slice(-2) : [];
  return last && dots?.args[0]?.op === 'dots' ? REMAINDER_SHARE * norm(evaluate(last, scope)) : 0;
}

function relates(a: Value, relation: string, b: Value, tolerance: Tolerance): boolean {
  if (['=', '\\equiv', '\\approx'].includes(relation)) return isClose(a, b, tolerance);
  const ordering = ORDERINGS[relation];
  if (!ordering) throw new Unreadable(`cannot test "${relation}"`);
  if (relation === '\\ne') return !isClose(a, b, tolerance);
  if (Array.isArray(a)) return a.every((item) => relates(item, relation, b, tolerance));
  return ordering(isClose(a, b, tolerance) ? 0 : real(a) - real(b));
}

export function judge(link: Link, scope: Scope, given: Tolerance): Verdict {
  const sides = [link.left, link.right];
  const letter = integrationLetter(sides, scope);
  const measure = (side: Tree, sign: number) =>
    letter
      ? changeOver(side, letter, scope.adjust({ sign }))
      : evaluate(side, scope.adjust({ sign }));
  const read = (side: Tree) =>
    (hasTwoSigns(side) ? [1, -1] : [1]).map((sign) => measure(side, sign));
  const [lefts, rights] = [read(link.left), read(link.right)];
  const [left, right] = [lefts, rights].map((all) => (all.length > 1 ? all : all[0]!)) as [
    Value,
    Value,
  ];
  const omitted = remainder(link.left, scope) + remainder(link.right, scope);
  const tolerance = omitted > 0 ? { relative: 1e-13, absolute: omitted } : given;
  const test = (a: Value, b: Value) => relates(a, link.relation, b, tolerance);

  const isInfinite = (value: Value) => value === Infinity || value === -Infinity;
  const saysInfinity = sides.some((side) => (side.args[0] ?? side).text === 'Infinity');
  const isUsable = (value: Value) => isDefined(value) || (saysInfinity && isInfinite(value));
  if (!isUsable(left) || !isUsable(right)) return { holds: null, left, right };
  if (lefts.length === rights.length)
    return { holds: lefts.every((value, k) => test(value, rights[k]!)), left, right };
  const [single, pair] = lefts.length === 1 ? [left, rights] : [right, lefts];
  const holds =
    Array.isArray(single) && !Array.isArray(pair[0])
      ? isSameSet(single, pair, tolerance)
      : lefts.some((a) => rights.some((b) => test(a, b)));
  return { holds, left, right };
}

export const describeVerdict = ({ left, right }: Verdict) =>
  `the left side is ${show(left)} and the right side is ${show(right)}`;

/** The result of `work`, or null if it meets notation that has no value. */
export function ifReadable<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof Unreadable) return null;
    throw error;
  }
}
