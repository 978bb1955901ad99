/** `userId` is the account whose data the device shows, or null when there is none. */
import type { PersonalRoute } from '@vieiro/common/plan/personalRoute';
import type { Database, SqlExecutor } from '../native/services';
import { incrementDeviceRevision } from './deviceRevision';
import { selectJsonRow, selectJsonRows } from './jsonRows';
import { IS_VISIBLE_TO_USER } from './visibility';

const SELECT_VISIBLE = `SELECT data FROM personal_routes WHERE NOT is_deleted AND ${IS_VISIBLE_TO_USER}`;

export interface PersonalRouteSummary {
  anonymousCount: number;
  /** The account's edits and deletions that have not reached the server. */
  pendingCount: number;
  /** Of the latest pending change; null when there is none. */
  deviceRevision: number | null;
}

/** Returns the most recently changed first. */
export function listPersonalRoutes(
  database: SqlExecutor,
  userId: string | null,
): Promise<PersonalRoute[]> {
  return selectJsonRows(database, `${SELECT_VISIBLE} ORDER BY updated_at DESC, id`, [userId]);
}

export function getPersonalRoute(
  database: SqlExecutor,
  userId: string | null,
  id: string,
): Promise<PersonalRoute | null> {
  return selectJsonRow(database, `${SELECT_VISIBLE} AND id = ?`, [userId, id]);
}

export async function getPersonalRouteSummary(
  database: SqlExecutor,
  userId: string | null,
): Promise<PersonalRouteSummary> {
  const [summary] = await database.execute<PersonalRouteSummary>(
    `SELECT
       total(user_id IS NULL) AS anonymousCount,
       count(device_revision) FILTER (WHERE user_id NOT NULL) AS pendingCount,
       max(device_revision) FILTER (WHERE user_id NOT NULL) AS deviceRevision
     FROM personal_routes WHERE ${IS_VISIBLE_TO_USER}`,
    [userId],
  );
  if (!summary) throw new Error('The personal route summary query returned no row');
  return summary;
}

/** A new route belongs to `userId`. An anonymous one stays anonymous until it is adopted. */
export async function putPersonalRoute(
  transaction: SqlExecutor,
  userId: string | null,
  route: PersonalRoute,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO personal_routes (id, user_id, device_revision, updated_at, data)
       VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         device_revision = excluded.device_revision, is_deleted = 0,
         updated_at = excluded.updated_at, data = excluded.data`,
    [
      route.id,
      userId,
      await incrementDeviceRevision(transaction),
      route.updatedAt,
      JSON.stringify(route),
    ],
  );
}

/** An account's route remains as a tombstone until the server has deleted it. */
export function deletePersonalRoute(database: Database, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM personal_routes WHERE id = ? AND user_id IS NULL', [id]);
    await transaction.execute(
      'UPDATE personal_routes SET is_deleted = 1, device_revision = ? WHERE id = ?',
      [await incrementDeviceRevision(transaction), id],
    );
  });
}

export function adoptAnonymousRoutes(database: Database, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'UPDATE personal_routes SET user_id = ?, device_revision = ? WHERE user_id IS NULL',
      [userId, await incrementDeviceRevision(transaction)],
    );
  });
}
