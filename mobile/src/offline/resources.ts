import type { Resource, Schemas } from '@vieiro/common/api/types';
import { toUnitVector } from '@vieiro/common/geo/coordinates';
import { localizeText } from '@vieiro/common/languages';
import type { SqlBatchStatement, SqlExecutor, SqlValue } from '../native/services';
import { buildResourceSearchText } from '../utils/searchText';
import { selectJsonRow, selectJsonRows } from './jsonRows';

export type Placement = Schemas['Placement'];

export const RESOURCE_TABLES = [
  'resources',
  'resource_index',
  'placements',
  'availabilities',
  'stage_sets',
];

/** Null for a resource that is never known to be open. */
function serializeAvailability({ schedule, season, reportedClosed }: Resource): string | null {
  return schedule && !reportedClosed ? JSON.stringify({ schedule, season }) : null;
}

/** Sorts route by route and then by km mark; resources away from every route come last. */
function buildRouteOrder({ placements: [placement], town }: Resource): string {
  if (!placement) return `~${town ?? '~'}`;
  const distanceM = Math.round(placement.distanceAlongRouteKm * 1000);
  return placement.stageId.replace(/\d+$/, '') + String(distanceM).padStart(7, '0');
}

function serializeStageSet({ placements }: Resource): string {
  return JSON.stringify(placements.map(({ stageId }) => stageId));
}

function buildIndexRow(resource: Resource): SqlValue[] {
  const { id, type, category, official, lat, lng, name } = resource;
  return [
    serializeAvailability(resource),
    serializeStageSet(resource),
    id,
    type,
    category,
    Number(official),
    ...toUnitVector(resource),
    buildResourceSearchText(resource),
    buildRouteOrder(resource),
    lat,
    lng,
    localizeText(name, 'gl'),
  ];
}

function buildDistinctInsert(table: string, values: (string | null)[]): SqlBatchStatement {
  return {
    sql: `INSERT OR IGNORE INTO ${table} (data) VALUES (?)`,
    paramRows: [...new Set(values)].flatMap((data) => (data ? [[data]] : [])),
  };
}

/** Runs once per stage, since binding each of the many placements costs more than inserting it. */
function buildPlacementInsert(resources: Resource[]): SqlBatchStatement {
  const kmByIdByStage: Record<string, Record<string, number>> = {};
  for (const { id, placements } of resources) {
    for (const { stageId, distanceAlongRouteKm } of placements) {
      (kmByIdByStage[stageId] ??= {})[id] = distanceAlongRouteKm;
    }
  }
  return {
    sql: `INSERT OR IGNORE INTO placements (stage_id, km, resource_key)
      SELECT ?, marks.value, resource_index.key
        FROM json_each(?) AS marks CROSS JOIN resource_index ON resource_index.id = marks.key`,
    paramRows: Object.entries(kmByIdByStage).map(([stageId, kmById]) => [
      stageId,
      JSON.stringify(kmById),
    ]),
  };
}

/** Online sections of one version overlap, so a row that exists is the same row. */
export function buildResourceInserts(resources: Resource[]): SqlBatchStatement[] {
  return [
    {
      sql: 'INSERT OR IGNORE INTO resources (id, data) VALUES (?, ?)',
      paramRows: resources.map((resource) => [resource.id, JSON.stringify(resource)]),
    },
    buildDistinctInsert('availabilities', resources.map(serializeAvailability)),
    buildDistinctInsert('stage_sets', resources.map(serializeStageSet)),
    {
      sql: `INSERT OR IGNORE INTO resource_index (
          availability_id, stage_set_id,
          id, type, category, is_official, x, y, z, search_text, route_order, lat, lng, name
        ) VALUES (
          (SELECT id FROM availabilities WHERE data = ?), (SELECT id FROM stage_sets WHERE data = ?),
          ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?
        )`,
      paramRows: resources.map(buildIndexRow),
    },
    buildPlacementInsert(resources),
  ];
}

export function getResource(database: SqlExecutor, resourceId: string): Promise<Resource | null> {
  return selectJsonRow(database, 'SELECT data FROM resources WHERE id = ?', [resourceId]);
}

/** Keeps the order of `resourceIds`. */
export function listResourcesById(
  database: SqlExecutor,
  resourceIds: string[],
): Promise<Resource[]> {
  return selectJsonRows(
    database,
    'SELECT data FROM json_each(?) AS ids JOIN resources ON resources.id = ids.value ORDER BY ids.key',
    [JSON.stringify(resourceIds)],
  );
}
