import { z } from 'zod/v3';

/** A formula typeset at build time: its packed glyph placements, then its spoken English. */
export const typesetFormulaSchema = z.tuple([z.string(), z.string()]);
export type TypesetFormula = z.infer<typeof typesetFormulaSchema>;

/** Every formula that one document prints, by `formulaKey`. */
export const formulaSetSchema = z.record(typesetFormulaSchema);
export type FormulaSet = z.infer<typeof formulaSetSchema>;

/** Glyph outlines as relative path commands, shared by all formulas. */
export const glyphTableSchema = z.array(z.string());
export type GlyphTable = z.infer<typeof glyphTableSchema>;

/** One line, ready to draw. Lengths are thousandths of an em; y = 0 is the baseline, y grows down. */
export interface FormulaLine {
  path: string;
  width: number;
  ascent: number;
  depth: number;
}

/** The same LaTeX is set differently on its own line, so the two styles have different keys. */
export function formulaKey(latex: string, display: boolean): string {
  return display ? `$${latex}` : latex;
}
