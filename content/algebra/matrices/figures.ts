import { figure, shape, tex } from '@figures';

const left = [
  [2, 3],
  [1, 6],
];
const right = [
  [1, 4],
  [0, 5],
];
const product = [
  [2, 23],
  [1, 34],
];

export default {
  main: figure(
    'A product of two 2 by 2 matrices. The first row of the left matrix, 2 and 3, and the second column of the right matrix, 4 and 5, are shaded. They give 23, the shaded top-right entry of the answer.',
    shape({}, (s) => {
      s.cells([0, 0], left, {
        frame: 'brackets',
        fills: (row) => (row === 0 ? 'blue' : undefined),
      });
      s.cells([2.6, 0], right, {
        frame: 'brackets',
        fills: (_, column) => (column === 1 ? 'red' : undefined),
      });
      s.text([5.2, -1], '=');
      s.cells([5.8, 0], product, {
        frame: 'brackets',
        fills: (row, column) => (row === 0 && column === 1 ? 'green' : undefined),
      });
      s.text([3.9, -2.8], tex`2 \times 4 + 3 \times 5 = 23`);
    })
  ),
};
