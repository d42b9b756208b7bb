import type { SQLiteDatabase } from 'expo-sqlite';

import { migrateUserData } from './migrations';
import { openFile } from './openFile';

let userDatabase: SQLiteDatabase | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

async function openUserDatabase(): Promise<SQLiteDatabase> {
  const database = await openFile('user.db');
  await migrateUserData(database);
  return database;
}

/** Runs jobs on the student's data one at a time, so a read always sees the writes before it. */
export function withUserData<Result>(
  job: (database: SQLiteDatabase) => Promise<Result>
): Promise<Result> {
  const result = lastJob.then(async () => job((userDatabase ??= await openUserDatabase())));
  lastJob = result.catch(() => undefined);
  return result;
}

/**
 * Content has a file of its own, so reloading it cannot touch a note or share a transaction with
 * one. It opens in turn, because two first opens at once race on the web.
 */
export function openContentDatabase(): Promise<SQLiteDatabase> {
  return withUserData(() => openFile('content.db'));
}
