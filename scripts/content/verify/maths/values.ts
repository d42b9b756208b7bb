import * as math from 'mathjs';

import { Unreadable } from '../latex/tokens';

/** A number, or a vector or matrix as nested lists. */
export type Value = Scalar | Value[];
export type Scalar = number | math.Complex;

/** Runs a mathjs function, whose overloads do not know `Value`, and keeps real results real. */
export function viaMathjs(operation: unknown, ...inputs: Value[]): Value {
  try {
    const result = (operation as (...inputs: Value[]) => Value)(...inputs);
    const isReal = math.isComplex(result) && Math.abs(result.im) <= 1e-14 * Math.abs(result.re);
    return isReal ? result.re : result;
  } catch (error) {
    throw new Unreadable(`cannot work with ${inputs.map(show).join(' and ')}`, { cause: error });
  }
}

export const flatten = (value: Value): Scalar[] =>
  Array.isArray(value) ? value.flatMap(flatten) : [value];
const isVector = (value: Value): value is Value[] =>
  Array.isArray(value) && !Array.isArray(value[0]);

/** A plane vector meets i, j and k as a vector in space. */
export function aligned(a: Value, b: Value): [Value, Value] {
  if (!isVector(a) || !isVector(b) || a.length * b.length !== 6) return [a, b];
  return a.length === 2 ? [[...a, 0], b] : [a, [...b, 0]];
}

const arithmetic =
  (onReals: (a: number, b: number) => number, general: unknown) =>
  (a: Value, b: Value): Value =>
    typeof a === 'number' && typeof b === 'number'
      ? onReals(a, b)
      : viaMathjs(general, ...aligned(a, b));

export const add = arithmetic((a, b) => a + b, math.add);
export const subtract = arithmetic((a, b) => a - b, math.subtract);
export const multiply = arithmetic((a, b) => a * b, math.multiply);
export const divide = arithmetic((a, b) => a / b, math.divide);

export const cross = (a: Value, b: Value) =>
  isVector(a) && isVector(b) ? viaMathjs(math.cross, ...aligned(a, b)) : multiply(a, b);

const ODD_ROOTS = [1, 3, 5, 7, 9];

export function power(base: Value, exponent: Value): Value {
  if (typeof base !== 'number' || typeof exponent !== 'number')
    return viaMathjs(math.pow, base, exponent);
  if (base >= 0 || Number.isInteger(exponent)) return base ** exponent;
  if (exponent === 0.5) return math.complex(0, Math.sqrt(-base));
  const root = ODD_ROOTS.find((odd) => Number.isInteger(Number((exponent * odd).toFixed(9))));
  return root ? (-1) ** Math.round(exponent * root) * (-base) ** exponent : NaN;
}

export const norm = (value: Value): number =>
  Math.hypot(...flatten(value).flatMap((x) => (typeof x === 'number' ? x : [x.re, x.im])));

export const isDefined = (value: Value) => Number.isFinite(norm(value));

/** A complex result is undefined where a real number is needed. */
export function real(value: Value): number {
  if (Array.isArray(value)) throw new Unreadable(`expected a number but found ${show(value)}`);
  return typeof value === 'number' ? value : NaN;
}

export const isValue = (value: unknown): value is Value =>
  typeof value === 'number' ||
  math.isComplex(value) ||
  (Array.isArray(value) && value.every(isValue));

export const show = (value: unknown): string =>
  math.format(value, { precision: 10, lowerExp: -7, upperExp: 12 });
