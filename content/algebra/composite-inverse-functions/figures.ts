import { figure, graph } from '@figures';

const f = (x: number) => x * x + 1;
const inverse = (x: number) => Math.sqrt(x - 1);

export default {
  main: figure(
    'The curve of f rises from (0, 1) through (2, 5). The curve of its inverse runs from (1, 0) through (5, 2). They are mirror images in the dashed line y equals x.',
    graph({ x: [-0.7, 7], y: [-0.7, 7], equal: true, height: 220 }, (g) => {
      g.line([0, 0], [1, 1], { tone: 'muted', dashed: true, label: 'y = x', labelAt: 5.5 });
      g.curve(f, { domain: [0, 3], label: 'f', labelAt: 2.3, side: 'left' });
      g.curve(inverse, { domain: [1, 7], tone: 'red', label: 'f^{-1}', labelAt: 6.4 });
      g.segment([2, f(2)], [f(2), 2], { tone: 'muted', thin: true });
      g.point([2, f(2)], { label: '(2, 5)', side: 'right' });
      g.point([5, inverse(5)], { tone: 'red', label: '(5, 2)', side: 'below' });
    })
  ),
};
