import type { Stage } from '@vieiro/common/api/types';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { getDestination, listDayStageIds } from '@vieiro/common/walk/days';
import { findNearestVillage, getLegAtKm, type PathVillage } from '@vieiro/common/walk/path';
import { findStageAtPosition, resolveMarkKm, TOWN_AFTER_KM } from '@vieiro/common/walk/position';
import { useCallback, useMemo } from 'react';
import type { LoadedWalk } from '../../lib/walk/loadWalk';
import { listStages } from '../../offline/stages';
import { selectActiveWalk } from '../../store/walkSlice';
import { useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { useWalk } from './useWalk';

export interface ActiveWalkSummary {
  /** The route and variant of the first stage, when the walk uses several. */
  routeId: string;
  variantId: string | null;
  /** In walking order. */
  stageIds: string[];
  walk: LoadedWalk;
}

/** Returns null while it loads, without an active walk, and for one without official stages. */
export function useActiveWalk(): ActiveWalkSummary | null {
  const source = useAppSelector((state) => selectActiveWalk(state)?.source ?? null);
  const walk = useWalk(source).data;
  return useMemo(() => {
    const firstStage = walk?.days[0]?.legs[0]?.stage;
    if (!walk || !firstStage || walk.routes.length === 0) return null;
    const choice = 'routeId' in walk.source ? walk.source : walk.personalRoute?.plan;
    return {
      routeId: firstStage.routeId,
      variantId: (choice ?? firstStage).variantId ?? null,
      stageIds: listDayStageIds(walk.days),
      walk,
    };
  }, [walk]);
}

/** Returns the path km of the last fix on the active walk, or of the village chosen instead. */
function useLastKm(walk: LoadedWalk | undefined): number {
  const lastMark = useAppSelector((state) => selectActiveWalk(state)?.lastMark);
  return walk && lastMark ? resolveMarkKm(walk.path, lastMark) : 0;
}

/** Returns the village nearest to the last known position on the active walk. */
export function useLastVillage(): PathVillage | null {
  const walk = useActiveWalk()?.walk;
  const km = useLastKm(walk);
  return (walk && findNearestVillage(walk.path.villages, km)) ?? null;
}

/** Returns the active walk's stage ids from the current stage on, followed by the walked ones. */
export function useStageIdsAheadFirst(): string[] | null {
  const activeWalk = useActiveWalk();
  const km = useLastKm(activeWalk?.walk);
  // In a stage's end town, the next stage is the one that lists that town first.
  const currentStageId =
    activeWalk && getLegAtKm(activeWalk.walk.path, km + TOWN_AFTER_KM).stage.id;
  return useMemo(() => {
    if (!activeWalk || !currentStageId) return null;
    const { stageIds } = activeWalk;
    const index = Math.max(0, stageIds.indexOf(currentStageId));
    return [...stageIds.slice(index), ...stageIds.slice(0, index)];
  }, [activeWalk, currentStageId]);
}

/** Returns the end towns of the active walk's days, from the last known position on. */
export function useUpcomingStageTowns(): PathVillage[] {
  const walk = useActiveWalk()?.walk;
  const km = useLastKm(walk);
  const passedDayCount = walk?.days.filter((day) => day.endKm + TOWN_AFTER_KM < km).length;
  return useMemo(
    () => walk?.days.slice(passedDayCount).flatMap((day) => getDestination(day) ?? []) ?? [],
    [passedDayCount, walk],
  );
}

/** Returns a function that finds the stored stage at a position, preferring the active walk's. */
export function useFindStageAtPosition(): (position: Coordinate) => Promise<Stage | null> {
  const { database } = useServices();
  const stageIds = useActiveWalk()?.stageIds;
  return useCallback(
    async (position) => findStageAtPosition(await listStages(database), position, stageIds),
    [database, stageIds],
  );
}
