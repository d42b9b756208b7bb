import { figure, graph, pt, words } from '@figures';

const line = (x: number) => (2 * x) / 3 + 1;
const [from, to] = [pt(3, line(3)), pt(6, line(6))];
const corner = pt(to[0], from[1]);

export default {
  main: figure(
    'A straight line crosses the y-axis at 1. Between the points (3, 3) and (6, 5) on the line, a triangle shows a run of 3 and a rise of 2.',
    graph({ x: [-0.9, 8.5], y: [-0.9, 6.5], equal: true, xTicks: 1 }, (g) => {
      g.curve(line);
      g.segment(from, corner, { tone: 'green', label: words('run 3'), side: 'below' });
      g.segment(corner, to, { tone: 'red', label: words('rise 2'), side: 'right' });
      g.point(from);
      g.point(to);
      g.point([0, line(0)], { tone: 'amber', label: 'c = 1', side: 'below-right' });
    })
  ),
};
