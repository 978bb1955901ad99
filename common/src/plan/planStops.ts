/** Splits a walk into days of even length that end where there is a bed. */
import type { Resource } from '../api/types';
import { addDays, type IsoDate } from '../time/madrid';
import { measureEffort } from '../walk/effort';
import { KM_TOLERANCE, type PathVillage, type WalkPath } from '../walk/path';
import { createInSeasonPredicate, type BedVillage } from './bedVillages';
import { createStop, type PathStop } from './dayPlan';

export const MIN_DAILY_KM = 5;
export const MAX_DAILY_KM = 60;
export const MAX_DAY_COUNT = 60;

/** In km². Moving a stop 1 km from the even split costs 2 km², and moving it 2 km costs 8 km². */
const NO_HOSTEL_COST = 8;
/** Divided by the number of lodgings. */
const SINGLE_LODGING_COST = 12;
/** A day that is longer than asked for is worse than one that is as much shorter. */
const LONG_DAY_WEIGHT = 3;

export type PlanTarget = { dailyKm: number } | { dayCount: number };

export interface PlanRequest {
  path: WalkPath;
  /** From `listBedVillages`. */
  bedVillages: BedVillage[];
  start: PathVillage;
  end: PathVillage;
  startDate: IsoDate;
  target: PlanTarget;
}

/** The best way found to reach a village in a given number of days. */
interface Split {
  village: PathVillage;
  /** Distance on foot from the start. */
  footKm: number;
  /** The sum of the squared day lengths, which is least when they are even, and the stops' costs. */
  cost: number;
  previous: Split | null;
}

/** Adds a day that ends at `village` to the best of `splits`, which are in walking order. */
function extendBestSplit(splits: Split[], village: PathVillage, footKm: number): Split | null {
  let previous = null;
  let cost = Infinity;
  for (let index = splits.length - 1; index >= 0; index--) {
    const split = splits[index]!;
    if (split.village.km >= village.km) continue;
    const dayCost = (footKm - split.footKm) * (footKm - split.footKm);
    if (dayCost >= cost) break;
    if (split.cost + dayCost < cost) {
      cost = split.cost + dayCost;
      previous = split;
    }
  }
  return previous && { village, footKm, cost, previous };
}

/** A village with a hostel, and with more lodgings to fall back on, is the safer stop. */
function getStopCost(beds: Resource[]): number {
  const hasHostel = beds.some(({ type }) => type === 'hostel');
  return (hasHostel ? 0 : NO_HOSTEL_COST) + SINGLE_LODGING_COST / beds.length;
}

/** Returns the most even split for 1, 2, ... days, up to `maxDayCount` or until the beds run out. */
function listEvenSplits(request: PlanRequest, maxDayCount: number): Split[] {
  const { path, start, end, startDate } = request;
  const measureFootKm = (endKm: number) => measureEffort(path, { startKm: start.km, endKm }).footKm;
  const candidates = request.bedVillages
    .filter(({ village }) => village.km > start.km && village.km < end.km)
    .map((candidate) => ({ ...candidate, footKm: measureFootKm(candidate.village.km) }));
  const totalFootKm = measureFootKm(end.km);

  const completeSplits: Split[] = [];
  let splits: Split[] = [{ village: start, footKm: 0, cost: 0, previous: null }];
  while (completeSplits.length < maxDayCount && splits.length > 0) {
    const earlierSplits = splits;
    const isInSeason = createInSeasonPredicate(addDays(startDate, completeSplits.length));
    completeSplits.push(extendBestSplit(earlierSplits, end, totalFootKm)!);
    splits = candidates.flatMap(({ village, footKm, beds }) => {
      const openBeds = beds.filter(isInSeason);
      const split = openBeds.length > 0 && extendBestSplit(earlierSplits, village, footKm);
      return split ? { ...split, cost: split.cost + getStopCost(openBeds) } : [];
    });
  }
  return completeSplits;
}

/** Sums the squared differences between the days' lengths and `dailyKm`. */
function measureDeviation({ footKm, previous }: Split, dailyKm: number): number {
  if (!previous) return 0;
  const excessKm = footKm - previous.footKm - dailyKm;
  const weight = excessKm > 0 ? LONG_DAY_WEIGHT : 1;
  return weight * excessKm ** 2 + measureDeviation(previous, dailyKm);
}

function findSplitForDailyKm(request: PlanRequest, dailyKm: number): Split {
  const dayCount = Math.ceil((request.end.km - request.start.km) / dailyKm);
  const splits = listEvenSplits(request, Math.min(MAX_DAY_COUNT, dayCount));
  const deviations = splits.map((split) => measureDeviation(split, dailyKm));
  return splits[deviations.indexOf(Math.min(...deviations))]!;
}

function assertInRange(name: string, value: number, min: number, max: number): void {
  if (value >= min && value <= max) return;
  throw new RangeError(`${name}=${value} is outside ${min} to ${max}`);
}

/** Returns the start and each day's end. With too few beds, there are fewer days than asked for. */
export function planStops(request: PlanRequest): PathStop[] {
  const { path, start, end, target } = request;
  assertInRange('end.km', end.km, start.km + KM_TOLERANCE, path.lengthKm + KM_TOLERANCE);
  if ('dailyKm' in target) assertInRange('dailyKm', target.dailyKm, MIN_DAILY_KM, MAX_DAILY_KM);
  else assertInRange('dayCount', target.dayCount, 1, MAX_DAY_COUNT);

  const lastSplit =
    'dailyKm' in target
      ? findSplitForDailyKm(request, target.dailyKm)
      : listEvenSplits(request, target.dayCount).at(-1)!;
  const stops: PathStop[] = [];
  for (let split: Split | null = lastSplit; split; split = split.previous) {
    stops.unshift(createStop(split.village));
  }
  return stops;
}
