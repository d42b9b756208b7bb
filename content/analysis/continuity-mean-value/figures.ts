import { figure, graph, pt, words } from '@figures';

const f = (x: number) => 5 - 0.3 * (x - 4.2) ** 2;
const [a, b] = [1, 5];
// On a parabola, the parallel tangent is halfway between the ends of the chord.
const c = (a + b) / 2;
const on = (x: number) => pt(x, f(x));

export default {
  main: figure(
    'A smooth curve with a chord joining its points at x equals a and x equals b. At a value c between them, the tangent is parallel to the chord.',
    graph(
      {
        x: [0, 6],
        y: [0, 6.6],
        grid: false,
        xTicks: [
          [a, 'a'],
          [c, 'c'],
          [b, 'b'],
        ],
        yTicks: false,
      },
      (g) => {
        for (const x of [a, c, b])
          g.segment([x, 0], on(x), { tone: 'muted', dashed: true, thin: true });
        g.curve(f, { domain: [0.5, 5.8] });
        g.segment(on(a), on(b), { tone: 'green' });
        g.text([3.9, 3.2], words('chord'), { tone: 'green' });
        g.tangent(f, c, { tone: 'red', length: 4.4, label: words('tangent'), side: 'above-left' });
        for (const x of [a, c, b]) g.point(on(x));
      }
    )
  ),
};
