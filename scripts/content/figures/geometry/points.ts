/** x runs right, y up, and the optional z into the page. */
export type Point = readonly [x: number, y: number, z?: number];
export type Span = readonly [from: number, to: number];

export const ORIGIN: Point = [0, 0];
export const DEGREE = Math.PI / 180;

export const pt = (x: number, y: number, z = 0): Point => [x, y, z];
export const plus = ([x, y, z = 0]: Point, [u, v, w = 0]: Point): Point => [x + u, y + v, z + w];
export const times = ([x, y, z = 0]: Point, k: number): Point => [x * k, y * k, z * k];
export const minus = (a: Point, b: Point) => plus(a, times(b, -1));
export const dot = ([x, y, z = 0]: Point, [u, v, w = 0]: Point) => x * u + y * v + z * w;
export const magnitude = (a: Point) => Math.sqrt(dot(a, a));
export const distance = (a: Point, b: Point) => magnitude(minus(a, b));
export const unit = (a: Point) => times(a, 1 / magnitude(a));
export const along = (a: Point, b: Point, t: number) => plus(a, times(minus(b, a), t));
export const midpoint = (a: Point, b: Point) => along(a, b, 0.5);
export const direction = (a: Point, b: Point) => Math.atan2(b[1] - a[1], b[0] - a[0]) / DEGREE;

export function cross([x, y, z = 0]: Point, [u, v, w = 0]: Point): Point {
  return [y * w - z * v, z * u - x * w, x * v - y * u];
}

export function centroid(points: readonly Point[]): Point {
  return times(points.reduce(plus, ORIGIN), 1 / points.length);
}

export function polar(radius: number, degrees: number, centre = ORIGIN): Point {
  return plus(centre, times([Math.cos(degrees * DEGREE), Math.sin(degrees * DEGREE)], radius));
}

export function turned(point: Point, degrees: number, centre = ORIGIN): Point {
  return polar(distance(point, centre), direction(centre, point) + degrees, centre);
}

/** The angle between two vectors, from 0 to 180 degrees. */
export function angleBetween(u: Point, v: Point): number {
  return Math.atan2(magnitude(cross(u, v)), dot(u, v)) / DEGREE;
}

/** The foot of the perpendicular from `point` to the line through `a` and `b`. */
export function foot(point: Point, a: Point, b: Point): Point {
  const way = minus(b, a);
  return along(a, b, dot(minus(point, a), way) / dot(way, way));
}

export const reflected = (point: Point, a: Point, b: Point) => along(point, foot(point, a, b), 2);

export function linesMeet(a: Point, b: Point, c: Point, d: Point): Point {
  const normal = cross(minus(b, a), minus(d, c));
  if (magnitude(normal) < 1e-12) throw new Error('These lines are parallel, so they do not meet.');
  return along(a, b, dot(cross(minus(c, a), minus(d, c)), normal) / dot(normal, normal));
}

export function circlesMeet(o: Point, r: number, p: Point, s: number): [Point, Point] {
  const apart = distance(o, p);
  const spread = Math.acos((r * r + apart * apart - s * s) / (2 * r * apart)) / DEGREE;
  if (Number.isNaN(spread)) throw new Error('These circles do not meet.');
  return [polar(r, direction(o, p) + spread, o), polar(r, direction(o, p) - spread, o)];
}

/** Anticlockwise from the left end of a level base. */
export function regularPolygon(sides: number, radius = 1): Point[] {
  return steps(0, sides - 1).map((index) => polar(radius, -90 + (360 * (index - 0.5)) / sides));
}

const MOST_STEPS = 5000;

export function steps(from: number, to: number, step = 1): number[] {
  const length = Math.floor((to - from) / step + 1e-9) + 1;
  if (!(length <= MOST_STEPS)) {
    throw new Error(`Steps of ${step} from ${from} to ${to} make more than ${MOST_STEPS} values.`);
  }
  return Array.from({ length }, (_, index) => Number((from + index * step).toFixed(10)));
}

/** Each item with the next; when `closed`, the last with the first too. */
export function neighbours<Item>(items: readonly Item[], closed = false): [Item, Item][] {
  const pairs = items.map((item, i): [Item, Item] => [item, items[(i + 1) % items.length]!]);
  return closed ? pairs : pairs.slice(0, -1);
}

/** Where one unit of depth lands on the page, in the oblique view that textbooks use. */
export const DEPTH: Point = [0.42, 0.3];

export const flattened = ([x, y, z = 0]: Point) => plus([x, y], times(DEPTH, z));
