import { openDocumentTable, type DocumentTable } from '@/services/database/documents';
import { DOCUMENT_SCHEMAS, type ContentDocument } from '@/types/documents';
import { documentRowsSchema, type DocumentKind, type DocumentRow } from '@/types/library';

import { CONTENT_DIGEST } from './catalogue';

type Source = Pick<DocumentTable, 'read'>;

let source: Promise<Source> | undefined;

function checkRow([kind, , json]: DocumentRow): void {
  DOCUMENT_SCHEMAS[kind].parse(JSON.parse(json));
}

/** The table is only a copy of the bundle, so a failure to fill it waits for the next launch. */
function carryOn(error: unknown): undefined {
  console.warn('The content could not be stored, so it is read from the app bundle.', error);
}

async function chooseSource(): Promise<Source> {
  const table = await openDocumentTable().catch(carryOn);
  if (table?.digest === CONTENT_DIGEST) return table;

  const bundle = await import('../../../assets/content/documents.json');
  const rows = documentRowsSchema.parse(bundle.default);
  table?.replaceAll(rows, CONTENT_DIGEST, checkRow).then(() => {
    source = Promise.resolve(table);
  }, carryOn);
  // Nobody waits for the table to fill: until it has, documents come straight from the bundle.
  return {
    async read(kind, id) {
      const row = rows.find((candidate) => candidate[0] === kind && candidate[1] === id);
      if (row) checkRow(row);
      return row?.[2];
    },
  };
}

export async function readDocument<Kind extends DocumentKind>(
  kind: Kind,
  id: string
): Promise<ContentDocument<Kind>> {
  source ??= chooseSource().catch((error: unknown) => {
    source = undefined;
    throw error;
  });
  const json = await (await source).read(kind, id);
  if (json === undefined) throw new Error(`The library has no ${kind} "${id}".`);
  return JSON.parse(json);
}
