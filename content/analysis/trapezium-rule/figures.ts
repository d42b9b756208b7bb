import { figure, graph, pt } from '@figures';

const f = (x: number) => 1 + (x * x) / 4;

/** Three strips under the curve, with `rightTop` giving the height of each one's right corner. */
const strips = (title: string, rightTop: (left: number) => number) =>
  graph({ small: true, title, x: [-0.4, 5], y: [-0.5, 6.5], xTicks: false, yTicks: false }, (g) => {
    for (const x of [0.6, 1.8, 3]) {
      g.polygon([pt(x, 0), pt(x + 1.2, 0), pt(x + 1.2, rightTop(x)), pt(x, f(x))], {
        fill: 'amber',
        thin: true,
      });
    }
    g.curve(f);
  });

export default {
  main: figure(
    'The same rising curve twice. Three rectangles that meet it at their left corners leave large gaps beneath it. Three trapezia that meet it at both top corners fit it closely.',
    strips('Left rectangles', f),
    strips('Trapezia', (x) => f(x + 1.2))
  ),
};
