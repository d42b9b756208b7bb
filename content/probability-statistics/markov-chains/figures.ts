import { figure, network, shape } from '@figures';

export default {
  main: figure(
    'Two states, D and W. D stays at D with probability 0.8 and moves to W with 0.2. W stays at W with 0.4 and moves to D with 0.6. In the matrix, column D holds 0.8 and 0.2, and column W holds 0.6 and 0.4.',
    network({ nodes: { D: [0, 0], W: [2, 0] } }, (n) => {
      n.edge('D', 'W', { label: 0.2, arrow: true, bend: 30 });
      n.edge('W', 'D', { label: 0.6, arrow: true, bend: 30 });
      n.loop('D', { label: 0.8, side: 'left' });
      n.loop('W', { label: 0.4, side: 'right' });
    }),
    shape({ scale: 34, title: 'From a column to a row' }, (s) => {
      const rows = [
        [0.8, 0.6],
        [0.2, 0.4],
      ];
      s.cells([0, 0], rows, { top: ['D', 'W'], left: ['D', 'W'], frame: 'brackets' });
    })
  ),
};
