import { boundsOf, clipLine, clipPolygon, type Bounds } from '../geometry/boxes';
import {
  centroid,
  direction,
  distance,
  flattened,
  midpoint,
  neighbours,
  along,
  polar,
} from '../geometry/points';
import type { Point } from '../geometry/points';
import { fitPanel, type LaidPanel, type PanelOptions, type Scene } from '../layout/fit';
import { ARROW_LENGTH, LAYERS, RANKS, type Look, type Sheet } from '../layout/sheet';
import { aroundPoint, besideLine, centredOn } from '../layout/spots';
import type { Caption } from '../layout/text';

export type LineLook = Look & { arrow?: boolean };

/** Records points, lines and labels in the author's coordinates, to paint once the scale is known. */
export class Pen {
  private readonly jobs: ((sheet: Sheet) => void)[] = [];
  private readonly reach: Point[] = [];

  /** Lines and fills are clipped to `window`. Without one, the panel fits whatever is drawn. */
  constructor(
    protected readonly window?: Bounds,
    protected readonly equal = true
  ) {}

  /** Paints in px. `points` are those that the panel must make room for. */
  record(points: readonly Point[], job: (sheet: Sheet) => void) {
    this.reach.push(...points.map(flattened));
    this.jobs.push(job);
  }

  layOut(options: PanelOptions & Pick<Scene, 'scale'>, usualHeight: number): LaidPanel {
    if (this.jobs.length === 0) throw new Error('This panel draws nothing.');
    const scene: Scene = {
      bounds: this.window ?? boundsOf(this.reach),
      equal: this.equal,
      height: options.height ?? usualHeight,
      scale: options.scale,
      paint: (sheet) => this.jobs.forEach((job) => job(sheet)),
    };
    return fitPanel(scene, options);
  }

  point(at: Point, look: Look & { open?: boolean; radius?: number } = {}) {
    const { tone = 'ink', open, radius = open ? 3.5 : 3 } = look;
    const paint = open
      ? { stroke: tone, strokeWidth: 1.75, fill: 'paper' as const }
      : { fill: tone };
    this.record([at], (sheet) => sheet.add({ centre: sheet.at(at), radius }, paint, LAYERS.dot));
    if (look.label !== undefined) this.label(at, look.label, look);
  }

  label(at: Point, text: Caption, { tone, side }: Look = {}) {
    this.record([at], (sheet) => {
      const outward = this.window ? 45 : direction(sheet.centre, sheet.at(at));
      sheet.label(text, aroundPoint(sheet.at(at), outward, side), RANKS.point, tone);
    });
  }

  text(at: Point, text: Caption, { tone }: Look = {}) {
    this.record([at], (sheet) => sheet.label(text, centredOn(sheet.at(at)), RANKS.fixed, tone));
  }

  /** The label leans away from `inside`, or from the middle of the panel. */
  sideLabel(
    a: Point,
    b: Point,
    text: Caption,
    { tone, side, inside }: Look & { inside?: Point } = {}
  ) {
    this.record([a, b], (sheet) => {
      const near = sheet.at(midpoint(a, b));
      const fallback = direction(inside ? sheet.at(inside) : sheet.centre, near);
      const stretch = [along(a, b, 0.15), along(a, b, 0.85)].map(sheet.at);
      const spots = besideLine([stretch], { near, pull: 0.4, fallback, side });
      sheet.label(text, spots, RANKS.point, tone);
    });
  }

  segment(a: Point, b: Point, look: LineLook = {}) {
    this.lines([[a, b]], { ...look, label: undefined });
    if (look.label !== undefined) this.sideLabel(a, b, look.label, look);
  }

  arrow(from: Point, to: Point, look: Look & { midArrow?: boolean } = {}) {
    const { tone = 'ink', midArrow } = look;
    this.segment(from, to, { ...look, arrow: !midArrow });
    if (!midArrow) return;
    this.record([], (sheet) => {
      const [start, end] = [sheet.at(from), sheet.at(to)];
      sheet.arrowhead(start, polar(5, direction(start, end), midpoint(start, end)), tone, 10);
    });
  }

  path(points: readonly Point[], look: LineLook = {}) {
    this.lines([points], look);
  }

  fill(points: readonly Point[], look: Look = {}) {
    const ring = this.window ? clipPolygon(points, this.window) : points;
    this.record(ring, (sheet) => sheet.shade(ring.map(sheet.at), { fill: 'blue', ...look }));
    if (look.label !== undefined) this.text(centroid(ring), look.label, look);
  }

  polygon(points: readonly Point[], look: Look & { sides?: Caption[]; vertices?: Caption[] } = {}) {
    const edges = neighbours(points, true);
    this.fill(points, { fill: undefined, ...look });
    this.lines([[...points, ...points.slice(0, 1)]], { ...look, label: undefined });
    edges.forEach(([a, b], index) => {
      this.sideLabel(a, b, look.sides?.[index] ?? '', { inside: centroid(points) });
      this.record([], (sheet) => {
        const outward = direction(sheet.at(centroid(points)), sheet.at(a));
        sheet.label(
          look.vertices?.[index],
          aroundPoint(sheet.at(a), outward, undefined, 4),
          RANKS.point
        );
      });
    });
  }

  /** The pieces of one line. Its label goes near `near`, or else towards the line's end. */
  protected lines(all: (readonly Point[])[], look: LineLook, near?: Point) {
    const { window } = this;
    const pieces = window ? all.flatMap((piece) => clipLine(piece, window)) : all;
    this.record(pieces.flat(), (sheet) => {
      const drawn = pieces.map((piece) => piece.map(sheet.at));
      const last = drawn.at(-1) ?? [];
      const end = last.at(-1) ?? sheet.centre;
      if (look.arrow && last.length > 1) {
        // The line stops inside the head, or its blunt end would show at the tip.
        while (last.length > 1 && distance(last.at(-1)!, end) < ARROW_LENGTH) last.pop();
        sheet.arrowhead(last.at(-1)!, end, look.tone ?? 'ink', ARROW_LENGTH + 1);
        last.push(polar(ARROW_LENGTH - 2, direction(end, last.at(-1)!), end));
      }
      for (const points of drawn) {
        const closed = points.length > 2 && distance(points[0]!, points.at(-1)!) < 1e-6;
        sheet.line({ points, closed }, look);
      }
      if (look.label === undefined) return;
      const preference = near ? { near: sheet.at(near), pull: 0.4 } : { near: end, pull: 0.06 };
      const fallback = this.window ? 90 : direction(sheet.centre, preference.near);
      const spots = besideLine(drawn, { ...preference, fallback, side: look.side });
      sheet.label(look.label, spots, RANKS.line, look.tone);
    });
  }
}
