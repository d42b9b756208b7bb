import { figure, graph, polar, pt, tex } from '@figures';

const [O, P] = [pt(0, 0), polar(3, 60)];

export default {
  main: figure(
    'A polar grid of rings and spokes with a heart-shaped cardioid, which reaches 4 units along the initial line and has its cusp at the pole. The point P on it is a distance r from the pole, at an angle theta above the initial line.',
    graph(
      { x: [-2, 4.6], y: [-3.2, 3.2], equal: true, grid: 'polar', xTicks: [2, 4], yTicks: false },
      (g) => {
        g.polarCurve((angle) => 2 + 2 * Math.cos(angle), [0, 2 * Math.PI], { tone: 'blue' });
        g.segment(O, P, { tone: 'red', label: 'r', side: 'above-left' });
        g.angle([1, 0], O, P, { label: tex`\theta` });
        g.point(P, { tone: 'red', label: 'P', side: 'above' });
      }
    )
  ),
};
