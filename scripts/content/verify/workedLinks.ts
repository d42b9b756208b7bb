import {
  bothSigns,
  hasTwoSigns,
  ifReadable,
  isSameSet,
  judge,
  type Link,
  NUMERICAL,
  type Tolerance,
  type Verdict,
} from './compare';
import { isEquality, type Statement } from './latex/statements';
import { hasOp, lettersOf, nodesOf, type Tree } from './latex/tree';
import { lastPlace, shownNumerals, slack, truncationSlack } from './rounding';
import { DEGREE, Scope } from './scope';

type Rounding = Statement['rounding'];

const ESTIMATE: Tolerance = { relative: 0.25, absolute: 0 };
const CALCULUS = ['integral', 'limit', 'sum', 'derivative', 'antiderivative'];
const ALGEBRA_POINTS = [0.37, 0.83, 1.71, 3.3, 7.9];

function toleranceOf(link: Link, scope: Scope, rounding: Rounding): Tolerance {
  const sides = [link.left, link.right];
  const truncation = truncationSlack(link.left, scope) + truncationSlack(link.right, scope);
  if (link.relation === '\\approx' || (rounding && link.relation === '=')) {
    const shown = shownNumerals(link.right) ? link.right : link.left;
    const numerals = shownNumerals(shown);
    if (!numerals) return rounding ? { ...ESTIMATE, relative: 0.01 } : ESTIMATE;
    const stated = shown === link.right ? rounding : null;
    const absolute = slack(shown, scope, numerals, (numeral) => lastPlace(numeral, stated) / 2);
    return { relative: 1e-12, absolute: absolute + truncation };
  }
  if (sides.some((side) => hasOp(side, ...CALCULUS)))
    return { ...NUMERICAL, absolute: NUMERICAL.absolute + truncation };
  // Only a result that may cancel to zero needs room for floating-point dust.
  const dust = sides.some((side) => hasOp(side, 'add', 'function', 'list')) ? 1e-12 : 0;
  return { relative: 1e-11, absolute: dust + truncation };
}

/** `30^\circ` and `15\%` may stand for their value or their number: `180 - 150 = 30^\circ`. */
function readings(statement: Statement): Scope[] {
  const has = (token: string) => statement.tokens.includes(token);
  const angleUnits = has('\\degree') ? [DEGREE, 1] : [1];
  const percents = has('\\%') && has('100') ? [0.01, 1] : [0.01];
  return angleUnits.flatMap((angleUnit) =>
    percents.map((percent) => new Scope().adjust({ angleUnit, percent }))
  );
}

function judgeNumbers(link: Link, scope: Scope, rounding: Rounding): Verdict {
  const tolerance = toleranceOf(link, scope, rounding);
  const verdict = judge(link, scope, tolerance);
  if (verdict.holds !== false || !hasTwoSigns(link.left) || !hasTwoSigns(link.right))
    return verdict;
  const holds = isSameSet(bothSigns(link.left, scope), bothSigns(link.right, scope), tolerance);
  return { ...verdict, holds };
}

const unitsOf = (side: Tree) => [
  ...new Set(nodesOf(side).flatMap(({ op, text }) => (op === 'unit' ? text : []))),
];

function changesUnit({ left, right }: Link): boolean {
  const [before, after] = [unitsOf(left), unitsOf(right)];
  return after.length > 1 || (before.length > 0 && before.join() !== after.join());
}

const isList = ({ op }: Tree) => op === 'list' || op === 'set';

/** Shapes that look like arithmetic but are not: `1 + 2 + \cdots`, a set, a label before a colon. */
const isArithmetic = ({ left, right, relation }: Link) =>
  relation !== '\\in' &&
  ![left, right].some((side) => hasOp(side, 'dots', 'elided', 'set')) &&
  (left.op === 'ratio') === (right.op === 'ratio') &&
  (isList(left) === isList(right) || hasOp(isList(left) ? right : left, 'list', 'basis', 'pm'));

/** A lone letter's derivative, as in `x'' = -16x`, belongs to a differential equation. */
function differentiatesExpression({ op, args: [operand] }: Tree): boolean {
  if (op !== 'derivative' || !operand) return false;
  return operand.op === 'derivative' ? differentiatesExpression(operand) : operand.op !== 'symbol';
}

/** The one letter of a link that must hold for all its values: `\equiv`, a derivative, an integral. */
function identityLetter({ left, right, relation }: Link): string | null {
  const isIntegral = left.op === 'antiderivative';
  const letters = lettersOf(left, right).filter((name) => !isIntegral || !/^[cC]$/.test(name));
  const isIdentity =
    relation === '\\equiv' || (relation === '=' && (isIntegral || differentiatesExpression(left)));
  const [letter = ''] = letters;
  const isUsed = relation === '\\equiv' || lettersOf(right).includes(letter);
  return isIdentity && isUsed && letters.length === 1 ? letter : null;
}

function judgeIdentity(link: Link, letter: string, base: Scope): Verdict | null {
  const verdicts = ALGEBRA_POINTS.map((x) =>
    judge(link, base.with('c', 0).with('C', 0).with(letter, x), NUMERICAL)
  ).filter(({ holds }) => holds !== null);
  // Two agreements settle it, since the line may hold on part of its domain only.
  const agreed = verdicts.filter(({ holds }) => holds);
  return agreed[1] ?? verdicts.find(({ holds }) => !holds) ?? null;
}

/** Null if the link is not one that can be settled without knowing what its letters mean. */
export function judgeWorkedLink(link: Link, statement: Statement, isLast: boolean): Verdict | null {
  if (!isArithmetic(link)) return null;
  const letter = identityLetter(link);
  const rounding = isLast && isEquality(link.relation) ? statement.rounding : null;
  const verdicts = readings(statement).map((scope) =>
    ifReadable(() =>
      letter ? judgeIdentity(link, letter, scope) : judgeNumbers(link, scope, rounding)
    )
  );
  const verdict = verdicts.find((each) => each?.holds) ?? verdicts[0];
  if (!verdict || verdict.holds === null) return null;
  return !verdict.holds && changesUnit(link) ? null : verdict;
}
