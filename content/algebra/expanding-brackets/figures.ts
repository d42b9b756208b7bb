import { figure, shape } from '@figures';

export default {
  main: figure(
    'A rectangle x plus 3 wide and x plus 2 high, cut into four parts with areas x squared, 3x, 2x and 6.',
    shape({ height: 180 }, (s) => {
      s.cells(
        [0, 0],
        [
          ['x^2', '3x'],
          ['2x', '6'],
        ],
        {
          widths: [5, 3],
          heights: [5, 2],
          top: ['x', '3'],
          left: ['x', '2'],
          fills: (row, column) => (['blue', 'green', 'amber'] as const)[row + column],
        }
      );
    })
  ),
};
