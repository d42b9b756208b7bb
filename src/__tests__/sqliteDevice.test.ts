import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDevice } from './support';

async function openNotes() {
  const database = await openDatabaseAsync('notes.db');
  await database.execAsync('CREATE TABLE IF NOT EXISTS notes (text)');
  return database;
}

afterEach(() => sqliteDevice.erase());

describe('the SQLite that tests run on', () => {
  it('keeps what was committed through a kill, and drops the open transaction', async () => {
    const database = await openNotes();
    await database.runAsync('INSERT INTO notes VALUES (?)', 'kept');
    const hung = sqliteDevice.hang({ matching: /COMMIT/ });
    void database.withTransactionAsync(() =>
      database.runAsync('INSERT INTO notes VALUES (?)', ['lost'])
    );
    await hung;
    sqliteDevice.kill();

    const reopened = await openNotes();
    expect(await reopened.getAllAsync('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
  });

  it('fails the nth statement once, which rolls its transaction back', async () => {
    const database = await openNotes();
    const insert = () => database.runAsync('INSERT INTO notes VALUES ($text)', { $text: 'a' });
    sqliteDevice.fail({ nth: 2, matching: /INSERT/ });

    await expect(database.withTransactionAsync(() => insert().then(insert))).rejects.toThrow(
      'full'
    );
    expect(await database.getFirstAsync('SELECT text FROM notes')).toBeNull();
    expect(await insert()).toEqual({ changes: 1, lastInsertRowId: 1 });
  });
});
