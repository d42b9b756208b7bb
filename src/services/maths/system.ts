import Fraction from 'fraction.js';

import { ONE, ZERO } from './arithmetic';
import { entryAt, type ExactMatrix, mapGrid, totalOf } from './matrix';

const SMALLEST_PIVOT = new Fraction(1n, 10_000_000_000n);

/** The size of the largest entry; 1 if all are zero, so that dividing by it is always safe. */
function scaleOf(entries: readonly Fraction[]): Fraction {
  const largest = entries.reduce(
    (most, entry) => (entry.abs().gt(most) ? entry.abs() : most),
    ZERO
  );
  return largest.equals(0) ? ONE : largest;
}

/** Gaussian elimination with partial pivoting; each step drops the first column. */
function eliminate(rows: ExactMatrix): Fraction[] | null {
  const lead = (row: readonly Fraction[]) => row[0] ?? ZERO;
  const [pivotRow, ...others] = [...rows].sort((a, b) => lead(b).abs().compare(lead(a).abs()));
  if (!pivotRow) return [];
  if (lead(pivotRow).abs().lt(SMALLEST_PIVOT)) return null;

  const unit = pivotRow.slice(1).map((entry) => entry.div(lead(pivotRow)));
  const later = eliminate(
    others.map((row) => unit.map((entry, i) => (row[i + 1] ?? ZERO).sub(lead(row).mul(entry))))
  );
  if (!later) return null;
  const known = totalOf(later.map((value, i) => value.mul(unit[i] ?? ZERO)));
  return [(unit[later.length] ?? ZERO).sub(known), ...later];
}

/**
 * Solves n equations, each a row of n coefficients and a right-hand side; null if there is no unique
 * solution. Rows and columns are scaled first, so the pivot rule does not depend on the units.
 */
export function solveLinearSystem(equations: ExactMatrix): Fraction[] | null {
  const rows = equations.map((row) => {
    const scale = scaleOf(row.slice(0, -1));
    return row.map((entry) => entry.div(scale));
  });
  const columnScales = rows.map((_, column) =>
    scaleOf(rows.map((__, row) => entryAt(rows, row, column)))
  );
  const unscale = (value: Fraction, column: number) => value.div(columnScales[column] ?? ONE);
  return (
    eliminate(mapGrid(rows, (entry, _, column) => unscale(entry, column)))?.map(unscale) ?? null
  );
}
