import { figure, network, pt } from '@figures';

const nodes = {
  A: pt(0, 1),
  B: pt(1, 2),
  C: pt(1, 0),
  D: pt(2.6, 2),
  E: pt(2.6, 0),
  F: pt(3.6, 1),
};
const edges = [
  ['B', 'C', 2],
  ['D', 'F', 3],
  ['A', 'B', 4],
  ['A', 'C', 5],
  ['E', 'F', 6],
  ['C', 'D', 7],
  ['D', 'E', 8],
  ['B', 'D', 9],
  ['C', 'E', 10],
] as const;

export default {
  main: figure(
    'A weighted graph with six vertices, A to F, and nine edges. Its minimum spanning tree is highlighted: BC of weight 2, DF of 3, AB of 4, EF of 6 and CD of 7, which total 22. The unused edges are AC of weight 5, DE of 8, BD of 9 and CE of 10.',
    network({ nodes }, (n) => {
      // Kruskal's algorithm: take each edge, lightest first, that joins two separate parts.
      const parts = new Map(Object.keys(nodes).map((name) => [name, name]));
      for (const [from, to, weight] of edges) {
        const [kept, merged] = [parts.get(from)!, parts.get(to)!];
        for (const [name, part] of parts) if (part === merged) parts.set(name, kept);
        const look =
          kept === merged
            ? ({ tone: 'muted', thin: true, dashed: true } as const)
            : { tone: 'blue' as const };
        n.edge(from, to, { ...look, label: weight });
      }
    })
  ),
};
