import type { Route } from '@vieiro/common/api/types';
import type { SqlBatchStatement, SqlExecutor } from '../native/services';
import { selectJsonRow, selectJsonRows } from './jsonRows';

export function buildRouteInserts(routes: Route[]): SqlBatchStatement[] {
  return [
    {
      sql: 'INSERT OR REPLACE INTO routes (id, list_index, data) VALUES (?, ?, ?)',
      paramRows: routes.map((route, index) => [route.id, index, JSON.stringify(route)]),
    },
  ];
}

export function listRoutes(database: SqlExecutor): Promise<Route[]> {
  return selectJsonRows(database, 'SELECT data FROM routes ORDER BY list_index');
}

export function getRoute(database: SqlExecutor, routeId: string): Promise<Route | null> {
  return selectJsonRow(database, 'SELECT data FROM routes WHERE id = ?', [routeId]);
}

export async function listFirstRouteStageIds(database: SqlExecutor): Promise<string[]> {
  const sql = "SELECT data -> 'stageIds' AS data FROM routes WHERE list_index = 0";
  return (await selectJsonRow<string[]>(database, sql)) ?? [];
}
