import type { GlyphTable } from '@/types/formula';

import {
  decodeNumbers,
  FIRST_GLYPH,
  FIRST_SPACE,
  MOVE_ACROSS,
  MOVE_TO_BASELINE,
  MOVE_TO_LEVEL,
  RULE,
  SPACES,
  toSigned,
} from './encoding';
import { parsedGlyphs, parseGlyph, ruleShape, type Shape } from './shapes';

/** A stretch of a formula that cannot break, placed as if the formula were one line. */
export interface Piece {
  /** The index in `BREAK_KINDS` of the break before it. */
  rank: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  startX: number;
  startY: number;
  /** Relative commands from the start point, so the piece can be put anywhere. */
  outline: string;
}

function emptyPiece(rank: number, left: number): Piece {
  return { rank, left, right: 0, top: 0, bottom: 0, startX: 0, startY: 0, outline: '' };
}

/** One loop with plain comparisons: phones interpret this, and pay for every call. */
export function readPieces(drawing: string, glyphs: GlyphTable): Piece[] {
  const numbers = decodeNumbers(drawing);
  const shapes = parsedGlyphs(glyphs);
  let piece = emptyPiece(0, 0);
  const pieces = [piece];
  let x = 0;
  let y = 0;
  let pathX = 0;
  let pathY = 0;

  for (let index = 0, count = numbers.length; index < count;) {
    const operation = numbers[index++] ?? 0;
    let shape: Shape;
    if (operation >= FIRST_GLYPH) {
      const glyph = operation - FIRST_GLYPH;
      shape = shapes[glyph] ??= parseGlyph(glyphs[glyph]);
    } else if (operation === RULE) {
      shape = ruleShape(toSigned(numbers[index++]), toSigned(numbers[index++]));
    } else {
      if (operation < FIRST_SPACE) {
        piece = emptyPiece(operation, Infinity);
        pieces.push(piece);
      } else if (operation < MOVE_ACROSS) {
        x += SPACES[operation - FIRST_SPACE] ?? 0;
      } else if (operation === MOVE_TO_BASELINE) {
        y = 0;
      } else {
        x += toSigned(numbers[index++]);
        if (operation === MOVE_TO_LEVEL) y = toSigned(numbers[index++]);
      }
      continue;
    }

    if (piece.outline === '') {
      piece.startX = x + shape.startX;
      piece.startY = y + shape.startY;
      piece.outline = shape.outline;
    } else {
      piece.outline +=
        'm' + (x + shape.startX - pathX) + ' ' + (y + shape.startY - pathY) + shape.outline;
    }
    pathX = x + shape.endX;
    pathY = y + shape.endY;
    if (x + shape.left < piece.left) piece.left = x + shape.left;
    if (x + shape.right > piece.right) piece.right = x + shape.right;
    if (y + shape.top < piece.top) piece.top = y + shape.top;
    if (y + shape.bottom > piece.bottom) piece.bottom = y + shape.bottom;
    x += shape.advance;
  }

  // The pen ends at the width that TeX gave the formula.
  if (x > piece.right) piece.right = x;
  return pieces;
}
