import type { UseQueryResult } from '@tanstack/react-query';
import type { Resource, ResourceType } from '@vieiro/common/api/types';
import type { Leg } from '@vieiro/common/walk/path';
import { LODGING_TYPES } from '@vieiro/common/walk/services';
import { loadWalk, type LoadedWalk } from '../../lib/walk/loadWalk';
import { listResourcesNearStages } from '../../offline/walkResources';
import { getSourceKey, type WalkSource } from '../../store/walkSlice';
import { useAccountId } from '../account/useAccountId';
import { useContentQuery } from '../content/useContentQuery';
import { useRuntime } from '../useRuntime';

export const WALK_QUERY_KEY = 'walk';

/** The data is null if the walk no longer exists. A null `source` loads nothing. */
export function useWalk(
  source: WalkSource | null,
  { keepsPreviousData = false } = {},
): UseQueryResult<LoadedWalk | null> {
  const { sectionLoader } = useRuntime();
  const userId = useAccountId();
  return useContentQuery({
    key: [WALK_QUERY_KEY, source && getSourceKey(source), userId],
    sections: [],
    read: async (database) => source && loadWalk(database, sectionLoader, source, userId),
    isEnabled: source !== null,
    keepsPreviousData,
  });
}

/** Reads the resources near the stages of `legs`. Null `types` selects every type. */
export function useLegResources(
  legs: Leg[],
  types: ResourceType[] | null = null,
): UseQueryResult<Resource[]> {
  const stageIds = [...new Set(legs.map((leg) => leg.stage.id))].sort();
  return useContentQuery({
    key: ['legResources', stageIds, types],
    sections: stageIds.map((stageId) => `stages/${stageId}/resources` as const),
    read: (database) => listResourcesNearStages(database, stageIds, types),
  });
}

export function useLegBeds(legs: Leg[]): UseQueryResult<Resource[]> {
  return useLegResources(legs, LODGING_TYPES);
}
