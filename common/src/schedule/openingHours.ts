import type { Resource, Schemas } from '../api/types';
import { DAY_MS, getWeekdayIndex, type IsoDate } from '../time/madrid';

export type TimeInterval = Schemas['TimeInterval'];
export type Season = Schemas['Season'];

/** The fields of a resource that decide when it is open. */
export type Availability = Pick<Resource, 'schedule' | 'season' | 'reportedClosed'>;

export interface CalendarDay {
  date: IsoDate;
  /** MM-DD. */
  monthDay: string;
  weekdayIndex: number;
}

const PUBLIC_HOLIDAY_INDEX = 7;

const calendarDays = new Map<number, CalendarDay>();

/** Days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Memoised, since every row of a list asks for the same few days. */
export function getCalendarDay(dayNumber: number): CalendarDay {
  let day = calendarDays.get(dayNumber);
  if (!day) {
    const date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    day = { date, monthDay: date.slice(5), weekdayIndex: getWeekdayIndex(date) };
    calendarDays.set(dayNumber, day);
  }
  return day;
}

/** A missing season is the whole year. */
function isInSeason(season: Season | null | undefined, monthDay: string): boolean {
  if (!season) return true;
  return season.start <= season.end
    ? monthDay >= season.start && monthDay <= season.end
    : monthDay >= season.start || monthDay <= season.end;
}

/** Returns the intervals that start on `day`: none when it is closed, null when that is unknown. */
export function getDayIntervals(
  { schedule, season }: Availability,
  { date, monthDay, weekdayIndex }: CalendarDay,
  publicHolidays: IsoDate[],
): TimeInterval[] | null {
  if (!isInSeason(season, monthDay)) return [];
  if (!schedule) return null;
  for (let index = schedule.length - 1; index >= 0; index--) {
    const rule = schedule[index]!;
    const matchesDay =
      rule.days.includes(weekdayIndex) ||
      (rule.days.includes(PUBLIC_HOLIDAY_INDEX) && publicHolidays.includes(date));
    if (matchesDay && isInSeason(rule.season, monthDay)) return rule.intervals;
  }
  return schedule.some((rule) => rule.intervals.length > 0) ? [] : null;
}

export interface DayHours extends CalendarDay {
  intervals: TimeInterval[] | null;
  isHoliday: boolean;
}

/** Returns the hours of the seven days from `firstDate` on. */
export function listWeekHours(
  availability: Availability,
  firstDate: IsoDate,
  publicHolidays: IsoDate[],
): DayHours[] {
  return Array.from({ length: 7 }, (_, dayOffset) => {
    const day = getCalendarDay(toDayNumber(firstDate) + dayOffset);
    return {
      ...day,
      intervals: getDayIntervals(availability, day, publicHolidays),
      isHoliday: publicHolidays.includes(day.date),
    };
  });
}
