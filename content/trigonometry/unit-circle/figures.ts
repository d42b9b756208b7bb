import { degreeTicks, figure, graph, polar, pt, tex, words, type GraphPen } from '@figures';

const [O, P] = [pt(0, 0), polar(1, 55)];

const wave = (
  ratio: (radians: number) => number,
  title: string,
  reach: number,
  more?: (g: GraphPen) => void
) =>
  graph(
    {
      x: [0, 365],
      y: [-reach, reach],
      height: 40 + 25 * reach,
      xTicks: degreeTicks(90, 360, 90),
      yTicks: [-1, 1],
      xLabel: tex`\theta`,
      yLabel: title,
    },
    (g) => {
      more?.(g);
      g.curve((degrees) => ratio((degrees * Math.PI) / 180), { domain: [0, 360] });
    }
  );

export default {
  main: figure(
    'The unit circle, with the point at angle theta marked cos theta, sin theta. All three ratios are positive in the first quadrant, only sine in the second, only tangent in the third and only cosine in the fourth. From 0 to 360 degrees, the sine wave starts at 0, the cosine wave starts at 1, and the tangent graph has asymptotes at 90 and 270 degrees.',
    graph(
      {
        x: [-1.2, 1.2],
        y: [-1.2, 1.2],
        equal: true,
        height: 200,
        grid: false,
        xTicks: [-1, 1],
        yTicks: [-1, 1],
      },
      (g) => {
        g.circle(O, 1, { tone: 'blue' });
        g.segment(O, P);
        g.angle([1, 0], O, P, { label: tex`\theta` });
        g.point(P, { label: tex`(\cos\theta, \sin\theta)`, side: 'above-right' });
        ['all', 'sin', 'tan', 'cos'].forEach((positive, quadrant) => {
          const at = polar(0.7, [25, 155, 205, 335][quadrant]!);
          g.text(at, words(`${positive} $+$`), { tone: 'green' });
        });
      }
    ),
    wave(Math.sin, tex`\sin\theta`, 1.2),
    wave(Math.cos, tex`\cos\theta`, 1.2),
    wave(Math.tan, tex`\tan\theta`, 3, (g) => [90, 270].forEach((x) => g.asymptote({ x })))
  ),
};
