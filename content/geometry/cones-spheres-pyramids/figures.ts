import { figure, pt, shape } from '@figures';

const O = pt(0, 0);
const measure = { tone: 'red', thin: true } as const;

export default {
  main: figure(
    'A cone with base radius r, perpendicular height h and slant height l, which form a right-angled triangle. A square-based pyramid with perpendicular height h. A sphere with radius r.',
    shape({ small: true, title: 'Cone' }, (s) => {
      const [apex, rim] = [pt(0, 5), pt(3, 0)];
      s.cone(O, 3, 5, { fill: 'blue' });
      s.segment(O, apex, { ...measure, label: 'h', side: 'left' });
      s.segment(O, rim, { ...measure, label: 'r', side: 'below' });
      s.sideLabel(apex, rim, 'l', { tone: 'red', side: 'right' });
      s.rightAngle(apex, O, rim, measure);
    }),
    shape({ small: true, title: 'Pyramid' }, (s) => {
      const apex = pt(0, 5);
      s.pyramid(
        [
          [-2.2, 0, -2.2],
          [2.2, 0, -2.2],
          [2.2, 0, 2.2],
          [-2.2, 0, 2.2],
        ],
        apex,
        { fill: 'blue' }
      );
      s.segment(O, apex, { ...measure, label: 'h', side: 'left' });
      s.segment(O, [2.2, 0], measure);
      s.rightAngle(apex, O, [1, 0], measure);
    }),
    shape({ small: true, height: 104, title: 'Sphere' }, (s) => {
      s.sphere(O, 3, { fill: 'blue' });
      s.segment(O, [3, 0], { ...measure, label: 'r', side: 'above' });
      s.point(O, { tone: 'red' });
    })
  ),
};
