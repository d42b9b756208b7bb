import { along, figure, polar, shape } from '@figures';

const corner = (index: number) => polar(1, 234 + 72 * index);
const [A, B, C, D, E] = [corner(0), corner(1), corner(2), corner(3), corner(4)];
const beyondB = along(A, B, 1.7);

export default {
  main: figure(
    'A pentagon is split into three triangles by two diagonals from one corner. Its base is extended, so that the interior angle i and the exterior angle e lie side by side on a straight line.',
    shape({ height: 180 }, (s) => {
      s.fill([A, B, C], { fill: 'blue' });
      s.fill([A, C, D], { fill: 'amber' });
      s.fill([A, D, E], { fill: 'blue' });
      s.path([C, A, D], { tone: 'muted', thin: true });
      s.polygon([A, B, C, D, E]);
      s.segment(B, beyondB, { tone: 'muted', dashed: true });
      s.angle(A, B, C, { label: 'i', tone: 'green', radius: 14 });
      s.angle(C, B, beyondB, { label: 'e', tone: 'red' });
    })
  ),
};
