import { along, figure, linesMeet, midpoint, polar, pt, shape, tex, type ShapePen } from '@figures';

const O = pt(0, 0);
const on = (degrees: number) => polar(1, degrees);

const theorem = (title: string, draw: (s: ShapePen) => void) =>
  shape({ small: true, title, scale: 52 }, (s) => {
    s.circle(O, 1, { tone: 'blue' });
    draw(s);
  });

const thin = { thin: true };

export default {
  main: figure(
    'Eight circles, one for each theorem. The angle at the centre is twice the angle at the circumference. The angle in a semicircle is a right angle. Angles in the same segment are equal. Opposite angles of a cyclic quadrilateral add to 180 degrees. A tangent meets the radius at a right angle. Two tangents from one point are equal. The perpendicular from the centre bisects a chord. The angle between a tangent and a chord equals the angle in the alternate segment.',
    theorem('Angle at the centre', (s) => {
      const [A, B, P] = [on(215), on(325), on(95)];
      s.polygon([A, O, B, P], thin);
      s.point(O);
      s.angle(A, P, B, { label: 'x' });
      s.angle(A, O, B, { label: '2x' });
    }),
    theorem('Angle in a semicircle', (s) => {
      const [A, B, P] = [on(180), on(0), on(115)];
      s.polygon([A, B, P], thin);
      s.point(O);
      s.rightAngle(A, P, B, { tone: 'red' });
    }),
    theorem('Same segment', (s) => {
      const [A, B] = [on(222), on(318)];
      s.segment(A, B, { tone: 'muted', dashed: true, thin: true });
      for (const P of [on(130), on(50)]) {
        s.path([A, P, B], thin);
        s.angle(A, P, B, { label: 'x' });
      }
    }),
    theorem(tex`Cyclic quadrilateral: $x + y = 180^\circ$`, (s) => {
      const [A, B, C, D] = [on(205), on(320), on(55), on(125)];
      s.polygon([A, B, C, D], thin);
      s.angle(D, A, B, { label: 'x' });
      s.angle(B, C, D, { label: 'y', tone: 'green' });
    }),
    theorem('Tangent and radius', (s) => {
      const T = on(270);
      s.segment([-1.1, -1], [1.1, -1], thin);
      s.segment(O, T, thin);
      s.point(O);
      s.rightAngle(O, T, [1, -1], { tone: 'red' });
    }),
    theorem('Two tangents', (s) => {
      const [A, B] = [on(62), on(-62)];
      const P = linesMeet(A, polar(1, 152, A), B, polar(1, 28, B));
      s.path([along(P, A, 1.3), P, along(P, B, 1.3)], thin);
      s.path([A, O, B], { tone: 'muted', dashed: true, thin: true });
      s.point(O);
      s.equalSides(
        [
          [P, A],
          [P, B],
        ],
        1,
        { tone: 'red' }
      );
    }),
    theorem('Centre and chord', (s) => {
      const [A, B] = [on(212), on(328)];
      const M = midpoint(A, B);
      s.segment(A, B, thin);
      s.segment(O, M, thin);
      s.point(O);
      s.rightAngle(O, M, B, { tone: 'red' });
      s.equalSides(
        [
          [A, M],
          [M, B],
        ],
        1,
        { tone: 'red' }
      );
    }),
    theorem('Alternate segment', (s) => {
      const [T, A, P] = [on(270), on(15), on(130)];
      s.segment([-1.1, -1], [1.1, -1], thin);
      s.polygon([T, A, P], thin);
      s.angle([1, -1], T, A, { label: 'x' });
      s.angle(T, P, A, { label: 'x' });
    })
  ),
};
