import {
  circlesMeet,
  direction,
  distance,
  along,
  figure,
  midpoint,
  polar,
  pt,
  shape,
  type Point,
  type ShapePen,
} from '@figures';

const compass = { tone: 'red', thin: true } as const;

/** A short compass arc about `centre` that passes through P. */
const arcThrough = (s: ShapePen, centre: Point, P: Point) =>
  s.arc(centre, distance(centre, P), direction(centre, P) - 15, direction(centre, P) + 15, compass);

export default {
  main: figure(
    'Equal arcs from A and B cross above and below the line AB, and the perpendicular bisector joins the crossings. An arc from the corner of an angle cuts both arms. Equal arcs from those cuts cross, and the angle bisector runs from the corner through the crossing.',
    shape({ small: true, height: 150, title: 'Perpendicular bisector' }, (s) => {
      const [A, B] = [pt(-2, 0), pt(2, 0)];
      const [above, below] = circlesMeet(A, 3, B, 3);
      s.segment(A, B);
      s.point(A, { label: 'A', side: 'below', tone: 'ink' });
      s.point(B, { label: 'B', side: 'below', tone: 'ink' });
      for (const centre of [A, B]) {
        arcThrough(s, centre, above);
        arcThrough(s, centre, below);
      }
      s.segment(along(above, below, -0.18), along(above, below, 1.18), { tone: 'blue' });
      s.rightAngle(above, midpoint(A, B), B, { tone: 'green' });
    }),
    shape({ small: true, height: 150, title: 'Angle bisector' }, (s) => {
      const O = pt(0, 0);
      const [P, Q] = [polar(2.2, 0), polar(2.2, 74)];
      const [crossing] = circlesMeet(Q, 2.4, P, 2.4);
      s.path([polar(4.2, 0), O, polar(4.2, 74)]);
      s.arc(O, 2.2, -10, 84, compass);
      arcThrough(s, P, crossing);
      arcThrough(s, Q, crossing);
      s.segment(O, along(O, crossing, 1.3), { tone: 'blue' });
      s.angle(P, O, crossing, { tone: 'green' });
      s.angle(crossing, O, Q, { tone: 'green' });
    })
  ),
};
