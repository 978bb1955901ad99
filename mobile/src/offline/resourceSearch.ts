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

/** The matches among the resources that exactly these stages pass. */
interface MatchGroup {
  stageSetId: number;
  stageIds: string[];
  matchCount: number;
}

async function listMatchGroups(
  database: SqlExecutor,
  { sql, params }: SqlCondition,
): Promise<MatchGroup[]> {
  const groups = await selectJsonRow<MatchGroup[]>(
    database,
    `SELECT json_group_array(
        json_object('stageSetId', id, 'stageIds', json(data), 'matchCount', match_count)
      ) AS data FROM (
        SELECT stage_set_id AS id, count(*) AS match_count
          FROM resource_index WHERE ${sql} GROUP BY stage_set_id
      ) JOIN stage_sets USING (id)`,
    params,
  );
  return groups!;
}

function sumMatchCounts(groups: MatchGroup[]): number {
  return groups.reduce((sum, { matchCount }) => sum + matchCount, 0);
}

/** At one km mark, hostels and named places lead. */
function listIdsOnStage(
  database: SqlExecutor,
  { sql, params }: SqlCondition,
  stageId: string,
  limit: number,
): Promise<string[]> {
  return selectIds(
    database,
    `SELECT id FROM placements CROSS JOIN resource_index ON key = resource_key
      WHERE stage_id = ? AND ${sql} ORDER BY km, type <> 'hostel', name = '' LIMIT ?`,
    [stageId, ...params, limit],
  );
}

/** Reads stage by stage until the page is full, and skips the stages that add no match. */
async function listIdsAlongRoute(
  database: SqlExecutor,
  condition: SqlCondition,
  groups: MatchGroup[],
  stageIds: string[],
  limit: number,
): Promise<string[]> {
  const ids: string[] = [];
  let unreadGroups = groups;
  const matchGroups = (selectedGroups: MatchGroup[]) => {
    const stageSetIds = selectedGroups.map(({ stageSetId }) => stageSetId);
    return joinConditions('AND', [matchAny('stage_set_id', stageSetIds), condition]);
  };
  for (const stageId of stageIds) {
    const stageGroups = unreadGroups.filter((group) => group.stageIds.includes(stageId));
    if (stageGroups.length === 0) continue;
    const stageLimit = Math.min(limit - ids.length, sumMatchCounts(stageGroups));
    ids.push(...(await listIdsOnStage(database, matchGroups(stageGroups), stageId, stageLimit)));
    if (ids.length === limit) return ids;
    unreadGroups = unreadGroups.filter((group) => !stageGroups.includes(group));
  }
  const { sql, params } = matchGroups(unreadGroups);
  const otherIds = await selectIds(
    database,
    `SELECT id FROM resource_index WHERE ${sql} ORDER BY route_order LIMIT ?`,
    [...params, limit - ids.length],
  );
  return [...ids, ...otherIds];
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
  const groups = await listMatchGroups(database, condition);
  const ids = await listIdsAlongRoute(database, condition, groups, order.stageIds, limit);
  return { resources: await listResourcesById(database, ids), totalCount: sumMatchCounts(groups) };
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
    'SELECT type, category FROM resource_index GROUP BY type, category ORDER BY count(*) DESC',
  );
}
