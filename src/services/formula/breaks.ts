import { BREAK_KINDS, type BreakKind } from './encoding';
import type { Piece } from './pieces';

/** Spread out, so that two good breaks cost less than one poor one. */
const COST_OF: Record<BreakKind, number> = {
  statement: 1,
  clause: 2,
  relation: 5,
  sum: 14,
  product: 18,
  word: 30,
  factor: 40,
  bracketed: 120,
};
const COSTS = BREAK_KINDS.map((kind) => COST_OF[kind]);
const CLAUSE = BREAK_KINDS.indexOf('clause');
/** For a line that joins part of one statement to another. */
const MIXED_LINE_COST = 4;

/** Where each line ends (exclusive), by the cheapest breaks. Only a lone piece may overflow. */
export function chooseLineEnds(pieces: Piece[], maxWidth: number): number[] {
  const count = pieces.length;
  // Working backwards: the cost of setting the last n pieces, and where their first line ends.
  const costs = [0];
  const ends = [count];

  for (let start = count - 1; start >= 0; start--) {
    const startsMidway = (pieces[start]?.rank ?? 0) > CLAUSE;
    let left = Infinity;
    let right = -Infinity;
    let joinsStatements = false;
    let bestCost = Infinity;
    let bestEnd = start + 1;

    for (let end = start + 1, piece = pieces[start]; piece; end++) {
      if (piece.left < left) left = piece.left;
      if (piece.right > right) right = piece.right;
      const slack = maxWidth - (right - left);
      if (slack < 0 && end > start + 1) break;

      piece = pieces[end];
      const rank = piece ? piece.rank : 0;
      let cost = costs[count - end] ?? 0;
      // Among equal breaks, the fuller line wins.
      if (piece) cost += (COSTS[rank] ?? 0) + (slack > 0 ? slack / maxWidth : 0);
      if (joinsStatements && (startsMidway || rank > CLAUSE)) cost += MIXED_LINE_COST;
      if (cost <= bestCost + 1e-9) {
        bestCost = cost;
        bestEnd = end;
      }
      if (rank <= CLAUSE) joinsStatements = true;
    }
    costs.push(bestCost);
    ends.push(bestEnd);
  }

  const lineEnds: number[] = [];
  for (let end = 0; end < count;) {
    end = ends[count - end] ?? count;
    lineEnds.push(end);
  }
  return lineEnds;
}
