import type { SqlExecutor } from '../native/services';

/** Returns each distinct credit of the stages' and the resources' photos. */
export async function listPhotoCredits(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ credit: string }>(
    `SELECT credit FROM stage_photos
      UNION SELECT value FROM resources, json_each(resources.data, '$.photoCredits')
      ORDER BY credit`,
  );
  return rows.map((row) => row.credit).filter(Boolean);
}
