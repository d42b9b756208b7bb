import type { FigureTone } from '@/types/figure';
import { corners, middle, type Bounds } from '../geometry/boxes';
import {
  DEGREE,
  DEPTH,
  centroid,
  cross,
  dot,
  minus,
  neighbours,
  plus,
  type Point,
} from '../geometry/points';
import { ellipsePoints } from '../geometry/tracing';
import type { Look } from '../layout/sheet';
import type { Caption } from '../layout/text';
import { MarkPen } from './MarkPen';

type SolidLook = Look & { section?: FigureTone };

interface CellOptions {
  widths?: number[];
  heights?: number[];
  top?: Caption[];
  left?: Caption[];
  fills?: (row: number, column: number) => FigureTone | undefined;
  frame?: 'grid' | 'brackets' | 'none';
}

/** How flat a level circle looks. */
const TILT = 0.3;
const LINE_OF_SIGHT: Point = [-DEPTH[0], -DEPTH[1], 1];
const SECTION_OPACITY = 0.3;

const hiddenEdge = ({ tone }: Look): Look => ({ tone, dashed: true, thin: true });

/** Adds solids and grids of cells. */
export class ShapePen extends MarkPen {
  cuboid([x, y, z = 0]: Point, [farX, farY, farZ = 0]: Point, look: SolidLook = {}) {
    const front = corners({ x: [x, farX], y: [y, farY] }).map((corner) => plus(corner, [0, 0, z]));
    this.prism(front, [0, 0, farZ - z], look);
  }

  prism(end: readonly Point[], slide: Point, look: SolidLook = {}) {
    const slid = (point: Point) => plus(point, slide);
    const walls = neighbours(end, true).map(([a, b]) => [a, b, slid(b), slid(a)]);
    this.polyhedron([end, end.map(slid), ...walls], look);
    this.fill(end, { fill: look.section, opacity: SECTION_OPACITY });
  }

  pyramid(base: readonly Point[], apex: Point, look: Look = {}) {
    this.polyhedron([base, ...neighbours(base, true).map((edge) => [...edge, apex])], look);
  }

  cylinder(base: Point, radius: number, height: number, look: SolidLook = {}) {
    this.cone(base, radius, height, { ...look, topRadius: radius });
  }

  cone(base: Point, radius: number, height: number, look: SolidLook & { topRadius?: number } = {}) {
    const { topRadius = 0, tone } = look;
    const top = plus(base, [0, height]);
    // The outline touches each ellipse this far above its widest point.
    const lift = Math.asin((TILT * (radius - topRadius)) / height) / DEGREE;
    const front = ellipsePoints(base, radius, radius * TILT, 180 - lift, 360 + lift);
    const back = ellipsePoints(top, topRadius, topRadius * TILT, lift, 180 - lift);
    this.polygon([...front, ...back], { ...look, label: undefined });
    this.path(ellipsePoints(base, radius, radius * TILT, lift, 180 - lift), hiddenEdge(look));
    if (topRadius === 0) return;
    const lid = ellipsePoints(top, topRadius, topRadius * TILT, 180 - lift, 360 + lift);
    this.path(lid, { tone });
    this.fill([...lid, ...back], { fill: look.section, opacity: SECTION_OPACITY });
  }

  sphere(centre: Point, radius: number, look: Look = {}) {
    this.circle(centre, radius, look);
    this.ellipse(centre, radius, radius * TILT, { tone: look.tone, thin: true, from: 180 });
    this.ellipse(centre, radius, radius * TILT, { ...hiddenEdge(look), to: 180 });
  }

  cells(topLeft: Point, rows: Caption[][], options: CellOptions = {}) {
    const { widths, heights, top, left, fills, frame = 'grid' } = options;
    let [right, y] = topLeft;
    rows.forEach((row, rowIndex) => {
      let x = topLeft[0];
      const bottom = y - (heights?.[rowIndex] ?? 1);
      row.forEach((text, column) => {
        const cell: Bounds = { x: [x, x + (widths?.[column] ?? 1)], y: [bottom, y] };
        const [midX, midY] = middle(cell);
        const look = { fill: fills?.(rowIndex, column), thin: true, label: text };
        if (frame === 'grid') this.polygon(corners(cell), look);
        else this.fill(corners(cell), look);
        if (rowIndex === 0) this.label([midX, y], top?.[column] ?? '', { side: 'above' });
        if (column === 0) this.label([x, midY], left?.[rowIndex] ?? '', { side: 'left' });
        x = cell.x[1];
      });
      [right, y] = [Math.max(right, x), bottom];
    });
    if (frame !== 'brackets') return;
    for (const [x, lip] of [
      [topLeft[0], 0.15],
      [right, -0.15],
    ] as const) {
      this.path(
        [
          [x + lip, topLeft[1]],
          [x, topLeft[1]],
          [x, y],
          [x + lip, y],
        ],
        { thin: true }
      );
    }
  }

  /** An edge of a convex solid is hidden when both of its faces are turned away. */
  private polyhedron(faces: (readonly Point[])[], look: Look) {
    const core = centroid(faces.flat());
    const edges = new Map<string, { ends: [Point, Point]; seen: boolean }>();
    for (const face of faces) {
      const centre = centroid(face);
      const normal = cross(minus(face[0]!, centre), minus(face[1]!, centre));
      const seen = dot(normal, minus(centre, core)) * dot(normal, LINE_OF_SIGHT) < 0;
      if (seen) this.fill(face, { fill: look.fill, opacity: look.opacity });
      for (const ends of neighbours(face, true)) {
        const key = ends.map(String).sort().join(' ');
        if (!edges.get(key)?.seen) edges.set(key, { ends, seen });
      }
    }
    const edgesSeen = (seen: boolean) =>
      [...edges.values()].filter((edge) => edge.seen === seen).map(({ ends }) => ends);
    this.lines(edgesSeen(false), hiddenEdge(look));
    this.lines(edgesSeen(true), { tone: look.tone, thin: look.thin });
  }
}
