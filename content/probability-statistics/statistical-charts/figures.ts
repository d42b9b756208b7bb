import { barChart, dotPlot, figure, pieChart } from '@figures';

const goals = [0, 0, 1, 1, 1, 1, 1, 2, 2, 2, 2, 3];
const matches = (scored: number) => goals.filter((value) => value === scored).length;
const tally = (name: (scored: number) => string) =>
  Object.fromEntries([0, 1, 2, 3].map((scored) => [name(scored), matches(scored)]));

export default {
  main: figure(
    'The goals scored in 12 matches, as a bar chart, a dot plot and a pie chart. No goals were scored twice, one goal five times, two goals four times and three goals once. The pie chart has angles of 60, 150, 120 and 30 degrees.',
    barChart({
      small: true,
      height: 90,
      yTicks: 1,
      data: tally(String),
      xTitle: 'Goals',
      yTitle: 'Matches',
    }),
    dotPlot({ small: true, height: 75, values: goals, xTitle: 'Goals' }),
    pieChart({
      data: tally((scored) => `${scored} ${scored === 1 ? 'goal' : 'goals'}`),
      angles: true,
    })
  ),
};
