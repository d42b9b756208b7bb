import { figure, graph, words } from '@figures';

const bell = (z: number) => Math.exp((-z * z) / 2);
const [critical, observed, edge] = [1.96, 1.4, 3.4];
const signs = [-1, 1];

const tail = (sign: number, from: number): [number, number] =>
  sign < 0 ? [-edge, -from] : [from, edge];

const nullDistribution = (title: string, draw: NonNullable<Parameters<typeof graph>[1]>) =>
  graph(
    {
      x: [-edge, edge],
      y: [0, 1.05],
      height: 90,
      title,
      xTicks: false,
      yAxis: false,
      grid: false,
      xLabel: '',
    },
    (g) => {
      draw(g);
      g.curve(bell, { tone: 'ink' });
    }
  );

export default {
  main: figure(
    'Two copies of a bell-shaped distribution under the null hypothesis. In the first, a critical region of 2.5 per cent is shaded in each tail. In the second, the observed result is nearer the centre than the critical regions, and the tails at least as extreme as it hold 8 per cent each, a p-value of 16 per cent.',
    nullDistribution('Critical regions at the 5% level', (g) => {
      for (const sign of signs) {
        g.area(bell, tail(sign, critical), { fill: 'red', opacity: 0.45 });
        g.segment([sign * critical, 0], [sign * critical, bell(critical)], { tone: 'red' });
        g.text([sign * 2.7, 0.25], words('2.5%'), { tone: 'red' });
      }
    }),
    nullDistribution('The p-value is 16%', (g) => {
      for (const sign of signs) {
        g.area(bell, tail(sign, observed), { fill: 'blue', opacity: 0.35 });
        g.text([sign * 2.5, 0.28], words('8%'), { tone: 'blue' });
      }
      g.segment([observed, 0], [observed, 0.75], { tone: 'blue', dashed: true, thin: true });
      g.label([observed, 0.75], words('observed'), { tone: 'blue', side: 'above-right' });
    })
  ),
};
