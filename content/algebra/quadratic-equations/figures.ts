import { figure, graph } from '@figures';

/** The graph of y = (x - 2)² + lift. */
const parabola = (lift: number, title: string) =>
  graph(
    { small: true, title, x: [-0.6, 4.4], y: [-1.8, 4.5], xTicks: false, yTicks: false },
    (g) => {
      g.curve((x) => (x - 2) ** 2 + lift);
      if (lift > 0) return;
      for (const root of new Set([2 - Math.sqrt(-lift), 2 + Math.sqrt(-lift)])) {
        g.point([root, 0], { tone: 'red' });
      }
    }
  );

export default {
  main: figure(
    'Three parabolas. With a positive discriminant the curve crosses the x-axis twice. With a zero discriminant it touches the axis once. With a negative discriminant it stays above the axis.',
    parabola(-1.3, '$b^2 - 4ac > 0$\ntwo real roots'),
    parabola(0, '$b^2 - 4ac = 0$\none repeated root'),
    parabola(1.2, '$b^2 - 4ac < 0$\nno real roots')
  ),
};
