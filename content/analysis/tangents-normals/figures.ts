import { figure, graph, words } from '@figures';

const f = (x: number) => x * x;

export default {
  main: figure(
    'The parabola y equals x squared. At the point 1, 1 the tangent touches the curve, and the normal crosses the tangent at a right angle.',
    graph(
      { x: [-1.8, 3.4], y: [-0.8, 3.6], equal: true, grid: false, xTicks: [1], yTicks: [1] },
      (g) => {
        g.curve(f, { label: 'y = x^2', labelAt: -1.6 });
        g.line([1, 1], [2, 3], {
          tone: 'red',
          label: words('tangent'),
          labelAt: 1.9,
          side: 'right',
        });
        g.line([1, 1], [3, 0], {
          tone: 'green',
          label: words('normal'),
          labelAt: 2.4,
          side: 'above-right',
        });
        g.rightAngle([2, 3], [1, 1], [3, 0]);
        g.point([1, 1]);
      }
    )
  ),
};
