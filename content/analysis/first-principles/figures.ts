import { figure, graph, pt, words } from '@figures';

const f = (x: number) => 0.4 * x * x + 1;
const on = (x: number) => pt(x, f(x));

export default {
  main: figure(
    'A curve with a point P at x and a point Q at x plus h. Chords join P to Q and to two points nearer P. The shorter the chord, the closer it lies to the tangent at P.',
    graph(
      {
        x: [0, 4.8],
        y: [0, 8.5],
        grid: false,
        xTicks: [
          [1, 'x'],
          [4, 'x + h'],
        ],
        yTicks: false,
        xLabel: '',
      },
      (g) => {
        g.curve(f);
        g.tangent(f, 1, { tone: 'red', label: words('tangent'), side: 'below' });
        for (const x of [4, 3.2, 2.4]) {
          g.segment(on(1), on(x), { tone: 'green', thin: true });
          g.point(on(x), { tone: 'green' });
        }
        g.label(on(4), 'Q', { side: 'above-left' });
        g.point(on(1), { label: 'P', side: 'above-left' });
      }
    )
  ),
};
