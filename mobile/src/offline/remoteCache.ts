import type { SqlExecutor } from '../native/services';
import { selectJsonRow } from './jsonRows';

/** The first element of the key of every query that reads the remote cache. */
export const REMOTE_CACHE_QUERY_KEY = 'remoteCache';

/** The last responses of the online-only endpoints, each read and replaced whole. */
export function getCachedValue<Value>(database: SqlExecutor, key: string): Promise<Value | null> {
  return selectJsonRow(database, 'SELECT data FROM remote_cache WHERE key = ?', [key]);
}

export async function setCachedValue(
  database: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO remote_cache (key, data) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
