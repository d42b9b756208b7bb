import { withUserData } from './connection';

/** Newest first. */
export async function listFavouriteIds(): Promise<string[]> {
  const rows = await withUserData((database) =>
    database.getAllAsync<{ id: string }>(
      'SELECT topic_id AS id FROM favourites ORDER BY rowid DESC'
    )
  );
  return rows.map((row) => row.id);
}

export async function saveFavourite(topicId: string, favourite: boolean): Promise<void> {
  const now = new Date().toISOString();
  await withUserData((database) =>
    favourite
      ? database.runAsync('INSERT OR IGNORE INTO favourites VALUES (?, ?)', [topicId, now])
      : database.runAsync('DELETE FROM favourites WHERE topic_id = ?', [topicId])
  );
}
