import { boundsOf, clamped, extent, type Bounds } from './boxes';
import { along, distance, dot, midpoint, minus, neighbours, polar, steps } from './points';
import type { Point, Span } from './points';

const SAMPLES = 360;
const DEEPEST_SPLIT = 20;
const REGION_CELLS = 180;

const isReal = ([x, y]: Point) => Number.isFinite(x) && Number.isFinite(y);

/** The unbroken pieces of a curve. A gap that halving never closes is a pole or a jump. */
export function traceCurve(at: (t: number) => Point, span: Span, window?: Bounds): Point[][] {
  const samples = steps(0, SAMPLES).map((index) => span[0] + (extent(span) * index) / SAMPLES);
  const { x, y } = window ?? boundsOf(samples.map(at).filter(isReal));
  const isShort = (a: Point, b: Point) =>
    Math.abs(clamped(a[0], x) - clamped(b[0], x)) <= extent(x) / 100 &&
    Math.abs(clamped(a[1], y) - clamped(b[1], y)) <= extent(y) / 100;

  const pieces: Point[][] = [[at(span[0])].filter(isReal)];
  const visit = (from: number, to: number, depth: number) => {
    const [a, b] = [at(from), at(to)];
    if (!isReal(a) && !isReal(b)) return;
    if (isReal(a) && isReal(b) && isShort(a, b)) pieces.at(-1)!.push(b);
    else if (depth === DEEPEST_SPLIT) pieces.push([b].filter(isReal));
    else {
      visit(from, (from + to) / 2, depth + 1);
      visit((from + to) / 2, to, depth + 1);
    }
  };
  for (const [from, to] of neighbours(samples)) visit(from, to, 0);
  return pieces.filter((piece) => piece.length > 1);
}

export function ellipsePoints(centre: Point, rx: number, ry: number, from = 0, to = 360): Point[] {
  return steps(0, 120).map((index) => {
    const [x, y] = polar(1, from + ((to - from) * index) / 120);
    return [centre[0] + rx * x, centre[1] + ry * y, centre[2]];
  });
}

/** The outlines of where `holds` is true (marching squares). Holes wind the other way. */
export function traceRegion(holds: (x: number, y: number) => boolean, { x, y }: Bounds): Point[][] {
  const place = ([column, row]: Point): Point => [
    x[0] + (extent(x) * column) / REGION_CELLS,
    y[0] + (extent(y) * row) / REGION_CELLS,
  ];
  const isIn = (node: Point) => {
    if (Math.min(node[0], node[1]) < 0 || Math.max(node[0], node[1]) > REGION_CELLS) return false;
    const [across, up] = place(node);
    return holds(across, up);
  };
  const boundary = (inner: Point, outer: Point, halvings = 8): Point => {
    const half = midpoint(inner, outer);
    if (halvings === 0) return place(inner);
    return isIn(half) ? boundary(half, outer, halvings - 1) : boundary(inner, half, halvings - 1);
  };

  const links = new Map<string, { point: Point; next: string }>();
  const cells = steps(-1, REGION_CELLS);
  for (const i of cells) {
    for (const j of cells) {
      const square: Point[] = [
        [i, j],
        [i + 1, j],
        [i + 1, j + 1],
        [i, j + 1],
      ];
      const crossings = neighbours(square, true).filter(([a, b]) => isIn(a) !== isIn(b));
      for (const [[a, b], next] of neighbours(crossings, true)) {
        if (!isIn(a)) continue;
        links.set(`${midpoint(a, b)}`, { point: boundary(a, b), next: `${midpoint(...next)}` });
      }
    }
  }

  return Array.from(links.keys()).flatMap((start) => {
    const ring: Point[] = [];
    for (let key = start, link; (link = links.get(key)); key = link.next) {
      ring.push(link.point);
      links.delete(key);
    }
    return ring.length > 2 ? [ring] : [];
  });
}

/** Drops the points that move a line by less than `tolerance` (Douglas–Peucker). */
export function simplified(points: readonly Point[], tolerance: number): readonly Point[] {
  if (points.length < 3) return points;
  const [first, last] = [points[0]!, points.at(-1)!];
  const chord = minus(last, first);
  const errors = points.map((point) => {
    const share = dot(minus(point, first), chord) / (dot(chord, chord) || 1);
    return distance(point, along(first, last, clamped(share, [0, 1])));
  });
  const worst = errors.indexOf(Math.max(...errors));
  if (errors[worst]! <= tolerance) return [first, last];
  return [
    ...simplified(points.slice(0, worst + 1), tolerance).slice(0, -1),
    ...simplified(points.slice(worst), tolerance),
  ];
}
