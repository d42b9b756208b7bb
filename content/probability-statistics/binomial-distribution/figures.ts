import { figure, graph, steps, tex } from '@figures';

const [trials, chance, tailStart] = [10, 0.3, 5];

const probability = (r: number): number =>
  r === 0
    ? (1 - chance) ** trials
    : (probability(r - 1) * (trials - r + 1) * chance) / (r * (1 - chance));

export default {
  main: figure(
    'A bar chart of the binomial distribution with 10 trials and probability 0.3. The bars rise to about 0.27 at 3 successes and then fall away. The tail from 5 successes upwards is shaded in a second colour.',
    graph(
      {
        x: [-0.7, 10.6],
        y: [0, 0.3],
        height: 140,
        xTicks: steps(0, trials),
        yTicks: 0.1,
        yAxis: 'left',
        grid: false,
        xTitle: 'Number of successes',
        yTitle: 'Probability',
      },
      (g) => {
        for (const r of steps(0, trials)) {
          g.bar(r - 0.36, r + 0.36, probability(r), { tone: r >= tailStart ? 'red' : 'blue' });
        }
        g.text([7.8, 0.1], tex`P(X \ge ${tailStart})`, { tone: 'red' });
      }
    )
  ),
};
