import { figure, pt, shape, steps } from '@figures';

const entry = (row: number, place: number): number =>
  place === 0 || place === row ? 1 : entry(row - 1, place - 1) + entry(row - 1, place);
const at = (row: number, place: number) => pt(place - row / 2, -0.85 * row);

export default {
  main: figure(
    "Pascal's triangle from row 0 to row 6, which reads 1, 6, 15, 20, 15, 6, 1. The 5 and 10 in row 5 are ringed, with the 15 below them that is their sum.",
    shape({ height: 210 }, (s) => {
      s.circle(at(5, 1), 0.42, { tone: 'blue', fill: 'blue' });
      s.circle(at(5, 2), 0.42, { tone: 'blue', fill: 'blue' });
      s.circle(at(6, 2), 0.42, { tone: 'red', fill: 'red' });
      for (const row of steps(0, 6)) {
        for (const place of steps(0, row)) s.text(at(row, place), entry(row, place));
      }
    })
  ),
};
