/** What "My routes" holds, and how each kind becomes a walk on the current content. */
import type { Route, Schemas, Stage } from '../api/types';
import { computeDistanceM, decodeGeometry } from '../geo/coordinates';
import { listWalkStages } from '../routes/routeStages';
import { buildStageWalk, type Walk } from '../walk/days';
import { buildWalkPath } from '../walk/path';
import { buildPlanDays, resolveStops, type DayPlan, type PathStop } from './dayPlan';

export const MAX_ROUTE_NAME_LENGTH = 80;

export type LineProfile = Schemas['LineProfile'];

export interface PersonalRoute {
  id: string;
  name: string;
  /** The official stages in walking order. For a plan, those that it crossed when it was saved. */
  stageIds: string[];
  /** Encoded polyline, precision 5. */
  customGeometry?: string | null;
  /** The elevations of `customGeometry`, if its GPX file had any. */
  customProfile?: LineProfile | null;
  plan?: DayPlan | null;
  updatedAt: string;
}

export type PersonalRouteKind = 'plan' | 'line' | 'stages';

export interface PersonalWalk extends Walk {
  /** Empty unless the route is a plan. */
  stops: PathStop[];
  /** Names of the plan's stops that are no longer on the route. */
  lostStopNames: string[];
  /** The number of listed stages that have left the guide. */
  lostStageCount: number;
}

export function getPersonalRouteKind({ plan, customGeometry }: PersonalRoute): PersonalRouteKind {
  if (plan) return 'plan';
  return customGeometry ? 'line' : 'stages';
}

export function hasGuideChanged({ lostStopNames, lostStageCount }: PersonalWalk): boolean {
  return lostStopNames.length > 0 || lostStageCount > 0;
}

/** Returns those of `routes` whose stages `buildPersonalWalk` needs. */
export function listSourceRoutes({ plan, stageIds }: PersonalRoute, routes: Route[]): Route[] {
  if (plan) return routes.filter((route) => route.id === plan.routeId);
  return routes.filter((route) =>
    [route, ...route.variants].some((line) => line.stageIds.some((id) => stageIds.includes(id))),
  );
}

/** A custom line is one stage without villages or resources. */
function buildLineStages({ id, name, customGeometry, customProfile }: PersonalRoute): Stage[] {
  const points = decodeGeometry(customGeometry ?? '');
  const km = points.reduce(
    (totalKm, point, index) => totalKm + computeDistanceM(points[index - 1] ?? point, point) / 1000,
    0,
  );
  if (!customGeometry || !(km > 0)) return [];
  const ends = { id, routeId: id, order: 1, fromName: name, toName: name, startKm: 0 };
  const figures = { km, trackKm: km, kmSource: 'measured', mode: 'foot' } as const;
  const line = { geometry: customGeometry, trackQuality: 'surveyed' } as const;
  return [
    {
      ...ends,
      ...figures,
      ...line,
      description: {},
      elevationsM: [],
      villages: [],
      ...customProfile,
    },
  ];
}

function buildPlanWalk(plan: DayPlan, routes: Route[], stages: Stage[]): PersonalWalk {
  const route = routes.find(({ id }) => id === plan.routeId);
  const walkStages = route ? listWalkStages({ route, stages }, plan.variantId) : [];
  const path = buildWalkPath(walkStages, plan.isReversed);
  const { stops, lostStops } = resolveStops(path, plan.stops);
  const days = buildPlanDays(path, stops, plan.startDate);
  return { path, days, stops, lostStopNames: lostStops.map(({ name }) => name), lostStageCount: 0 };
}

/** `days` is empty if nothing of the route is left in the guide. */
export function buildPersonalWalk(
  personalRoute: PersonalRoute,
  routes: Route[],
  stages: Stage[],
): PersonalWalk {
  const { plan, stageIds } = personalRoute;
  if (plan) return buildPlanWalk(plan, routes, stages);
  const isLine = getPersonalRouteKind(personalRoute) === 'line';
  const walkStages = isLine
    ? buildLineStages(personalRoute)
    : stageIds.flatMap((stageId) => stages.find(({ id }) => id === stageId) ?? []);
  const lostStageCount = isLine ? 0 : stageIds.length - walkStages.length;
  return { ...buildStageWalk(walkStages), stops: [], lostStopNames: [], lostStageCount };
}
