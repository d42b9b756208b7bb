import { figure, graph } from '@figures';

const bare = { equal: true, xTicks: false, yTicks: false } as const;
const focus = { tone: 'red' } as const;
const guide = { tone: 'muted', dashed: true, thin: true } as const;

export default {
  main: figure(
    'An ellipse with semi-axes a and b and two foci inside it on the x-axis. A parabola that curves round one focus, with a vertical directrix behind its vertex. A hyperbola with a focus inside each branch and two asymptotes that cross at the origin.',
    graph({ ...bare, title: 'Ellipse, $e < 1$', x: [-7, 7], y: [-3.8, 4.4] }, (g) => {
      const [a, b] = [5, 3];
      g.ellipse([0, 0], a, b, { tone: 'blue' });
      g.label([a, 0], 'a', { side: 'below-right' });
      g.label([0, b], 'b', { side: 'above-left' });
      for (const sign of [-1, 1]) g.point([sign * Math.sqrt(a * a - b * b), 0], focus);
    }),
    graph(
      { ...bare, small: true, title: 'Parabola, $e = 1$', x: [-2.5, 4.5], y: [-3.5, 3.5] },
      (g) => {
        const a = 1.1;
        g.vertical(-a, guide);
        g.parametric((t) => [a * t * t, 2 * a * t], [-2, 2], { tone: 'blue' });
        g.point([a, 0], focus);
      }
    ),
    graph(
      { ...bare, small: true, title: 'Hyperbola, $e > 1$', x: [-3.5, 3.5], y: [-3.5, 3.5] },
      (g) => {
        const [a, b] = [1.2, 1.3];
        for (const sign of [-1, 1]) {
          g.line([0, 0], [a, sign * b], guide);
          g.parametric((t) => [sign * a * Math.cosh(t), b * Math.sinh(t)], [-2, 2], {
            tone: 'blue',
          });
          g.point([sign * Math.hypot(a, b), 0], focus);
        }
      }
    )
  ),
};
