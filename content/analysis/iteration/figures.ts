import { figure, graph, pt, tex } from '@figures';

const start = 0.2;
const cobweb = [pt(start, 0)];
for (let step = 0, x = start; step < 7; step++) {
  const next = Math.cos(x);
  cobweb.push(pt(x, next), pt(next, next));
  x = next;
}

export default {
  main: figure(
    'The curve y equals cos x crosses the line y equals x. From x nought, a path goes up to the curve, across to the line, and so on, spiralling in towards the crossing.',
    graph(
      {
        x: [0, 1.5],
        y: [0, 1.25],
        equal: true,
        grid: false,
        xTicks: [[start, 'x_0'], 1],
        yTicks: [1],
      },
      (g) => {
        g.curve(Math.cos, { label: tex`y = \cos x`, labelAt: 1.3, side: 'below-left' });
        g.curve((x) => x, { tone: 'ink', label: 'y = x', labelAt: 1.12 });
        g.path(cobweb, { tone: 'red', thin: true });
      }
    )
  ),
};
