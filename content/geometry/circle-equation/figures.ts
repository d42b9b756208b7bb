import { figure, graph, pt } from '@figures';

const [centre, contact, onTangent] = [pt(2, 1), pt(5, 5), pt(9, 2)];

export default {
  main: figure(
    'A circle with centre (2, 1) and radius 5. A radius runs to the point (5, 5), where the tangent meets it at a right angle.',
    graph({ x: [-4, 10], y: [-5, 8.5], equal: true, xTicks: false, yTicks: false }, (g) => {
      g.circle(centre, 5, { tone: 'blue' });
      g.line(contact, onTangent, { tone: 'red' });
      g.segment(centre, contact, { tone: 'ink', thin: true, label: 'r = 5', side: 'above-left' });
      g.rightAngle(centre, contact, onTangent, { tone: 'ink' });
      g.point(centre, { label: '(2, 1)', side: 'right' });
      g.point(contact, { label: '(5, 5)', tone: 'red', side: 'above-right' });
    })
  ),
};
