import type { Resource, Route, Stage } from '@vieiro/common/api/types';
import { listWalkStages, type RouteWithStages } from '@vieiro/common/routes/routeStages';
import type { Placement } from '../offline/resources';

/** Offsets within one step count as equal, so that the order of the routes decides. */
const OFFSET_STEP_M = 300;

export interface Walk {
  routeId: string;
  variantId: string | null;
}

export interface WalkPlacement extends Walk {
  placement: Placement;
}

export interface ResourceStage extends WalkPlacement {
  routeWithStages: RouteWithStages;
  stage: Stage;
  stageNumber: number;
  /** From the start of the stage. */
  kmMark: number;
  remainingKm: number;
  destinationName: string;
}

export function listWalkStageIds(route: Route, variantId: string | null): string[] {
  return (route.variants.find((variant) => variant.id === variantId) ?? route).stageIds;
}

/** Prefers the pilgrim's own walk, then the nearest track, then main lines and earlier stages. */
export function selectPlacement(
  { placements }: Pick<Resource, 'placements'>,
  routes: Route[],
  activeWalk: Walk | null,
): WalkPlacement | null {
  const listCandidates = (route: Route, variantId: string | null): WalkPlacement[] =>
    listWalkStageIds(route, variantId).flatMap((stageId) => {
      const placement = placements.find((candidate) => candidate.stageId === stageId);
      return placement ? [{ routeId: route.id, variantId, placement }] : [];
    });
  const activeRoute = routes.find((route) => route.id === activeWalk?.routeId);
  const activeCandidates = activeRoute
    ? listCandidates(activeRoute, activeWalk?.variantId ?? null)
    : [];
  const candidates =
    activeCandidates.length > 0
      ? activeCandidates
      : [
          ...routes.flatMap((route) => listCandidates(route, null)),
          ...routes.flatMap((route) =>
            route.variants.flatMap(({ id }) => listCandidates(route, id)),
          ),
        ];
  const offsetSteps = candidates.map(({ placement }) =>
    Math.floor(placement.distanceFromTrackM / OFFSET_STEP_M),
  );
  return candidates[offsetSteps.indexOf(Math.min(...offsetSteps))] ?? null;
}

export function locateResourceStage(
  walkPlacement: WalkPlacement,
  routeWithStages: RouteWithStages,
): ResourceStage | null {
  const { placement, variantId } = walkPlacement;
  const stages = listWalkStages(routeWithStages, variantId);
  const stageIndex = stages.findIndex(({ id }) => id === placement.stageId);
  const stage = stages[stageIndex];
  if (!stage) return null;
  const kmMark = Math.max(0, placement.distanceAlongRouteKm - stage.startKm);
  const remainingStages = stages.slice(stageIndex);
  return {
    ...walkPlacement,
    routeWithStages,
    stage,
    stageNumber: stageIndex + 1,
    kmMark,
    remainingKm: remainingStages.reduce((totalKm, { trackKm }) => totalKm + trackKm, -kmMark),
    destinationName: stages[stages.length - 1]!.toName,
  };
}
