import { figure, graph, midpoint, pt } from '@figures';

const [A, B] = [pt(1.4, 1.5), pt(7.4, 5.5)];
const corner = pt(B[0], A[1]);
const step = { tone: 'red', dashed: true, thin: true } as const;

export default {
  main: figure(
    'Points A and B joined by a segment with midpoint M. A horizontal step of x 2 minus x 1 and a vertical step of y 2 minus y 1 complete a right-angled triangle.',
    graph({ x: [-0.4, 10.6], y: [-0.4, 6.8], equal: true, xTicks: false, yTicks: false }, (g) => {
      g.segment(A, corner, { ...step, label: 'x_2 - x_1', side: 'below' });
      g.segment(corner, B, { ...step, label: 'y_2 - y_1', side: 'right' });
      g.rightAngle(A, corner, B, { tone: 'red' });
      g.segment(A, B, { tone: 'blue' });
      g.point(A, { label: 'A', side: 'above-left' });
      g.point(B, { label: 'B', side: 'above' });
      g.point(midpoint(A, B), { label: 'M', tone: 'green', side: 'above-left' });
    })
  ),
};
