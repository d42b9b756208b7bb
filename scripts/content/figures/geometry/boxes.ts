import { along, distance, neighbours, type Point, type Span } from './points';

export interface Bounds {
  x: Span;
  y: Span;
}

export const extent = ([from, to]: Span) => to - from;
export const clamped = (value: number, [from, to]: Span) => Math.min(to, Math.max(from, value));
export const middle = ({ x, y }: Bounds): Point => [(x[0] + x[1]) / 2, (y[0] + y[1]) / 2];
export const corners = ({ x, y }: Bounds): Point[] => [
  [x[0], y[0]],
  [x[1], y[0]],
  [x[1], y[1]],
  [x[0], y[1]],
];

export function boundsOf(points: readonly Point[]): Bounds {
  const span = (axis: 0 | 1) =>
    points.reduce<Span>(
      ([low, high], point) => [Math.min(low, point[axis]), Math.max(high, point[axis])],
      [Infinity, -Infinity]
    );
  return { x: span(0), y: span(1) };
}

export function boundsAround([x, y]: Point, width: number, height: number): Bounds {
  return { x: [x - width / 2, x + width / 2], y: [y - height / 2, y + height / 2] };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
  return a.x[0] < b.x[1] && b.x[0] < a.x[1] && a.y[0] < b.y[1] && b.y[0] < a.y[1];
}

export function segmentsCross([a, b]: [Point, Point], [c, d]: [Point, Point]): boolean {
  const turn = (p: Point, q: Point, r: Point) =>
    (q[0] - p[0]) * (r[1] - p[1]) - (q[1] - p[1]) * (r[0] - p[0]);
  return turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;
}

/** The part of a segment inside the bounds (Liang–Barsky). */
export function clipSegment(a: Point, b: Point, bounds: Bounds): [Point, Point] | undefined {
  let enter = 0;
  let leave = 1;
  for (const axis of [0, 1] as const) {
    const [low, high] = axis ? bounds.y : bounds.x;
    if (Math.max(a[axis], b[axis]) < low || Math.min(a[axis], b[axis]) > high) return undefined;
    const change = b[axis] - a[axis];
    if (change === 0) continue;
    const [first, second] = [(low - a[axis]) / change, (high - a[axis]) / change];
    enter = Math.max(enter, Math.min(first, second));
    leave = Math.min(leave, Math.max(first, second));
  }
  return enter < leave ? [along(a, b, enter), along(a, b, leave)] : undefined;
}

export function clipLine(points: readonly Point[], bounds: Bounds): Point[][] {
  const pieces: Point[][] = [];
  for (const [a, b] of neighbours(points)) {
    const inside = clipSegment(a, b, bounds);
    if (!inside) continue;
    const piece = pieces.at(-1);
    if (piece && distance(piece.at(-1)!, inside[0]) < 1e-9) piece.push(inside[1]);
    else pieces.push(inside);
  }
  return pieces;
}

/** The part of a polygon inside the bounds (Sutherland–Hodgman). */
export function clipPolygon(points: readonly Point[], { x, y }: Bounds): readonly Point[] {
  const depths: ((point: Point) => number)[] = [
    (point) => point[0] - x[0],
    (point) => x[1] - point[0],
    (point) => point[1] - y[0],
    (point) => y[1] - point[1],
  ];
  return depths.reduce(
    (ring, depth) =>
      neighbours(ring, true).flatMap(([a, b]) => [
        ...(depth(a) >= 0 ? [a] : []),
        ...(depth(a) * depth(b) < 0 ? [along(a, b, depth(a) / (depth(a) - depth(b)))] : []),
      ]),
    points
  );
}
