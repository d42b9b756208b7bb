import { figure, graph, polar, tex } from '@figures';

const r = (radians: number) => 2 + 1.6 * Math.cos(radians);
const at = (radians: number) => polar(r(radians), (radians * 180) / Math.PI);
const [alpha, beta] = [0.2, 1.35];

export default {
  main: figure(
    'A polar curve, with the region between the rays theta equals alpha and theta equals beta shaded. One thin sector of radius r, running from the pole to the curve, is picked out.',
    graph({ x: [-0.9, 4.9], y: [-0.4, 2.9], equal: true, xTicks: false, yTicks: false }, (g) => {
      g.polarCurve(r, [alpha, beta], { fill: 'blue' });
      g.polarCurve(r, [0.66, 0.78], { fill: 'red', tone: 'red', opacity: 0.5 });
      g.polarCurve(r, [0, 2.2]);
      for (const angle of [alpha, beta]) g.segment([0, 0], at(angle), { thin: true });
      g.sideLabel([0, 0], at(0.78), 'r', { tone: 'red', side: 'above-left' });
      g.label(at(alpha), tex`\theta = \alpha`, { side: 'right' });
      g.label(at(beta), tex`\theta = \beta`, { side: 'above' });
    })
  ),
};
