import type { Shape } from '@/services/formula/shapes';

import { FONT_GLYPHS } from './font';

export type Point = [x: number, y: number];
/** A closed contour: its start alone, then a point for each line or three for each cubic curve. */
type Contour = Point[][];

const POINTS_TAKEN: Record<string, number> = { M: 1, L: 1, C: 3 };

export function parseContours(path: string): Contour[] {
  const contours: Contour[] = [];
  for (const [, command = '', values = ''] of path.matchAll(/([A-Ya-z])([^A-Za-z]*)/g)) {
    const numbers = (values.match(/-?[\d.]+/g) ?? []).map(Number);
    const points = numbers.flatMap((x, at): Point[] => (at % 2 ? [] : [[x, numbers[at + 1] ?? 0]]));
    if (points.length !== POINTS_TAKEN[command]) {
      throw new Error(`The path command "${command}${values}" is not supported.`);
    }
    if (command === 'M') contours.push([]);
    contours.at(-1)?.push(points);
  }
  return contours;
}

/** A key is `name@scale`, or the path itself for a shape that is not in the font. */
export function glyphKey(name: string, scale: number): string {
  const rounded = Number(scale.toFixed(3));
  return rounded === 1 ? name : `${name}@${rounded}`;
}

function relativeCommand(points: Point[], [fromX, fromY]: Point): [string, number[]] {
  const offsets = points.flatMap(([x, y]) => [x - fromX, y - fromY]);
  if (points.length === 3) return ['c', offsets];
  if (offsets[0] === 0) return ['v', offsets.slice(1)];
  return offsets[1] === 0 ? ['h', offsets.slice(0, 1)] : ['l', offsets];
}

function relativeOutline(contours: Contour[]): string {
  let outline = '';
  let previousStart: Point | undefined;
  for (const [[start = [0, 0] as Point] = [], ...segments] of contours) {
    if (previousStart) outline += `m${start[0] - previousStart[0]} ${start[1] - previousStart[1]}`;
    let from = start;
    let previousCommand = '';
    for (const points of segments) {
      const [command, offsets] = relativeCommand(points, from);
      outline += (command === previousCommand ? ' ' : command) + offsets.join(' ');
      previousCommand = command;
      from = points.at(-1) ?? from;
    }
    outline += 'z';
    previousStart = start;
  }
  return outline.replaceAll(' -', '-');
}

/** The glyph at its scale, with y growing down. Its box holds every control point, so all ink. */
export function shapeOfKey(key: string): Shape {
  const [name = '', scaleText = '1'] = key.split('@');
  const scale = Number(scaleText);
  const { path, advance } = FONT_GLYPHS.get(name) ?? { path: name, advance: 0 };
  const contours = parseContours(path).map((contour) =>
    contour.map((points) =>
      points.map(([x, y]): Point => [Math.round(x * scale), Math.round(-y * scale)])
    )
  );
  const points = contours.flat(2);
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const [startX = 0, startY = 0] = points[0] ?? [];
  const [endX = 0, endY = 0] = contours.at(-1)?.[0]?.[0] ?? [];
  return {
    advance: Math.round(advance * scale),
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
    startX,
    startY,
    endX,
    endY,
    outline: relativeOutline(contours),
  };
}
