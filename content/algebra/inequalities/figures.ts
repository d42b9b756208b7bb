import { figure, graph, numberLine, tex } from '@figures';

export default {
  main: figure(
    'A number line shows x greater than minus 1 and at most 3, with an open circle at minus 1 and a filled circle at 3. A graph shades the region R, which lies above the dashed line y equals x, on or below the solid line x plus y equals 4, and on or to the right of the y-axis.',
    numberLine({ x: [-3, 5] }, (g) =>
      g.interval(-1, 3, { open: 'from', label: tex`-1 < x \le 3` })
    ),
    graph(
      {
        x: [-1, 5],
        y: [-1, 5],
        equal: true,
        height: 190,
        title: tex`$R$: $x \ge 0$, $y > x$ and $x + y \le 4$`,
      },
      (g) => {
        g.region((x, y) => x >= 0 && y > x && x + y <= 4, { label: 'R' });
        g.line([0, 0], [1, 1], { tone: 'red', dashed: true, label: 'y = x', labelAt: 4 });
        g.line([0, 4], [4, 0], { label: 'x + y = 4', labelAt: 3, side: 'above' });
        g.vertical(0, { tone: 'green' });
      }
    )
  ),
};
