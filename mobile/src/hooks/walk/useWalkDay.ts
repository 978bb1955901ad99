import type { UseQueryResult } from '@tanstack/react-query';
import type { Resource } from '@vieiro/common/api/types';
import type { Departure } from '@vieiro/common/walk/arrival';
import type { WalkDay } from '@vieiro/common/walk/days';
import type { WalkPath } from '@vieiro/common/walk/path';
import { placeResources, type PathResource } from '@vieiro/common/walk/placement';
import { useMemo } from 'react';
import { selectPaceKmh } from '../../store/walkSlice';
import { usePublicHolidays } from '../explore/useResources';
import { useAppSelector } from '../useAppStore';
import { useLegResources } from './useWalk';

export interface DayResources {
  /** In walking order; undefined until `query` has data. */
  items: PathResource[] | undefined;
  query: UseQueryResult<Resource[]>;
}

export function useDayResources(path: WalkPath, day: WalkDay): DayResources {
  const query = useLegResources(day.legs);
  const resources = query.data;
  const items = useMemo(
    () => resources && placeResources(path, resources, day),
    [day, path, resources],
  );
  return { items, query };
}

/** Returns a referentially stable departure at the pilgrim's own pace. */
export function useDeparture(path: WalkPath, km: number, timeMs: number): Departure {
  const paceKmh = useAppSelector(selectPaceKmh);
  const publicHolidays = usePublicHolidays();
  return useMemo(
    () => ({ path, km, timeMs, paceKmh, publicHolidays }),
    [km, paceKmh, path, publicHolidays, timeMs],
  );
}
