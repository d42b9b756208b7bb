import { figure, graph, pt, tex, words } from '@figures';

const data = [pt(1, 2), pt(2, 5), pt(3, 3), pt(4, 8), pt(5, 7)];
const fitted = (x: number) => 1.1 + 1.3 * x;

export default {
  main: figure(
    'Five points and their least-squares line, y equals 1.1 plus 1.3 x. A vertical segment joins each point to the line. The residual of the point 3, 3 is minus 2, and that of the point 4, 8 is 1.7.',
    graph({ x: [0, 6], y: [0, 10], yTicks: 2, grid: false, height: 170 }, (g) => {
      g.curve(fitted);
      for (const [x, y] of data) g.segment([x, y], [x, fitted(x)], { tone: 'red' });
      g.scatter(data, { tone: 'ink' });
      g.label([3, 3.7], words('residual $-2$'), { tone: 'red', side: 'right' });
      g.label([4, 7.4], words('residual $1.7$'), { tone: 'red', side: 'left' });
      g.text([4.3, 1.2], tex`\hat{y} = 1.1 + 1.3x`, { tone: 'blue' });
    })
  ),
};
