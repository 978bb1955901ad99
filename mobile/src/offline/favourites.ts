import type { Resource } from '@vieiro/common/api/types';
import type { SqlBatchStatement, SqlExecutor } from '../native/services';

export async function listFavouriteIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ id: string }>('SELECT resource_id AS id FROM favourites');
  return rows.map((row) => row.id);
}

export async function setFavourite(
  database: SqlExecutor,
  resourceId: string,
  isFavourite: boolean,
): Promise<void> {
  await database.execute(
    isFavourite
      ? 'INSERT OR IGNORE INTO favourites (resource_id) VALUES (?)'
      : 'DELETE FROM favourites WHERE resource_id = ?',
    [resourceId],
  );
}

/** Moves the favourite of a merged resource to the resource that replaces it. */
export function buildFavouriteRedirect(resources: Resource[]): SqlBatchStatement {
  return {
    sql: 'UPDATE OR REPLACE favourites SET resource_id = ? WHERE resource_id = ?',
    paramRows: resources.flatMap(({ id, formerIds }) =>
      (formerIds ?? []).map((formerId) => [id, formerId]),
    ),
  };
}
