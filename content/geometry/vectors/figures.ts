import { figure, pt, shape, tex } from '@figures';

const [O, A, B] = [pt(0, 0), pt(4, 1), pt(5, 4)];
const component = { tone: 'muted', dashed: true, thin: true } as const;

export default {
  main: figure(
    'Vector a goes 4 across and 1 up. Vector b starts at its tip and goes 1 across and 3 up. Their sum runs from the start of a to the tip of b, completing a triangle.',
    shape({ height: 200 }, (s) => {
      s.segment(O, [4, 0], { ...component, label: 4, side: 'below' });
      s.segment([4, 0], A, { ...component, label: 1, side: 'left' });
      s.segment(A, [5, 1], { ...component, label: 1, side: 'below' });
      s.segment([5, 1], B, { ...component, label: 3, side: 'right' });
      s.arrow(O, A, { tone: 'blue', label: tex`\mathbf{a}`, side: 'above' });
      s.arrow(A, B, { tone: 'green', label: tex`\mathbf{b}`, side: 'left' });
      s.arrow(O, B, { tone: 'red', label: tex`\mathbf{a} + \mathbf{b}`, side: 'above-left' });
    })
  ),
};
