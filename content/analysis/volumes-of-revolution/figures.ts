import { figure, graph } from '@figures';

const f = (x: number) => 0.9 + 0.08 * x * x;
const [a, b, slice] = [0.8, 4.6, 2.8];
/** How wide a circle round the x-axis looks, as a share of its height. */
const SQUASH = 0.2;

export default {
  main: figure(
    'The region under a rising curve is turned about the x-axis to make a solid like a vase on its side. One thin disc is shaded, and its radius, from the axis up to the curve, is y.',
    graph({ x: [-0.4, 5.8], y: [-3, 3], xTicks: false, yTicks: false, height: 210 }, (g) => {
      g.area(f, [a, b], { fill: 'blue' });
      g.curve((x) => -f(x), { domain: [a, b], tone: 'muted' });
      for (const x of [a, b]) g.ellipse([x, 0], SQUASH * f(x), f(x), { tone: 'muted', thin: true });
      for (const x of [slice - 0.12, slice]) {
        g.ellipse([x, 0], SQUASH * f(slice), f(slice), { tone: 'red', fill: 'red', thin: true });
      }
      g.curve(f, { domain: [a, b], label: 'y = f(x)', labelAt: 2.4, side: 'above' });
      g.segment([slice, 0], [slice, f(slice)], { tone: 'red' });
      g.text([slice + 0.55, f(slice) / 2], 'y', { tone: 'red' });
    })
  ),
};
