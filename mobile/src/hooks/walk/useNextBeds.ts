import type { UseQueryResult } from '@tanstack/react-query';
import type { Resource, Route } from '@vieiro/common/api/types';
import { findNextBeds, type NextBeds } from '@vieiro/common/walk/beds';
import { useMemo } from 'react';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { selectPaceKmh, type WalkSource } from '../../store/walkSlice';
import { selectPlacement } from '../../utils/resourceStage';
import { useRoutes } from '../content/useRoutes';
import { useCurrentTime } from '../device/useCurrentTime';
import { usePublicHolidays } from '../explore/useResources';
import { useAppSelector } from '../useAppStore';
import { useActiveWalk } from './useActiveWalk';
import { useLegBeds, useWalk } from './useWalk';

function useLodgingSource(lodging: Resource, routes: Route[] | undefined): WalkSource | null {
  const activeWalk = useActiveWalk()?.walk;
  const isOnActiveWalk = activeWalk?.path.legs.some(({ stage }) =>
    lodging.placements.some(({ stageId }) => stageId === stage.id),
  );
  if (activeWalk && isOnActiveWalk) return activeWalk.source;
  const placement = routes && selectPlacement(lodging, routes, null);
  if (!placement) return null;
  return { routeId: placement.routeId, variantId: placement.variantId, isReversed: false };
}

interface NextBedsState {
  /** Null while `query` has no data, or if no route passes the lodging. */
  result: (NextBeds & { walk: LoadedWalk }) | null;
  query: UseQueryResult<unknown>;
}

/** Searches along the active walk if it passes `lodging`, and otherwise along its route. */
export function useNextBeds(lodging: Resource): NextBedsState {
  const routesQuery = useRoutes();
  const source = useLodgingSource(lodging, routesQuery.data);
  const walkQuery = useWalk(source);
  const walk = walkQuery.data;
  const bedsQuery = useLegBeds(walk?.path.legs ?? []);
  const beds = bedsQuery.data;
  const timeMs = useCurrentTime();
  const paceKmh = useAppSelector(selectPaceKmh);
  const publicHolidays = usePublicHolidays();
  const result = useMemo(() => {
    if (!walk || !beds) return null;
    const nextBeds = findNextBeds(
      { path: walk.path, timeMs, paceKmh, publicHolidays },
      lodging,
      beds,
    );
    return nextBeds && { ...nextBeds, walk };
  }, [beds, lodging, paceKmh, publicHolidays, timeMs, walk]);
  if (!source) return { result, query: routesQuery };
  return { result, query: walk ? bedsQuery : walkQuery };
}
