import type { MarkdownBlock } from '@/types/topic';

import { type Chunk, FIGURE_LINE, readFormula, toChunks } from './chunks';
import { type Findings, placeOf } from './findings';
import { countWords, readInline } from './inline';
import type { Line } from './lines';
import { readHeading, readList, readTable } from './markdown';
import type { Place } from './model';

type Callout = Extract<MarkdownBlock, { type: 'callout' }>;

const CALLOUT_KINDS = ['example', 'mistake'] as const;
const MIN_WORDS = 300;
const MAX_WORDS = 600;

function readFigure({ lines: [line] }: Chunk, findings: Findings): Callout['blocks'][number] {
  const [, caption = '', figureId = ''] = FIGURE_LINE.exec(line.text) ?? [];
  if (!caption.trim()) findings.report(line, 'A figure needs a caption between its [brackets].');
  findings.figureUses.push({ ...placeOf(line), figureId });
  return {
    type: 'figure',
    figureId,
    caption: readInline([{ ...line, text: caption.trim() }], findings),
  };
}

function readBlock(chunk: Chunk, findings: Findings): Callout['blocks'][number] {
  switch (chunk.shape) {
    case 'formula':
      return { type: 'formula', latex: readFormula(chunk, findings) };
    case 'figure':
      return readFigure(chunk, findings);
    case 'heading':
      return { type: 'markdown', text: readHeading(chunk, findings) };
    case 'list':
      return { type: 'markdown', text: readList(chunk, findings) };
    case 'table':
      return { type: 'markdown', text: readTable(chunk, findings) };
    case 'paragraph':
      return { type: 'markdown', text: readInline(chunk.lines, findings) };
    default:
      findings.report(chunk.lines[0], `An explanation cannot hold a ${chunk.shape}.`);
      return { type: 'markdown', text: chunk.lines[0].text };
  }
}

function checkListEnd(list: Chunk, next: Chunk | undefined, findings: Findings): void {
  if (!next || (next.shape !== 'paragraph' && next.shape !== 'formula')) return;
  const [line] = next.lines;
  const touchesList = line.line - 1 === list.lines.at(-1)?.line;
  if (touchesList || (line.indented && !list.lines[0].indented)) {
    findings.report(
      line,
      'A list item is one line, with no $$formula$$. To end the list, leave a blank line and do not indent.'
    );
  }
}

function readBlocks(chunks: Chunk[], findings: Findings): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  let open: { callout: Callout; place: Place } | null = null;
  for (const [index, chunk] of chunks.entries()) {
    const [line] = chunk.lines;
    if (chunk.shape === 'list') checkListEnd(chunk, chunks[index + 1], findings);
    if (chunk.shape !== 'callout') {
      (open?.callout.blocks ?? blocks).push(readBlock(chunk, findings));
      continue;
    }
    const name = line.text.replace(/^:+ ?/, '').toLowerCase();
    if (!name) {
      if (!open) findings.report(line, 'This ::: closes no callout.');
      else if (open.callout.blocks.length === 0) findings.report(line, 'This callout is empty.');
      open = null;
      continue;
    }
    if (open) findings.report(open.place, 'This callout needs a closing ::: line.');
    const kind = CALLOUT_KINDS.find((known) => known === name);
    if (!kind) findings.report(line, `A callout is "example" or "mistake", not "${name}".`);
    open = { callout: { type: 'callout', kind: kind ?? 'example', blocks: [] }, place: line };
    blocks.push(open.callout);
  }
  if (open) findings.report(open.place, 'This callout needs a closing ::: line.');
  return blocks;
}

export function readExplanation(lines: Line[], start: Place, findings: Findings) {
  const chunks = toChunks(lines);
  const proseBefore = findings.prose.length;
  const problemsBefore = findings.problems.length;
  const explanation = readBlocks(chunks, findings);
  const wordCount = findings.prose
    .slice(proseBefore)
    .reduce(
      (sum, { text }) => sum + countWords(text),
      chunks.filter(({ shape }) => shape === 'formula').length
    );
  // Refused text is not counted, so a shortfall means nothing until that text is mended.
  const isShort = wordCount < MIN_WORDS && findings.problems.length === problemsBefore;
  if (isShort || wordCount > MAX_WORDS) {
    findings.report(
      start,
      `The explanation has ${wordCount} words; it needs ${MIN_WORDS}–${MAX_WORDS}.`
    );
  }
  for (const kind of CALLOUT_KINDS) {
    if (!explanation.some((block) => block.type === 'callout' && block.kind === kind)) {
      findings.report(start, `The explanation needs a "::: ${kind}" callout.`);
    }
  }
  return { explanation, wordCount };
}
