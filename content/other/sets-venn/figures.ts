import { figure, venn } from '@figures';

const sets: [string, string] = ['A', 'B'];

export default {
  main: figure(
    'Four Venn diagrams of sets A and B. The union shades both circles, the intersection shades the overlap, the complement of A shades everything outside A, and A only shades the part of A outside B.',
    venn({ sets, small: true, title: 'Union $A \\cup B$', shade: (a, b) => a || b }),
    venn({ sets, small: true, title: 'Intersection $A \\cap B$', shade: (a, b) => a && b }),
    venn({ sets, small: true, title: "Complement $A'$", shade: (a) => !a }),
    venn({ sets, small: true, title: "$A$ only, $A \\cap B'$", shade: (a, b) => a && !b })
  ),
  languages: figure(
    'A Venn diagram with 11 students in French only, 7 in both French and Spanish, 8 in Spanish only and 4 outside both circles.',
    venn({ sets: ['F', 'S'], regions: { F: 11, FS: 7, S: 8, none: 4 } })
  ),
};
