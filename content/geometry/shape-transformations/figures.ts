import { figure, graph, pt, reflected, times, turned, words } from '@figures';

const O = pt(0, 0);
const object = [pt(1, 1), pt(3, 1), pt(1, 2)];

export default {
  main: figure(
    'A triangle with corners at (1, 1), (3, 1) and (1, 2) on a grid. Its reflection in the y-axis is on the left. Its rotation by 90 degrees clockwise about the origin is below. Its enlargement by scale factor 2 lies further out along dashed rays from the origin.',
    graph({ x: [-4, 6.8], y: [-3.8, 5], equal: true, xTicks: 1, yTicks: 1 }, (g) => {
      for (const P of object)
        g.segment(O, times(P, 2), { tone: 'muted', dashed: true, thin: true });
      g.polygon(object, { tone: 'blue', fill: 'blue' });
      g.polygon(
        object.map((P) => reflected(P, O, [0, 1])),
        { tone: 'red', fill: 'red' }
      );
      g.polygon(
        object.map((P) => turned(P, -90)),
        { tone: 'green', fill: 'green' }
      );
      g.polygon(
        object.map((P) => times(P, 2)),
        { tone: 'amber', fill: 'amber' }
      );
      g.text([-2.4, 2.6], words('reflection'), { tone: 'red' });
      g.text([3.5, -2.2], words('rotation'), { tone: 'green' });
      g.text([4.2, 4.5], words('enlargement'), { tone: 'amber' });
    })
  ),
};
