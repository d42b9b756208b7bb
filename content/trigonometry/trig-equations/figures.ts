import { deg, degreeTicks, figure, graph } from '@figures';

const solutions = [30, 150, 390, 510];

export default {
  main: figure(
    'Two cycles of the sine curve, cut by a horizontal line at height one half. The crossings are marked at 30, 150, 390 and 510 degrees.',
    graph(
      {
        x: [0, 790],
        y: [-1.2, 1.3],
        height: 170,
        xTicks: degreeTicks(360, 720, 360),
        yTicks: [-1, 1],
      },
      (g) => {
        g.curve((degrees) => Math.sin((degrees * Math.PI) / 180), { domain: [0, 720] });
        g.horizontal(0.5, { tone: 'red', thin: true });
        for (const x of solutions) {
          g.segment([x, 0.5], [x, -0.45], { tone: 'muted', dashed: true, thin: true });
          g.point([x, 0.5], { tone: 'red' });
          g.label([x, -0.45], deg(x), { tone: 'red', side: 'below' });
        }
      }
    )
  ),
};
