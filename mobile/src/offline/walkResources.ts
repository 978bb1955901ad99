import type { Resource, ResourceType } from '@vieiro/common/api/types';
import type { SqlExecutor } from '../native/services';
import { selectJsonRow } from './jsonRows';

/** Returns each resource near any of the stages once. Null `types` selects every type. */
export async function listResourcesNearStages(
  database: SqlExecutor,
  stageIds: string[],
  types: ResourceType[] | null,
): Promise<Resource[]> {
  const typesJson = types && JSON.stringify(types);
  // One row crosses from SQLite far faster than hundreds.
  const resources = await selectJsonRow<Resource[]>(
    database,
    `SELECT concat('[', group_concat(data), ']') AS data
      FROM resource_index JOIN resources USING (id)
      WHERE key IN (
        SELECT resource_key FROM placements WHERE stage_id IN (SELECT value FROM json_each(?))
      ) AND (? IS NULL OR type IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(stageIds), typesJson, typesJson],
  );
  return resources!;
}
