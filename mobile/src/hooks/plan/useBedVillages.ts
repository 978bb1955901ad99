import type { UseQueryResult } from '@tanstack/react-query';
import { listBedVillages, type BedVillage } from '@vieiro/common/plan/bedVillages';
import type { WalkPath } from '@vieiro/common/walk/path';
import { useMemo } from 'react';
import { useLegBeds } from '../walk/useWalk';

interface BedVillagesState {
  /** Undefined until `query` has data. */
  bedVillages: BedVillage[] | undefined;
  query: UseQueryResult<unknown>;
}

export function useBedVillages(path: WalkPath): BedVillagesState {
  const query = useLegBeds(path.legs);
  const beds = query.data;
  return { bedVillages: useMemo(() => beds && listBedVillages(path, beds), [beds, path]), query };
}
