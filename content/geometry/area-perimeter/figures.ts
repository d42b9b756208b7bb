import { figure, pt, shape, type Point, type ShapePen } from '@figures';

const height = 3;

const panel = (title: string, draw: (s: ShapePen) => void) =>
  shape({ small: true, title, scale: 21 }, draw);

/** The perpendicular from the point at (x, height) down to the base. */
const markHeight = (s: ShapePen, x: number) => {
  const [top, base]: [Point, Point] = [pt(x, height), pt(x, 0)];
  s.segment(top, base, { tone: 'red', dashed: true, thin: true, label: 'h', side: 'right' });
  s.rightAngle(top, base, [x + 1, 0], { tone: 'red' });
};

export default {
  main: figure(
    'A triangle and a parallelogram, each with base b and perpendicular height h. A trapezium with parallel sides a and b, a distance h apart. A kite with perpendicular diagonals p and q.',
    panel('Triangle', (s) => {
      s.polygon([pt(0, 0), pt(5, 0), pt(1.6, height)], { fill: 'blue', sides: ['b', '', ''] });
      markHeight(s, 1.6);
    }),
    panel('Parallelogram', (s) => {
      s.polygon([pt(0, 0), pt(3.8, 0), pt(5.2, height), pt(1.4, height)], {
        fill: 'blue',
        sides: ['b', '', '', ''],
      });
      markHeight(s, 1.4);
    }),
    panel('Trapezium', (s) => {
      s.polygon([pt(0, 0), pt(5, 0), pt(3.7, height), pt(1, height)], {
        fill: 'blue',
        sides: ['b', '', 'a', ''],
      });
      markHeight(s, 1);
    }),
    panel('Kite', (s) => {
      const [left, bottom, right, top] = [pt(-1.5, 0), pt(0, -1.5), pt(3, 0), pt(0, 1.5)];
      const diagonal = { tone: 'muted', dashed: true, thin: true } as const;
      s.polygon([left, bottom, right, top], { fill: 'blue' });
      s.segment(left, right, diagonal);
      s.segment(bottom, top, diagonal);
      s.rightAngle(top, [0, 0], right, { tone: 'red' });
      s.dimension([-1.5, -1.5], [3, -1.5], 'p', { offset: 7 });
      s.dimension([3, -1.5], [3, 1.5], 'q', { offset: 7 });
    })
  ),
};
