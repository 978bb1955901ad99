import type { SqlExecutor } from '../native/services';
import type { DiaryEntry, SyncState } from '../utils/diary/entry';
import { selectJsonRow, selectJsonRows } from './jsonRows';
import { IS_VISIBLE_TO_USER } from './visibility';

export interface DiarySummary {
  entryCount: number;
  photoCount: number;
  anonymousCount: number;
  /** Like failedCount, includes deletions that have not reached the server. */
  pendingCount: number;
  failedCount: number;
  /** The total length of the distinct stages that the entries name. */
  lengthKm: number;
}

export function getEntry(database: SqlExecutor, id: string): Promise<DiaryEntry | null> {
  return selectJsonRow(database, 'SELECT data FROM diary_entries WHERE id = ?', [id]);
}

export function getVisibleEntry(
  database: SqlExecutor,
  userId: string | null,
  id: string,
): Promise<DiaryEntry | null> {
  return selectJsonRow(
    database,
    `SELECT data FROM diary_entries WHERE id = ? AND NOT is_deleted AND ${IS_VISIBLE_TO_USER}`,
    [id, userId],
  );
}

/** Newest first. */
export function listVisibleEntries(
  database: SqlExecutor,
  userId: string | null,
  maxCount = -1,
): Promise<DiaryEntry[]> {
  return selectJsonRows(
    database,
    `SELECT data FROM diary_entries WHERE NOT is_deleted AND ${IS_VISIBLE_TO_USER}
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [userId, maxCount],
  );
}

export function listEntriesByState(
  database: SqlExecutor,
  userId: string | null,
  syncState: SyncState,
): Promise<DiaryEntry[]> {
  return selectJsonRows(
    database,
    'SELECT data FROM diary_entries WHERE user_id IS ? AND sync_state = ? ORDER BY created_at',
    [userId, syncState],
  );
}

export async function putEntry(database: SqlExecutor, entry: DiaryEntry): Promise<void> {
  const { id, userId, createdAt, syncState, isDeleted } = entry;
  await database.execute(
    `INSERT OR REPLACE INTO diary_entries (id, user_id, created_at, sync_state, is_deleted, data)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, userId, createdAt, syncState, Number(isDeleted), JSON.stringify(entry)],
  );
}

export async function purgeEntry(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM diary_entries WHERE id = ?', [id]);
}

export async function getDiarySummary(
  database: SqlExecutor,
  userId: string | null,
): Promise<DiarySummary> {
  const [summary] = await database.execute<DiarySummary>(
    `WITH entries AS (SELECT * FROM diary_entries WHERE ${IS_VISIBLE_TO_USER})
     SELECT
       total(NOT is_deleted) AS entryCount,
       total(iif(is_deleted, 0, json_array_length(data, '$.content.photoIds'))) AS photoCount,
       total(user_id IS NULL) AS anonymousCount,
       total(sync_state = 'pending') AS pendingCount,
       total(sync_state = 'failed') AS failedCount,
       (SELECT total(stages.data ->> '$.km') FROM stages WHERE stages.id IN
         (SELECT data ->> '$.content.stageId' FROM entries WHERE NOT is_deleted)) AS lengthKm
     FROM entries`,
    [userId],
  );
  if (!summary) throw new Error('The diary summary query returned no row');
  return summary;
}
