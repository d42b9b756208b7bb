import {
  along,
  distance,
  figure,
  graph,
  linesMeet,
  midpoint,
  pt,
  turned,
  type Point,
} from '@figures';

const [A, B, C, D] = [pt(1, 1), pt(9, 1), pt(5, 9), pt(11, 7)];

/** Two points on the perpendicular bisector of PQ. */
const bisector = (P: Point, Q: Point) => [midpoint(P, Q), turned(Q, -90, midpoint(P, Q))] as const;
const vertex = (P: Point, Q: Point, R: Point) => linesMeet(...bisector(P, Q), ...bisector(Q, R));

const [V, W] = [vertex(A, B, C), vertex(B, D, C)];
const outerEdges = [
  [V, A, B],
  [W, B, D],
  [W, D, C],
  [V, C, A],
] as const;

export default {
  main: figure(
    'Sites A at (1, 1), B at (9, 1), C at (5, 9) and D at (11, 7). Five edges divide the plane into four cells and meet at two vertices. The largest empty circle is centred on the vertex V and passes through A, B and C.',
    graph({ x: [-1, 12], y: [-1.6, 11], equal: true, xTicks: 2, yTicks: 2, grid: false }, (g) => {
      g.circle(V, distance(V, A), { tone: 'red', dashed: true, thin: true });
      g.segment(V, W, { tone: 'blue' });
      for (const [start, P, Q] of outerEdges)
        g.segment(start, along(start, midpoint(P, Q), 4), { tone: 'blue' });
      g.point(A, { label: 'A', tone: 'ink', side: 'above-right' });
      g.point(B, { label: 'B', tone: 'ink', side: 'right' });
      g.point(C, { label: 'C', tone: 'ink', side: 'above' });
      g.point(D, { label: 'D', tone: 'ink', side: 'above-right' });
      g.point(V, { label: 'V', tone: 'red', side: 'below-left' });
    })
  ),
};
