import { figure, polar, pt, shape, words } from '@figures';

const O = pt(0, 0);

export default {
  main: figure(
    'A circle. A radius runs from the centre to the edge, a diameter runs right across through the centre, a chord joins two points on the edge, and a tangent touches the circle at one point.',
    shape({ height: 220 }, (s) => {
      s.circle(O, 1);
      s.segment([-1, 0], [1, 0], { tone: 'blue' });
      s.label([-0.45, 0], words('diameter'), { tone: 'blue', side: 'above' });
      s.segment(O, polar(1, 60), { tone: 'red', label: words('radius'), side: 'left' });
      s.segment(polar(1, 205), polar(1, 325), {
        tone: 'green',
        label: words('chord'),
        side: 'above',
      });
      s.segment([-1.1, -1], [1.1, -1], { tone: 'amber', label: words('tangent'), side: 'below' });
      s.point(O, { tone: 'ink' });
      s.point([0, -1], { tone: 'amber' });
    })
  ),
};
