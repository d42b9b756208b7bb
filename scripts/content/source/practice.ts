import type { SolvedExample } from '@/types/practice';

import { readFormula, readPassage, toChunks } from './chunks';
import { type Findings, placeOf } from './findings';
import { readPlain } from './inline';
import { type Line, splitAt } from './lines';
import type { Place, TopicSource } from './model';
import { readSections, type Section, slugOf } from './sections';

const MIN_EXAMPLES = 2;
const MIN_STEPS = 3;
const STEP_MARKER = /^\d+[.)]( |$)/;
const TIP_KINDS = ['trick', 'curiosity'] as const;

function readStep(head: Line, body: Line[], findings: Findings): SolvedExample['steps'][number] {
  const chunks = toChunks([{ ...head, text: head.text.replace(STEP_MARKER, '') }, ...body]);
  const formula = chunks.at(-1)?.shape === 'formula' ? chunks.pop() : undefined;
  const earlyFormula = chunks.find(({ shape }) => shape === 'formula');
  if (earlyFormula) {
    findings.report(
      earlyFormula.lines[0],
      'A step has at most one displayed formula, which ends it.'
    );
  }
  if (chunks.length === 0) findings.report(head, 'This step needs words that say what it does.');
  return {
    text: readPassage(chunks, findings),
    latex: formula ? readFormula(formula, findings) : null,
  };
}

function readText({ kind, title, body }: Section, findings: Findings): string {
  const text = readPassage(toChunks(body), findings);
  if (!text) findings.report(title, `This ${kind} needs text under its heading.`);
  return text;
}

function readExample(section: Section, findings: Findings) {
  const { before, groups } = splitAt(section.body, STEP_MARKER);
  if (groups.length < MIN_STEPS) {
    findings.report(
      section.title,
      `This example has ${groups.length} steps; it needs ${MIN_STEPS} or more.`
    );
  }
  return {
    title: readPlain(section.title, findings),
    problem: readText({ ...section, body: before }, findings),
    steps: groups.map(({ head, body }) => readStep(head, body, findings)),
  };
}

export function readPractice(topicId: string, lines: Line[], start: Place, findings: Findings) {
  const examples: TopicSource['examples'] = [];
  const tips: TopicSource['tips'] = [];
  const terms: TopicSource['terms'] = [];
  for (const section of readSections(lines, ['example', ...TIP_KINDS, 'term'], findings)) {
    const { kind, title } = section;
    if (kind === 'example') {
      const id = `${topicId}/example-${examples.length + 1}`;
      examples.push({ id, topicId, ...readExample(section, findings) });
    } else if (kind === 'term') {
      const term = readPlain(title, findings);
      const definition = readText(section, findings);
      terms.push({ ...placeOf(title), id: slugOf(term), term, definition, topicId });
    } else {
      if (title.text) findings.report(title, `A ${kind} has no title: write "## ${kind}".`);
      const id = `${topicId}/tip-${tips.length + 1}`;
      tips.push({ id, topicId, kind, text: readText(section, findings) });
    }
  }
  if (examples.length < MIN_EXAMPLES) {
    findings.report(start, `A topic needs ${MIN_EXAMPLES} examples; this has ${examples.length}.`);
  }
  for (const kind of TIP_KINDS) {
    if (!tips.some((tip) => tip.kind === kind))
      findings.report(start, `A topic needs a "## ${kind}".`);
  }
  return { examples, tips, terms };
}
