import { layOutFormula } from '@/services/formula';
import type { FormulaLine } from '@/types/formula';

import { speakMaths } from '../speech';
import { marksWithBreaks } from './breakpoints';
import { childrenOf, numbersIn } from './marks';
import { runMathJax } from './mathjax';
import type { RawFormula } from './model';
import { packFormulas } from './pack';

export type { RawFormula };

const MAX_LATEX_LENGTH = 2000;
/** A formula narrower than this reads better whole, wherever it is. */
const MIN_WIDTH_TO_BREAK = 4000;

function refuseUnsuitable(latex: string): void {
  if (latex.length > MAX_LATEX_LENGTH) {
    throw new Error(`A formula may have at most ${MAX_LATEX_LENGTH} characters.`);
  }
  const stacked = /\\begin\s*\{(align|gather|split|multline|eqnarray|flalign)[^}]*\}/.exec(latex);
  if (stacked || (latex.includes('\\\\') && !/\\begin|\\substack/.test(latex))) {
    throw new Error(
      `${stacked?.[0] ?? '\\\\'} cannot adapt to a narrow screen. Write a chain (a = b = c) or several formulas.`
    );
  }
  if (/(?<!\\)%/.test(latex)) throw new Error('Write \\% for a percent sign: % starts a comment.');
}

/** Typesets and describes one formula, or throws an error that says what is wrong with it. */
export function typesetLatex(latex: string, display: boolean): RawFormula {
  refuseUnsuitable(latex);
  const { tree, image } = runMathJax(latex, display);
  const [, , exactWidth] = numbersIn(image, 'viewBox');
  const [content] = childrenOf(image).flatMap(childrenOf);
  if (!content || exactWidth === undefined) throw new Error('A formula cannot have a \\tag.');

  const marks = marksWithBreaks(tree, content);
  if (marks.length === 0) throw new Error('The formula prints nothing.');
  const width = Math.round(exactWidth);
  return {
    marks: width < MIN_WIDTH_TO_BREAK ? marks.filter((mark) => typeof mark !== 'string') : marks,
    width,
    speech: speakMaths(tree),
  };
}

/** An inline formula as one self-contained line, for a figure's label. */
export function drawLatex(latex: string): FormulaLine {
  const raw = typesetLatex(latex, false);
  const { glyphs, pack } = packFormulas([raw]);
  return layOutFormula(pack(raw), glyphs, Infinity)[0] as FormulaLine;
}
