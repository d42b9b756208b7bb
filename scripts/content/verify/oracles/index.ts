import * as math from 'mathjs';

import { derive, integrate, limit, sumToInfinity } from '../maths/calculus';
import { choose, factorial } from '../maths/functions';
import { anyOrder, minimise, roots, zeros } from '../maths/solving';
import { add, divide, multiply, norm, power, real, subtract, type Value } from '../maths/values';
import { DEGREE } from '../scope';
import { COUNTING, range } from './counting';
import { DISTRIBUTIONS } from './distributions';

type Terms = Value[] | ((k: number) => Value);
type Pair = [number, number];

const ODE_STEPS = 400;

const listed = (terms: Terms, from: number, to: number) =>
  Array.isArray(terms) ? terms : range(from, to).map((k) => terms(k));

const sum = (terms: Terms, from = 1, to = 0) =>
  to === Infinity && !Array.isArray(terms)
    ? sumToInfinity((k) => real(terms(k)), from)
    : listed(terms, from, to).reduce(add, 0);

const iterate = <State>(step: (state: State, k: number) => State, start: State, times: number) =>
  range(0, times - 1).reduce((state, k) => step(state, k), start);

/** The classical Runge–Kutta method. */
function ode(slope: (x: number, y: Value) => Value, x0: number, y0: Value, end: number): Value {
  const h = (end - x0) / ODE_STEPS;
  const step = (y: Value, k: number) => {
    const ahead = (gap: number, rate: Value) =>
      slope(x0 + k * h + gap, add(y, multiply(gap, rate)));
    const k1 = slope(x0 + k * h, y);
    const k2 = ahead(h / 2, k1);
    const k3 = ahead(h / 2, k2);
    return add(y, multiply(h / 6, [k1, k2, k2, k3, k3, ahead(h, k3)].reduce(add)));
  };
  return iterate(step, y0, ODE_STEPS);
}

function angle(from: Value, vertex: Value, to: Value): number {
  const [u, v] = [subtract(from, vertex), subtract(to, vertex)];
  return Math.acos(real(multiply(u, v)) / (norm(u) * norm(v)));
}

/** The shoelace formula. */
function area(...corners: Pair[]): number {
  const strips = corners.map(([x, y], k) => {
    const [nextX, nextY] = corners[(k + 1) % corners.length]!;
    return x * nextY - nextX * y;
  });
  return Math.abs(math.sum(strips)) / 2;
}

const { arg, complex, conj, correlation, cross, det, dot, gcd, inv, lcm, mean, median, transpose } =
  {
    ...math,
    correlation: math.corr,
  };

/** What the JavaScript in a directive can call: ways to a value other than the printed formula. */
export const ORACLES: Record<string, unknown> = {
  ...Object.fromEntries(
    Object.getOwnPropertyNames(Math)
      .filter((name) => name !== 'E' && name !== 'random')
      .map((name) => [name, Math[name as keyof Math]])
  ),
  ...COUNTING,
  ...DISTRIBUTIONS,
  ...{ arg, complex, conj, correlation, cross, det, dot, gcd, inv, lcm, mean, median, transpose },
  ...{ add, subtract, multiply, divide, power, norm, choose, sum, iterate, anyOrder },
  ...{ derive, integrate, limit, zeros, roots, minimise, ode, angle, area },
  ln: Math.log,
  fact: factorial,
  rad: (degrees: number) => degrees * DEGREE,
  deg: (radians: number) => radians / DEGREE,
  dp: (x: number, places: number) => math.round(x, places),
  sf: (x: number, figures: number) => Number((x * (1 + 1e-14)).toPrecision(figures)),
  product: (terms: Terms, from = 1, to = 0) => listed(terms, from, to).reduce(multiply, 1),
  variance: (data: number[]) => math.variance(data, 'uncorrected'),
  sd: (data: number[]) => math.std(data, 'uncorrected'),
  maximise: (f: (x: number) => number, a: number, b: number) => minimise((x) => -f(x), a, b),
  arcLength: (path: (t: number) => Value, a: number, b: number) =>
    integrate((t) => norm(derive(path, t)), a, b),
  dist: (from: Value, to: Value) => norm(subtract(from, to)),
  polar: (r: number, theta: number) => [r * Math.cos(theta), r * Math.sin(theta)],
  ratio: (...parts: number[]) => parts.map((part) => part / parts[0]!),
  eigenvalues: (matrix: number[][]) =>
    anyOrder(math.eigs(matrix, { eigenvectors: false }).values as number[]),
};
