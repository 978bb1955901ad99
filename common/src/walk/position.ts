/** Where a position lies on a walk, or on any stage of the guide. */
import type { Stage } from '../api/types';
import { computeDistanceM, toRadians, type Coordinate } from '../geo/coordinates';
import { buildStageTrack } from '../geo/stageTrack';
import { addDays, toMadridTime, type IsoDate } from '../time/madrid';
import type { WalkDay } from './days';
import { buildLegTrack, getLegAtKm, getPathCoordinate, type WalkPath } from './path';
import { buildTrackIndex, buildTrackSegments, projectPositionOntoTrack } from './trackIndex';
import { scanTrackSegments, type TrackIndex, type TrackProjection } from './trackIndex';

/** Farther than this from the line, a position has no km mark. */
export const MAX_OFFSET_M = 2000;
/** An approximate line cuts the path's bends, so a pilgrim on the path can be this far from it. */
const MAX_APPROXIMATE_OFFSET_M = 3000;
/** No point of a stage is this far from all of its villages. */
const MAX_VILLAGE_DISTANCE_M = 15_000;

const MIN_OFF_ROUTE_OFFSET_M = 50;
const OFF_ROUTE_ACCURACY_FACTOR = 2;

/** A day's end town spans this far before and after its km mark. */
const TOWN_BEFORE_KM = 0.3;
export const TOWN_AFTER_KM = 1;
/** In a day's end town, the pilgrim is setting out before this minute and has arrived after it. */
const ARRIVAL_MINUTE_OF_DAY = 11 * 60;

/** From this minute on, a pilgrim who is still in a day's start town sets out the next morning. */
const EVENING_MINUTE_OF_DAY = 18 * 60;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface OffRouteCue {
  distanceM: number;
  /** The direction from the position to the line. */
  direction: CompassPoint;
}

const indexesByPath = new WeakMap<WalkPath, TrackIndex>();

function projectOntoPath(
  path: WalkPath,
  position: Coordinate,
  previousKm?: number,
): TrackProjection {
  let index = indexesByPath.get(path);
  if (!index) {
    index = buildTrackIndex(path.legs.map(buildLegTrack));
    indexesByPath.set(path, index);
  }
  return projectPositionOntoTrack(position, index, previousKm);
}

/** Returns the current km of a point that was stored, with its km then, on an earlier version. */
export function resolveMarkKm(path: WalkPath, mark: Coordinate & { km: number }): number {
  const isUnchanged = computeDistanceM(getPathCoordinate(path, mark.km), mark) < 1;
  return isUnchanged ? mark.km : projectOntoPath(path, mark, mark.km).km;
}

function isNearVillage(villages: Coordinate[], position: Coordinate): boolean {
  return villages.some((village) => computeDistanceM(village, position) < MAX_VILLAGE_DISTANCE_M);
}

function isOnStage(stage: Stage, offsetM: number): boolean {
  return offsetM <= (stage.trackQuality === 'surveyed' ? MAX_OFFSET_M : MAX_APPROXIMATE_OFFSET_M);
}

/** Returns null if `position` is too far from the path to have a km mark. */
export function locateOnPath(
  path: WalkPath,
  position: Coordinate,
  previousKm?: number,
): TrackProjection | null {
  // A pilgrim who is planning at home never needs the index.
  if (!indexesByPath.has(path) && !isNearVillage(path.villages, position)) return null;
  const projection = projectOntoPath(path, position, previousKm);
  return isOnStage(getLegAtKm(path, projection.km).stage, projection.offsetM) ? projection : null;
}

/** Returns the nearest stage in reach of `position`, and one of `preferredStageIds` if any is. */
export function findStageAtPosition(
  stages: Stage[],
  position: Coordinate,
  preferredStageIds: string[] = [],
): Stage | null {
  const matches = stages
    .filter(({ villages }) => isNearVillage(villages, position))
    .map((stage) => ({
      stage,
      ...scanTrackSegments(buildTrackSegments([buildStageTrack(stage)]), position),
    }))
    .filter(({ stage, offsetM }) => isOnStage(stage, offsetM))
    // Routes that share a stretch differ by a few metres; the sort is stable for them.
    .sort((first, second) => Math.round((first.offsetM - second.offsetM) / MIN_OFF_ROUTE_OFFSET_M));
  const match = matches.find(({ stage }) => preferredStageIds.includes(stage.id)) ?? matches[0];
  return match?.stage ?? null;
}

function getCompassPoint(from: Coordinate, to: Coordinate): CompassPoint {
  const east = (to.lng - from.lng) * Math.cos(toRadians(from.lat));
  const turnFraction = Math.atan2(east, to.lat - from.lat) / (2 * Math.PI);
  const pointCount = COMPASS_POINTS.length;
  return COMPASS_POINTS[(Math.round(turnFraction * pointCount) + pointCount) % pointCount]!;
}

/** Returns null on an approximate line, on a boat, and when the fix's error explains the offset. */
export function getOffRouteCue(
  path: WalkPath,
  fix: Coordinate & { accuracyM: number },
  { km, offsetM }: TrackProjection,
): OffRouteCue | null {
  const { stage } = getLegAtKm(path, km);
  if (stage.trackQuality !== 'surveyed' || stage.mode === 'boat') return null;
  if (offsetM <= MIN_OFF_ROUTE_OFFSET_M + OFF_ROUTE_ACCURACY_FACTOR * fix.accuracyM) return null;
  return { distanceM: offsetM, direction: getCompassPoint(fix, getPathCoordinate(path, km)) };
}

export interface CurrentDay {
  dayIndex: number;
  hasArrived: boolean;
}

/** `walkStartKm` is where the pilgrim began: the day that ends there was not walked. */
export function findCurrentDay(
  days: WalkDay[],
  km: number,
  timeMs: number,
  walkStartKm = 0,
): CurrentDay {
  const dayIndex = days.findIndex((day) => km < day.endKm - TOWN_BEFORE_KM);
  if (dayIndex === -1) return { dayIndex: days.length - 1, hasArrived: true };
  const previousDay = days[dayIndex - 1];
  const hasArrived =
    previousDay !== undefined &&
    km < days[dayIndex]!.startKm + TOWN_AFTER_KM &&
    walkStartKm < previousDay.endKm - TOWN_BEFORE_KM &&
    toMadridTime(timeMs).minuteOfDay >= ARRIVAL_MINUTE_OF_DAY;
  return { dayIndex: hasArrived ? dayIndex - 1 : dayIndex, hasArrived };
}

/** Returns the later date on which a pilgrim at `km` sets out on `day`, or null for today. */
export function getUpcomingStartDate(day: WalkDay, km: number, timeMs: number): IsoDate | null {
  if (km >= Math.min(day.startKm + TOWN_AFTER_KM, day.endKm - TOWN_BEFORE_KM)) return null;
  const { date: today, minuteOfDay } = toMadridTime(timeMs);
  if (day.date !== null && day.date > today) return day.date;
  return minuteOfDay >= EVENING_MINUTE_OF_DAY ? addDays(today, 1) : null;
}
