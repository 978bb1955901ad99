import type { Route, Stage } from '@vieiro/common/api/types';
import type { RouteChoice } from '@vieiro/common/plan/dayPlan';
import { buildPersonalWalk, listSourceRoutes } from '@vieiro/common/plan/personalRoute';
import type { PersonalRoute, PersonalWalk } from '@vieiro/common/plan/personalRoute';
import { listWalkStages, type RouteWithStages } from '@vieiro/common/routes/routeStages';
import { buildStageWalk } from '@vieiro/common/walk/days';
import type { Database } from '../../native/services';
import { getPersonalRoute } from '../../offline/personalRoutes';
import { getRoute, listRoutes } from '../../offline/routes';
import { listRouteStages } from '../../offline/stages';
import type { WalkSource } from '../../store/walkSlice';
import type { SectionLoader } from '../content/sectionLoader';

export interface LoadedWalk extends PersonalWalk {
  source: WalkSource;
  /** The official routes that the walk uses; none for a custom line. */
  routes: Route[];
  /** Every stage of `routes`, variants included. */
  routeStages: Stage[];
  /** Null for an official route. */
  personalRoute: PersonalRoute | null;
}

/** Returns null if the route has no stages. */
export function buildOfficialWalk(
  routeWithStages: RouteWithStages,
  choice: RouteChoice,
): LoadedWalk | null {
  const walkStages = listWalkStages(routeWithStages, choice.variantId);
  if (walkStages.length === 0) return null;
  return {
    ...buildStageWalk(walkStages, choice.isReversed),
    source: choice,
    routes: [routeWithStages.route],
    routeStages: routeWithStages.stages,
    personalRoute: null,
    stops: [],
    lostStopNames: [],
    lostStageCount: 0,
  };
}

async function loadStages(
  database: Database,
  sectionLoader: SectionLoader,
  routes: Route[],
): Promise<Stage[]> {
  await Promise.all(routes.map(({ id }) => sectionLoader.ensureSection(`routes/${id}`)));
  return (await Promise.all(routes.map(({ id }) => listRouteStages(database, id)))).flat();
}

/** Resolves to null if the route has left the guide or the personal route was deleted. */
export async function loadWalk(
  database: Database,
  sectionLoader: SectionLoader,
  source: WalkSource,
  userId: string | null,
): Promise<LoadedWalk | null> {
  if ('personalRouteId' in source) {
    const personalRoute = await getPersonalRoute(database, userId, source.personalRouteId);
    if (!personalRoute) return null;
    if (personalRoute.stageIds.length > 0) await sectionLoader.ensureSection('routes');
    const routes = listSourceRoutes(personalRoute, await listRoutes(database));
    const routeStages = await loadStages(database, sectionLoader, routes);
    const walk = buildPersonalWalk(personalRoute, routes, routeStages);
    return { ...walk, source, routes, routeStages, personalRoute };
  }
  await sectionLoader.ensureSection('routes');
  const route = await getRoute(database, source.routeId);
  if (!route) return null;
  const stages = await loadStages(database, sectionLoader, [route]);
  return buildOfficialWalk({ route, stages }, source);
}
