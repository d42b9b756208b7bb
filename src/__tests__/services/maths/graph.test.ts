import fc from 'fast-check';

import { readCurve } from '@/services/maths/graph/curve';
import { pointNear } from '@/services/maths/graph/readPoint';
import { sampleCurve } from '@/services/maths/graph/sample';
import {
  canvasX,
  canvasY,
  gridValues,
  HOME_VIEWPORT,
  panned,
  zoomed,
} from '@/services/maths/graph/viewport';

import { RUNS } from './support';

const FRAME = { ...HOME_VIEWPORT, width: 360, height: 300 };
const strokesOf = (text, low = -10, high = 10) => sampleCurve(readCurve(text).value, { low, high });
const extentsOf = (...args) => strokesOf(...args).map((stroke) => [stroke[0], stroke.at(-2)]);
const rounded = (extents) => extents.map((ends) => ends.map((x) => Number(x.toFixed(1)) + 0));

it.each([
  'x',
  '500x',
  '1e9x^3',
  'y = sin(50x)',
  'x^(1/3)',
  'abs(x)',
  '1/(x^2-2x+1.001)',
  'e^x',
  '3',
])('draws %s as one stroke of 400 points', (text) => {
  expect(strokesOf(text).map((stroke) => stroke.length / 2)).toEqual([400]);
});

it.each(['0.1/x', '1e-9/x', '0.001/x^2', 'x+0.0001x^-1', 'abs(x)/x', 'ln(x^2)'])(
  'breaks %s at 0',
  (text) => {
    expect(rounded(extentsOf(text))).toEqual([
      [-10, 0],
      [0, 10],
    ]);
  }
);

it.each([
  ['√(4−x²)', [[-2, 2]]],
  ['ln x', [[0, 10]]],
  ['x^0.5', [[0, 10]]],
  ['x^x', [[0, 10]]],
  [
    '1/(x²−2x+1)',
    [
      [-10, 1],
      [1, 10],
    ],
  ],
  ['√(−1−x²)', []],
])('draws %s only where it is defined', (text, extents) => {
  expect(rounded(extentsOf(text))).toEqual(extents);
});

it('follows a curve off the screen beside its pole', () => {
  const [left, right] = strokesOf('0.1/x');
  expect(left.at(-1)).toBeLessThan(-1000);
  expect(right[1]).toBeGreaterThan(1000);
});

it('never joins tan x across a pole, however the view is moved', () => {
  const branch = (x) => Math.round(x / Math.PI);
  fc.assert(
    fc.property(
      fc.integer({ min: -500, max: 500 }),
      fc.integer({ min: 1, max: 20_000 }),
      (low, span) => {
        const extents = extentsOf('tan x', low, low + span);
        expect(extents.length).toBeGreaterThanOrEqual(Math.min(span / 4, 390));
        expect(extents.filter(([from, to]) => branch(from) - branch(to) !== 0)).toEqual([]);
      }
    ),
    { ...RUNS, numRuns: 60 }
  );
});

it.each([
  ['x/0', 'divide-by-zero'],
  ['x!', 'undefined'],
  ['x+tan(π/2)', 'undefined'],
  ['2t', 'syntax'],
])('refuses %s', (text, kind) => {
  expect(readCurve(text).kind).toBe(kind);
});

describe('the view', () => {
  it('follows a drag, and keeps the focus of a zoom still', () => {
    expect(panned(FRAME, 18, 36)).toEqual({ x: -1, y: 2, span: 20 });
    const focus = { x: canvasX(FRAME, 4), y: canvasY(FRAME, -3) };
    const closer = { ...FRAME, ...zoomed(FRAME, 4, focus) };
    expect(closer.span).toBe(5);
    expect(canvasX(closer, 4)).toBeCloseTo(focus.x);
    expect(canvasY(closer, -3)).toBeCloseTo(focus.y);
  });

  it('stops zooming at its limits', () => {
    expect([1e9, 0].map((factor) => zoomed(FRAME, factor, { x: 0, y: 0 }).span)).toEqual([
      0.001, 20_000,
    ]);
  });

  it('rules the grid at round values', () => {
    expect(gridValues({ ...FRAME, x: 0.5, span: 1 }).xs).toEqual([
      0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1,
    ]);
  });
});

describe('reading a point', () => {
  const tap = (texts, x, y) =>
    pointNear(
      texts.map((text) => readCurve(text).value ?? null),
      FRAME,
      { x: canvasX(FRAME, x), y: canvasY(FRAME, y) }
    );

  it('takes the nearest curve, at a round x', () => {
    expect(tap(['x', '', 'x²'], 2.02, 4.03)).toMatchObject({ index: 2, text: 'x = 2, y = 4' });
    expect(tap(['sin x'], 1, 0.84).text).toBe('x = 1, y ≈ 0.841471');
  });

  it('shows an exact zero as 0', () => {
    expect(tap(['0.3−3x'], 0.1, 0).text).toBe('x = 0.1, y = 0');
  });

  it('reads a steep curve, and nothing far from a curve', () => {
    expect(tap(['500x'], 0.3, 5).text).toBe('x = 0.01, y = 5');
    expect(tap(['x'], -5, 5)).toBeNull();
  });
});
