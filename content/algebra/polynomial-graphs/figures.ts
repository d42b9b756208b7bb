import { figure, graph, tex } from '@figures';

const bare = { small: true, xTicks: false, yTicks: false } as const;

const reciprocal = (power: number, title: string) =>
  graph({ ...bare, title, x: [-4, 4], y: [-4, 4] }, (g) => g.curve((x) => 1 / x ** power));

export default {
  main: figure(
    'Two graphs. A cubic rises from the bottom left, crosses the x-axis at minus 1, touches it at 2 and rises again. A quartic shaped like a W crosses the x-axis four times.',
    graph({ ...bare, title: 'Cubic', x: [-2.4, 3.8], y: [-3, 6] }, (g) => {
      g.curve((x) => (x + 1) * (x - 2) ** 2);
      g.point([-1, 0], { tone: 'red', label: '-1', side: 'above-left' });
      g.point([2, 0], { tone: 'red', label: '2', side: 'below' });
    }),
    graph({ ...bare, title: 'Quartic', x: [-3, 3], y: [-3.5, 7] }, (g) => {
      const zeros = [-2, -1, 1, 2];
      g.curve((x) => zeros.reduce((product, zero) => product * (x - zero), 1));
      for (const zero of zeros) g.point([zero, 0], { tone: 'red' });
    })
  ),
  reciprocal: figure(
    'Two graphs whose branches approach both axes. One over x has branches at the top right and bottom left. One over x squared has both branches above the x-axis.',
    reciprocal(1, tex`$y = \dfrac{1}{x}$`),
    reciprocal(2, tex`$y = \dfrac{1}{x^2}$`)
  ),
};
