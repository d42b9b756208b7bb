import type { z } from 'zod/v3';

import { glyphTableSchema } from './formula';
import type { DocumentKind } from './library';
import { glossarySchema, practiceSchema } from './practice';
import { searchIndexSchema } from './search';
import { topicSchema } from './topic';

/** The compiler writes each document through its schema, and the app checks it with the same one. */
export const DOCUMENT_SCHEMAS = {
  topic: topicSchema,
  practice: practiceSchema,
  glossary: glossarySchema,
  glyphs: glyphTableSchema,
  search: searchIndexSchema,
} satisfies Record<DocumentKind, z.ZodTypeAny>;

export type ContentDocument<Kind extends DocumentKind> = z.infer<(typeof DOCUMENT_SCHEMAS)[Kind]>;
