import type { Findings } from './findings';
import { readInline } from './inline';
import type { Line } from './lines';

export const LIST_MARKER = /^(?:[-*+]|(\d+)[.)])(?: |$)/;
export const FIGURE_LINE = /^!\[(.*)\]\(([^()]*)\)$/;

/** How a line begins decides what it is part of. The first match wins. */
const LINE_SHAPES = [
  ['formula', /^\$\$[^$]*[^$ ][^$]*\$\$$/],
  ['figure', FIGURE_LINE],
  ['heading', /^#+( |$)/],
  ['table', /^\|/],
  ['quote', /^>/],
  ['rule', /^([-=_*] ?){3,}$/],
  ['footnote', /^\[[^\]]*\]:/],
  ['callout', /^:::/],
  ['directive', /^@/],
  ['list', LIST_MARKER],
] as const;

type Shape = (typeof LINE_SHAPES)[number][0] | 'paragraph';
const MULTI_LINE_SHAPES: Shape[] = ['paragraph', 'list', 'table'];

/** Neighbouring lines that make one block. */
export interface Chunk {
  shape: Shape;
  lines: [Line, ...Line[]];
}

export function shapeOf(text: string): Shape {
  return LINE_SHAPES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'paragraph';
}

export function toChunks(lines: Line[]): Chunk[] {
  const chunks: Chunk[] = [];
  let afterBlank = false;
  for (const line of lines) {
    if (line.text) {
      const shape = shapeOf(line.text);
      const last = chunks.at(-1);
      const staysOpen = MULTI_LINE_SHAPES.includes(shape) && (!afterBlank || shape === 'list');
      if (last?.shape === shape && staysOpen) last.lines.push(line);
      else chunks.push({ shape, lines: [line] });
    }
    afterBlank = !line.text;
  }
  return chunks;
}

export function readFormula({ lines: [line] }: Chunk, findings: Findings): string {
  const latex = line.text.slice(2, -2).trim();
  findings.addFormula(line, latex, true);
  return latex;
}

/** Reads text that the app shows with `parsePassage`: paragraphs and displayed formulas. */
export function readPassage(chunks: Chunk[], findings: Findings): string {
  return chunks
    .map((chunk) => {
      if (chunk.shape === 'paragraph') return readInline(chunk.lines, findings);
      if (chunk.shape === 'formula') return `$$${readFormula(chunk, findings)}$$`;
      findings.report(
        chunk.lines[0],
        `A ${chunk.shape} cannot go here: only paragraphs and displayed formulas can.`
      );
      return chunk.lines[0].text;
    })
    .join('\n\n');
}
