import { figure, graph, tex, words } from '@figures';

const bell = (z: number) => Math.exp((-z * z) / 2);
const bands = [
  [1, '68%'],
  [2, '95%'],
  [3, '99.7%'],
] as const;
const xTicks = [
  [-3, ''],
  [-2, tex`\mu - 2\sigma`],
  [-1, ''],
  [0, tex`\mu`],
  [1, ''],
  [2, tex`\mu + 2\sigma`],
  [3, ''],
] as const;

export default {
  main: figure(
    'A bell curve centred on the mean. About 68 per cent of the area lies within one standard deviation of the mean, 95 per cent within two and 99.7 per cent within three.',
    graph(
      { x: [-3.6, 3.6], y: [0, 1.62], height: 180, xTicks, yAxis: false, grid: false, xLabel: '' },
      (g) => {
        for (const [z, share] of bands) {
          const level = 0.9 + 0.21 * z;
          g.area(bell, [-z, z], { opacity: 0.1 + 0.04 * (3 - z) });
          for (const x of [-z, z])
            g.segment([x, 0], [x, level], { tone: 'muted', dashed: true, thin: true });
          g.dimension([-z, level], [z, level], words(share), { offset: 0, side: 'above' });
        }
        g.curve(bell);
      }
    )
  ),
};
