import { summaryItemSchema, type SummaryItem } from '@/types/topic';

import { readFormula, readPassage, toChunks } from './chunks';
import { type Findings, placeOf } from './findings';
import { readPlain } from './inline';
import type { Line } from './lines';
import type { Directed, Place } from './model';
import { checkUniqueIds, readSections, type Section, slugOf, takeDirectives } from './sections';

const MIN_ITEMS = 4;
const MAX_ITEMS = 10;

function readItem(
  { kind, title, body }: Section<SummaryItem['kind']>,
  findings: Findings
): Directed<SummaryItem> {
  const { directives, rest } = takeDirectives(body, ['check', 'unchecked'], findings);
  const chunks = toChunks(rest);
  const formula = chunks[0]?.shape === 'formula' ? chunks.shift() : undefined;
  const lateFormula = chunks.find(({ shape }) => shape === 'formula');
  if (lateFormula) {
    findings.report(
      lateFormula.lines[0],
      'A card has at most one displayed formula, which comes first.'
    );
  }
  if (chunks.length === 0) {
    findings.report(title, 'This card needs text: what its symbols mean and when it holds.');
  }
  return {
    ...placeOf(title),
    id: slugOf(title.text),
    kind,
    title: readPlain(title, findings),
    latex: formula ? readFormula(formula, findings) : null,
    text: readPassage(chunks, findings),
    directives,
  };
}

export function readSummary(lines: Line[], start: Place, findings: Findings) {
  const items = readSections(lines, summaryItemSchema.shape.kind.options, findings).map((section) =>
    readItem(section, findings)
  );
  if (items.length < MIN_ITEMS || items.length > MAX_ITEMS) {
    findings.report(
      start,
      `The summary has ${items.length} cards; it needs ${MIN_ITEMS}–${MAX_ITEMS}.`
    );
  }
  checkUniqueIds(items, findings);
  return items;
}
