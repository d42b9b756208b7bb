import type Decimal from 'decimal.js';
import Fraction from 'fraction.js';

import {
  type Arithmetic,
  decimalOf,
  isExact,
  negated,
  type Real,
  signOf,
  ZERO,
} from './arithmetic';
import { squareRoot } from './functions';
import type { Polynomial } from './polynomial';

const ratio = (top: number, bottom = 1) => new Fraction(top, bottom);

/** Each Newton step doubles the 14 or so digits of the estimate; four pass the most we keep. */
const NEWTON_STEPS = 4;

/** x² + bx + c = 0. The smaller root comes from the product of the two, so nothing cancels. */
function quadraticRoots(maths: Arithmetic, b: Real, c: Real): Real[] {
  const middle = maths.multiply(b, ratio(-1, 2));
  const discriminant = maths.subtract(maths.multiply(middle, middle), c);
  if (signOf(discriminant) < 0) return [];
  if (signOf(discriminant) === 0) return [middle];
  const spread = squareRoot(maths, discriminant);
  const outer = maths.add(middle, signOf(middle) < 0 ? negated(spread) : spread);
  return [outer, maths.divide(c, outer)];
}

/** Cardano's formula for the largest root of t³ + pt = q, with q > 0 and p and q at most about 1. */
function cardano(p: number, q: number): number {
  const radicand = q ** 2 / 4 + p ** 3 / 27;
  if (radicand < 0) {
    const angle = Math.atan2(Math.sqrt(-radicand), q / 2);
    return 2 * Math.sqrt(-p / 3) * Math.cos(angle / 3);
  }
  const u = Math.cbrt(q / 2 + Math.sqrt(radicand));
  return q / (u ** 2 + p / 3 + (p / (3 * u)) ** 2);
}

/** The real root of t³ + pt + q = 0 that lies apart from the others, and so refines safely. */
function isolatedRoot(maths: Arithmetic, p: Real, q: Real): Real {
  const slope = signOf(p) === 0 ? { value: new maths.Digits(0), error: 0 } : maths.inexact(p);
  const offset = maths.inexact(q);
  const size = offset.value.abs();
  const order = Math.ceil(
    Math.max(slope.value.isZero() ? -Infinity : slope.value.e / 2, size.e / 3)
  );
  const scaled = (x: Decimal, power: number) => x.times(`1e${power * order}`);
  const estimate = cardano(scaled(slope.value, -2).toNumber(), scaled(size, -3).toNumber());

  let t = scaled(new maths.Digits(estimate), 1);
  for (let step = 0; step < NEWTON_STEPS; step += 1) {
    const square = t.times(t);
    t = square.times(t).times(2).plus(size).div(square.times(3).plus(slope.value));
  }
  return maths.rounded(t.times(-offset.value.s), 10 * (slope.error + offset.error));
}

/** The distinct real roots of t³ + pt + q = 0. The discriminant's sign says how many there are. */
function depressedRoots(maths: Arithmetic, p: Real, q: Real): Real[] {
  if (signOf(q) === 0) return withZero(quadraticRoots(maths, ZERO, p));
  const discriminant = maths.subtract(
    maths.multiply(ratio(-4), p, p, p),
    maths.multiply(ratio(27), q, q)
  );
  if (signOf(discriminant) === 0) {
    const single = maths.divide(maths.multiply(ratio(3), q), p);
    return [single, maths.multiply(single, ratio(-1, 2))];
  }
  const first = isolatedRoot(maths, p, q);
  if (signOf(discriminant) < 0) return [first];
  // The discriminant is the square of the product of the three differences between roots.
  const gap = maths.divide(
    squareRoot(maths, discriminant),
    maths.add(maths.multiply(ratio(3), first, first), p)
  );
  const second = maths.multiply(
    maths.add(first, signOf(first) < 0 ? negated(gap) : gap),
    ratio(-1, 2)
  );
  return [first, second, maths.divide(negated(q), maths.multiply(first, second))];
}

/** x³ + bx² + cx + d = 0, by way of x = t − b/3. */
function cubicRoots(maths: Arithmetic, b: Real, c: Real, d: Real): Real[] {
  if (signOf(d) === 0) return withZero(quadraticRoots(maths, b, c));
  const shift = maths.multiply(b, ratio(-1, 3));
  const p = maths.add(c, maths.multiply(b, shift));
  const q = maths.add(
    maths.add(d, maths.multiply(c, shift)),
    maths.multiply(ratio(-2), shift, shift, shift)
  );
  return depressedRoots(maths, p, q).map((t) => maths.add(t, shift));
}

const withZero = (roots: Real[]) => [ZERO, ...roots.filter((root) => signOf(root) !== 0)];

/** Swaps a decimal for the fraction beside it, if substitution proves that to be the root. */
function exactIfRational(maths: Arithmetic, polynomial: Polynomial, root: Real): Real {
  if (isExact(root) || !polynomial.every(isExact)) return root;
  const candidate = maths.nearbyFraction(root, 1_000_000);
  const residue = polynomial.reduceRight((total, term) => total.mul(candidate).add(term), ZERO);
  if (!residue.equals(0)) return root;
  // An irrational root may lie close to a rational one, so the digits must agree too.
  const distance = root.value.minus(decimalOf(candidate, maths.Digits)).abs();
  return distance.lte(root.value.abs().times(10 * root.error)) ? candidate : root;
}

/** The distinct real roots, in ascending order, of a polynomial of degree 1, 2 or 3. */
export function realRoots(maths: Arithmetic, polynomial: Polynomial): Real[] {
  const [leading = ZERO, ...lower] = [...polynomial].reverse();
  const [b = ZERO, c, d] = lower.map((term) => maths.divide(term, leading));
  if (!c) return [negated(b)];
  return (d ? cubicRoots(maths, b, c, d) : quadraticRoots(maths, b, c))
    .map((root) => exactIfRational(maths, polynomial, root))
    .sort((x, y) => signOf(maths.subtract(x, y)));
}
