import { along, figure, pt, shape, tex, words } from '@figures';

const corners = [pt(-2.6, 0, -3.4), pt(3.4, 0, -3.4), pt(3.4, 0, 3.4), pt(-2.6, 0, 3.4)];
const [O, P, F, N] = [pt(0, 0, 0), pt(3, 2.6, 0), pt(3, 0, 0), pt(0, 2.8, 0)];

export default {
  main: figure(
    'A level plane with its normal n pointing straight up. A sloping line passes through the plane at the foot of the normal. Theta is the angle between the line and its shadow on the plane.',
    shape({ height: 180 }, (s) => {
      s.polygon(corners, { tone: 'blue', fill: 'blue', thin: true });
      s.segment(O, F, { tone: 'muted', dashed: true });
      s.segment(O, P, { tone: 'green' });
      s.segment(O, along(O, P, -0.45), { tone: 'green', dashed: true });
      s.label(P, words('line'), { tone: 'green', side: 'right' });
      s.arrow(O, N, { tone: 'red', label: tex`\mathbf{n}`, side: 'left' });
      s.angle(F, O, P, { label: tex`\theta`, radius: 28 });
      s.segment(O, pt(-1.5, 0, 0), { tone: 'muted', dashed: true });
      s.rightAngle(pt(-1.5, 0, 0), O, N);
      s.point(O);
    })
  ),
};
