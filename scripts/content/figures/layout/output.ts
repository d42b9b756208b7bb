import type { Figure, FigurePanel } from '@/types/figure';
import { extent, middle } from '../geometry/boxes';
import { neighbours, type Point } from '../geometry/points';
import { simplified } from '../geometry/tracing';
import { PANEL_MARGIN, SMALL_WIDTH, type LaidPanel } from './fit';
import type { Outline, Paint } from './sheet';

const TOLERANCE = 0.12;

const tenths = (value: number) => Math.round(value * 10) / 10 || 0;
const listed = (values: number[]) =>
  values.map(tenths).join(' ').replace(/\b0\./g, '.').replace(/ -/g, '-');

function pathData(outline: Outline, place: (point: Point) => Point): string {
  if ('radius' in outline) {
    const [x, y] = place(outline.centre);
    const r = tenths(outline.radius);
    const half = (across: number) => `a${listed([r, r, 0, 1, 0, across, 0])}`;
    return `M${listed([x - r, y])}${half(2 * r)}${half(-2 * r)}z`;
  }
  const points = simplified(outline.points, TOLERANCE).map(place);
  const moves = neighbours(points).flatMap(([a, b]) => [b[0] - a[0], b[1] - a[1]]);
  return `M${listed([points[0]![0], points[0]![1]])}l${listed(moves)}${outline.closed ? 'z' : ''}`;
}

function finishPanel(panel: LaidPanel, bodyHeight: number, titleHeight: number): FigurePanel {
  const left = middle(panel.body)[0] - panel.width / 2;
  const top = panel.body.y[0] + bodyHeight + PANEL_MARGIN;
  const place = ([x, y]: Point): Point => [tenths(x - left), tenths(top - y)];

  // Each shape becomes a native view, so a run of one style is merged into one path.
  const runs: { paint: Paint; path: string }[] = [];
  for (const { outline, paint } of [...panel.strokes].sort((a, b) => a.layer - b.layer)) {
    const last = runs.at(-1);
    const path = pathData(outline, place);
    if (last && JSON.stringify(last.paint) === JSON.stringify(paint)) last.path += path;
    else runs.push({ paint, path });
  }

  return {
    width: panel.width,
    height: Math.ceil(bodyHeight + titleHeight + 2 * PANEL_MARGIN),
    shapes: runs.map(({ path, paint }) => ({ path, ...paint })),
    labels: panel.labels.flatMap(({ block, centre, tone }) =>
      block.lines.map(({ latex, width, drop }) => {
        const [x, y] = place([centre[0] - width / 2, centre[1] + block.height / 2 - drop]);
        return { latex, x, y, size: block.size, tone };
      })
    ),
  };
}

/** Two small panels that share a row get one height, so that their titles line up. */
export function figure(description: string, ...panels: LaidPanel[]): Omit<Figure, 'id'> {
  if (!description.trim() || /[$\\]/.test(description)) {
    throw new Error('A figure needs a description in plain words, without LaTeX.');
  }
  if (panels.length === 0) throw new Error('A figure needs a panel.');
  const rows: LaidPanel[][] = [];
  for (const panel of panels) {
    const row = rows.at(-1);
    if (row?.length === 1 && [...row, panel].every(({ width }) => width === SMALL_WIDTH))
      row.push(panel);
    else rows.push([panel]);
  }
  return {
    description,
    panels: rows.flatMap((row) => {
      const bodyHeight = Math.max(...row.map(({ body }) => extent(body.y)));
      const titleHeight = Math.max(...row.map((panel) => panel.titleHeight));
      return row.map((panel) => finishPanel(panel, bodyHeight, titleHeight));
    }),
  };
}
