import { figure, graph, words } from '@figures';

const wave = (x: number) => 2 * Math.sin(x);
const line = (x: number) => x + 2;
const parabola = (x: number) => x * x;

export default {
  main: figure(
    'First, a curve with a region above the x-axis marked positive and a region below it marked negative. Second, the region between the line y equals x plus 2 and the parabola y equals x squared, shaded from x equals minus 1 to 2.',
    graph({ x: [-0.4, 6.8], y: [-2.4, 2.6], xTicks: false, yTicks: false, height: 140 }, (g) => {
      g.area(wave, [0, Math.PI], { fill: 'blue' });
      g.area(wave, [Math.PI, 2 * Math.PI], { fill: 'red' });
      g.curve(wave);
      g.text([Math.PI / 2, 0.6], words('positive'));
      g.text([1.5 * Math.PI, -0.6], words('negative'));
    }),
    graph({ x: [-2.6, 3.6], y: [-0.6, 5.4], xTicks: [-1, 2], yTicks: false, grid: false }, (g) => {
      g.area(line, [-1, 2], { to: parabola, fill: 'green' });
      g.curve(parabola, { label: 'y = x^2', labelAt: 1.5, side: 'right' });
      g.curve(line, { tone: 'red', label: 'y = x + 2', labelAt: 1.5, side: 'above-left' });
    })
  ),
};
