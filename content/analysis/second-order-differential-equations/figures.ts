import { figure, graph, words } from '@figures';

// Each solves x'' + kx' + x = 0 from rest at x = 1, with k = 0.4, 2 and 5.2.
const FREQUENCY = Math.sqrt(0.96);
const light = (t: number) =>
  Math.exp(-0.2 * t) * (Math.cos(FREQUENCY * t) + (0.2 / FREQUENCY) * Math.sin(FREQUENCY * t));
const critical = (t: number) => (1 + t) * Math.exp(-t);
const heavy = (t: number) => (25 * Math.exp(-0.2 * t) - Math.exp(-5 * t)) / 24;

export default {
  main: figure(
    'Displacement against time. With light damping the curve swings across the axis in shrinking waves. With critical damping it drops quickly to the axis without crossing. With heavy damping it sinks towards the axis slowly.',
    graph(
      { x: [0, 11], y: [-0.8, 1.15], xTicks: false, yTicks: false, xLabel: 't', yLabel: 'x' },
      (g) => {
        g.curve(light, { label: words('light'), labelAt: 4.2, side: 'right' });
        g.curve(critical, { tone: 'red' });
        g.text([3.75, 0.3], words('critical'), { tone: 'red' });
        g.curve(heavy, { tone: 'green', label: words('heavy'), labelAt: 2.5, side: 'above-right' });
      }
    )
  ),
};
