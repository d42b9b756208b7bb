import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const RELOADS_KEY = 'reloads-for-database';
const MOST_RELOADS = 4;
const PAUSE = 600;

/**
 * After a reload, the last page's worker can hold the files for a moment longer, and SQLite cannot
 * try again within one page. So reload a few times before concluding that another tab has them.
 */
export async function openFile(name: string): Promise<SQLiteDatabase> {
  const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
  sessionStorage.removeItem(RELOADS_KEY);
  try {
    return await openDatabaseAsync(name);
  } catch (error) {
    if (reloads >= MOST_RELOADS || !String(error).includes('NoModificationAllowed')) throw error;
    sessionStorage.setItem(RELOADS_KEY, `${reloads + 1}`);
    return new Promise(() => setTimeout(() => location.reload(), PAUSE));
  }
}
