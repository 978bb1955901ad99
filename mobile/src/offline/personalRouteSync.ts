/** The sync's queries on personal_routes. */
import type { Schemas } from '@vieiro/common/api/types';
import type { PersonalRoute } from '@vieiro/common/plan/personalRoute';
import type { SqlExecutor } from '../native/services';
import { selectJsonRows } from './jsonRows';

export type ServerRouteRevision = Schemas['PersonalRoute'];

export interface PendingChange {
  route: PersonalRoute;
  baseRevision: number;
  deviceRevision: number;
  isDeleted: 0 | 1;
}

/** Deletions come first, because they make room under the account's limit. */
export function listPendingChanges(
  database: SqlExecutor,
  userId: string,
): Promise<PendingChange[]> {
  return selectJsonRows(
    database,
    `SELECT json_object('route', json(data), 'baseRevision', server_revision,
       'deviceRevision', device_revision, 'isDeleted', is_deleted) AS data
     FROM personal_routes WHERE user_id = ? AND device_revision NOT NULL
     ORDER BY is_deleted DESC, device_revision`,
    [userId],
  );
}

/** A route that was edited during its upload stays pending. */
export async function acknowledgeUpload(
  database: SqlExecutor,
  { route, deviceRevision }: PendingChange,
  serverRevision: number,
): Promise<void> {
  await database.execute(
    `UPDATE personal_routes SET server_revision = ?, device_revision = nullif(device_revision, ?)
     WHERE id = ?`,
    [serverRevision, deviceRevision, route.id],
  );
}

export async function purgeTombstone(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM personal_routes WHERE id = ? AND is_deleted', [id]);
}

/** Turns the route into one that the server has never seen. */
export async function reassignRouteId(
  database: SqlExecutor,
  id: string,
  newId: string,
  name: string,
): Promise<void> {
  await database.execute(
    `UPDATE personal_routes
     SET id = ?, server_revision = 0, data = json_set(data, '$.id', ?, '$.name', ?) WHERE id = ?`,
    [newId, newId, name, id],
  );
}

/** Leaves a route with a pending change alone; its upload reveals the conflict. */
export async function applyServerRevision(
  database: SqlExecutor,
  serverRoute: ServerRouteRevision,
): Promise<void> {
  const { userId, revision, deleted, ...route } = serverRoute;
  if (deleted) {
    await database.execute(
      'DELETE FROM personal_routes WHERE id = ? AND user_id = ? AND device_revision IS NULL',
      [route.id, userId],
    );
    return;
  }
  await database.execute(
    `INSERT INTO personal_routes (id, user_id, server_revision, updated_at, data)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       server_revision = excluded.server_revision, updated_at = excluded.updated_at,
       data = excluded.data
     WHERE user_id = excluded.user_id AND device_revision IS NULL
       AND server_revision <= excluded.server_revision`,
    [route.id, userId, revision, route.updatedAt, JSON.stringify(route)],
  );
}

export async function getRouteCursor(database: SqlExecutor, userId: string): Promise<number> {
  const [row] = await database.execute<{ revision: number }>(
    'SELECT revision FROM personal_route_cursors WHERE user_id = ?',
    [userId],
  );
  return row?.revision ?? 0;
}

export async function setRouteCursor(
  database: SqlExecutor,
  userId: string,
  revision: number,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO personal_route_cursors VALUES (?, ?)', [
    userId,
    revision,
  ]);
}
