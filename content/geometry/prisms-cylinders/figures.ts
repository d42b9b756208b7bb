import { figure, pt, shape, tex } from '@figures';

const [r, h] = [1, 2.4];
const around = 2 * Math.PI * r;
const measure = { tone: 'red', thin: true } as const;

export default {
  main: figure(
    'A triangular prism of length l with its cross-section A shaded. A cylinder of radius r and height h. The net of the cylinder: two circles of radius r and a rectangle that measures 2 pi r by h.',
    shape({ small: true, height: 110, title: 'Prism' }, (s) => {
      s.prism([pt(0, 0, 0), pt(3, 0, 0), pt(1.2, 2.6, 0)], [0, 0, 6.5], { section: 'blue' });
      s.text([1.75, 0.55], 'A');
      s.sideLabel([3, 0, 0], [3, 0, 6.5], 'l', { tone: 'red', side: 'below-right' });
    }),
    shape({ small: true, height: 110, title: 'Cylinder' }, (s) => {
      s.cylinder([0, 0], r, h, { section: 'blue' });
      s.segment([0, h], [r, h], measure);
      s.label([r / 2, h + 0.3], 'r', { tone: 'red', side: 'above' });
      s.sideLabel([r, 0], [r, h], 'h', { tone: 'red', side: 'right' });
    }),
    shape({ height: 180, title: 'Net of the cylinder' }, (s) => {
      s.polygon([pt(0, 0), pt(around, 0), pt(around, h), pt(0, h)], { fill: 'amber' });
      s.dimension([around, 0], [around, h], 'h', { tone: 'red' });
      s.dimension([0, h], [around, h], tex`2\pi r`, { tone: 'red' });
      for (const y of [-r, h + r]) {
        s.circle([1.5, y], r, { fill: 'blue' });
        s.segment([1.5, y], [1.5 + r, y], { ...measure, label: 'r', side: 'above' });
      }
    })
  ),
};
