import { figure, graph, words } from '@figures';

const [amplitude, period, shift, midline] = [2, 6, 2.5, 3.5];
const crest = shift + period / 4;
const trough = shift - period / 4;
const [top, bottom] = [midline + amplitude, midline - amplitude];

export default {
  main: figure(
    'A sine wave about a dashed midline at height d. The amplitude runs from the midline up to a crest, and the period from one trough to the next. The phase shift c runs from the vertical axis to where the wave rises through the midline.',
    graph(
      {
        x: [0, 12],
        y: [0, 6.5],
        height: 200,
        grid: false,
        xTicks: false,
        yTicks: [[midline, 'd']],
      },
      (g) => {
        g.horizontal(midline, { tone: 'muted', dashed: true, thin: true });
        g.curve((x) => amplitude * Math.sin((2 * Math.PI * (x - shift)) / period) + midline);
        g.dimension([trough, bottom], [trough + period, bottom], words('period'), { offset: 8 });
        g.arrow([crest, midline], [crest, top], { tone: 'red' });
        g.label([crest, top], words('amplitude'), { tone: 'red', side: 'above' });
        g.arrow([0, midline], [shift, midline], { tone: 'green' });
        g.label([shift / 2, midline], words('shift $c$'), { tone: 'green', side: 'above' });
        g.label([crest + period, midline], words('midline'), { tone: 'muted', side: 'below' });
      }
    )
  ),
};
