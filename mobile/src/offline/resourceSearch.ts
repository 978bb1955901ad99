import type { Resource, ResourceCategory, ResourceType } from '@vieiro/common/api/types';
import { toUnitVector, type Coordinate } from '@vieiro/common/geo/coordinates';
import type { SqlExecutor } from '../native/services';
import { selectJsonRow } from './jsonRows';
import {
  buildCondition,
  joinConditions,
  matchAny,
  type ResourceFilter,
  type SqlCondition,
} from './resourceFilter';
import { listResourcesById } from './resources';

export type ResourceOrder =
  | { kind: 'distance'; origin: Coordinate }
  /** Along these stages first, then route by route. */
  | { kind: 'route'; stageIds: string[] };

export interface ResourcePage {
  resources: Resource[];
  totalCount: number;
}

export interface ResourcePoint extends Coordinate {
  id: string;
  type: ResourceType;
  category: ResourceCategory;
  /** Empty if unnamed. */
  name: string;
}

async function selectIds(
  database: SqlExecutor,
  sql: string,
  params: SqlCondition['params'],
): Promise<string[]> {
  return (await database.execute<{ id: string }>(sql, params)).map((row) => row.id);
}

/** The dot product of two unit vectors falls exactly as their haversine distance grows. */
function listNearestIds(
  database: SqlExecutor,
  { sql, params }: SqlCondition,
  origin: Coordinate,
  limit: number,
): Promise<string[]> {
  return selectIds(
    database,
    `SELECT id FROM resource_index WHERE ${sql} ORDER BY x * ? + y * ? + z * ? DESC LIMIT ?`,
    [...params, ...toUnitVector(origin), limit],
  );
}

/** Reads stage by stage until the page is full. At one km mark, hostels and named places lead. */
async function listIdsAlongRoute(
  database: SqlExecutor,
  { sql, params }: SqlCondition,
  stageIds: string[],
  limit: number,
): Promise<string[]> {
  const ids = new Set<string>();
  for (const stageId of stageIds) {
    const stageResourceIds = await selectIds(
      database,
      `SELECT id FROM placements CROSS JOIN resource_index ON key = resource_key
        WHERE stage_id = ? AND ${sql} ORDER BY km, type <> 'hostel', name = '' LIMIT ?`,
      [stageId, ...params, limit],
    );
    stageResourceIds.forEach((id) => ids.add(id));
    if (ids.size >= limit) return [...ids].slice(0, limit);
  }
  const otherIds = await selectIds(
    database,
    `SELECT id FROM resource_index WHERE ${sql} AND id NOT IN (SELECT value FROM json_each(?))
      ORDER BY route_order LIMIT ?`,
    [...params, JSON.stringify([...ids]), limit - ids.size],
  );
  return [...ids, ...otherIds];
}

interface MatchSummary {
  totalCount: number;
  /** The stage sets and the stages that have a match; later queries skip all others. */
  stageSetIds: number[];
  stageIds: string[];
}

async function summarizeMatches(
  database: SqlExecutor,
  { sql, params }: SqlCondition,
): Promise<MatchSummary> {
  const summary = await selectJsonRow<MatchSummary>(
    database,
    `SELECT json_object('totalCount', total_count, 'stageSetIds', json(set_ids), 'stageIds', json((
        SELECT json_group_array(DISTINCT stage.value) FROM json_each(set_ids) AS set_id
          JOIN stage_sets ON stage_sets.id = set_id.value, json_each(stage_sets.data) AS stage
      ))) AS data
      FROM (
        SELECT count(*) AS total_count, json_group_array(DISTINCT stage_set_id) AS set_ids
          FROM resource_index WHERE ${sql}
      )`,
    params,
  );
  return summary!;
}

async function countMatches(database: SqlExecutor, { sql, params }: SqlCondition): Promise<number> {
  const [row] = await database.execute<{ totalCount: number }>(
    `SELECT count(*) AS totalCount FROM resource_index WHERE ${sql}`,
    params,
  );
  return row!.totalCount;
}

/** Returns the first `limit` resources that match `filter`, and the number of all matches. */
export async function searchResources(
  database: SqlExecutor,
  filter: ResourceFilter,
  order: ResourceOrder,
  limit: number,
): Promise<ResourcePage> {
  const condition = await buildCondition(database, filter);
  if (order.kind === 'distance') {
    const totalCount = await countMatches(database, condition);
    const ids = await listNearestIds(
      database,
      condition,
      order.origin,
      Math.min(limit, totalCount),
    );
    return { resources: await listResourcesById(database, ids), totalCount };
  }
  const { totalCount, stageSetIds, stageIds } = await summarizeMatches(database, condition);
  const ids = await listIdsAlongRoute(
    database,
    joinConditions('AND', [matchAny('stage_set_id', stageSetIds), condition]),
    order.stageIds.filter((stageId) => stageIds.includes(stageId)),
    Math.min(limit, totalCount),
  );
  return { resources: await listResourcesById(database, ids), totalCount };
}

/** Returns what the map needs of every resource that matches `filter`. */
export async function listResourcePoints(
  database: SqlExecutor,
  filter: ResourceFilter,
): Promise<ResourcePoint[]> {
  const { sql, params } = await buildCondition(database, filter);
  // One row crosses from SQLite far faster than thousands.
  const points = await selectJsonRow<ResourcePoint[]>(
    database,
    `SELECT json_group_array(json_object(
        'id', id, 'type', type, 'category', category, 'lat', lat, 'lng', lng, 'name', name
      )) AS data FROM resource_index WHERE ${sql}`,
    params,
  );
  return points!;
}

export type CategoryEntry = Pick<Resource, 'type' | 'category'>;

/** Returns the categories that have resources, the most frequent first. */
export function listCategories(database: SqlExecutor): Promise<CategoryEntry[]> {
  return database.execute<CategoryEntry>(
    'SELECT type, category FROM resource_index GROUP BY category ORDER BY count(*) DESC',
  );
}
