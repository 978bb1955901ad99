import type { ContentPackage, Schemas, Stage } from '@vieiro/common/api/types';
import type { SqlBatchStatement, SqlExecutor } from '../native/services';
import { selectJsonRows } from './jsonRows';

export function buildStageInserts({ stages, stagePhotos }: ContentPackage): SqlBatchStatement[] {
  return [
    {
      sql: 'INSERT OR REPLACE INTO stages (id, route_id, data) VALUES (?, ?, ?)',
      paramRows: stages.map((stage) => [stage.id, stage.routeId, JSON.stringify(stage)]),
    },
    {
      sql: 'INSERT OR REPLACE INTO stage_photos (stage_id, url, credit) VALUES (?, ?, ?)',
      paramRows: stagePhotos.map((photo) => [photo.stageId, photo.url, photo.credit]),
    },
  ];
}

/** Returns the stages of the main line and of every variant, in no particular order. */
export function listRouteStages(database: SqlExecutor, routeId: string): Promise<Stage[]> {
  return selectJsonRows(database, 'SELECT data FROM stages WHERE route_id = ?', [routeId]);
}

export function listStages(database: SqlExecutor): Promise<Stage[]> {
  return selectJsonRows(
    database,
    'SELECT stages.data FROM stages JOIN routes ON routes.id = route_id ORDER BY list_index',
  );
}

export type StagePhoto = Omit<Schemas['StagePhoto'], 'stageId'>;

export function listStagePhotos(database: SqlExecutor, stageIds: string[]): Promise<StagePhoto[]> {
  return database.execute<StagePhoto>(
    `SELECT DISTINCT url, credit FROM stage_photos
      WHERE stage_id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(stageIds)],
  );
}
