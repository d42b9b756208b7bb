import { choose } from './functions';
import { add, divide, multiply, subtract, type Value } from './values';

export type RealFunction = (x: number) => number;

/** Central differences at three steps, extrapolated to a step of zero. */
export function derive(f: (x: number) => Value, x: number, order = 1): Value {
  if (order === 0) return f(x);
  const difference = (step: number) => {
    const terms = Array.from({ length: order + 1 }, (_, k) =>
      multiply((-1) ** k * choose(order, k), f(x + (order / 2 - k) * step))
    );
    return divide(terms.reduce(add), step ** order);
  };
  const refine = (coarse: Value, fine: Value, gain: number) =>
    divide(subtract(multiply(gain, fine), coarse), gain - 1);
  const step = [0.001, 0.01, 0.04][order - 1] ?? 0.15;
  const [a, b, c] = [difference(step), difference(step / 2), difference(step / 4)];
  return refine(refine(a, b, 4), refine(b, c, 4), 16);
}

/** Nodes and weights of five-point Gauss–Legendre quadrature. */
const GAUSS = [
  [0, 128 / 225],
  [0.5384693101056831, 0.47862867049936647],
  [-0.5384693101056831, 0.47862867049936647],
  [0.906179845938664, 0.23692688505618908],
  [-0.906179845938664, 0.23692688505618908],
] as const;
const MOST_PANELS = 2000;

function integrateUnitInterval(f: RealFunction): number {
  let panels = 0;
  const panel = (a: number, b: number) =>
    GAUSS.reduce((total, [x, w]) => total + w * f((a + b + x * (b - a)) / 2), 0) * ((b - a) / 2);
  const refine = (a: number, b: number, whole: number, depth: number): number => {
    const middle = (a + b) / 2;
    const [left, right] = [panel(a, middle), panel(middle, b)];
    const error = Math.abs(left + right - whole) / (1 + Math.abs(whole));
    if (!Number.isFinite(error) || ++panels > MOST_PANELS) return NaN;
    if (depth > 1 && error < 1e-9) return left + right;
    if (depth > 20) return error < 1e-5 ? left + right : NaN;
    return refine(a, middle, left, depth + 1) + refine(middle, b, right, depth + 1);
  };
  return refine(0, 1, panel(0, 1), 0);
}

/** NaN if the integral does not settle. */
export function integrate(f: RealFunction, a: number, b: number): number {
  if (a === b) return 0;
  if (a > b) return -integrate(f, b, a);
  if (a === -Infinity) {
    const split = Math.min(b, 0);
    return integrate((x) => f(-x), -split, Infinity) + integrate(f, split, b);
  }
  if (b === Infinity) return integrate((t) => f(a + (1 - t) / t) / t ** 2, 0, 1);
  // This substitution flattens both ends, which tames a singularity there.
  return integrateUnitInterval(
    (t) => f(a + (b - a) * t * t * (3 - 2 * t)) * 6 * t * (1 - t) * (b - a)
  );
}

/** Richardson extrapolation of `f(n)` as n doubles. NaN if it does not settle. */
function extrapolate(f: RealFunction, doublings: number): number {
  let previous: number[] = [];
  let best = { value: NaN, error: 1e-6 };
  for (let k = 0; k < doublings && best.error > 1e-11; k++) {
    const row = [f(8 * 2 ** k)];
    previous.forEach((above, j) => {
      const error = Math.abs(row[j]! - above) / (1 + Math.abs(above));
      if (error < best.error) best = { value: row[j]!, error };
      row.push(row[j]! + (row[j]! - above) / (2 ** (j + 1) - 1));
    });
    previous = row;
  }
  return best.value;
}

function limitAtInfinity(f: RealFunction): number {
  const extrapolated = extrapolate(f, 12);
  if (!Number.isNaN(extrapolated)) return extrapolated;
  const [near, far] = [f(1e20), f(1e30)];
  if (Math.abs(far - near) < 1e-8) return far;
  return Math.abs(far) > 1.2 * Math.abs(near) && Math.abs(near) > 10 ? far * Infinity : NaN;
}

/** `side` is 1 from above, -1 from below and 0 for both. */
export function limit(f: RealFunction, point: number, side = 0): number {
  if (!Number.isFinite(point)) return limitAtInfinity((n) => f(Math.sign(point) * n));
  if (side !== 0) return limitAtInfinity((n) => f(point + side / n));
  const [above, below] = [limit(f, point, 1), limit(f, point, -1)];
  return above === below || Math.abs(above - below) < 1e-5 ? (above + below) / 2 : NaN;
}

export function sumToInfinity(term: RealFunction, start: number): number {
  let [total, taken] = [0, 0];
  return extrapolate((count) => {
    for (; taken < count; taken++) total += term(start + taken);
    return total;
  }, 11);
}
