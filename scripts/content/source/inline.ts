import { parseRuns, type Run } from '@/services/text/runs';

import { type Findings, placeOf } from './findings';
import type { Prose } from './model';

/** What the app would print as typed, were it left outside the maths. */
const STRAY_MARKS: [RegExp, string][] = [
  [/\\[a-z]*|[{}]/i, 'is raw LaTeX: put the formula between $ signs'],
  [/[\^_]/, 'is maths or italics in plain text: write $x^2$, $x_1$ or **bold**'],
  [/\*/, 'would be printed as it is: there are no italics, so write **bold** or $\\times$'],
  [/`|~~/, 'would be printed as it is: there is no code or struck-out style'],
  [/<\/?[a-z][^<>]*>|<!--|&#?\w+;/i, 'is HTML, which the app does not read'],
  [/!\[|\]\([^)]*\)?/, 'is not a link: write [plain words](topic-id), or a figure on its own line'],
];

/** The words that the student sees, with `standIn` for each formula. */
export function visibleText(text: string, standIn: string): string {
  return parseRuns(text)
    .map((run) => (run.type === 'maths' ? standIn : run.text))
    .join('');
}

function findMisreading(text: string): string | undefined {
  if (text.includes('$$')) {
    return 'A $$displayed formula$$ goes alone on one line, outside any list, table or choice.';
  }
  const visible = visibleText(text, ' ');
  const isBlank = (run: Run) => run.type === 'maths' && !run.latex;
  if (visible.includes('$') || parseRuns(text).some(isBlank)) {
    return 'A $ has no partner, or no formula inside it. Write money in pounds or euros.';
  }
  if (text.replace(/\$[^$]+\$/g, ' ').split('**').length % 2 === 0) return 'A ** has no partner.';
  for (const [pattern, cause] of STRAY_MARKS) {
    const mark = pattern.exec(visible);
    if (mark) return `"${mark[0]}" ${cause}.`;
  }
  return undefined;
}

/** Joins the lines of one paragraph, item or cell, and notes its text and formulas. */
export function readInline(lines: Prose[], findings: Findings, inWrongChoice = false): string {
  const text = lines.map((line) => line.text).join(' ');
  const [first] = lines;
  if (!first || !text) return text;
  const misreading = findMisreading(text);
  if (misreading) {
    findings.report(
      lines.find((line) => findMisreading(line.text) === misreading) ?? first,
      misreading
    );
    return text;
  }
  findings.prose.push({ ...placeOf(first), text });
  for (const run of parseRuns(text)) {
    if (run.type !== 'maths') continue;
    const place = lines.find((line) => line.text.includes(`$${run.latex}$`)) ?? first;
    findings.addFormula(place, run.latex, false, inWrongChoice);
  }
  return text;
}

/** Reads a title or term, which the app prints without looking for marks. */
export function readPlain(title: Prose, findings: Findings): string {
  if (!title.text) findings.report(title, 'The title is missing.');
  else if (/\$|\*\*|\]\(/.test(title.text)) {
    findings.report(title, 'This is plain text: it cannot hold maths, bold or a link.');
  } else readInline([title], findings);
  return title.text;
}

export function countWords(text: string): number {
  return visibleText(text, 'x')
    .split(' ')
    .filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
}
