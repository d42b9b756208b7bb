import { figure, graph, polar, pt, tex, words } from '@figures';

const O = pt(0, 0);
const root = (power: number) => polar(1, 72 * power);
const roots = [
  { label: '1', side: 'below-right' },
  { label: tex`\omega`, side: 'above-right' },
  { label: tex`\omega^2`, side: 'above-left' },
  { label: tex`\omega^3`, side: 'below-left' },
  { label: tex`\omega^4`, side: 'below-right' },
] as const;

export default {
  main: figure(
    'The five fifth roots of unity, 1, omega, omega squared, omega cubed and omega to the fourth, are spaced two fifths of pi apart round the unit circle and form a regular pentagon.',
    graph(
      {
        x: [-1.35, 1.35],
        y: [-1.25, 1.25],
        equal: true,
        grid: false,
        xTicks: false,
        yTicks: false,
        xLabel: words('Re'),
        yLabel: words('Im'),
      },
      (g) => {
        g.circle(O, 1, { tone: 'muted', dashed: true });
        g.polygon(
          roots.map((_, power) => root(power)),
          { tone: 'blue', fill: 'blue' }
        );
        g.segment(O, root(1), { tone: 'red', thin: true });
        g.angle(root(0), O, root(1), { tone: 'red', label: tex`\frac{2\pi}{5}` });
        roots.forEach((options, power) => g.point(root(power), { tone: 'blue', ...options }));
      }
    )
  ),
};
