import type { DocumentKind, DocumentRow } from '@/types/library';

import { openContentDatabase } from './connection';

const TABLES = `
  CREATE TABLE IF NOT EXISTS documents (kind TEXT, id TEXT, json TEXT, PRIMARY KEY (kind, id));
  CREATE TABLE IF NOT EXISTS loaded (digest TEXT NOT NULL);`;

/** Small enough that checking one batch does not hold up a tap. */
const BATCH_SIZE = 6;

export interface DocumentTable {
  /** The digest of the content that the table holds, if it holds any. */
  digest: string | undefined;
  read(kind: DocumentKind, id: string): Promise<string | undefined>;
  /** Replaces every document or, if `check` throws or the app is killed, none. */
  replaceAll(rows: DocumentRow[], digest: string, check: (row: DocumentRow) => void): Promise<void>;
}

export async function openDocumentTable(): Promise<DocumentTable> {
  const database = await openContentDatabase();
  await database.execAsync(TABLES);
  const loaded = await database.getFirstAsync<{ digest: string }>('SELECT digest FROM loaded');
  return {
    digest: loaded?.digest,
    async read(kind, id) {
      const sql = 'SELECT json FROM documents WHERE kind = ? AND id = ?';
      return (await database.getFirstAsync<{ json: string }>(sql, [kind, id]))?.json;
    },
    replaceAll: (rows, digest, check) =>
      database.withTransactionAsync(async () => {
        await database.execAsync('DELETE FROM documents; DELETE FROM loaded;');
        for (let start = 0; start < rows.length; start += BATCH_SIZE) {
          const batch = rows.slice(start, start + BATCH_SIZE);
          batch.forEach(check);
          const slots = batch.map(() => '(?, ?, ?)').join(', ');
          await database.runAsync(`INSERT INTO documents VALUES ${slots}`, batch.flat());
        }
        await database.runAsync('INSERT INTO loaded VALUES (?)', [digest]);
      }),
  };
}
