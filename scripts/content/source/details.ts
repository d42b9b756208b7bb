import { z } from 'zod/v3';

import { topicListingSchema } from '@/types/topic';

import { type Findings, placeOf } from './findings';
import { readPlain } from './inline';
import type { Line } from './lines';
import type { Place, Prose } from './model';

const FENCE = '---';

const lowerCase = z.string().toLowerCase();
const wholeNumber = z
  .string()
  .regex(/^[1-9]\d{0,5}$/, 'Expected a whole number from 1 to 999999')
  .transform(Number);
const list = z.string().transform((text) => [
  ...new Set(
    text
      .split(';')
      .map((entry) => entry.trim())
      .filter(Boolean)
  ),
]);

const detailsSchema = z.object({
  title: z.string(),
  level: lowerCase.pipe(topicListingSchema.shape.level),
  tier: lowerCase.pipe(topicListingSchema.shape.tier),
  order: wholeNumber,
  updatedIn: wholeNumber,
  prerequisites: lowerCase.default('').pipe(list),
  aliases: list.refine((aliases) => aliases.length > 0, 'Give at least one'),
});
const KEYS = detailsSchema.keyof().options;

function readFields(lines: Line[], findings: Findings): Map<string, Prose> {
  const fields = new Map<string, Prose>();
  for (const line of lines.filter(({ text }) => text)) {
    const [, name, text = ''] = /^(\w+) ?: ?(.*)$/.exec(line.text) ?? [];
    const key = KEYS.find((known) => known.toLowerCase() === name?.toLowerCase());
    if (!name) findings.report(line, 'Write each detail on one line, as "key: value".');
    else if (!key) findings.report(line, `Unknown key "${name}". The keys are ${KEYS.join(', ')}.`);
    else if (fields.has(key)) findings.report(line, `"${key}" is given twice.`);
    else fields.set(key, { ...placeOf(line), text });
  }
  return fields;
}

/** Reads the block between `---` lines that opens `topic.md`. `body` is what follows it. */
export function readDetails(lines: Line[], start: Place, findings: Findings) {
  const opening = lines.findIndex(({ text }) => text);
  const closing = lines.findIndex(({ text }, index) => index > opening && text === FENCE);
  if (lines[opening]?.text !== FENCE || closing < 0) {
    findings.report(start, `Start with the topic's details, between two ${FENCE} lines.`);
    return { details: null, body: lines };
  }
  const fields = readFields(lines.slice(opening + 1, closing), findings);
  const placeOfKey = (key: string) => placeOf(fields.get(key) ?? start);
  const title = fields.get('title');
  if (title) readPlain(title, findings);
  const parsed = detailsSchema.safeParse(
    Object.fromEntries([...fields].map(([key, { text }]) => [key, text]))
  );
  for (const { path, message } of parsed.error?.issues ?? []) {
    const key = String(path[0]);
    findings.report(
      placeOfKey(key),
      fields.has(key) ? `${key}: ${message}.` : `"${key}" is missing.`
    );
  }
  const places = { order: placeOfKey('order'), prerequisites: placeOfKey('prerequisites') };
  return {
    details: parsed.success ? { ...parsed.data, places } : null,
    body: lines.slice(closing + 1),
  };
}
