import { widthOfText } from '@/services/text/letterWidths';
import type { Run } from '@/services/text/runs';
import { FONT, type TextMetrics } from '@/theme';

import { boxOf } from './FormulaInk';
import { drawFormula, MATHS_SCALE, type FormulaSource } from './FormulaScope';

/** The gap on each side of a formula in a sentence. */
export const FORMULA_MARGIN = 0.5;

/** The width of runs set side by side. A formula wider than `maxWidth` counts its widest line. */
export function widthOfRuns(
  runs: Run[],
  { fontFamily, fontSize }: TextMetrics,
  source: FormulaSource,
  maxWidth = Infinity
): number {
  const widthOf = (run: Run) => {
    if (run.type !== 'maths') {
      const isBold = run.type === 'text' && run.bold;
      return widthOfText(run.text, isBold ? FONT.semibold : fontFamily, fontSize);
    }
    const { lines, scale } = drawFormula(source, { ...run, em: fontSize * MATHS_SCALE, maxWidth });
    return Math.max(...lines.map((line) => boxOf(line, scale).width)) + 2 * FORMULA_MARGIN;
  };
  return runs.reduce((sum, run) => sum + widthOf(run), 0);
}
