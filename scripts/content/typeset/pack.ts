/**
 * Packs raw formulas against one shared glyph table. A raw formula names each glyph by a key, and
 * `shapeOfKey` finds its outline in the font's data files, so MathJax itself is never loaded here.
 */
import {
  BREAK_KINDS,
  encodeNumber,
  encodeSigned,
  FIRST_GLYPH,
  FIRST_SPACE,
  MOVE_ACROSS,
  MOVE_TO_BASELINE,
  MOVE_TO_LEVEL,
  RULE,
  SPACES,
} from '@/services/formula/encoding';
import { formatGlyph } from '@/services/formula/shapes';
import type { GlyphTable, TypesetFormula } from '@/types/formula';

import type { RawFormula } from './model';
import { shapeOfKey } from './outline';

export type { RawFormula };

/** A move this small is skipped. The pen is tracked exactly, so the error never adds up. */
const TOLERANCE = 2;

type GlyphCodes = Map<string, { code: string; advance: number }>;

function encodeDrawing({ marks, width }: RawFormula, glyphCodes: GlyphCodes): string {
  const codes: string[] = [];
  let penX = 0;
  let penY = 0;

  function moveTo(x: number, y: number) {
    const across = x - penX;
    if (y !== penY && y !== 0) {
      codes.push(encodeNumber(MOVE_TO_LEVEL), encodeSigned(across), encodeSigned(y));
      penX = x;
    } else {
      if (y !== penY) codes.push(encodeNumber(MOVE_TO_BASELINE));
      const space = SPACES.findIndex((size) => Math.abs(size - across) <= TOLERANCE);
      if (space >= 0) {
        codes.push(encodeNumber(FIRST_SPACE + space));
        penX += SPACES[space] ?? 0;
      } else if (Math.abs(across) > TOLERANCE) {
        codes.push(encodeNumber(MOVE_ACROSS), encodeSigned(across));
        penX = x;
      }
    }
    penY = y;
  }

  for (const mark of marks) {
    if (typeof mark === 'string') {
      codes.push(encodeNumber(BREAK_KINDS.indexOf(mark)));
      continue;
    }
    moveTo(mark[0], mark[1]);
    if (mark.length === 4) {
      codes.push(encodeNumber(RULE), encodeSigned(mark[2]), encodeSigned(mark[3]));
      penX += mark[2];
    } else {
      const glyph = glyphCodes.get(mark[2]);
      if (!glyph) throw new Error('This formula was not among those given to packFormulas.');
      codes.push(glyph.code);
      penX += glyph.advance;
    }
  }
  moveTo(width, penY);
  return codes.join('');
}

/** The commonest glyphs get the shortest codes. The order of `all` makes no difference. */
export function packFormulas(all: RawFormula[]): {
  glyphs: GlyphTable;
  pack(raw: RawFormula): TypesetFormula;
} {
  const uses = new Map<string, number>();
  for (const { marks } of all) {
    for (const mark of marks) {
      if (typeof mark !== 'string' && mark.length === 3) {
        uses.set(mark[2], (uses.get(mark[2]) ?? 0) + 1);
      }
    }
  }
  const glyphCodes: GlyphCodes = new Map();
  const glyphs = [...uses]
    .sort(([keyA, usesA], [keyB, usesB]) => usesB - usesA || (keyA < keyB ? -1 : 1))
    .map(([key], index) => {
      const shape = shapeOfKey(key);
      glyphCodes.set(key, { code: encodeNumber(FIRST_GLYPH + index), advance: shape.advance });
      return formatGlyph(shape);
    });
  return { glyphs, pack: (raw) => [encodeDrawing(raw, glyphCodes), raw.speech] };
}
