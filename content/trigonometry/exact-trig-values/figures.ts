import { deg, figure, pt, shape, tex } from '@figures';

const [A, B, C] = [pt(0, 0), pt(1, 0), pt(0, Math.sqrt(3))];
const D = pt(0, 1);

export default {
  main: figure(
    'Two right-angled triangles. The first has angles of 30 and 60 degrees, with 1 opposite the 30, root 3 opposite the 60 and a hypotenuse of 2. The second has two angles of 45 degrees, two sides of 1 and a hypotenuse of root 2.',
    shape({ small: true, height: 180 }, (s) => {
      s.polygon([A, B, C], { fill: 'blue', sides: [1, 2, tex`\sqrt{3}`] });
      s.rightAngle(B, A, C);
      s.angle(A, B, C, { label: deg(60) });
      s.angle(A, C, B, { label: deg(30) });
    }),
    shape({ small: true, height: 180 }, (s) => {
      s.polygon([A, B, D], { fill: 'green', sides: [1, tex`\sqrt{2}`, 1] });
      s.rightAngle(B, A, D);
      s.angle(A, B, D, { label: deg(45) });
      s.angle(A, D, B, { label: deg(45) });
    })
  ),
};
