import { figure, pt, shape } from '@figures';

const [A, B, C] = [pt(0, 0), pt(6, 0), pt(2, 3.6)];

export default {
  main: figure(
    'Triangle ABC. Side a is opposite angle A, side b is opposite angle B and side c is opposite angle C. Each side has the same colour as its opposite angle.',
    shape({ height: 170 }, (s) => {
      s.angle(B, A, C, { tone: 'blue', label: 'A' });
      s.angle(A, B, C, { tone: 'red', label: 'B' });
      s.angle(A, C, B, { tone: 'green', label: 'C' });
      s.segment(B, C, { tone: 'blue', label: 'a', side: 'above-right' });
      s.segment(C, A, { tone: 'red', label: 'b', side: 'above-left' });
      s.segment(A, B, { tone: 'green', label: 'c', side: 'below' });
    })
  ),
};
