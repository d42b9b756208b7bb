import { parsePassage } from '@/services/text/runs';
import type { MarkdownBlock, Topic } from '@/types/topic';

function textsOf(block: MarkdownBlock): string[] {
  if (block.type === 'callout') return block.blocks.flatMap(textsOf);
  if (block.type === 'figure') return [block.caption];
  return block.type === 'markdown' ? [block.text] : [];
}

function withoutMarks(texts: string[]): string {
  return texts
    .flatMap(parsePassage)
    .flatMap((part) => (part.type === 'paragraph' ? part.runs : []))
    .map((run) => (run.type === 'maths' ? '' : run.text))
    .join(' ');
}

/** The words that the student reads: no LaTeX, and no link targets. */
export function readableText({ summary, explanation }: Pick<Topic, 'summary' | 'explanation'>) {
  return {
    summary: withoutMarks(summary.flatMap(({ title, text }) => [title, text])),
    body: withoutMarks(explanation.flatMap(textsOf)),
  };
}
