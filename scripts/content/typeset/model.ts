import type { BreakKind } from '@/services/formula/encoding';

/** Lengths are whole thousandths of an em; y = 0 is the baseline and y grows down. */
type GlyphMark = [x: number, y: number, key: string];
type RuleMark = [x: number, y: number, width: number, height: number];
export type Mark = GlyphMark | RuleMark;

/** A typeset formula before packing. It is plain JSON and names its glyphs by key. */
export interface RawFormula {
  /** In reading order, with the places where a line may break. */
  marks: (Mark | BreakKind)[];
  width: number;
  speech: string;
}
