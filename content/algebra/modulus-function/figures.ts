import { figure, graph } from '@figures';

const f = (x: number) => x * x - 2 * x - 3;

const panel = (title: string, image: (x: number) => number) =>
  graph({ small: true, title, x: [-4.5, 4.8], y: [-5, 6], xTicks: false, yTicks: false }, (g) => {
    g.curve(f, { tone: 'muted', dashed: true });
    g.curve(image);
  });

export default {
  main: figure(
    'A V-shaped graph with its corner at (2, 0). The horizontal line y equals 3 cuts it at x equals minus 1 and x equals 5.',
    graph(
      { x: [-3, 7], y: [-1, 5.5], equal: true, xTicks: [-1, 2, 5], yTicks: false, grid: false },
      (g) => {
        g.curve((x) => Math.abs(x - 2), { label: 'y = |x - 2|', labelAt: 6.6, side: 'left' });
        g.horizontal(3, { tone: 'red', label: 'y = 3', labelAt: 2, side: 'above' });
        for (const x of [-1, 5]) {
          g.segment([x, 0], [x, 3], { tone: 'muted', dashed: true, thin: true });
          g.point([x, 3], { tone: 'red' });
        }
      }
    )
  ),
  'outside-inside': figure(
    'Two graphs made from one parabola. With the modulus outside, the dip below the x-axis is reflected upwards. With the modulus inside, the right half is mirrored in the y-axis to make a W shape.',
    panel('$y = |f(x)|$', (x) => Math.abs(f(x))),
    panel('$y = f(|x|)$', (x) => f(Math.abs(x)))
  ),
};
