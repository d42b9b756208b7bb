import { openDocumentTable, type DocumentTable } from '@/services/database/documents';
import { DOCUMENT_SCHEMAS, type ContentDocument } from '@/types/documents';
import { documentRowsSchema, type DocumentKind, type DocumentRow } from '@/types/library';

import { CONTENT_DIGEST } from './catalogue';

/** Gives the table only once it holds this release's content. */
let filledTable: Promise<DocumentTable | undefined> | undefined;

function checkRow([kind, , json]: DocumentRow): void {
  DOCUMENT_SCHEMAS[kind].parse(JSON.parse(json));
}

/** The table is only a copy of the bundle, so a full disk or a damaged file hides no topic. */
function carryOn(error: unknown): undefined {
  console.warn('The stored content is unusable, so it is read from the app bundle.', error);
}

async function importBundle() {
  return (await import('../../../assets/content/documents.json')).default;
}

async function fillTable(table: DocumentTable): Promise<void> {
  await table.replaceAll(documentRowsSchema.parse(await importBundle()), CONTENT_DIGEST, checkRow);
  filledTable = Promise.resolve(table);
}

async function openFilledTable(): Promise<DocumentTable | undefined> {
  const table = await openDocumentTable();
  if (table.digest === CONTENT_DIGEST) return table;
  // Nobody waits for the table to fill: until it has, documents come straight from the bundle.
  fillTable(table).catch(carryOn);
  return undefined;
}

async function readFromBundle(kind: DocumentKind, id: string): Promise<string> {
  const json = (await importBundle()).find((row) => row[0] === kind && row[1] === id)?.[2];
  if (json === undefined) throw new Error(`The library has no ${kind} "${id}".`);
  checkRow([kind, id, json]);
  return json;
}

export async function readDocument<Kind extends DocumentKind>(
  kind: Kind,
  id: string
): Promise<ContentDocument<Kind>> {
  const table = await (filledTable ??= openFilledTable().catch(carryOn));
  const stored = await table?.read(kind, id).catch(carryOn);
  return JSON.parse(stored ?? (await readFromBundle(kind, id)));
}
