import { toMadridTime, type IsoDate, type MadridTime } from '../time/madrid';
import {
  getCalendarDay,
  getDayIntervals,
  toDayNumber,
  type Availability,
  type TimeInterval,
} from './openingHours';

export interface StatusChange extends MadridTime {
  /** Calendar days after the instant that was asked about; 0 is the same day. */
  dayOffset: number;
}

export type ResourceStatus =
  /** `closesAt` is null when the resource stays open for the whole coming week. */
  | { kind: 'open'; closesAt: StatusChange | null }
  /** `opensAt` is null when no next opening time is known. */
  | { kind: 'closed'; opensAt: StatusChange | null }
  | { kind: 'outOfSeason'; reopensOn: IsoDate }
  | { kind: 'reportedClosed' }
  | { kind: 'unknown' };

export const MINUTES_PER_DAY = 1440;
const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 366;

/** Returns the intervals that start `dayOffset` days after the day that was asked about. */
type IntervalLookup = (dayOffset: number) => TimeInterval[] | null;

function findInterval(intervals: TimeInterval[] | null, minute: number): TimeInterval | undefined {
  return intervals?.find(({ startMin, endMin }) => startMin <= minute && minute < endMin);
}

/** `minute` and the result count from the start of day 0. Null when no interval holds `minute`. */
function findIntervalEnd(getIntervals: IntervalLookup, minute: number): number | null {
  const currentDayOffset = Math.floor(minute / MINUTES_PER_DAY);
  for (let dayOffset = currentDayOffset; dayOffset >= currentDayOffset - 1; dayOffset--) {
    const dayStart = dayOffset * MINUTES_PER_DAY;
    const interval = findInterval(getIntervals(dayOffset), minute - dayStart);
    if (interval) return dayStart + interval.endMin;
  }
  return null;
}

function buildStatusChange(dayNumber: number, minute: number): StatusChange {
  const dayOffset = Math.floor(minute / MINUTES_PER_DAY);
  const { date } = getCalendarDay(dayNumber + dayOffset);
  return { date, minuteOfDay: minute % MINUTES_PER_DAY, dayOffset };
}

/** Joins the intervals that touch, such as one until midnight and the next from midnight. */
function getOpenStatus(
  getIntervals: IntervalLookup,
  dayNumber: number,
  endMinute: number,
): ResourceStatus {
  let closingMinute = endMinute;
  while (closingMinute <= (DAYS_PER_WEEK + 1) * MINUTES_PER_DAY) {
    const nextEndMinute = findIntervalEnd(getIntervals, closingMinute);
    if (nextEndMinute === null) {
      return { kind: 'open', closesAt: buildStatusChange(dayNumber, closingMinute) };
    }
    closingMinute = nextEndMinute;
  }
  return { kind: 'open', closesAt: null };
}

function getClosedStatus(
  getIntervals: IntervalLookup,
  dayNumber: number,
  minuteOfDay: number,
): ResourceStatus {
  for (let dayOffset = 0; dayOffset <= DAYS_PER_YEAR; dayOffset++) {
    const dayStart = dayOffset * MINUTES_PER_DAY;
    const startMinutes = getIntervals(dayOffset)
      ?.map(({ startMin }) => dayStart + startMin)
      .filter((startMinute) => startMinute > minuteOfDay);
    if (startMinutes?.length === 0) continue;
    if (startMinutes && dayOffset <= DAYS_PER_WEEK) {
      return { kind: 'closed', opensAt: buildStatusChange(dayNumber, Math.min(...startMinutes)) };
    }
    return { kind: 'outOfSeason', reopensOn: getCalendarDay(dayNumber + dayOffset).date };
  }
  return { kind: 'closed', opensAt: null };
}

function createIntervalLookup(
  availability: Availability,
  dayNumber: number,
  publicHolidays: IsoDate[],
): IntervalLookup {
  return (dayOffset) =>
    getDayIntervals(availability, getCalendarDay(dayNumber + dayOffset), publicHolidays);
}

/** Evaluates the schedule in Europe/Madrid. Unknown hours never count as open. */
export function getResourceStatus(
  availability: Availability,
  timeMs: number,
  publicHolidays: IsoDate[],
): ResourceStatus {
  if (availability.reportedClosed) return { kind: 'reportedClosed' };
  if (!availability.schedule && !availability.season) return { kind: 'unknown' };
  const { date, minuteOfDay } = toMadridTime(timeMs);
  const dayNumber = toDayNumber(date);
  const getIntervals = createIntervalLookup(availability, dayNumber, publicHolidays);
  const endMinute = findIntervalEnd(getIntervals, minuteOfDay);
  if (endMinute !== null) return getOpenStatus(getIntervals, dayNumber, endMinute);
  if (getIntervals(0) === null) return { kind: 'unknown' };
  return getClosedStatus(getIntervals, dayNumber, minuteOfDay);
}

/** Returns a test for the status `open` at `timeMs` that does not look for the next change. */
export function createOpenPredicate(
  timeMs: number,
  publicHolidays: IsoDate[],
): (availability: Availability) => boolean {
  const { date, minuteOfDay } = toMadridTime(timeMs);
  const today = getCalendarDay(toDayNumber(date));
  const yesterday = getCalendarDay(toDayNumber(date) - 1);
  return (availability) =>
    !availability.reportedClosed &&
    (findInterval(getDayIntervals(availability, today, publicHolidays), minuteOfDay) ??
      findInterval(
        getDayIntervals(availability, yesterday, publicHolidays),
        minuteOfDay + MINUTES_PER_DAY,
      )) !== undefined;
}
