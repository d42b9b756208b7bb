import type { Bounds } from '../geometry/boxes';
import { DEGREE, ORIGIN, centroid, polar, type Point, type Span } from '../geometry/points';
import { ellipsePoints, traceCurve, traceRegion } from '../geometry/tracing';
import { LAYERS, PALE, type Look } from '../layout/sheet';
import { Pen, type LineLook } from './Pen';

/** Adds round and curved things. */
export class CurvePen extends Pen {
  ellipse(
    centre: Point,
    rx: number,
    ry: number,
    look: LineLook & { from?: number; to?: number } = {}
  ) {
    const points = ellipsePoints(centre, rx, ry, look.from, look.to);
    const isArc = look.from !== undefined || look.to !== undefined;
    if (look.fill) this.fill(points, { ...look, label: undefined });
    this.lines([points], look, points[Math.floor(points.length / (isArc ? 2 : 8))]);
  }

  circle(centre: Point, radius: number, look: Look = {}) {
    if (this.window || look.label !== undefined) return this.ellipse(centre, radius, radius, look);
    // An exact circle is a tenth of the size of a traced one.
    this.record(ellipsePoints(centre, radius, radius), (sheet) => {
      const outline = { centre: sheet.at(centre), radius: radius * sheet.pxPerUnit };
      const { fill, opacity = PALE } = look;
      if (fill) sheet.add(outline, { fill, fillOpacity: opacity }, LAYERS.fill);
      sheet.line(outline, look);
    });
  }

  arc(centre: Point, radius: number, from: number, to: number, look: LineLook = {}) {
    this.ellipse(centre, radius, radius, { ...look, from, to });
  }

  sector(centre: Point, radius: number, from: number, to: number, look: Look = {}) {
    const rim = ellipsePoints(centre, radius, radius, from, to);
    this.polygon([centre, ...rim], { fill: 'blue', ...look, label: undefined });
    this.text(polar(radius * 0.62, (from + to) / 2, centre), look.label ?? '', look);
  }

  circularSegment(centre: Point, radius: number, from: number, to: number, look: Look = {}) {
    this.polygon(ellipsePoints(centre, radius, radius, from, to), { fill: 'blue', ...look });
  }

  parametric(at: (t: number) => Point, span: Span, look: LineLook = {}) {
    const pieces = traceCurve(at, span, this.window);
    if (look.fill) this.fill(pieces.flat(), { ...look, label: undefined });
    this.lines(pieces, { tone: 'blue', ...look });
  }

  polarCurve(radius: (radians: number) => number, span: Span, look: LineLook = {}) {
    const at = (radians: number) => polar(radius(radians), radians / DEGREE);
    if (look.fill)
      this.fill([ORIGIN, ...traceCurve(at, span).flat()], { ...look, label: undefined });
    this.parametric(at, span, { ...look, fill: undefined });
  }

  region(holds: (x: number, y: number) => boolean, look: Look & Partial<Bounds> = {}) {
    const { x = this.window?.x, y = this.window?.y, fill = 'blue', opacity = PALE } = look;
    if (!x || !y) throw new Error('Outside a graph, a region needs the ranges x and y.');
    const rings = traceRegion(holds, { x, y });
    if (rings.length === 0) throw new Error('This region is empty.');
    this.record(rings.flat(), (sheet) => {
      for (const ring of rings) {
        const outline = { points: ring.map(sheet.at), closed: true };
        sheet.add(outline, { fill, fillOpacity: opacity }, LAYERS.fill);
      }
    });
    this.text(centroid(rings[0]!), look.label ?? '', look);
  }
}
