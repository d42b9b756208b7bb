import { figure, histogram } from '@figures';

const edges = [0, 10, 15, 20, 30, 50];
const frequencies = [12, 15, 20, 25, 16];

export default {
  main: figure(
    'A histogram of waiting times with class boundaries at 0, 10, 15, 20, 30 and 50 minutes. The frequency densities are 1.2, 3, 4, 2.5 and 0.8, so the bars have areas 12, 15, 20, 25 and 16.',
    histogram(
      { edges, frequencies, xTitle: 'Waiting time (minutes)', yTicks: 1, grid: false },
      (g) => {
        frequencies.forEach((frequency, index) => {
          const [from, to] = [edges[index]!, edges[index + 1]!];
          g.text([(from + to) / 2, frequency / (to - from) / 2], frequency);
        });
      }
    )
  ),
};
