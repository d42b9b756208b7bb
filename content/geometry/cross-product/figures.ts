import { figure, plus, pt, shape, tex } from '@figures';

const [O, A, B, N] = [pt(0, 0, 0), pt(4, 0, 0), pt(1, 0, 4), pt(0, 3.2, 0)];

export default {
  main: figure(
    'Vectors a and b start at one point and form two sides of a level, shaded parallelogram, with the angle theta between them. The vector a cross b points straight up from that point, at right angles to both.',
    shape({ height: 180 }, (s) => {
      s.polygon([O, A, plus(A, B), B], { tone: 'muted', thin: true, fill: 'blue' });
      s.arrow(O, A, { tone: 'blue', label: tex`\mathbf{a}`, side: 'below' });
      s.arrow(O, B, { tone: 'green', label: tex`\mathbf{b}`, side: 'above-left' });
      s.arrow(O, N, { tone: 'red', label: tex`\mathbf{a} \times \mathbf{b}`, side: 'left' });
      s.angle(A, O, B, { label: tex`\theta`, radius: 36 });
      s.rightAngle(B, O, N);
    })
  ),
};
