import * as math from 'mathjs';

import { flatten, multiply, norm, real, type Value, viaMathjs } from './values';

/** `angleUnit` is the size in radians of the unit that angles are written in. */
type StandardFunction = (input: Value, angleUnit: number) => Value;
type RealFunction = (x: number) => number;

const general = (operation: unknown) => (input: Value) => viaMathjs(operation, input);
const realFirst = (onReals: RealFunction, operation: unknown) => (input: Value) =>
  typeof input === 'number' ? onReals(input) : viaMathjs(operation, input);
const ofAngle =
  (operation: unknown): StandardFunction =>
  (input, unit) =>
    viaMathjs(operation, multiply(input, unit));
const toAngle =
  (inverse: RealFunction): StandardFunction =>
  (input, unit) =>
    inverse(real(input)) / unit;
const ofList = (operation: unknown) => (input: Value) => viaMathjs(operation, ...flatten(input));

const inverseHyperbolic = Object.fromEntries(
  (['sinh', 'cosh', 'tanh'] as const).flatMap((name) =>
    ['ar', 'arc'].map((prefix) => [prefix + name, (x: Value) => Math[`a${name}`](real(x))])
  )
);

export const FUNCTIONS: Record<string, StandardFunction> = {
  sin: ofAngle(math.sin),
  cos: ofAngle(math.cos),
  tan: ofAngle(math.tan),
  sec: ofAngle(math.sec),
  csc: ofAngle(math.csc),
  cosec: ofAngle(math.csc),
  cot: ofAngle(math.cot),
  cis: ofAngle((phi: number) => math.complex({ r: 1, phi })),
  arcsin: toAngle(Math.asin),
  arccos: toAngle(Math.acos),
  arctan: toAngle(Math.atan),
  arg: (input, unit) => real(viaMathjs(math.arg, input)) / unit,
  sinh: general(math.sinh),
  cosh: general(math.cosh),
  tanh: general(math.tanh),
  sech: general(math.sech),
  cosech: general(math.csch),
  coth: general(math.coth),
  ...inverseHyperbolic,
  exp: general(math.exp),
  ln: realFirst(Math.log, math.log),
  log: realFirst(Math.log10, math.log10),
  lg: realFirst(Math.log10, math.log10),
  abs: (input) =>
    Array.isArray(input) && Array.isArray(input[0]) ? viaMathjs(math.det, input) : norm(input),
  Re: general(math.re),
  Im: general(math.im),
  conj: general(math.conj),
  det: general(math.det),
  tr: general(math.trace),
  max: ofList(math.max),
  min: ofList(math.min),
  gcd: ofList(math.gcd),
  lcm: ofList(math.lcm),
};

export const factorial = (n: number) => (Number.isInteger(n) && n >= 0 ? math.factorial(n) : NaN);

/** Defined for any real `n`, as the binomial series needs. */
export function choose(n: number, r: number): number {
  if (!Number.isInteger(r)) return NaN;
  let result = r < 0 ? 0 : 1;
  for (let k = 0; k < r && Number.isFinite(result); k++) result = (result * (n - k)) / (k + 1);
  return result;
}
