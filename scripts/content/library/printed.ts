import { parsePassage } from '@/services/text/runs';
import { formulaKey } from '@/types/formula';
import type { Practice } from '@/types/practice';
import type { MarkdownBlock, Topic } from '@/types/topic';

const displayKeys = (latex: string | null | undefined) => (latex ? [formulaKey(latex, true)] : []);

/** The key of each formula in a text, found as the app will find it. */
export function keysInText(text: string): string[] {
  return parsePassage(text).flatMap((part) =>
    part.type === 'formula'
      ? displayKeys(part.latex)
      : part.runs.flatMap((run) => (run.type === 'maths' ? formulaKey(run.latex, false) : []))
  );
}

function keysInBlock(block: MarkdownBlock): string[] {
  if (block.type === 'callout') return block.blocks.flatMap(keysInBlock);
  if (block.type === 'formula') return displayKeys(block.latex);
  return keysInText(block.type === 'figure' ? block.caption : block.text);
}

export function keysInTopic(topic: Omit<Topic, 'formulas'>): string[] {
  const labels = topic.figures.flatMap(({ panels }) => panels.flatMap((panel) => panel.labels));
  return [
    ...topic.explanation.flatMap(keysInBlock),
    ...labels.map(({ latex }) => formulaKey(latex, false)),
    ...topic.summary.flatMap(({ latex, text }) => [...displayKeys(latex), ...keysInText(text)]),
    ...displayKeys(topic.calculator?.latex),
  ];
}

export function keysInPractice({ examples, tips, quiz }: Omit<Practice, 'formulas'>): string[] {
  const steps = examples.flatMap((example) => example.steps);
  const texts = [
    ...examples.map(({ problem }) => problem),
    ...[...steps, ...tips].map(({ text }) => text),
    ...quiz.questions.flatMap(({ prompt, choices, explanation }) => [
      prompt,
      ...choices,
      explanation,
    ]),
  ];
  return [...texts.flatMap(keysInText), ...steps.flatMap(({ latex }) => displayKeys(latex))];
}
