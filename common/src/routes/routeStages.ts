import type { Route, Stage } from '../api/types';

export interface RouteWithStages {
  route: Route;
  /** The main line's and every variant's stages, in no particular order. */
  stages: Stage[];
}

/** Returns the whole walk in order: the variant's, or the main line's when `variantId` is null. */
export function listWalkStages(
  { route, stages }: RouteWithStages,
  variantId: string | null | undefined,
): Stage[] {
  const { stageIds } = route.variants.find((variant) => variant.id === variantId) ?? route;
  return stageIds.flatMap((stageId) => stages.find((stage) => stage.id === stageId) ?? []);
}

/** "Santiago de Compostela" is "Santiago" on the signs, and wherever space is short. */
export function shortenTownName(name: string): string {
  return name.replace(' de Compostela', '');
}
