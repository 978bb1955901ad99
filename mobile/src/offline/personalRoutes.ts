import type { PersonalRoute } from '@vieiro/common/plan/personalRoute';
import type { SqlExecutor } from '../native/services';
import { selectJsonRow, selectJsonRows } from './jsonRows';

/** Returns the most recently changed first. */
export function listPersonalRoutes(database: SqlExecutor): Promise<PersonalRoute[]> {
  return selectJsonRows(database, 'SELECT data FROM personal_routes ORDER BY updated_at DESC, id');
}

export function getPersonalRoute(database: SqlExecutor, id: string): Promise<PersonalRoute | null> {
  return selectJsonRow(database, 'SELECT data FROM personal_routes WHERE id = ?', [id]);
}

export async function savePersonalRoute(
  database: SqlExecutor,
  personalRoute: PersonalRoute,
): Promise<void> {
  await database.execute(
    `INSERT INTO personal_routes (id, updated_at, data) VALUES (?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, data = excluded.data`,
    [personalRoute.id, personalRoute.updatedAt, JSON.stringify(personalRoute)],
  );
}

export async function deletePersonalRoute(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM personal_routes WHERE id = ?', [id]);
}
