import { figure, graph, tex } from '@figures';

export default {
  main: figure(
    'The rising curve y equals 2 to the x and the falling curve y equals a half to the x cross at (0, 1). Each flattens towards the x-axis, which is the asymptote y equals 0.',
    graph({ x: [-3.5, 3.5], y: [-1.2, 6.5], xTicks: 2, yTicks: [2, 4, 6], height: 220 }, (g) => {
      g.horizontal(0, { tone: 'amber', dashed: true, label: 'y = 0', labelAt: 1, side: 'below' });
      g.curve((x) => 2 ** x, { label: '2^x', labelAt: 2, side: 'right' });
      g.curve((x) => 0.5 ** x, {
        tone: 'red',
        label: tex`\left(\tfrac{1}{2}\right)^x`,
        labelAt: -2,
        side: 'left',
      });
      g.point([0, 1], { label: '(0, 1)', side: 'right' });
    })
  ),
};
