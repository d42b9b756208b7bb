import { clamped, clipSegment, corners, extent, type Bounds } from '../geometry/boxes';
import {
  along,
  direction,
  distance,
  minus,
  plus,
  polar,
  steps,
  times,
  unit,
} from '../geometry/points';
import type { Point, Span } from '../geometry/points';
import { traceCurve } from '../geometry/tracing';
import type { Look } from '../layout/sheet';
import { ShapePen } from './ShapePen';

type RealFunction = (x: number) => number;
type CurveLook = Look & { labelAt?: number };
export type FiveNumbers = readonly [
  min: number,
  q1: number,
  median: number,
  q3: number,
  max: number,
];

const slopeAt = (f: RealFunction, x: number) => (f(x + 1e-5) - f(x - 1e-5)) / 2e-5;

/** Adds what needs axes. */
export class GraphPen extends ShapePen {
  constructor(
    private readonly view: Bounds,
    equal: boolean
  ) {
    super(view, equal);
  }

  curve(f: RealFunction, look: CurveLook & { domain?: Span } = {}) {
    const { domain = this.view.x, labelAt } = look;
    const near: Point | undefined = labelAt === undefined ? undefined : [labelAt, f(labelAt)];
    this.lines(
      traceCurve((x) => [x, f(x)], domain, this.view),
      { tone: 'blue', ...look },
      near
    );
  }

  line(a: Point, b: Point, look: CurveLook = {}) {
    const far =
      Math.max(...corners(this.view).map((corner) => distance(corner, a))) / distance(a, b);
    const ends = clipSegment(along(a, b, -far - 1), along(a, b, far + 1), this.view);
    if (!ends) throw new Error('This line misses the graph.');
    const share = ((look.labelAt ?? NaN) - a[0]) / (b[0] - a[0]);
    const near = Number.isFinite(share) ? along(a, b, share) : undefined;
    this.lines([ends], { tone: 'blue', ...look }, near);
  }

  horizontal(y: number, look: CurveLook = {}) {
    this.line([0, y], [1, y], look);
  }

  vertical(x: number, look: Look = {}) {
    this.line([x, 0], [x, 1], look);
  }

  asymptote(where: { x: number } | { y: number }, look: CurveLook = {}) {
    const dashed: Look = { tone: 'muted', dashed: true, ...look };
    if ('x' in where) this.vertical(where.x, dashed);
    else this.horizontal(where.y, dashed);
  }

  tangent(f: RealFunction, x: number, look: CurveLook & { length?: number } = {}) {
    this.lineThrough([x, f(x)], [1, slopeAt(f, x)], { tone: 'red', ...look });
  }

  normal(f: RealFunction, x: number, look: CurveLook & { length?: number } = {}) {
    this.lineThrough([x, f(x)], [-slopeAt(f, x), 1], { tone: 'green', ...look });
  }

  area(f: RealFunction, span: Span, look: Look & { to?: RealFunction } = {}) {
    const { to = () => 0 } = look;
    const edge = (g: RealFunction) => traceCurve((x) => [x, g(x)], span, this.view).flat();
    this.fill([...edge(f), ...edge(to).reverse()], { ...look, label: undefined });
    if (look.label === undefined) return;
    const xs = steps(0.01, 0.99, 0.02).map((share) => span[0] + share * extent(span));
    const weight = (x: number) => Math.abs(f(x) - to(x));
    const x =
      xs.reduce((sum, at) => sum + at * weight(at), 0) /
      xs.reduce((sum, at) => sum + weight(at), 0);
    const centre: Point = [x, (clamped(f(x), this.view.y) + clamped(to(x), this.view.y)) / 2];
    if (look.side) this.label(centre, look.label, look);
    else this.text(centre, look.label, look);
  }

  guides([x, y]: Point, look: Look = {}) {
    const points: Point[] = [
      [x, clamped(0, this.view.y)],
      [x, y],
      [clamped(0, this.view.x), y],
    ];
    this.path(points, { tone: 'muted', dashed: true, thin: true, ...look });
  }

  slopeField(slope: (x: number, y: number) => number, step: number, { tone = 'muted' }: Look = {}) {
    const inner = ([from, to]: Span) =>
      steps(Math.floor(from / step + 1) * step, to - step / 4, step);
    const points = inner(this.view.x).flatMap((x) => inner(this.view.y).map((y): Point => [x, y]));
    this.record([], (sheet) => {
      const half = Math.min(6, step * sheet.pxPerUnit * 0.34);
      for (const point of points) {
        const rise = slope(point[0], point[1]);
        if (Number.isNaN(rise)) continue;
        const at = sheet.at(point);
        const heading = direction(at, sheet.at(plus(point, [1, clamped(rise, [-1e6, 1e6])])));
        sheet.line(
          { points: [polar(-half, heading, at), polar(half, heading, at)] },
          { tone, thin: true }
        );
      }
    });
  }

  scatter(points: readonly Point[], look: Look & { radius?: number } = {}) {
    for (const point of points) this.point(point, { tone: 'blue', radius: 2.5, ...look });
  }

  bar(from: number, to: number, height: number, look: Look = {}) {
    const { tone = look.fill ?? 'blue', label = '' } = look;
    const style = { fill: tone, opacity: 0.3, thin: true, ...look, tone, label: undefined };
    this.polygon(corners({ x: [from, to], y: [0, height] }), style);
    this.label([(from + to) / 2, height], label, { side: 'above' });
  }

  box(
    summary: FiveNumbers,
    look: Look & { y?: number; thickness?: number; outliers?: number[] } = {}
  ) {
    const [min, q1, median, q3, max] = summary;
    if (!(min <= q1 && q1 <= median && median <= q3 && q3 <= max)) {
      throw new Error(`A box plot's five numbers must rise: ${summary.join(', ')}.`);
    }
    const { y = 1, thickness = 1, outliers = [], tone = 'blue' } = look;
    const upright = (x: number, share: number): Point[] => [
      [x, y - thickness * share],
      [x, y + thickness * share],
    ];
    this.polygon(corners({ x: [q1, q3], y: [y - thickness / 2, y + thickness / 2] }), {
      tone,
      fill: tone,
    });
    this.lines([upright(min, 0.25), upright(median, 0.5), upright(max, 0.25)], { tone });
    this.lines(
      [
        [
          [min, y],
          [q1, y],
        ],
        [
          [q3, y],
          [max, y],
        ],
      ],
      { tone }
    );
    for (const x of outliers) this.point([x, y], { tone: 'red' });
  }

  interval(
    from: number,
    to: number,
    look: Look & { open?: 'from' | 'to' | 'both'; y?: number } = {}
  ) {
    const { open, y = 0.6, tone = 'blue', label = '' } = look;
    const at = (x: number): Point => [clamped(x, this.view.x), y];
    const centre = along(at(from), at(to), 0.5);
    for (const x of [from, to]) this.segment(centre, at(x), { tone, arrow: !Number.isFinite(x) });
    for (const [x, end] of [
      [from, 'from'],
      [to, 'to'],
    ] as const) {
      if (Number.isFinite(x))
        this.point(at(x), { tone, radius: 4, open: open === end || open === 'both' });
    }
    this.label(centre, label, { side: 'above', ...look, tone });
  }

  private lineThrough(point: Point, way: Point, look: CurveLook & { length?: number }) {
    if (look.length === undefined) return this.line(point, plus(point, way), look);
    const half = times(unit(way), look.length / 2);
    this.path([minus(point, half), plus(point, half)], look);
  }
}
