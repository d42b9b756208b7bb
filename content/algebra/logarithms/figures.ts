import { figure, graph, tex } from '@figures';

export default {
  main: figure(
    'The curves y equals e to the x and y equals ln x are mirror images in the line y equals x. The first passes through (0, 1) and the second through (1, 0).',
    graph({ x: [-3, 5], y: [-3, 5], equal: true, xTicks: 2, yTicks: 2 }, (g) => {
      g.line([0, 0], [1, 1], {
        tone: 'muted',
        dashed: true,
        label: 'y = x',
        labelAt: 3.6,
        side: 'below',
      });
      g.curve(Math.exp, { label: 'y = e^x', side: 'right' });
      g.curve(Math.log, { tone: 'red', label: tex`y = \ln x`, labelAt: 4, side: 'below' });
      g.point([0, 1], { tone: 'blue', label: '(0, 1)', side: 'above-left' });
      g.point([1, 0], { tone: 'red', label: '(1, 0)', side: 'below-right' });
    })
  ),
};
