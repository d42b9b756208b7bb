import { figure, graph } from '@figures';

const panel = (title: string, draw: Parameters<typeof graph>[1]) =>
  graph({ small: true, title, x: [-1, 8], y: [-1.5, 8], xTicks: false, yTicks: false }, draw);

export default {
  main: figure(
    'Two graphs. In the first, the lines x plus y equals 7 and x minus y equals 1 cross at the point (4, 3). In the second, two parallel lines never meet.',
    panel('Crossing lines:\none solution', (g) => {
      g.curve((x) => 7 - x);
      g.curve((x) => x - 1, { tone: 'red' });
      g.point([4, 3], { tone: 'ink', label: '(4, 3)', side: 'right' });
    }),
    panel('Parallel lines:\nno solution', (g) => {
      g.curve((x) => 7 - x);
      g.curve((x) => 4 - x, { tone: 'red' });
    })
  ),
};
