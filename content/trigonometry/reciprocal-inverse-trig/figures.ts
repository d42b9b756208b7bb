import { figure, graph, piTicks, tex } from '@figures';

const QUARTER_TURN = Math.PI / 2;

export default {
  main: figure(
    'Two graphs. Secant has branches at or above 1 and at or below minus 1, with vertical asymptotes at odd multiples of pi over 2; the cosine wave is dashed between them. Arcsine rises from minus pi over 2 at x equals minus 1 to pi over 2 at x equals 1.',
    graph(
      {
        x: [-2.2, 6.9],
        y: [-3.5, 3.5],
        height: 180,
        grid: false,
        xTicks: piTicks(-0.5, 2, 0.5),
        yTicks: [-1],
        title: '$y = \\sec x$, with $\\cos x$ dashed',
      },
      (g) => {
        [-1, 1, 3].forEach((k) => g.asymptote({ x: k * QUARTER_TURN }));
        g.curve(Math.cos, { tone: 'green', dashed: true, thin: true });
        g.curve((x) => 1 / Math.cos(x), { tone: 'blue' });
        g.point([0, 1]);
        g.text([0.26, 1.58], 1, { tone: 'muted' });
      }
    ),
    graph(
      {
        x: [-1.6, 1.6],
        y: [-2.2, 2.2],
        height: 170,
        grid: false,
        xTicks: [-1, 1],
        yTicks: false,
        title: '$y = \\arcsin x$',
      },
      (g) => {
        g.parametric((angle) => [Math.sin(angle), angle], [-QUARTER_TURN, QUARTER_TURN], {
          tone: 'blue',
        });
        g.point([1, QUARTER_TURN], { label: tex`(1, \pi/2)`, side: 'above' });
        g.point([-1, -QUARTER_TURN], { label: tex`(-1, -\pi/2)`, side: 'below' });
      }
    )
  ),
};
