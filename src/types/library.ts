import { z } from 'zod/v3';

import { topicListingSchema } from './topic';

/** `catalogue.json`: all that a launch reads. */
export const catalogueSchema = z.object({
  /** The highest `updatedIn` of any topic. */
  version: z.number().int(),
  /** Changes whenever any compiled content does, which makes the app reload its tables. */
  digest: z.string(),
  topics: z.array(topicListingSchema),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export const DOCUMENT_KINDS = ['topic', 'practice', 'glossary', 'glyphs', 'search'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/**
 * `documents.json`: rows of kind, id and JSON text. The id is the topic's, or empty where a kind
 * has one document. Text, unlike object literals, costs a phone nothing until it is parsed.
 */
export const documentRowsSchema = z.array(
  z.tuple([z.enum(DOCUMENT_KINDS), z.string(), z.string()])
);
export type DocumentRow = z.infer<typeof documentRowsSchema>[number];
