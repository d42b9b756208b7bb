import fc from 'fast-check';
import { circlesMeet, distance, linesMeet, piTicks, steps } from '@figures';
import { neighbours } from '../../content/figures/geometry/points';
import { traceCurve, traceRegion } from '../../content/figures/geometry/tracing';

const WINDOW = { x: [-5, 5], y: [-5, 5] };
const piecesOf = (f) => traceCurve((x) => [x, f(x)], WINDOW.x, WINDOW);
const areaOf = (rings) =>
  rings
    .flatMap((ring) => neighbours(ring, true))
    .reduce((sum, [a, b]) => sum + (a[0] * b[1] - a[1] * b[0]) / 2, 0);

test('a curve is broken at a pole, wherever the pole falls between samples', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (thousandths) => {
      expect(piecesOf((x) => 1 / (x - thousandths / 1000))).toHaveLength(2);
    }),
    { seed: 1, numRuns: 40 }
  );
});

test('a curve is broken at a jump but not where it is only steep', () => {
  expect(piecesOf((x) => (x < 0.3 ? 1 : 2))).toHaveLength(2);
  expect(piecesOf((x) => Math.tanh(500 * x))).toHaveLength(1);
});

test('a curve runs to the edge of its domain', () => {
  const [[first]] = piecesOf((x) => Math.sqrt(x - 0.01));
  expect(first[1]).toBeLessThan(0.001);
});

test('a region with a hole has the area of its mathematics', () => {
  const ring = traceRegion((x, y) => Math.hypot(x, y) > 2 && Math.hypot(x, y) < 4, WINDOW);
  expect(ring).toHaveLength(2);
  expect(areaOf(ring)).toBeCloseTo(12 * Math.PI, 1);
  expect(areaOf(traceRegion((x, y) => y > x, WINDOW))).toBeCloseTo(50, 1);
});

test('intersections lie on both things that meet', () => {
  expect(distance(linesMeet([0, 0], [1, 1], [0, 4], [4, 0]), [2, 2])).toBeCloseTo(0);
  const [left, right] = circlesMeet([0, 0], 5, [6, 0], 5);
  expect(distance(left, [3, 4]) + distance(right, [3, -4])).toBeCloseTo(0);
  expect(() => linesMeet([0, 0], [1, 1], [0, 1], [1, 2])).toThrow('parallel');
  expect(() => circlesMeet([0, 0], 1, [6, 0], 1)).toThrow('do not meet');
});

test('multiples of π are written in lowest terms', () => {
  const labels = piTicks(-0.5, 1.5, 0.5).map(([, label]) => label);
  expect(labels).toEqual(['-\\frac{\\pi}{2}', 0, '\\frac{\\pi}{2}', '\\pi', '\\frac{3\\pi}{2}']);
});

test('a step of zero is refused', () => {
  expect(() => steps(0, 1, 0)).toThrow('more than 5000');
});
