import { figure, graph, polar, pt, tex, words } from '@figures';

const r = 3;
const [O, z] = [pt(0, 0), polar(r, 50)];

export default {
  main: figure(
    'An Argand diagram. A line of length r joins the origin to z, at an angle theta to the positive real axis. A dashed circle through z, centred on the origin, is the locus of numbers with modulus r.',
    graph(
      {
        x: [-4, 4.4],
        y: [-3.6, 3.6],
        equal: true,
        grid: false,
        xTicks: false,
        yTicks: false,
        xLabel: words('Re'),
        yLabel: words('Im'),
      },
      (g) => {
        g.circle(O, r, { tone: 'green', dashed: true });
        g.label(polar(r, -50), tex`\lvert z\rvert = r`, { tone: 'green', side: 'below-right' });
        g.segment(O, z, { tone: 'blue', label: 'r', side: 'above-left' });
        g.angle([r, 0], O, z, { tone: 'red', label: tex`\theta` });
        g.point(z, { tone: 'blue', label: 'z', side: 'above-right' });
      }
    )
  ),
};
