/** When the pilgrim reaches a resource, and whether it is open then. */
import { getResourceStatus, type ResourceStatus } from '../schedule/status';
import { MINUTE_MS, toMadridTime, type IsoDate } from '../time/madrid';
import { estimateDurationMin } from './effort';
import type { WalkPath } from './path';
import type { PathResource } from './placement';
import { getServiceKind } from './services';

/** Before this minute of the day, a lodging that opens in the afternoon is no bed for tonight. */
const END_OF_NIGHT_MINUTE = 5 * 60;

/** A pilgrim who leaves the path km `km` at `timeMs` and walks without a break. */
export interface Departure {
  path: WalkPath;
  km: number;
  timeMs: number;
  paceKmh: number;
  publicHolidays: IsoDate[];
}

export interface Arrival extends PathResource {
  /** Along the path, plus the detour. */
  distanceKm: number;
  timeMs: number;
  status: ResourceStatus;
}

export function estimateArrivalMs(departure: Departure, toKm: number, detourKm = 0): number {
  const { path, km: fromKm, timeMs, paceKmh } = departure;
  const durationMin = estimateDurationMin(path, { fromKm, toKm, detourKm }, paceKmh);
  return timeMs + Math.round(durationMin) * MINUTE_MS;
}

function measureDistanceKm(fromKm: number, { km, offsetM }: PathResource): number {
  return Math.abs(km - fromKm) + offsetM / 1000;
}

export function estimateArrival(departure: Departure, item: PathResource): Arrival {
  const timeMs = estimateArrivalMs(departure, item.km, item.offsetM / 1000);
  const status = getResourceStatus(item.resource, timeMs, departure.publicHolidays);
  return { ...item, distanceKm: measureDistanceKm(departure.km, item), timeMs, status };
}

/** A lodging that opens later on the day of arrival is worth the wait, so it is not closed. */
export function isKnownClosed({ resource, status, timeMs }: Arrival): boolean {
  if (status.kind === 'open' || status.kind === 'unknown') return false;
  const opensForTonight =
    getServiceKind(resource) === 'bed' &&
    status.kind === 'closed' &&
    status.opensAt?.dayOffset === 0 &&
    toMadridTime(timeMs).minuteOfDay >= END_OF_NIGHT_MINUTE;
  return !opensForTonight;
}

/** Returns up to `maxCount` of `items`, nearest first, without those known to be closed. */
export function listNearestArrivals(
  departure: Departure,
  items: PathResource[],
  maxCount: number,
): Arrival[] {
  const itemsByDistance = items
    .map((item) => ({ item, distanceKm: measureDistanceKm(departure.km, item) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const arrivals: Arrival[] = [];
  for (const { item } of itemsByDistance) {
    if (arrivals.length === maxCount) break;
    const arrival = estimateArrival(departure, item);
    const isListed = arrivals.some(({ resource }) => resource.id === item.resource.id);
    if (!isListed && !isKnownClosed(arrival)) arrivals.push(arrival);
  }
  return arrivals;
}
