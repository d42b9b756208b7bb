import { figure, graph, words } from '@figures';

const f = (x: number) => (x - 2) ** 2 + 1;
const [start, turn, end] = [1, 2, 4];

export default {
  main: figure(
    'A curve starts at (1, 2), dips to (2, 1) and rises to (4, 5). Its domain, from 1 to 4, is highlighted on the x-axis. Its range, from 1 to 5, is highlighted on the y-axis.',
    graph({ x: [-0.7, 5], y: [-0.8, 5.8], xTicks: 1, yTicks: 1, grid: false }, (g) => {
      const guide = { tone: 'muted', dashed: true, thin: true } as const;
      g.guides([end, f(end)]);
      g.segment([start, 0], [start, f(start)], guide);
      g.segment([0, f(turn)], [turn, f(turn)], guide);
      g.curve(f, { domain: [start, end] });
      g.segment([start, 0], [end, 0], { tone: 'green', label: words('domain'), side: 'above' });
      g.segment([0, f(turn)], [0, f(end)], { tone: 'red', label: words('range'), side: 'right' });
      for (const x of [start, end]) {
        g.point([x, f(x)]);
        g.point([x, 0], { tone: 'green' });
      }
      for (const x of [turn, end]) g.point([0, f(x)], { tone: 'red' });
    })
  ),
};
