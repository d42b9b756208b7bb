import type Fraction from 'fraction.js';

import { ZERO } from './arithmetic';
import { readTypedNumber } from './readNumber';

export type Grid<Cell> = readonly (readonly Cell[])[];
export type ExactMatrix = Grid<Fraction>;

export const entryAt = (m: ExactMatrix, row: number, column: number) => m[row]?.[column] ?? ZERO;

export function mapGrid<From, To>(
  grid: Grid<From>,
  change: (cell: From, row: number, column: number) => To
): To[][] {
  return grid.map((cells, row) => cells.map((cell, column) => change(cell, row, column)));
}

export const blankGrid = (rows: number, columns: number): Grid<string> =>
  Array.from({ length: rows }, () => Array.from({ length: columns }, () => ''));

/** Reads every cell. `matrix` is null if any of `errors` is not. */
export function readGrid(typed: Grid<string>): {
  matrix: ExactMatrix | null;
  errors: Grid<string | null>;
} {
  const cells = mapGrid(typed, readTypedNumber);
  const isComplete = cells.flat().every((cell) => cell.ok);
  return {
    matrix: isComplete ? mapGrid(cells, (cell) => (cell.ok ? cell.value : ZERO)) : null,
    errors: mapGrid(cells, (cell) => (cell.ok ? null : cell.message)),
  };
}

export const totalOf = (terms: Fraction[]) => terms.reduce((sum, term) => sum.add(term), ZERO);

/** In a 3×3 matrix, taking the other rows and columns cyclically gives the sign for free. */
function cofactor(m: ExactMatrix, row: number, column: number): Fraction {
  const at = (down: number, across: number) => entryAt(m, (row + down) % 3, (column + across) % 3);
  return at(1, 1)
    .mul(at(2, 2))
    .sub(at(1, 2).mul(at(2, 1)));
}

export const determinantOf = (m: ExactMatrix) =>
  totalOf([0, 1, 2].map((column) => entryAt(m, 0, column).mul(cofactor(m, 0, column))));

export const transposeOf = (m: ExactMatrix) =>
  mapGrid(m, (_, row, column) => entryAt(m, column, row));

export function inverseOf(m: ExactMatrix): ExactMatrix | null {
  const determinant = determinantOf(m);
  if (determinant.equals(0)) return null;
  return mapGrid(m, (_, row, column) => cofactor(m, column, row).div(determinant));
}

export const matrixSum = (a: ExactMatrix, b: ExactMatrix) =>
  mapGrid(a, (cell, row, column) => cell.add(entryAt(b, row, column)));

export const matrixProduct = (a: ExactMatrix, b: ExactMatrix) =>
  mapGrid(a, (_, row, column) =>
    totalOf([0, 1, 2].map((k) => entryAt(a, row, k).mul(entryAt(b, k, column))))
  );
