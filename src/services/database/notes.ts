import { randomUUID } from 'expo-crypto';

import type { NotePreview } from '@/types/saved';

import { withUserData } from './connection';

const PREVIEW_LENGTH = 160;

export function readNote(topicId: string): Promise<{ topicTitle: string; text: string } | null> {
  return withUserData((database) =>
    database.getFirstAsync('SELECT topic_title AS topicTitle, text FROM notes WHERE topic_id = ?', [
      topicId,
    ])
  );
}

/** Saving a blank note removes it. */
export async function saveNote(topicId: string, topicTitle: string, text: string): Promise<void> {
  const now = new Date().toISOString();
  // Text copied from a PDF can hold NULs, and expo-sqlite drops all that follows one.
  const storable = text.replaceAll('\0', '\uFFFD');
  await withUserData((database) =>
    text.trim()
      ? database.runAsync(
          `INSERT INTO notes VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (topic_id) DO UPDATE SET
           topic_title = excluded.topic_title, text = excluded.text, updated_at = excluded.updated_at`,
          [randomUUID(), topicId, topicTitle, storable, now, now]
        )
      : database.runAsync('DELETE FROM notes WHERE topic_id = ?', [topicId])
  );
}

/** Most recently edited first. */
export async function listNotePreviews(limit: number): Promise<NotePreview[]> {
  const rows = await withUserData((database) =>
    database.getAllAsync<{ topicId: string; topicTitle: string; opening: string }>(
      `SELECT topic_id AS topicId, topic_title AS topicTitle,
       substr(ltrim(text, char(9, 10, 13, 32, 160)), 1, ${PREVIEW_LENGTH}) AS opening
       FROM notes ORDER BY updated_at DESC LIMIT ?`,
      [limit]
    )
  );
  return rows.map(({ opening, ...note }) => ({
    ...note,
    firstLine: opening.replace(/[\r\n][^]*/, ''),
  }));
}
