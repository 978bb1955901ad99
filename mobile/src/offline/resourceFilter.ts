import type { ResourceCategory, ResourceType } from '@vieiro/common/api/types';
import type { Availability } from '@vieiro/common/schedule/openingHours';
import { createOpenPredicate } from '@vieiro/common/schedule/status';
import type { SqlExecutor, SqlValue } from '../native/services';
import { getContentList } from './contentLists';
import { selectJsonRow } from './jsonRows';

/** One word of a search: it matches by the search text, or by naming the resource's category. */
export interface SearchTerm {
  prefix: string;
  categories: ResourceCategory[];
}

/** A resource must meet every field that is present. */
export interface ResourceFilter {
  /** Whole types, and single categories of other types. */
  kinds?: { types: ResourceType[]; categories: ResourceCategory[] };
  searchTerms?: SearchTerm[];
  openAtMs?: number;
  isOfficialHostel?: boolean;
  resourceIds?: string[];
  stageIds?: string[];
}

/** An SQL expression over the columns of resource_index. */
export interface SqlCondition {
  sql: string;
  params: SqlValue[];
}

const NO_MATCH: SqlCondition = { sql: 'FALSE', params: [] };

export function matchAny(column: string, values: SqlValue[]): SqlCondition {
  if (values.length === 0) return NO_MATCH;
  return { sql: `${column} IN (SELECT value FROM json_each(?))`, params: [JSON.stringify(values)] };
}

export function joinConditions(operator: 'AND' | 'OR', conditions: SqlCondition[]): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

/** SQLite uses no index for `x OR FALSE`, so empty alternatives are left out. */
function joinAlternatives(alternatives: SqlCondition[]): SqlCondition {
  const conditions = alternatives.filter((condition) => condition !== NO_MATCH);
  return conditions.length > 0 ? joinConditions('OR', conditions) : NO_MATCH;
}

/** instr has no wildcards, so every character of the prefix is a literal. */
function matchSearchTerm({ prefix, categories }: SearchTerm): SqlCondition {
  return joinAlternatives([
    { sql: 'instr(search_text, ?)', params: [prefix] },
    matchAny('category', categories),
  ]);
}

function matchStages(stageIds: string[]): SqlCondition {
  const { sql, params } = matchAny('stage.value', stageIds);
  return {
    sql: `stage_set_id IN (SELECT stage_sets.id FROM stage_sets, json_each(data) AS stage WHERE ${sql})`,
    params,
  };
}

async function matchOpen(database: SqlExecutor, timeMs: number): Promise<SqlCondition> {
  const isOpen = createOpenPredicate(timeMs, await getContentList(database, 'publicHolidays'));
  // One row crosses from SQLite far faster than hundreds.
  const rows = await selectJsonRow<{ id: number; data: Availability }[]>(
    database,
    `SELECT concat('[', group_concat(concat('{"id":', id, ',"data":', data, '}')), ']') AS data
      FROM availabilities`,
  );
  const openIds = rows!.filter(({ data }) => isOpen(data)).map(({ id }) => id);
  return matchAny('availability_id', openIds);
}

export async function buildCondition(
  database: SqlExecutor,
  { kinds, searchTerms = [], openAtMs, isOfficialHostel, resourceIds, stageIds }: ResourceFilter,
): Promise<SqlCondition> {
  const conditions: SqlCondition[] = [{ sql: 'TRUE', params: [] }];
  if (kinds) {
    conditions.push(
      joinAlternatives([matchAny('type', kinds.types), matchAny('category', kinds.categories)]),
    );
  }
  if (isOfficialHostel) {
    conditions.push({ sql: "is_official AND category = 'public_hostel'", params: [] });
  }
  if (openAtMs !== undefined) conditions.push(await matchOpen(database, openAtMs));
  conditions.push(...searchTerms.map(matchSearchTerm));
  if (resourceIds) conditions.push(matchAny('id', resourceIds));
  if (stageIds) conditions.push(matchStages(stageIds));
  return joinConditions('AND', conditions);
}
