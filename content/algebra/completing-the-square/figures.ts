import { figure, graph } from '@figures';

const parabola = (x: number) => x * x - 2 * x - 3;

export default {
  main: figure(
    'A parabola with roots at minus 1 and 3, y-intercept minus 3 and vertex (1, minus 4). Its axis of symmetry is the dashed line x equals 1.',
    graph({ x: [-3, 5], y: [-5.5, 4], xTicks: false, yTicks: false }, (g) => {
      g.curve(parabola);
      g.vertical(1, { tone: 'muted', dashed: true });
      g.label([1, 3], 'x = 1', { side: 'right' });
      g.point([-1, parabola(-1)], { tone: 'red', label: '-1', side: 'below-left' });
      g.point([3, parabola(3)], { tone: 'red', label: '3', side: 'below-right' });
      g.point([0, parabola(0)], { tone: 'green', label: '-3', side: 'left' });
      g.point([1, parabola(1)], { tone: 'amber', label: '(1, -4)', side: 'below-right' });
    })
  ),
};
