import { figure, tex, venn } from '@figures';

export default {
  main: figure(
    'A Venn diagram of two overlapping events, A and B. The given event B is outlined and shaded, and the part of it that is also in A is picked out in a second colour.',
    venn({
      sets: ['A', 'B'],
      ring: 'B',
      shade: { blue: (a, b) => b && !a, red: (a, b) => a && b },
      regions: { AB: tex`A \cap B`, B: tex`A' \cap B` },
    })
  ),
};
