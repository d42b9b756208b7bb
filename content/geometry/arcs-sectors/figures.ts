import { figure, polar, pt, shape, tex, words } from '@figures';

const O = pt(0, 0);
const [from, to] = [35, 145];
const [A, B] = [polar(1, from), polar(1, to)];

export default {
  main: figure(
    'A circle with two radii of length r at an angle theta. The arc joins their ends. A chord between the same ends splits the sector into a triangle and a shaded segment.',
    shape({ height: 220 }, (s) => {
      s.circle(O, 1, { tone: 'muted', thin: true });
      s.fill([O, A, B], { fill: 'blue' });
      s.circularSegment(O, 1, from, to, { tone: 'ink', fill: 'amber', thin: true });
      s.text([0, 0.76], words('segment'));
      s.segment(O, A, { label: 'r', side: 'below-right' });
      s.segment(O, B, { label: 'r', side: 'below-left' });
      s.arc(O, 1, from, to, { tone: 'red' });
      s.label([0, 1], words('arc'), { tone: 'red', side: 'above' });
      s.angle(A, O, B, { label: tex`\theta`, tone: 'blue' });
    })
  ),
};
