/** What a pilgrim should know before walking the rest of a day. */
import { getResourceStatus } from '../schedule/status';
import { fromMadridTime, toMadridTime } from '../time/madrid';
import { computeSunTimes } from '../time/sun';
import { listItemsAhead, MAX_WAYSIDE_DETOUR_M } from './ahead';
import { estimateArrival, estimateArrivalMs, isKnownClosed } from './arrival';
import type { Arrival, Departure } from './arrival';
import { getDestination, hasBoatAhead, type WalkDay } from './days';
import { getPathCoordinate, type KmRange } from './path';
import { groupByVillage, type PathResource } from './placement';
import { getServiceKind, listVillageServices } from './services';

/** About two hours of walking. */
const MIN_WARNED_GAP_KM = 8;
/** Hostels take pilgrims in at this time of day, so the interval that holds it ends at the door. */
const ADMISSION_MINUTE = 16 * 60;

export type GapKind = 'noFoodOrWater' | 'noFood' | 'noWater' | 'noConfirmedFood';

export type DayWarning =
  /** `noConfirmedFood` has places to eat, but none that is known to be open on arrival. */
  | ({ kind: GapKind } & KmRange)
  | { kind: 'afterSunset'; arrivalMs: number; sunsetMs: number }
  | { kind: 'doorClosed'; arrival: Arrival; closesAtMs: number };

function getLengthKm({ startKm, endKm }: KmRange): number {
  return endKm - startKm;
}

/** `items` are in walking order. */
function findLongestGap(range: KmRange, items: PathResource[]): KmRange {
  const marksKm = [range.startKm, ...items.map(({ km }) => Math.max(km, range.startKm))];
  return marksKm
    .map((startKm, index) => ({ startKm, endKm: marksKm[index + 1] ?? range.endKm }))
    .reduce((longest, gap) => (getLengthKm(gap) > getLengthKm(longest) ? gap : longest));
}

/** A place to eat has water too, so the water gap is never the longer one. */
function listGapWarnings(departure: Departure, day: WalkDay, items: PathResource[]): DayWarning[] {
  const boatEndsKm = day.legs.filter(({ stage }) => stage.mode === 'boat').map((leg) => leg.endKm);
  const range = { startKm: Math.max(departure.km, day.startKm, ...boatEndsKm), endKm: day.endKm };
  const supplies = listItemsAhead(items, range.startKm)
    .filter(({ resource, offsetM }) => {
      const kind = getServiceKind(resource);
      return (kind === 'food' || kind === 'water') && offsetM <= MAX_WAYSIDE_DETOUR_M;
    })
    .map((item) => estimateArrival(departure, item))
    .filter((arrival) => !isKnownClosed(arrival));
  const food = supplies.filter(({ resource }) => getServiceKind(resource) === 'food');
  const openFood = food.filter(({ status }) => status.kind === 'open');

  const foodGap = findLongestGap(range, food);
  const waterGap = findLongestGap(range, supplies);
  if (getLengthKm(foodGap) < MIN_WARNED_GAP_KM) {
    const gap = findLongestGap(range, openFood);
    return getLengthKm(gap) < MIN_WARNED_GAP_KM ? [] : [{ kind: 'noConfirmedFood', ...gap }];
  }
  if (getLengthKm(waterGap) < MIN_WARNED_GAP_KM) return [{ kind: 'noFood', ...foodGap }];
  if (getLengthKm(waterGap) === getLengthKm(foodGap))
    return [{ kind: 'noFoodOrWater', ...foodGap }];
  return [
    { kind: 'noFood', ...foodGap },
    { kind: 'noWater', ...waterGap },
  ];
}

/** Compares with the sunset of the day of departure, so an arrival after midnight is warned of. */
function listSunsetWarnings(departure: Departure, day: WalkDay): DayWarning[] {
  const end = getPathCoordinate(departure.path, day.endKm);
  const { sunsetMs } = computeSunTimes(end, departure.timeMs);
  const arrivalMs = estimateArrivalMs(departure, day.endKm);
  return arrivalMs > sunsetMs ? [{ kind: 'afterSunset', arrivalMs, sunsetMs }] : [];
}

/** Warns of one hostel at the destination whose door closes before arrival; the official first. */
function listDoorWarnings(departure: Departure, day: WalkDay, items: PathResource[]): DayWarning[] {
  const hostels = items.filter(({ resource }) => resource.type === 'hostel');
  const destination = getDestination(day);
  const group = groupByVillage(day.villages, hostels).find(
    ({ village }) => village === destination,
  );
  const { date } = toMadridTime(departure.timeMs);
  const admissionMs = fromMadridTime({ date, minuteOfDay: ADMISSION_MINUTE });
  return (group ? listVillageServices(group) : [])
    .sort((first, second) => Number(second.resource.official) - Number(first.resource.official))
    .flatMap((item): DayWarning[] => {
      const status = getResourceStatus(item.resource, admissionMs, departure.publicHolidays);
      if (status.kind !== 'open' || !status.closesAt) return [];
      const closesAtMs = fromMadridTime(status.closesAt);
      const arrival = estimateArrival(departure, item);
      const isLate = arrival.timeMs >= closesAtMs && isKnownClosed(arrival);
      return isLate ? [{ kind: 'doorClosed', arrival, closesAtMs }] : [];
    })
    .slice(0, 1);
}

/** `items` are the day's resources in walking order. */
export function listDayWarnings(
  departure: Departure,
  day: WalkDay,
  items: PathResource[],
): DayWarning[] {
  const gapWarnings = listGapWarnings(departure, day, items);
  if (hasBoatAhead(day, departure.km)) return gapWarnings;
  return [
    ...listSunsetWarnings(departure, day),
    ...listDoorWarnings(departure, day, items),
    ...gapWarnings,
  ];
}
