import { parsePassage, type Run } from '@/services/text/runs';
import { formulaKey, type FormulaSet } from '@/types/formula';

/** A sentence as a screen reader should say it, formulas included. */
export function speakRuns(runs: Run[], formulas: FormulaSet): string {
  return runs
    .map((run) => (run.type === 'maths' ? formulas[formulaKey(run.latex, false)]?.[1] : run.text))
    .join('');
}

export function speakText(text: string, formulas: FormulaSet): string {
  return parsePassage(text)
    .map((part) =>
      part.type === 'formula'
        ? formulas[formulaKey(part.latex, true)]?.[1]
        : speakRuns(part.runs, formulas)
    )
    .join(' ');
}
