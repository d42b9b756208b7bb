import { withMinusSigns } from '../format';
import type { Span } from './bounds';
import type { Curve } from './curve';
import { sampleCurve } from './sample';

/** What the graph shows: its centre, and how much of the x-axis fits. Both axes share one scale. */
export interface Viewport {
  x: number;
  y: number;
  span: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A viewport on a canvas of this many points. */
export interface Frame extends Viewport {
  width: number;
  height: number;
}

export const HOME_VIEWPORT: Viewport = { x: 0, y: 0, span: 20 };
const SPANS: Span = { low: 0.001, high: 20_000 };
const FARTHEST = 1_000_000;
/** Renderers drop or distort lines whose ends are very far off the canvas. */
const OVERSHOOT = 10_000;
const GRID_SPACING = 26;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));
export const unitsPerPoint = (frame: Frame) => frame.span / frame.width;

export const canvasX = (frame: Frame, x: number) =>
  frame.width / 2 + (x - frame.x) / unitsPerPoint(frame);
export const canvasY = (frame: Frame, y: number) =>
  frame.height / 2 - (y - frame.y) / unitsPerPoint(frame);

/** Drags the picture by `dx` and `dy` points. */
export function panned(frame: Frame, dx: number, dy: number): Viewport {
  return {
    x: clamp(frame.x - dx * unitsPerPoint(frame), -FARTHEST, FARTHEST),
    y: clamp(frame.y + dy * unitsPerPoint(frame), -FARTHEST, FARTHEST),
    span: frame.span,
  };
}

/** Magnifies by `factor`, keeping still whatever is at `focus` on the canvas. */
export function zoomed(frame: Frame, factor: number, focus: Point): Viewport {
  const span = clamp(frame.span / factor, SPANS.low, SPANS.high);
  const drift = 1 - frame.span / span;
  return panned(
    { ...frame, span },
    (focus.x - frame.width / 2) * drift,
    (focus.y - frame.height / 2) * drift
  );
}

/** The curve as SVG path data. A lone point is a line of no length, which a round cap shows. */
export function curvePath(curve: Curve, frame: Frame): string {
  const scale = 10 / unitsPerPoint(frame);
  const [left, top] = [10 * canvasX(frame, 0), 10 * canvasY(frame, 0)];
  let path = '';
  for (const stroke of sampleCurve(curve, {
    low: frame.x - frame.span / 2,
    high: frame.x + frame.span / 2,
  })) {
    for (let i = 0; i < stroke.length; i += 2) {
      const x = Math.round(left + (stroke[i] ?? 0) * scale) / 10;
      const y = Math.round(top - (stroke[i + 1] ?? 0) * scale) / 10;
      path += `${i === 0 ? 'M' : 'L'}${x} ${clamp(y, -OVERSHOOT, OVERSHOOT)}`;
    }
    if (stroke.length === 2) path += 'h0';
  }
  return path;
}

/** The smallest of 1, 2 or 5 times a power of ten that is at least `least`. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((size) => size * power >= least) ?? 10);
}

/** `count` steps, without the stray digits that doubles leave. */
export const multipleOf = (count: number, step: number) => Number((count * step).toPrecision(14));
export const coordinateText = (value: number) => withMinusSigns(String(value));

/** Round values for the grid lines along each axis. */
export function gridValues(frame: Frame): { xs: number[]; ys: number[]; step: number } {
  const along = (centre: number, points: number, step: number) => {
    const half = (points / 2) * unitsPerPoint(frame);
    const first = Math.ceil((centre - half) / step);
    const length = Math.floor((centre + half) / step) - first + 1;
    return Array.from({ length }, (_, i) => multipleOf(first + i, step));
  };
  const step = roundStep(GRID_SPACING * unitsPerPoint(frame));
  return { xs: along(frame.x, frame.width, step), ys: along(frame.y, frame.height, step), step };
}
