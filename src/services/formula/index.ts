import type { FormulaLine, GlyphTable, TypesetFormula } from '@/types/formula';

import { chooseLineEnds } from './breaks';
import { readPieces, type Piece } from './pieces';

function joinPieces(pieces: Piece[], start: number, end: number): FormulaLine {
  let left = Infinity;
  let right = 0;
  let ascent = 0;
  let depth = 0;
  for (let index = start, piece; index < end && (piece = pieces[index]); index++) {
    if (piece.left < left) left = piece.left;
    if (piece.right > right) right = piece.right;
    if (-piece.top > ascent) ascent = -piece.top;
    if (piece.bottom > depth) depth = piece.bottom;
  }
  let path = '';
  for (let index = start, piece; index < end && (piece = pieces[index]); index++) {
    path += 'M' + (piece.startX - left) + ' ' + piece.startY + piece.outline;
  }
  return { path, width: right - left, ascent, depth };
}

/**
 * Turns a packed formula into lines, each one path to fill by the nonzero rule, in a box that
 * covers its ink. A line is wider than `maxWidth` (thousandths of an em) only if it cannot break.
 */
export function layOutFormula(
  formula: TypesetFormula,
  glyphs: GlyphTable,
  maxWidth: number
): FormulaLine[] {
  const pieces = readPieces(formula[0], glyphs);
  const whole = joinPieces(pieces, 0, pieces.length);
  if (whole.width <= maxWidth) return [whole];
  return chooseLineEnds(pieces, maxWidth).map((end, line, ends) =>
    joinPieces(pieces, line === 0 ? 0 : (ends[line - 1] ?? 0), end)
  );
}
