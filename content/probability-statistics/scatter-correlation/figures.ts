import { figure, graph, pt } from '@figures';

const wobbles = [0.5, -0.7, 0.9, -0.3, -0.9, 0.6, 0.8, -0.8, 0.2, -0.5, 0.4];
const unrelated = [4.5, 7.8, 2.2, 5.9, 8.4, 3.4, 1.6, 6.6, 4.3, 7.9, 3.3];
const across = (index: number) => 1 + 0.8 * index;
const axes = { small: true, xTicks: false, yTicks: false } as const;

const sloping = (gradient: number, title: string) =>
  graph({ ...axes, x: [0, 10], y: [0, 10], title }, (g) => {
    const trend = (x: number) => 5 + gradient * (x - 5);
    g.curve(trend, { domain: [0.6, 9.4], tone: 'red', thin: true });
    g.scatter(wobbles.map((wobble, index) => pt(across(index), trend(across(index)) + wobble)));
  });

export default {
  main: figure(
    'Three scatter graphs. With positive correlation the points lie near a rising line of best fit. With negative correlation they lie near a falling one. With no correlation they are spread all over the graph.',
    sloping(0.75, 'Positive'),
    sloping(-0.75, 'Negative'),
    graph({ ...axes, x: [0, 10], y: [0, 10], title: 'No correlation' }, (g) =>
      g.scatter(unrelated.map((y, index) => pt(across(index), y)))
    )
  ),
};
