import { figure, graph, words } from '@figures';

const f = (x: number) => x ** 3 - 6 * x ** 2 + 9 * x + 1;

export default {
  main: figure(
    'A cubic rises to a maximum at 1, 5, falls through a point of inflection at 2, 3 to a minimum at 3, 1 and then rises again.',
    graph(
      { x: [-0.4, 4.4], y: [-0.6, 6.4], grid: false, xTicks: [1, 2, 3], yTicks: [1, 3, 5] },
      (g) => {
        g.curve(f);
        g.point([1, f(1)], { tone: 'red', label: words('maximum'), side: 'above' });
        g.point([2, f(2)], { tone: 'green', label: words('inflection'), side: 'above-right' });
        g.point([3, f(3)], { tone: 'red', label: words('minimum'), side: 'below' });
      }
    )
  ),
};
