import * as math from 'mathjs';

import type { RealFunction } from './calculus';
import { add, divide, multiply, norm, type Scalar, subtract, type Value } from './values';

/** A list, such as an equation's roots, whose order means nothing. */
export class AnyOrder<Item> extends Array<Item> {}
export const anyOrder = <Item>(items: Item[]): Item[] => AnyOrder.from(items);

const SAMPLES = 4000;
const tidy = (x: number) => (Math.abs(x - Math.round(x)) < 1e-7 ? Math.round(x) + 0 : x);

/** Evenly spaced, or closer together near zero when the range is wide. */
function grid(a: number, b: number): number[] {
  const [warp, unwarp] = b - a > 1000 ? [Math.asinh, Math.sinh] : [Number, Number];
  return Array.from({ length: SAMPLES + 1 }, (_, k) =>
    unwarp(warp(a) + ((warp(b) - warp(a)) * k) / SAMPLES)
  );
}

function narrowToMinimum(f: RealFunction, low: number, high: number): number {
  for (let step = 0; step < 90; step++) {
    const third = (high - low) / 3;
    if ((f(low + third) || 0) <= (f(high - third) || 0)) high -= third;
    else low += third;
  }
  return (low + high) / 2;
}

/** Each local minimum of `f`, which counts as infinite where it is undefined. */
function localMinima(f: RealFunction, a: number, b: number): number[] {
  const height = (x: number) => {
    const y = f(x);
    return Number.isNaN(y) ? Infinity : y;
  };
  const xs = grid(a, b);
  const ys = xs.map(height);
  return xs.flatMap((x, k) =>
    ys[k]! < (ys[k - 1] ?? Infinity) && ys[k]! <= (ys[k + 1] ?? Infinity)
      ? tidy(narrowToMinimum(height, xs[k - 1] ?? x, xs[k + 1] ?? x))
      : []
  );
}

export const minimise = (f: RealFunction, a: number, b: number) =>
  localMinima(f, a, b).sort((p, q) => f(p) - f(q))[0] ?? NaN;

/** Real roots in ascending order, including those where the graph only touches the axis. */
export function zeros(f: RealFunction, a = -1000, b = 1000): number[] {
  const size = (x: number) => Math.abs(f(x));
  const isRoot = (x: number) => {
    const step = 1e-3 * (1 + Math.abs(x));
    // The second test tells a root from a tail that only tends to zero.
    const nearby = Math.min(...[size(x - step), size(x + step)].filter((y) => !Number.isNaN(y)));
    return size(x) < 1e-5 && size(x) < 1e-3 * nearby;
  };
  return anyOrder([...new Set(localMinima(size, a, b).filter(isRoot))]);
}

/** All roots of a polynomial, highest power first, by Durand–Kerner iteration. */
export function roots(...coefficients: number[]): Scalar[] {
  const height = (z: Value) => coefficients.reduce<Value>((y, c) => add(multiply(y, z), c), 0);
  const guesses: Value[] = coefficients
    .slice(1)
    .map((_, k) => math.complex({ r: 1.3, phi: k + 0.4 }));
  for (let step = 0, moved = 1; step < 200 && moved > 1e-12; step++) {
    moved = 0;
    guesses.forEach((z, k) => {
      const gaps = guesses.filter((_, j) => j !== k).map((other) => subtract(z, other));
      const change = divide(height(z), gaps.reduce(multiply, coefficients[0] ?? NaN));
      if (!Number.isFinite(norm(change))) return;
      guesses[k] = subtract(z, change);
      moved += norm(change);
    });
  }
  const found = guesses.map((z) => math.complex(z as math.Complex)).sort((p, q) => p.re - q.re);
  return anyOrder(found.map((z) => (Math.abs(z.im) < 1e-6 ? tidy(z.re) : z)));
}

function newton(residuals: (point: number[]) => number[], start: number[]): number[] | null {
  let point = start;
  for (let step = 0; step < 60; step++) {
    const here = residuals(point);
    if (norm(here) < 1e-11) return point.map(tidy);
    const slopes = point.map((_, k) =>
      residuals(point.map((x, j) => (j === k ? x + 1e-6 : x))).map((y, j) => (y - here[j]!) / 1e-6)
    );
    if (!(Math.abs(math.det(slopes)) > 1e-14)) return null;
    const change = math.multiply(math.inv(math.transpose(slopes)), here) as number[];
    point = point.map((x, k) => x - change[k]!);
  }
  return null;
}

/** Solutions of as many equations as unknowns, by Newton's method from scattered starts. */
export function solveSystem(residuals: (point: number[]) => number[], unknowns: number) {
  const found: number[][] = [];
  for (let attempt = 1; attempt <= 40; attempt++) {
    const start = Array.from({ length: unknowns }, (_, k) => attempt * Math.sin(attempt * (k + 2)));
    const point = newton(residuals, start);
    if (point && found.every((other) => norm(subtract(other, point)) > 1e-4)) found.push(point);
  }
  return anyOrder(found.sort((p, q) => p[0]! - q[0]!));
}
