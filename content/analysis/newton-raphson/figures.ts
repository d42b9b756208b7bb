import { figure, graph, words } from '@figures';

const f = (x: number) => x * x - 1;
const step = (x: number) => x - f(x) / (2 * x);
const x0 = 5;
const x1 = step(x0);
const x2 = step(x1);

export default {
  main: figure(
    'A rising curve crosses the x-axis at a root. The tangent above x nought meets the axis at x one, and the tangent above x one meets it at x two, closer to the root.',
    graph(
      {
        x: [0, 5.6],
        y: [-3, 27],
        grid: false,
        xTicks: [
          [x2, 'x_2'],
          [x1, 'x_1'],
          [x0, 'x_0'],
        ],
        yTicks: false,
      },
      (g) => {
        g.curve(f, { label: 'y = f(x)', labelAt: 4, side: 'above-left' });
        for (const x of [x0, x1]) {
          g.segment([x, 0], [x, f(x)], { tone: 'muted', dashed: true });
          g.segment([x, f(x)], [step(x), 0], { tone: 'red' });
          g.point([x, f(x)], { tone: 'red' });
        }
        g.point([1, 0], { label: words('root'), side: 'above-left' });
      }
    )
  ),
};
