import { figure, graph, plus, pt, tex } from '@figures';

const [O, first, second] = [pt(0, 0), pt(3, 1), pt(1, 2)];

export default {
  main: figure(
    'The unit square and its image, a parallelogram. Two sides of the parallelogram are arrows from the origin: the first column of the matrix, 3 across and 1 up, and the second column, 1 across and 2 up.',
    graph({ x: [-0.5, 4.5], y: [-0.5, 3.5], equal: true, xTicks: 1, yTicks: 1 }, (g) => {
      g.polygon([O, first, plus(first, second), second], {
        tone: 'blue',
        fill: 'blue',
        thin: true,
      });
      g.polygon([O, [1, 0], [1, 1], [0, 1]], { tone: 'amber', fill: 'amber' });
      g.arrow(O, first, { tone: 'red' });
      g.arrow(O, second, { tone: 'green' });
      g.label(first, tex`\begin{pmatrix} 3 \\ 1 \end{pmatrix}`, { tone: 'red', side: 'right' });
      g.label(second, tex`\begin{pmatrix} 1 \\ 2 \end{pmatrix}`, {
        tone: 'green',
        side: 'above-left',
      });
    })
  ),
};
