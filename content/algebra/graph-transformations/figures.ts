import { figure, graph, tex } from '@figures';

/** A lopsided hump from x = 0 to 3, so that a reflection cannot pass for a translation. */
const f = (x: number) => (x * x * (3 - x)) / 2;
const [start, peak, end] = [0, 2, 3];

/** The hump with its image, where `move` says what happens to each point. */
const panel = (title: string, move: (x: number, y: number) => [number, number]) =>
  graph(
    {
      small: true,
      height: 110,
      title,
      x: [-3.6, 3.9],
      y: [-2.5, 4.6],
      xTicks: false,
      yTicks: false,
    },
    (g) => {
      g.curve(f, { domain: [start, end], tone: 'muted', dashed: true });
      g.parametric((x) => move(x, f(x)), [start, end]);
      g.point(move(peak, f(peak)));
    }
  );

export default {
  main: figure(
    'Six graphs show one hump-shaped curve with an image of it. Adding 2 outside moves it up. Adding 2 inside moves it left. Doubling outside doubles its height. Doubling inside halves its width. A minus sign outside reflects it in the x-axis, and a minus sign inside reflects it in the y-axis.',
    panel(tex`$y = f(x) + 2$`, (x, y) => [x, y + 2]),
    panel(tex`$y = f(x + 2)$`, (x, y) => [x - 2, y]),
    panel(tex`$y = 2f(x)$`, (x, y) => [x, 2 * y]),
    panel(tex`$y = f(2x)$`, (x, y) => [x / 2, y]),
    panel(tex`$y = -f(x)$`, (x, y) => [x, -y]),
    panel(tex`$y = f(-x)$`, (x, y) => [-x, y])
  ),
};
