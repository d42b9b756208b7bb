import { figure, graph, piTicks, tex, words } from '@figures';

const cubic = (x: number) => x - x ** 3 / 6;
const quintic = (x: number) => cubic(x) + x ** 5 / 120;

export default {
  main: figure(
    'The sine curve with three of its Maclaurin polynomials. The straight line of degree 1 leaves it first, the cubic follows it nearly to its peak, and the polynomial of degree 5 follows it beyond the peak.',
    graph(
      { x: [-1.6, 5.6], y: [-2.2, 2.6], xTicks: piTicks(1, 1, 1), yTicks: [-1, 1], grid: false },
      (g) => {
        g.curve((x) => x, { tone: 'amber', label: words('degree 1'), labelAt: 2.1, side: 'left' });
        g.curve(cubic, { tone: 'red', label: words('degree 3'), labelAt: 2.95, side: 'left' });
        g.curve(quintic, { tone: 'green', label: words('degree 5'), labelAt: 3.7, side: 'right' });
        g.curve(Math.sin, { label: tex`\sin x`, labelAt: 4.7, side: 'below' });
      }
    )
  ),
};
