import { figure, graph, pt, tex, words } from '@figures';

const [O, z, conjugate] = [pt(0, 0), pt(3, 2), pt(3, -2)];

export default {
  main: figure(
    'An Argand diagram. The number z equals 3 plus 2i is above the real axis, and its conjugate, 3 minus 2i, is the same distance below it.',
    graph(
      {
        x: [-1.5, 5.5],
        y: [-3, 3],
        equal: true,
        xTicks: 2,
        yTicks: 2,
        xLabel: words('Re'),
        yLabel: words('Im'),
      },
      (g) => {
        g.segment(z, conjugate, { tone: 'muted', dashed: true });
        g.segment(O, z, { tone: 'blue' });
        g.segment(O, conjugate, { tone: 'red' });
        g.point(z, { tone: 'blue', label: 'z = 3 + 2i', side: 'above' });
        g.point(conjugate, { tone: 'red', label: tex`z^* = 3 - 2i`, side: 'below' });
      }
    )
  ),
};
