import { figure, shape, words } from '@figures';

export default {
  main: figure(
    'A bar worth 60 pounds is cut into five equal parts of 12. Two parts make 24 pounds and the other three make 36 pounds.',
    shape({ height: 130 }, (s) => {
      s.cells([0, 1], [[12, 12, 12, 12, 12]], {
        fills: (_row, column) => (column < 2 ? 'blue' : 'amber'),
      });
      s.dimension([5, 1], [0, 1], words('total 60'));
      s.dimension([0, 0], [2, 0], 24);
      s.dimension([2, 0], [5, 0], 36);
    })
  ),
};
