import { figure, pt, shape, tex } from '@figures';

const [A, B, C, G] = [pt(0, 0, 0), pt(8, 0, 0), pt(8, 0, 6), pt(8, 3, 6)];

export default {
  main: figure(
    'A cuboid with base corners A, B and C, and G directly above C. The space diagonal AG, the base diagonal AC and the upright edge CG form a shaded triangle, with a right angle at C and the angle theta at A.',
    shape({ height: 190 }, (s) => {
      s.fill([A, C, G], { fill: 'blue' });
      s.cuboid(A, G);
      s.segment(A, C, { tone: 'blue', dashed: true });
      s.segment(A, G, { tone: 'red' });
      s.rightAngle(A, C, G);
      s.angle(C, A, G, { label: tex`\theta`, radius: 62 });
      s.label(A, 'A', { side: 'below-left' });
      s.label(B, 'B', { side: 'below-right' });
      s.label(C, 'C', { side: 'right' });
      s.label(G, 'G', { side: 'above-right' });
    })
  ),
};
