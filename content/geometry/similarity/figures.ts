import { along, figure, polar, pt, shape } from '@figures';

const [B, C] = [pt(0, 0), pt(12, 0)];
const A = polar(9, 62, B);
const [D, E] = [along(A, B, 6 / 9), along(A, C, 6 / 9)];

export default {
  main: figure(
    'Triangle ABC with D on AB and E on AC. DE is parallel to BC, so the angles at D and B are equal, as are those at E and C. AD is 6, DB is 3 and DE is 8.',
    shape({ height: 190 }, (s) => {
      s.fill([A, D, E], { fill: 'blue' });
      s.polygon([A, B, C], { vertices: ['A', 'B', 'C'] });
      s.segment(D, E, { tone: 'blue' });
      s.label(D, 'D', { side: 'left' });
      s.label(E, 'E', { side: 'above-right' });
      s.sideLabel(A, D, 6, { tone: 'blue', side: 'above-left' });
      s.sideLabel(D, B, 3, { side: 'left' });
      s.label(along(D, E, 0.35), 8, { tone: 'blue', side: 'above' });
      s.parallel([
        [D, E],
        [B, C],
      ]);
      s.angle(E, D, A);
      s.angle(C, B, A);
      s.angle(A, E, D, { arcs: 2, tone: 'green' });
      s.angle(A, C, B, { arcs: 2, tone: 'green' });
    })
  ),
};
