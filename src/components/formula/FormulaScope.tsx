import { createContext, useContext } from 'react';

import { layOutFormula } from '@/services/formula';
import { formulaKey, type FormulaLine, type FormulaSet, type GlyphTable } from '@/types/formula';

export interface FormulaSource {
  formulas: FormulaSet;
  glyphs: GlyphTable;
}

/** Its value is the loaded document whose formulas are printed inside it. */
export const FormulaScope = createContext<FormulaSource>({ formulas: {}, glyphs: [] });

export const useFormulaSource = () => useContext(FormulaScope);

/** TeX's letters are smaller than Lexend's at the same size, so maths is set larger to match. */
export const MATHS_SCALE = 1.16;

export interface Drawing {
  lines: FormulaLine[];
  speech: string;
  /** Pixels to each unit of the lines. */
  scale: number;
}

/** `em` and `maxWidth` are in pixels. */
export function drawFormula(
  { formulas, glyphs }: FormulaSource,
  { latex, display = false, em, maxWidth = Infinity }: DrawOptions
): Drawing {
  const formula = formulas[formulaKey(latex, display)];
  if (!formula) throw new Error(`This formula was not typeset: ${latex}`);
  const scale = em / 1000;
  return { lines: layOutFormula(formula, glyphs, maxWidth / scale), speech: formula[1], scale };
}

interface DrawOptions {
  latex: string;
  display?: boolean;
  em: number;
  maxWidth?: number;
}
