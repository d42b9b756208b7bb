import { figure, polar, pt, shape, words } from '@figures';

const RADIAN = 180 / Math.PI;
const [O, A, B] = [pt(0, 0), pt(1, 0), polar(1, RADIAN)];

export default {
  main: figure(
    'A circle with two radii of length r. The arc between their ends also has length r, and the angle between them at the centre is one radian.',
    shape({ height: 200 }, (s) => {
      s.circle(O, 1, { tone: 'muted', thin: true });
      s.segment(O, A, { tone: 'blue', label: 'r', side: 'below' });
      s.segment(O, B, { tone: 'blue', label: 'r', side: 'above-left' });
      s.arc(O, 1, 0, RADIAN, { tone: 'red' });
      s.label(polar(1, RADIAN / 2), 'r', { tone: 'red', side: 'above-right' });
      s.angle(A, O, B, { label: words('1 rad') });
      s.point(O);
    })
  ),
};
