import { figure, graph, tex } from '@figures';

const density = (x: number) => x / 18;
const median = Math.sqrt(18);

export default {
  main: figure(
    'The density x over 18 is a straight line from the origin up to a height of one third at x equals 6. The median, about 4.24, splits the triangle under it into two regions, each of area 0.5.',
    graph(
      {
        x: [0, 6.8],
        y: [0, 0.38],
        height: 130,
        xTicks: [0, 2, [median, 'm'], 6],
        yTicks: [[1 / 3, tex`\dfrac{1}{3}`]],
        yLabel: 'f(x)',
        grid: false,
      },
      (g) => {
        g.area(density, [0, median], { fill: 'blue' });
        g.area(density, [median, 6], { fill: 'amber' });
        for (const x of [median, 6]) {
          g.segment([x, 0], [x, density(x)], { tone: 'muted', dashed: true, thin: true });
        }
        g.curve(density, { domain: [0, 6] });
        g.text([3.1, 0.07], 0.5);
        g.text([5.1, 0.07], 0.5);
      }
    )
  ),
};
