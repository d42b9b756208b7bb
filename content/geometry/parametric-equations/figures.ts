import { figure, graph, pt, steps } from '@figures';

const at = (t: number) => pt(t * t, 2 * t);

export default {
  main: figure(
    'A parabola that opens to the right. As t goes from minus 2 to 2, the point moves from (4, minus 4) through the origin to (4, 4).',
    graph({ x: [-1.6, 6], y: [-5.4, 5.4], xTicks: [2, 4], yTicks: 2, height: 220 }, (g) => {
      g.parametric(at, [-2.25, 2.25], { tone: 'blue', arrow: true });
      for (const t of steps(-2, 2)) {
        g.point(at(t), {
          tone: 'red',
          label: `t = ${t}`,
          side: t > 0 ? 'below-right' : 'above-right',
        });
      }
    })
  ),
};
