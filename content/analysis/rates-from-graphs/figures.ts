import { figure, graph, pt, words } from '@figures';

const journey = [pt(0, 0), pt(4, 8), pt(10, 8), pt(12, 0)];

export default {
  main: figure(
    'A velocity-time graph rises from 0 to 8 metres per second in 4 seconds, stays level until 10 seconds and falls to 0 at 12 seconds. A gradient triangle on the first section has run 4 and rise 8. The area underneath is shaded and marked distance.',
    graph(
      {
        x: [0, 13],
        y: [0, 10],
        xTicks: 2,
        yTicks: 2,
        grid: false,
        xTitle: 'Time (s)',
        yTitle: 'Velocity (m/s)',
      },
      (g) => {
        g.fill(journey, { fill: 'blue' });
        g.path(journey, { tone: 'blue' });
        g.segment([0, 0], [4, 0], { tone: 'red', label: 4, side: 'above' });
        g.segment([4, 0], [4, 8], { tone: 'red', label: 8, side: 'left' });
        g.text([7.4, 4], words('area $=$\ndistance'));
      }
    )
  ),
};
