import { figure, pt, shape, tex, words } from '@figures';

const [A, B, C] = [pt(0, 0), pt(4, 0), pt(4, 2.8)];

export default {
  main: figure(
    'A right-angled triangle with the angle theta at the left of its base. The base is the adjacent side, the upright side facing theta is the opposite, and the sloping side facing the right angle is the hypotenuse.',
    shape({ height: 160 }, (s) => {
      s.polygon([A, B, C], {
        fill: 'blue',
        sides: [words('adjacent'), words('opposite'), words('hypotenuse')],
      });
      s.rightAngle(A, B, C);
      s.angle(B, A, C, { label: tex`\theta` });
    })
  ),
};
