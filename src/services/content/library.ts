import type { ContentDocument } from '@/types/documents';
import type { FormulaSet, GlyphTable } from '@/types/formula';
import type { DocumentKind } from '@/types/library';

import { readDocument } from './source';

/** A document together with the outlines that its formulas are drawn from. */
export type Printable<Document extends { formulas: FormulaSet }> = Document & {
  glyphs: GlyphTable;
};

/** Keeps a document that the whole app shares, unless reading it failed. */
function shared<Kind extends DocumentKind>(kind: Kind): () => Promise<ContentDocument<Kind>> {
  let kept: Promise<ContentDocument<Kind>> | undefined;
  return () =>
    (kept ??= readDocument(kind, '').catch((error: unknown) => {
      kept = undefined;
      throw error;
    }));
}

export const readGlyphs = shared('glyphs');
export const readSearchIndex = shared('search');

async function withGlyphs<Document extends { formulas: FormulaSet }>(
  reading: Promise<Document>
): Promise<Printable<Document>> {
  const [document, glyphs] = await Promise.all([reading, readGlyphs()]);
  return { ...document, glyphs };
}

export const readTopicDocument = (id: string) => withGlyphs(readDocument('topic', id));
export const readPractice = (id: string) => withGlyphs(readDocument('practice', id));
export const readGlossary = () => withGlyphs(readDocument('glossary', ''));
