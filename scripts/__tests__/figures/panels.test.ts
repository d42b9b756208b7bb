import fc from 'fast-check';
import { boxPlot, deg, figure, graph, histogram, shape, steps, venn, words } from '@figures';
import { drawLatex } from '../../content/typeset';

const [A, B, C] = [
  [0, 0],
  [4, 0],
  [0, 3],
];
const drawing = (draw) => () =>
  shape({}, (s) => {
    s.polygon([A, B, C]);
    draw(s);
  });
const finished = (panel) => figure('A test figure.', panel).panels[0];
const subpaths = (panel, isWanted) =>
  panel.shapes.filter(isWanted).flatMap(({ path }) => path.match(/M/g)).length;

describe('marks that state a fact', () => {
  test('are drawn when true', () => {
    expect(
      drawing((s) => {
        s.rightAngle(B, A, C);
        s.angle(A, B, C, { label: deg(36.9) });
        s.angle(A, C, B, { label: deg(307), reflex: true });
        s.equalSides([
          [B, C],
          [A, [5, 0]],
        ]);
        s.parallel([
          [A, B],
          [[4, 3], C],
        ]);
      })
    ).not.toThrow();
  });

  test.each([
    ['right angle is 36.87°', (s) => s.rightAngle(A, B, C)],
    ['labelled 36° is 36.87°', (s) => s.angle(A, B, C, { label: deg(36) })],
    [
      'lengths 4.000, 3.000',
      (s) =>
        s.equalSides([
          [A, B],
          [A, C],
        ]),
    ],
    [
      'parallel differ by 36.87°',
      (s) =>
        s.parallel([
          [A, B],
          [B, C],
        ]),
    ],
    ['right angle is 45.00°', (s) => s.rightAngle(B, A, [1, 0, 1])],
  ])('are refused when false: %s', (message, draw) => {
    expect(drawing(draw)).toThrow(message);
  });

  test('are refused on axes that would distort an angle', () => {
    expect(() => graph({ x: [0, 9], y: [0, 4] }, (g) => g.rightAngle(B, A, C))).toThrow(
      'equal: true'
    );
  });
});

describe('labels', () => {
  const boxOf = ({ latex, x, y, size }) => {
    const { width, ascent, depth } = drawLatex(latex);
    const em = size / 1000;
    return { left: x, right: x + width * em, top: y - ascent * em, bottom: y + depth * em };
  };

  test('stay inside the panel and apart, wherever their points are', () => {
    const coordinate = fc.integer({ min: -5, max: 5 });
    const points = fc.uniqueArray(fc.tuple(coordinate, coordinate), {
      maxLength: 6,
      selector: String,
    });
    fc.assert(
      fc.property(points, (places) => {
        const panel = finished(
          graph({ x: [-5, 5], y: [-5, 5] }, (g) =>
            places.forEach((at) => g.point(at, { label: `(${at})` }))
          )
        );
        const boxes = panel.labels.map(boxOf);
        expect(panel.labels.filter(({ latex }) => latex.startsWith('('))).toHaveLength(
          places.length
        );
        boxes.forEach((a, index) => {
          expect(
            Math.min(a.left, a.top, panel.width - a.right, panel.height - a.bottom)
          ).toBeGreaterThan(0);
          const touches = (b) =>
            a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
          expect(boxes.slice(index + 1).filter(touches)).toEqual([]);
        });
      }),
      { seed: 1, numRuns: 15 }
    );
  });

  test('go on the hinted side', () => {
    const leftEdge = (side) =>
      finished(drawing((s) => s.label([1, 1], 'P', { side }))()).labels[0].x;
    expect(leftEdge('right') - leftEdge('left')).toBeGreaterThan(15);
  });

  test('that cannot be kept apart are named', () => {
    const pile = drawing((s) => steps(1, 4).forEach((n) => s.text([1, 1], `x^2 + ${n}`)));
    expect(pile).toThrow(/The labels "x\^2 \+ \d" and "x\^2 \+ \d".* collide/);
  });

  test('that are too wide, or are words set as algebra, are refused', () => {
    expect(drawing((s) => s.text(A, words('wide '.repeat(15))))).toThrow('too wide');
    expect(drawing((s) => s.text(A, 'radius'))).toThrow('write words');
  });
});

test('a cuboid has three dashed edges and nine solid ones, merged into two shapes', () => {
  const panel = finished(shape({}, (s) => s.cuboid([0, 0, 0], [4, 2, 3])));
  expect(panel.shapes).toHaveLength(2);
  expect(subpaths(panel, ({ dashed }) => dashed)).toBe(3);
  expect(subpaths(panel, ({ dashed }) => !dashed)).toBe(9);
});

test('the complement of a union is shaded as a frame with one hole', () => {
  const panel = finished(venn({ sets: ['A', 'B'], shade: (a, b) => !(a || b) }));
  expect(subpaths(panel, ({ fill }) => fill)).toBe(2);
});

test.each([
  ['one more edge', () => histogram({ edges: [0, 1], frequencies: [1, 2] })],
  ['must rise', () => boxPlot({ x: [0, 9], summary: [1, 5, 3, 6, 8] })],
  ['Use A, B, AB, none', () => venn({ sets: ['A', 'B'], regions: { C: 1 } })],
  ['low to high', () => graph({ x: [1, 0], y: [0, 1] })],
  ['not a finite number', drawing((s) => s.point([NaN, 0]))],
  ['plain words', () => figure('$x^2$', drawing(() => {})())],
])('impossible input is refused: %s', (message, build) => {
  expect(build).toThrow(message);
});
