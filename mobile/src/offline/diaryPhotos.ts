import type { SqlExecutor } from '../native/services';

export interface PhotoReference {
  entryId: string;
  photoId: string;
}

export async function insertStoredPhoto(database: SqlExecutor, photoId: string): Promise<void> {
  await database.execute('INSERT OR IGNORE INTO diary_photos (id) VALUES (?)', [photoId]);
}

/** Returns, in the given order, the photos whose file is on this device. */
export async function filterStoredPhotos(
  database: SqlExecutor,
  photoIds: string[],
): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const rows = await database.execute<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value IN diary_photos ORDER BY key',
    [JSON.stringify(photoIds)],
  );
  return rows.map((row) => row.value);
}

/** Returns the photos that only the server has, newest entry first. */
export function listPhotosToDownload(
  database: SqlExecutor,
  userId: string,
): Promise<PhotoReference[]> {
  return database.execute(
    `SELECT entry.id AS entryId, photo.value AS photoId
     FROM diary_entries AS entry, json_each(entry.data, '$.uploadedPhotoIds') AS photo
     WHERE user_id = ? AND NOT is_deleted AND photo.value NOT IN diary_photos
     ORDER BY created_at DESC, photo.key`,
    [userId],
  );
}

/** Forgets the photos that no entry and no draft lists, and returns their ids. */
export async function deleteUnusedPhotos(transaction: SqlExecutor): Promise<string[]> {
  const rows = await transaction.execute<{ id: string }>(
    `SELECT id FROM diary_photos WHERE id NOT IN (
       SELECT value FROM diary_entries, json_each(data, '$.content.photoIds')
       UNION ALL SELECT value FROM diary_drafts, json_each(data, '$.content.photoIds')
     )`,
  );
  for (const { id } of rows)
    await transaction.execute('DELETE FROM diary_photos WHERE id = ?', [id]);
  return rows.map((row) => row.id);
}
