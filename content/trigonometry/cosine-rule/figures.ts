import { figure, polar, pt, shape } from '@figures';

const [A, B, C] = [pt(0, 0), pt(6, 0), polar(4, 62)];

export default {
  main: figure(
    'A triangle with sides b and c and the angle A between them highlighted. The third side, a, is dashed and lies opposite the angle.',
    shape({ height: 170 }, (s) => {
      s.angle(B, A, C, { tone: 'blue', label: 'A' });
      s.segment(A, B, { tone: 'blue', label: 'c', side: 'below' });
      s.segment(A, C, { tone: 'blue', label: 'b', side: 'above-left' });
      s.segment(B, C, { tone: 'red', dashed: true, label: 'a', side: 'above-right' });
      s.label(B, 'B', { side: 'right' });
      s.label(C, 'C', { side: 'above' });
    })
  ),
};
