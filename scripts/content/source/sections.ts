import { foldText } from '@/services/search/fold';

import { type Findings, placeOf } from './findings';
import { type Line, splitAt } from './lines';
import type { Directive, Place, Prose } from './model';

/** A `## kind: title` line and all that follows it. */
export interface Section<Kind extends string = string> {
  kind: Kind;
  title: Prose;
  body: Line[];
}

export function readSections<Kind extends string>(
  lines: Line[],
  kinds: readonly Kind[],
  findings: Findings
): Section<Kind>[] {
  const { before, groups } = splitAt(lines, /^#/);
  const expected = `a heading such as "## ${kinds[0]}: …". The kinds are: ${kinds.join(', ')}.`;
  const stray = before.find(({ text }) => text);
  if (stray) findings.report(stray, `This text needs to follow ${expected}`);
  return groups.flatMap(({ head, body }) => {
    const [, name, text = ''] = /^## ?(\w+) ?(?:: ?(.*))?$/.exec(head.text) ?? [];
    const kind = kinds.find((known) => known === name?.toLowerCase());
    if (kind) return [{ kind, title: { ...placeOf(head), text }, body }];
    findings.report(head, `Expected ${expected}`);
    return [];
  });
}

/** Parts the `@` lines, which are for the verifier, from what the student reads. */
export function takeDirectives(lines: Line[], known: string[], findings: Findings) {
  const isDirective = ({ text }: Line) => text.startsWith('@');
  const directives = lines.filter(isDirective).flatMap((line): Directive[] => {
    const [, word = '', argument = ''] = /^@(\w*):? ?(.*)$/.exec(line.text) ?? [];
    const name = word.toLowerCase();
    if (known.includes(name)) return [{ ...placeOf(line), name, argument }];
    findings.report(line, `Unknown directive "@${word}". Here, write @${known.join(' or @')}.`);
    return [];
  });
  return { directives, rest: lines.filter((line) => !isDirective(line)) };
}

export function slugOf(title: string): string {
  return foldText(title)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

export function checkUniqueIds(items: (Place & { id: string })[], findings: Findings): void {
  for (const item of items) {
    const first = items.find(({ id }) => id === item.id);
    if (first && first !== item) {
      findings.report(item, `This heading gives the same id, "${item.id}", as line ${first.line}.`);
    }
  }
}
