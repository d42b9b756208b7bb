import type { GlyphTable } from '@/types/formula';

/** Something to fill, measured from the pen. */
export interface Shape {
  advance: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** Where the outline starts. */
  startX: number;
  startY: number;
  /** Where its last `z` leaves the path's current point. */
  endX: number;
  endY: number;
  /** Relative commands, without the opening move. */
  outline: string;
}

/** A glyph table's entry is these measures and then the outline, separated by semicolons. */
const MEASURES = [
  'advance',
  'left',
  'right',
  'top',
  'bottom',
  'startX',
  'startY',
  'endX',
  'endY',
] as const;

export function formatGlyph(shape: Shape): string {
  return [...MEASURES.map((measure) => shape[measure]), shape.outline].join(';');
}

export function parseGlyph(entry: string | undefined): Shape {
  if (entry === undefined) throw new Error('The formula was packed for another glyph table.');
  const fields = entry.split(';');
  const shape = ruleShape(0, 0);
  MEASURES.forEach((measure, index) => (shape[measure] = Number(fields[index])));
  shape.outline = fields[MEASURES.length] ?? '';
  return shape;
}

/** Runs the same way round as the glyphs do, so that the nonzero rule fills any overlap. */
export function ruleShape(width: number, height: number): Shape {
  return {
    advance: width,
    left: 0,
    right: width,
    top: 0,
    bottom: height,
    startX: 0,
    startY: 0,
    endX: 0,
    endY: 0,
    outline: `v${height}h${width}v${-height}z`,
  };
}

const parsedTables = new WeakMap<GlyphTable, (Shape | undefined)[]>();

/** The table's entries that have been parsed so far, by index. */
export function parsedGlyphs(glyphs: GlyphTable): (Shape | undefined)[] {
  let parsed = parsedTables.get(glyphs);
  if (!parsed) {
    parsed = glyphs.map(() => undefined);
    parsedTables.set(glyphs, parsed);
  }
  return parsed;
}
