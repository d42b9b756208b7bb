import { figure, plus, polar, pt, shape, tex, words } from '@figures';

const bearing = 65;
const A = pt(0, 0);
const B = polar(5, 90 - bearing);

export default {
  main: figure(
    'Parallel north lines stand at A and B. At A, the clockwise angle from north to B is 65 degrees. At B, the clockwise angle from north round to A is 245 degrees.',
    shape({ height: 190 }, (s) => {
      for (const P of [A, B]) {
        const north = plus(P, [0, 2.6]);
        s.arrow(P, north, { tone: 'ink', thin: true });
        s.label(north, words('N'), { side: 'above' });
      }
      s.segment(A, B, { tone: 'blue' });
      s.arc(A, 1.3, 90, 90 - bearing, { tone: 'red', arrow: true });
      s.label(polar(1.3, 55), tex`065^\circ`, { tone: 'red', side: 'above-right' });
      s.arc(B, 1, 90, -90 - bearing, { tone: 'green', arrow: true });
      s.label(polar(1, -30, B), tex`245^\circ`, { tone: 'green', side: 'below-right' });
      s.point(A, { label: 'A', side: 'below-left' });
      s.point(B, { label: 'B', side: 'above-left' });
    })
  ),
};
