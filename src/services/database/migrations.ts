import type { SQLiteDatabase } from 'expo-sqlite';

/** Step n takes the student's data to format version n. Append steps; never edit a released one. */
const STEPS = [
  `CREATE TABLE favourites (topic_id TEXT PRIMARY KEY, created_at TEXT NOT NULL);
   CREATE TABLE notes (
     id TEXT PRIMARY KEY, topic_id TEXT NOT NULL UNIQUE, topic_title TEXT NOT NULL,
     text TEXT NOT NULL, created_at TEXT NOT NULL, updated_at TEXT NOT NULL
   );
   CREATE TABLE quiz_attempts (
     id TEXT PRIMARY KEY, quiz_id TEXT NOT NULL, topic_id TEXT NOT NULL, topic_title TEXT NOT NULL,
     started_at TEXT NOT NULL, finished_at TEXT NOT NULL, question_ids TEXT NOT NULL,
     answers TEXT NOT NULL, correct INTEGER NOT NULL, total INTEGER NOT NULL,
     percent INTEGER NOT NULL, level TEXT NOT NULL
   );
   CREATE TABLE calc_history (
     id TEXT PRIMARY KEY, expression TEXT NOT NULL, result TEXT NOT NULL, created_at TEXT NOT NULL
   );
   CREATE TRIGGER keep_newest_calculations AFTER INSERT ON calc_history BEGIN
     DELETE FROM calc_history
     WHERE rowid NOT IN (SELECT rowid FROM calc_history ORDER BY rowid DESC LIMIT 20);
   END;`,
  // The time is stored after the text, so sorting without this reads every note whole.
  'CREATE INDEX notes_by_last_edit ON notes (updated_at);',
];

/** Each step commits together with its version number, so a killed app repeats it whole. */
export async function migrateUserData(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > STEPS.length) {
    throw new Error('Your data was saved by a newer version of the app. Please update the app.');
  }
  for (const [offset, step] of STEPS.slice(version).entries()) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${step} PRAGMA user_version = ${version + offset + 1};`)
    );
  }
}
