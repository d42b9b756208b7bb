import { figure, graph, tex } from '@figures';

const frame = { small: true, height: 140, grid: false, xTicks: false, x: [-2.6, 2.6] } as const;

export default {
  main: figure(
    'Three graphs. Hyperbolic sine rises through the origin without bound. Hyperbolic cosine is U-shaped with its lowest point at 0, 1. Hyperbolic tangent rises through the origin between asymptotes at minus 1 and 1.',
    graph({ ...frame, y: [-4, 4], yTicks: false, title: tex`$y = \sinh x$` }, (g) =>
      g.curve(Math.sinh)
    ),
    graph({ ...frame, y: [-0.6, 4], yTicks: false, title: tex`$y = \cosh x$` }, (g) => {
      g.curve(Math.cosh);
      g.point([0, 1], { label: 1, side: 'below-left' });
    }),
    graph(
      {
        x: [-3.5, 3.5],
        y: [-1.6, 1.6],
        height: 130,
        grid: false,
        xTicks: false,
        yTicks: false,
        title: tex`$y = \tanh x$`,
      },
      (g) => {
        g.horizontal(1, {
          tone: 'muted',
          dashed: true,
          label: 'y = 1',
          labelAt: -2.5,
          side: 'above',
        });
        g.horizontal(-1, {
          tone: 'muted',
          dashed: true,
          label: 'y = -1',
          labelAt: 2.5,
          side: 'below',
        });
        g.curve(Math.tanh);
      }
    )
  ),
};
