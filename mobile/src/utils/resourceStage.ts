import type { Resource, Route, Stage } from '@vieiro/common/api/types';
import { listWalkStages, type RouteWithStages } from '@vieiro/common/routes/routeStages';
import type { Placement } from '../offline/resources';

/** Offsets within one step count as equal, so that the order of the routes decides. */
const OFFSET_STEP_M = 300;

export interface WalkPlacement {
  routeId: string;
  variantId: string | null;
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

/** Returns every way to reach a placement: main lines first, each in walking order. */
function listCandidates(placements: Placement[], routes: Route[]): WalkPlacement[] {
  const walks = [
    ...routes.map(({ id, stageIds }) => ({ routeId: id, variantId: null, stageIds })),
    ...routes.flatMap((route) =>
      route.variants.map(({ id, stageIds }) => ({ routeId: route.id, variantId: id, stageIds })),
    ),
  ];
  return walks.flatMap(({ stageIds, ...walk }) =>
    stageIds.flatMap((stageId) => {
      const placement = placements.find((candidate) => candidate.stageId === stageId);
      return placement ? [{ ...walk, placement }] : [];
    }),
  );
}

/** Prefers the pilgrim's own walk, then the nearest track, then main lines and earlier stages. */
export function selectPlacement(
  { placements }: Pick<Resource, 'placements'>,
  routes: Route[],
  walkStageIds: string[] | null,
): WalkPlacement | null {
  const ownPlacements = placements.filter(({ stageId }) => walkStageIds?.includes(stageId));
  const candidates = listCandidates(ownPlacements.length > 0 ? ownPlacements : placements, routes);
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
