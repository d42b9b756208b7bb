import { createHash } from 'node:crypto';

import { buildSearchIndex, foldText } from '@/services/search';
import { DOCUMENT_SCHEMAS } from '@/types/documents';
import type { FormulaSet } from '@/types/formula';
import {
  type Catalogue,
  catalogueSchema,
  type DocumentKind,
  type DocumentRow,
} from '@/types/library';

import type { CompiledTopic } from '../compile/model';
import { packFormulas } from '../typeset/pack';
import { keysInPractice, keysInText, keysInTopic } from './printed';

export type SoundTopic = CompiledTopic & { source: NonNullable<CompiledTopic['source']> };

/** Hermes stores a string at two bytes a character if any one of them is not ASCII. */
function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

/** The schema also strips what only the compiler needs, such as places and directives. */
function toRow(kind: DocumentKind, id: string, document: unknown): DocumentRow {
  return [kind, id, toAsciiJson(DOCUMENT_SCHEMAS[kind].parse(document))];
}

function packLibrary(topics: SoundTopic[]) {
  const raws = new Map(topics.flatMap(({ formulas }) => formulas));
  const { glyphs, pack } = packFormulas([...raws.values()]);
  const formulaSet = (keys: string[]): FormulaSet =>
    Object.fromEntries(
      [...new Set(keys)].map((key) => {
        const raw = raws.get(key);
        if (!raw) throw new Error(`The app would print "${key}", which was never typeset.`);
        return [key, pack(raw)];
      })
    );
  return { glyphs, formulaSet, formulaCount: raws.size };
}

function topicBody({ source, figures }: SoundTopic, builtIds: Set<string>) {
  const { listing, explanation, summary, calculator, updatedIn, aliases } = source;
  return {
    ...listing,
    explanation,
    summary,
    calculatorId: calculator?.id ?? null,
    exampleIds: source.examples.map(({ id }) => id),
    tipIds: source.tips.map(({ id }) => id),
    quizId: source.quiz.id,
    updatedIn,
    aliases,
    prerequisites: source.prerequisites.filter((id) => builtIds.has(id)),
    figures,
    calculator,
  };
}

function glossaryTerms(topics: SoundTopic[]) {
  // Only a draft can hold a term twice.
  const byId = new Map(topics.flatMap(({ source }) => source.terms).map((term) => [term.id, term]));
  const collator = new Intl.Collator('en-GB', { numeric: true });
  return [...byId.values()].sort((a, b) => collator.compare(foldText(a.term), foldText(b.term)));
}

/** Everything that the app reads, from topics that have no problems. */
export function buildDocuments(unsorted: SoundTopic[]) {
  const topics = [...unsorted].sort((a, b) => a.source.listing.order - b.source.listing.order);
  const builtIds = new Set(topics.map(({ source }) => source.listing.id));
  const { glyphs, formulaSet, formulaCount } = packLibrary(topics);
  const bodies = topics.map((topic) => topicBody(topic, builtIds));
  const terms = glossaryTerms(topics);
  const glossaryKeys = terms.flatMap(({ definition }) => keysInText(definition));

  const rows = [
    ...bodies.map((body) =>
      toRow('topic', body.id, { ...body, formulas: formulaSet(keysInTopic(body)) })
    ),
    ...topics.map(({ source: { listing, examples, tips, quiz } }) => {
      const practice = { topicId: listing.id, examples, tips, quiz };
      return toRow('practice', listing.id, {
        ...practice,
        formulas: formulaSet(keysInPractice(practice)),
      });
    }),
    toRow('glossary', '', { terms, formulas: formulaSet(glossaryKeys) }),
    toRow('glyphs', '', glyphs),
    toRow('search', '', buildSearchIndex(bodies)),
  ];
  const documents = JSON.stringify(rows);
  // Each topic's document repeats its listing and version, so this covers the catalogue too.
  const digest = createHash('sha256').update(documents).digest('hex').slice(0, 16);
  const version = Math.max(0, ...bodies.map(({ updatedIn }) => updatedIn));
  const catalogue: Catalogue = catalogueSchema.parse({ version, digest, topics: bodies });
  return { documents, catalogue: toAsciiJson(catalogue), formulaCount, termCount: terms.length };
}
