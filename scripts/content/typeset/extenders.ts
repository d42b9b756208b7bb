import { parseContours, type Point } from './outline';

const CURVE_STEPS = [0.2, 0.4, 0.6, 0.8, 1];

function pointOnCurve(points: Point[], t: number): Point {
  const closer = points.slice(1).map(([x, y], index): Point => {
    const [fromX, fromY] = points[index] ?? [x, y];
    return [fromX + (x - fromX) * t, fromY + (y - fromY) * t];
  });
  return closer.length > 0 ? pointOnCurve(closer, t) : (points[0] ?? [0, 0]);
}

/**
 * The stretches of ink that a straight cut meets. `axis` is the coordinate held at `level`.
 * MathJax lengthens a bracket, bar or arrow by stretching a glyph and clipping it to its straight
 * middle, so one cut gives the bars that replace it.
 */
export function inkAcross(path: string, axis: 0 | 1, level: number): [from: number, to: number][] {
  const other = axis === 0 ? 1 : 0;
  const crossings: number[] = [];
  for (const contour of parseContours(path)) {
    const polygon: Point[] = [];
    for (const points of contour) {
      const curve = [...polygon.slice(-1), ...points];
      polygon.push(
        ...(points.length > 1 ? CURVE_STEPS.map((t) => pointOnCurve(curve, t)) : points)
      );
    }
    polygon.forEach((to, index) => {
      const from = polygon.at(index - 1) ?? to;
      if (from[axis] < level === to[axis] < level) return;
      const share = (level - from[axis]) / (to[axis] - from[axis]);
      crossings.push(from[other] + (to[other] - from[other]) * share);
    });
  }
  crossings.sort((a, b) => a - b);
  return crossings.flatMap((from, index): [number, number][] =>
    index % 2 ? [] : [[from, crossings[index + 1] ?? from]]
  );
}
