import type { Resource } from '@vieiro/common/api/types';
import { computeDistanceM, type Coordinate } from '@vieiro/common/geo/coordinates';
import { localizeText } from '@vieiro/common/languages';
import { foldText } from '@vieiro/common/text/foldText';
import { getWeekdayIndex, toMadridTime, type IsoDate } from '@vieiro/common/time/madrid';
import { buildResourceSearchText, listSearchPrefixes } from '../searchText';

/** On working days, Galicia's out-of-hours points take over from 15:00 to 08:00. */
const SURGERY_START_MINUTE = 8 * 60;
const SURGERY_END_MINUTE = 15 * 60;
const SATURDAY_INDEX = 5;

export interface CareCentre {
  resource: Resource;
  /** Null without a position. */
  distanceM: number | null;
}

export function hasOutOfHoursCare({ category }: Resource): boolean {
  return category === 'out_of_hours' || category === 'emergency_department';
}

/** Sorts by distance from `origin`, or without one by name, ignoring case and accents. */
export function sortCareCentres(resources: Resource[], origin: Coordinate | null): CareCentre[] {
  if (origin) {
    return resources
      .map((resource) => ({ resource, distanceM: computeDistanceM(origin, resource) }))
      .sort((first, second) => first.distanceM - second.distanceM);
  }
  return resources
    .map((resource) => ({ resource, sortKey: foldText(localizeText(resource.name, 'gl')) }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ resource }) => ({ resource, distanceM: null }));
}

/** Returns the centre nearest to `origin` and, if that is daytime only, the nearest that is not. */
export function selectNearestCentres(resources: Resource[], origin: Coordinate): CareCentre[] {
  const centres = sortCareCentres(resources, origin);
  const outOfHoursCentre = centres.find(({ resource }) => hasOutOfHoursCare(resource));
  return centres.filter((centre, index) => index === 0 || centre === outOfHoursCentre);
}

/** Returns the nearest centre, or outside surgery hours the nearest with out-of-hours care. */
export function findNearestAttendingCentre(
  resources: Resource[],
  origin: Coordinate,
  timeMs: number,
  publicHolidays: IsoDate[],
): CareCentre | null {
  const { date, minuteOfDay } = toMadridTime(timeMs);
  const isSurgeryTime =
    getWeekdayIndex(date) < SATURDAY_INDEX &&
    !publicHolidays.includes(date) &&
    minuteOfDay >= SURGERY_START_MINUTE &&
    minuteOfDay < SURGERY_END_MINUTE;
  const candidates = isSurgeryTime ? resources : resources.filter(hasOutOfHoursCare);
  return sortCareCentres(candidates, origin)[0] ?? null;
}

export function searchCareCentres(centres: CareCentre[], query: string): CareCentre[] {
  const prefixes = listSearchPrefixes(query);
  if (prefixes.length === 0) return centres;
  return centres.filter(({ resource }) => {
    const searchText = buildResourceSearchText(resource);
    return prefixes.every((prefix) => searchText.includes(prefix));
  });
}
