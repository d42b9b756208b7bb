import path from 'node:path';

import type { Figure } from '@/types/figure';
import { formulaKey } from '@/types/formula';

import { loadFigures } from '../figures';
import { readTopic } from '../source';
import { problemAt } from '../source/findings';
import type { Place, PrintedFormula, Problem, TopicSource } from '../source/model';
import { type RawFormula, typesetLatex } from '../typeset';
import type { CompiledTopic } from './model';
import { checkTypeface } from './typeface';

/** Formulas such as `x` recur in every topic. */
const typesetBefore = new Map<string, RawFormula>();

function typesetAll(printed: PrintedFormula[]) {
  const formulas = new Map<string, RawFormula>();
  const problems: Problem[] = [];
  for (const formula of printed) {
    const key = formulaKey(formula.latex, formula.display);
    try {
      const raw = typesetBefore.get(key) ?? typesetLatex(formula.latex, formula.display);
      typesetBefore.set(key, raw);
      formulas.set(key, raw);
    } catch (error) {
      problems.push(problemAt(formula, `In $${formula.latex}$: ${(error as Error).message}`));
    }
  }
  return { formulas: [...formulas], problems };
}

function checkFigureUses(uses: TopicSource['figureUses'], figures: Figure[], definitions: Place) {
  const undefinedFigures = uses
    .filter(({ figureId }) => !figures.some(({ id }) => id === figureId))
    .map((use) => problemAt(use, `figures.ts defines no figure "${use.figureId}".`));
  const unusedFigures = figures
    .filter(({ id }) => !uses.some(({ figureId }) => figureId === id))
    .map(({ id }) => problemAt(definitions, `topic.md never shows the figure "${id}".`));
  return [...undefinedFigures, ...unusedFigures];
}

/** Reads, draws and typesets one topic. It runs in a process of its own, which loads MathJax. */
export async function compileTopic(folder: string): Promise<CompiledTopic> {
  const read = readTopic(folder);
  const { figures, problems: figureProblems } = await loadFigures(folder);
  const problems = [...read.problems, ...figureProblems];
  if (!read.source) return { folder, source: null, figures, formulas: [], problems };

  const { formulas: printed, ...source } = read.source;
  const definitions = { file: path.join(folder, 'figures.ts'), line: 1 };
  const labels = figures
    .flatMap(({ panels }) => panels.flatMap((panel) => panel.labels))
    .map(({ latex }) => ({ ...definitions, latex, display: false }));
  const typeset = typesetAll([...printed, ...labels]);
  problems.push(...typeset.problems, ...checkTypeface(source.prose));
  if (figureProblems.length === 0) {
    problems.push(...checkFigureUses(source.figureUses, figures, definitions));
  }
  return { folder, source, figures, formulas: typeset.formulas, problems };
}
