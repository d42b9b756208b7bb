import { parseRuns } from '@/services/text/runs';

import { type Chunk, LIST_MARKER, shapeOf } from './chunks';
import type { Findings } from './findings';
import { readInline } from './inline';
import type { Line } from './lines';

export function readHeading({ lines: [line] }: Chunk, findings: Findings): string {
  if (!/^#{2,3} \S/.test(line.text)) findings.report(line, 'Write a heading as "## Its words".');
  readInline([{ ...line, text: line.text.replace(/^#+ ?/, '') }], findings);
  return line.text;
}

export function readList({ lines }: Chunk, findings: Findings): string {
  const numberOf = (line: Line) => LIST_MARKER.exec(line.text)?.[1];
  const numbered = numberOf(lines[0]) !== undefined;
  return lines
    .map((line, index) => {
      const marker = numbered ? `${index + 1}.` : '-';
      const text = line.text.replace(LIST_MARKER, '');
      const isNested = line.indented && !lines[0].indented;
      if (isNested || !['paragraph', 'formula'].includes(shapeOf(text))) {
        findings.report(line, 'A list has one level, and each item is one line of text.');
      } else if (!text) findings.report(line, 'This list item is empty.');
      else if (numberOf(line) !== (numbered ? `${index + 1}` : undefined)) {
        findings.report(line, `Start this item with "${marker}". Nothing can interrupt a list.`);
      }
      return `${marker} ${readInline([{ ...line, text }], findings)}`;
    })
    .join('\n');
}

function cellsOf(row: Line): string[] {
  return row.text
    .replace(/^\||\|$/g, '')
    .split('|')
    .map((cell) => cell.trim());
}

function hasBarInMaths(row: Line): boolean {
  const splitsFormula = cellsOf(row).some((cell) => cell.split('$').length % 2 === 0);
  const runs = parseRuns(row.text);
  return splitsFormula && !runs.some((run) => run.type === 'text' && run.text.includes('$'));
}

export function readTable({ lines }: Chunk, findings: Findings): string {
  const [header, divider] = lines;
  const columns = cellsOf(header).length;
  if (lines.length < 3 || !divider || !cellsOf(divider).every((cell) => /^:?-+:?$/.test(cell))) {
    findings.report(header, 'A table needs a header, a "| --- |" line and at least one row.');
  }
  return lines
    .map((row) => {
      const cells = cellsOf(row);
      if (hasBarInMaths(row)) {
        findings.report(row, 'A | ends a cell: in maths, write \\lvert x\\rvert or \\mid.');
      } else if (cells.length !== columns) {
        findings.report(row, `This row has ${cells.length} cells, but the header has ${columns}.`);
      } else if (row !== divider) {
        cells.forEach((text) => readInline([{ ...row, text }], findings));
      }
      return `| ${cells.join(' | ')} |`;
    })
    .join('\n');
}
