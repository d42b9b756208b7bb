import Decimal from 'decimal.js';
import Fraction from 'fraction.js';

import { decimalOf, withEnoughDigits } from '../arithmetic';
import { evaluateTree } from '../evaluate';
import { withMinusSigns } from '../format';
import { outcomeOf } from '../outcome';
import type { TypedCurve } from './curve';
import {
  canvasX,
  canvasY,
  coordinateText,
  type Frame,
  multipleOf,
  type Point,
  unitsPerPoint,
} from './viewport';

const TAP_REACH = 24;
/** Points between the x values tried: the coarse ones are round, the fine ones catch steep curves. */
const SPACINGS = [4, 0.4, 0.04];
const SHOWN_DIGITS = 6;

export interface CurvePoint extends Point {
  /** Which of the curves it is on. */
  index: number;
  text: string;
}

/** Works y out as the calculator would, since doubles make 0.3 − 3x at 0.1 into −5.55e-17. */
function describe({ tree }: TypedCurve, x: number): string {
  const y = outcomeOf(() => {
    const values = new Map([['x', new Fraction(new Decimal(x).toFixed())]]);
    return decimalOf(
      withEnoughDigits((maths) => evaluateTree(maths, tree, 'rad', values)),
      Decimal
    );
  });
  if (!y.ok) return `x = ${coordinateText(x)}: ${y.message}`;
  const shown = y.value.toSignificantDigits(Math.max(SHOWN_DIGITS, y.value.e + 5));
  const relation = shown.minus(y.value).abs().lte(shown.abs().times(1e-17)) ? '=' : '≈';
  return `x = ${coordinateText(x)}, y ${relation} ${withMinusSigns(shown.toString())}`;
}

/** The point on a curve that is nearest to a tap on the canvas, if any is within reach. */
export function pointNear(
  curves: readonly (TypedCurve | null)[],
  frame: Frame,
  tap: Point
): CurvePoint | null {
  const scale = unitsPerPoint(frame);
  const tapX = frame.x + (tap.x - frame.width / 2) * scale;
  for (const spacing of SPACINGS) {
    const step = 10 ** Math.round(Math.log10(spacing * scale));
    const count = Math.ceil((TAP_REACH * scale) / step);
    let nearest: (Point & { index: number; curve: TypedCurve }) | undefined;
    let least = TAP_REACH;
    for (let i = -count; i <= count; i += 1) {
      const x = multipleOf(Math.round(tapX / step) + i, step);
      for (const [index, curve] of curves.entries()) {
        if (!curve) continue;
        const y = curve.at(x);
        const distance = Math.hypot(canvasX(frame, x) - tap.x, canvasY(frame, y) - tap.y);
        if (distance < least) [nearest, least] = [{ index, x, y, curve }, distance];
      }
    }
    if (!nearest) continue;
    const { curve, ...point } = nearest;
    return { ...point, text: describe(curve, point.x) };
  }
  return null;
}
