/** A pilgrim's own days over an official route. */
import type { Coordinate } from '../geo/coordinates';
import { addDays, type IsoDate } from '../time/madrid';
import { buildDay, type WalkDay } from '../walk/days';
import { isSameVillage, KM_TOLERANCE, type PathVillage, type WalkPath } from '../walk/path';
import { locateOnPath } from '../walk/position';

export const MAX_REST_DAY_COUNT = 7;

/** One way to walk an official route. */
export interface RouteChoice {
  routeId: string;
  /** Null is the main line. */
  variantId: string | null;
  isReversed: boolean;
}

/** A stored stop has no km mark, because a content update can change those. */
export interface PlanStop extends Coordinate {
  name: string;
  /** Tells apart two passes through one village. */
  stageId: string;
  /** Days without walking that are spent here. */
  restDayCount: number;
}

export interface DayPlan extends RouteChoice {
  startDate: IsoDate;
  /** The start, then the end of each day. */
  stops: PlanStop[];
}

/** A stop on the current content; `km` is a path km. */
export interface PathStop extends PlanStop {
  km: number;
}

export function createStop({ name, lat, lng, stageId, km }: PathVillage): PathStop {
  return { name, lat, lng, stageId, km, restDayCount: 0 };
}

export function createDayPlan(choice: RouteChoice, startDate: IsoDate, stops: PathStop[]): DayPlan {
  const { routeId, variantId, isReversed } = choice;
  return { routeId, variantId, isReversed, startDate, stops: stops.map(({ km, ...stop }) => stop) };
}

function findStopKm(path: WalkPath, stop: PlanStop, previousKm: number): number | undefined {
  const villages = path.villages.filter((village) => isSameVillage(village, stop));
  const village = villages.find(({ stageId }) => stageId === stop.stageId) ?? villages[0];
  return village?.km ?? locateOnPath(path, stop, Math.max(0, previousKm))?.km;
}

/** Finds each stop by its village, or else by its position. `lostStops` are off today's path. */
export function resolveStops(
  path: WalkPath,
  planStops: PlanStop[],
): { stops: PathStop[]; lostStops: PlanStop[] } {
  const stops: PathStop[] = [];
  const lostStops: PlanStop[] = [];
  for (const stop of planStops) {
    const previousKm = stops.at(-1)?.km ?? -Infinity;
    const km = path.legs.length > 0 ? findStopKm(path, stop, previousKm) : undefined;
    if (km !== undefined && km > previousKm + KM_TOLERANCE) stops.push({ ...stop, km });
    else lostStops.push(stop);
  }
  return { stops, lostStops };
}

export function buildPlanDays(path: WalkPath, stops: PathStop[], startDate: IsoDate): WalkDay[] {
  let restDayCount = 0;
  return stops.slice(1).map((end, index) => {
    const start = stops[index]!;
    if (index > 0) restDayCount += start.restDayCount;
    return {
      ...buildDay(path, { startKm: start.km, endKm: end.km }),
      fromName: start.name,
      toName: end.name,
      date: addDays(startDate, index + restDayCount),
    };
  });
}

/** Nobody can stop in a village that the boat passes. */
export function listStopVillages(path: WalkPath): PathVillage[] {
  const boatLegs = path.legs.filter(({ stage }) => stage.mode === 'boat');
  return path.villages.filter(
    ({ km }) =>
      !boatLegs.some((leg) => km > leg.startKm + KM_TOLERANCE && km < leg.endKm - KM_TOLERANCE),
  );
}

/** Returns the villages strictly between two stops; a missing stop is the path's end. */
export function listVillagesBetween(
  path: WalkPath,
  before: PathStop | undefined,
  after: PathStop | undefined,
): PathVillage[] {
  const minKm = (before?.km ?? -Infinity) + KM_TOLERANCE;
  const maxKm = (after?.km ?? Infinity) - KM_TOLERANCE;
  return listStopVillages(path).filter(({ km }) => km > minKm && km < maxKm);
}

/** Splits the day that passes `village`. Adding an existing stop changes nothing. */
export function addStop(stops: PathStop[], village: PathVillage): PathStop[] {
  if (stops.some(({ km }) => Math.abs(km - village.km) < KM_TOLERANCE)) return stops;
  return [...stops, createStop(village)].sort((first, second) => first.km - second.km);
}

/** Joins the two days that meet at `stopIndex`. A plan keeps at least one day. */
export function removeStop(stops: PathStop[], stopIndex: number): PathStop[] {
  return stops.length > 2 ? stops.filter((_, index) => index !== stopIndex) : stops;
}

/** `village` is one of `listVillagesBetween` the stop's neighbours. The rest days move too. */
export function moveStop(stops: PathStop[], stopIndex: number, village: PathVillage): PathStop[] {
  return stops.map((stop, index) =>
    index === stopIndex ? { ...createStop(village), restDayCount: stop.restDayCount } : stop,
  );
}

export function setRestDays(stops: PathStop[], stopIndex: number, count: number): PathStop[] {
  return stops.map((stop, index) =>
    index === stopIndex ? { ...stop, restDayCount: count } : stop,
  );
}
