import type { Resource, Schemas } from '@vieiro/common/api/types';
import { toUnitVector } from '@vieiro/common/geo/coordinates';
import { localizeText } from '@vieiro/common/languages';
import type { SqlBatchStatement, SqlExecutor, SqlValue } from '../native/services';
import { buildResourceSearchText } from '../utils/searchText';
import { selectJsonRow, selectJsonRows } from './jsonRows';

export type Placement = Schemas['Placement'];

export interface PlacedResource {
  resource: Resource;
  placement: Placement;
}

export const RESOURCE_TABLES = ['resources', 'resource_index', 'placements', 'availabilities'];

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

function buildIndexRow(resource: Resource, availability: string | null): SqlValue[] {
  const { id, type, category, official, lat, lng, name } = resource;
  return [
    id,
    type,
    category,
    Number(official),
    availability,
    ...toUnitVector(resource),
    buildResourceSearchText(resource),
    buildRouteOrder(resource),
    lat,
    lng,
    localizeText(name, 'gl'),
  ];
}

export function buildResourceInserts(resources: Resource[]): SqlBatchStatement[] {
  const availabilities = resources.map(serializeAvailability);
  return [
    {
      sql: 'INSERT OR REPLACE INTO resources (id, data) VALUES (?, ?)',
      paramRows: resources.map((resource) => [resource.id, JSON.stringify(resource)]),
    },
    {
      sql: 'INSERT OR IGNORE INTO availabilities (data) VALUES (?)',
      paramRows: [...new Set(availabilities)].flatMap((data) => (data ? [[data]] : [])),
    },
    {
      sql: `INSERT OR REPLACE INTO resource_index
        (id, type, category, is_official, availability_id, x, y, z,
          search_text, route_order, lat, lng, name)
        VALUES (?, ?, ?, ?, (SELECT id FROM availabilities WHERE data = ?), ?, ?, ?, ?, ?, ?, ?, ?)`,
      paramRows: resources.map((resource, index) =>
        buildIndexRow(resource, availabilities[index] ?? null),
      ),
    },
    {
      sql: 'INSERT OR REPLACE INTO placements (stage_id, km, resource_id) VALUES (?, ?, ?)',
      paramRows: resources.flatMap(({ id, placements }) =>
        placements.map(({ stageId, distanceAlongRouteKm }) => [stageId, distanceAlongRouteKm, id]),
      ),
    },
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

/** Returns the resources within 2 km of the stage's track, in walking order. */
export async function listStageResources(
  database: SqlExecutor,
  stageId: string,
): Promise<PlacedResource[]> {
  const resources = await selectJsonRows<Resource>(
    database,
    `SELECT data FROM placements JOIN resources ON resources.id = resource_id
      WHERE stage_id = ? ORDER BY km`,
    [stageId],
  );
  return resources.map((resource) => ({
    resource,
    placement: resource.placements.find((placement) => placement.stageId === stageId)!,
  }));
}
