import { along, figure, pt, shape, tex, type ShapePen } from '@figures';

const [lower, upper] = [pt(1.5, 0), pt(2.5, 1.7)];
const [top, bottom] = [along(lower, upper, 1.5), along(lower, upper, -0.4)];
const [lowerLeft, lowerRight] = [pt(-0.3, 0), pt(4.3, 0)];
const [upperLeft, upperRight] = [pt(-0.3, 1.7), pt(4.3, 1.7)];

const crossing = (title: string, mark: (s: ShapePen) => void) =>
  shape({ small: true, title }, (s) => {
    s.segment(lowerLeft, lowerRight, { tone: 'blue' });
    s.segment(upperLeft, upperRight, { tone: 'blue' });
    s.parallel(
      [
        [lowerLeft, [0.7, 0]],
        [upperLeft, [0.7, 1.7]],
      ],
      1,
      { tone: 'blue' }
    );
    s.segment(bottom, top);
    mark(s);
  });

export default {
  main: figure(
    'Four copies of two parallel lines cut by a transversal. Corresponding angles sit in the same position at each crossing. Alternate angles lie between the parallels on opposite sides of the transversal. Co-interior angles lie between them on the same side. Vertically opposite angles face each other at one crossing.',
    crossing('Corresponding:\nequal', (s) => {
      s.angle(lowerRight, lower, upper, { label: 'a' });
      s.angle(upperRight, upper, top, { label: 'a' });
    }),
    crossing('Alternate:\nequal', (s) => {
      s.angle(lowerRight, lower, upper, { label: 'a' });
      s.angle(upperLeft, upper, lower, { label: 'a' });
    }),
    crossing(tex`Co-interior: $a + b = 180^\circ$`, (s) => {
      s.angle(lowerRight, lower, upper, { label: 'a' });
      s.angle(lower, upper, upperRight, { label: 'b', tone: 'green', radius: 11 });
    }),
    crossing('Vertically opposite: equal', (s) => {
      s.angle(upperRight, upper, top, { label: 'a' });
      s.angle(upperLeft, upper, lower, { label: 'a' });
    })
  ),
};
