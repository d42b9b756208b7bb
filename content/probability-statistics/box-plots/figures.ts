import { figure, graph, pt, tex } from '@figures';

const totals = [pt(0, 0), pt(10, 8), pt(20, 28), pt(30, 58), pt(40, 74), pt(50, 80)];
const BOX_LEVEL = -36;

/** The time by which this many journeys have ended, by linear interpolation. */
function timeAt(position: number) {
  const index = totals.findIndex(([, total]) => total >= position);
  const [start, end] = [totals[index - 1]!, totals[index]!];
  return start[0] + ((position - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
}

export default {
  main: figure(
    'A cumulative frequency graph of 80 journey times, above a box plot on the same scale. Lines across from 20, 40 and 60 meet the graph at 16, 24 and about 31 minutes, and continue down to the lower quartile, median and upper quartile of the box. The whiskers reach 2 and 48 minutes.',
    graph(
      {
        x: [0, 52],
        y: [-48, 84],
        height: 230,
        xTicks: [10, 20, [30, ''], 40, 50],
        yTicks: [20, 40, 60, 80],
        grid: false,
        xTitle: 'Time (minutes)',
        yTitle: 'Cumulative frequency',
      },
      (g) => {
        g.path(totals, { tone: 'blue' });
        g.scatter(totals);
        [20, 40, 60].forEach((position, index) => {
          const time = timeAt(position);
          const guide = [pt(0, position), pt(time, position), pt(time, BOX_LEVEL + 8)];
          g.path(guide, { tone: 'red', dashed: true, thin: true });
          g.label([time, position], tex`Q_${index + 1}`, { side: 'above-left', tone: 'red' });
        });
        g.box([2, timeAt(20), timeAt(40), timeAt(60), 48], { y: BOX_LEVEL, thickness: 16 });
      }
    )
  ),
};
