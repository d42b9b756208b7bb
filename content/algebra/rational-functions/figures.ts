import { figure, graph } from '@figures';

export default {
  main: figure(
    'A curve in two branches, with dashed asymptotes x equals 1 and y equals 2. The left branch crosses the axes at (-1, 0) and (0, -2). The right branch has a hole at (3, 4).',
    graph({ x: [-5, 7], y: [-5, 9], xTicks: 2, yTicks: 2, height: 230 }, (g) => {
      g.asymptote({ x: 1 });
      g.label([1, -3], 'x = 1', { tone: 'muted', side: 'right' });
      g.horizontal(2, {
        tone: 'muted',
        dashed: true,
        label: 'y = 2',
        labelAt: -3.5,
        side: 'above',
      });
      g.curve((x) => (2 * x + 2) / (x - 1));
      g.point([-1, 0]);
      g.point([0, -2]);
      g.point([3, 4], { open: true, tone: 'red', label: '(3, 4)', side: 'above-right' });
    })
  ),
};
