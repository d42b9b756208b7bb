import { figure, graph, pt } from '@figures';

const slope = (x: number, y: number) => x + y;
const STEP = 0.5;
const eulerStep = (x: number, y: number) => pt(x + STEP, y + STEP * slope(x, y));
const first = eulerStep(0, 1);
const walk = [pt(0, 1), first, eulerStep(first[0], first[1])];

export default {
  main: figure(
    'The slope field of x plus y. The true solution through (0, 1) curves up to about 3.44 at x equals 1. Two straight Euler steps from the same point pass through (0.5, 1.5) and end lower, at (1, 2.5).',
    graph(
      {
        x: [-1.4, 1.9],
        y: [-0.4, 3.9],
        xTicks: 1,
        yTicks: 1,
        yAxis: 'left',
        grid: false,
        height: 260,
      },
      (g) => {
        g.slopeField(slope, 0.5);
        g.curve((x) => 2 * Math.exp(x) - x - 1);
        g.path(walk, { tone: 'red' });
        for (const point of walk) g.point(point, { tone: 'red' });
      }
    )
  ),
};
