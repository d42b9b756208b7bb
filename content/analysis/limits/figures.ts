import { figure, graph, words } from '@figures';

export default {
  main: figure(
    'A rising line has a hole at the point 1, 2 and carries on to an open end at 3, 4. The graph then jumps down and continues from 3, 1. At x equals 3 the left limit is 4 and the right limit is 1.',
    graph({ x: [0, 5.5], y: [0, 5], xTicks: 1, yTicks: 1, grid: false }, (g) => {
      g.segment([3, 1], [3, 4], {
        tone: 'muted',
        dashed: true,
        label: words('jump'),
        side: 'right',
      });
      g.curve((x) => x + 1, { domain: [0, 3] });
      g.curve((x) => 1 + (x - 3) / 4, { domain: [3, 5.5] });
      g.point([1, 2], { open: true, tone: 'red', label: words('hole'), side: 'below-right' });
      g.point([3, 4], { open: true, tone: 'red', label: words('left limit'), side: 'right' });
      g.point([3, 1], { tone: 'red', label: words('right limit'), side: 'below-right' });
    })
  ),
};
