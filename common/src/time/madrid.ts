/**
 * Wall-clock time in Europe/Madrid, whatever the device's time zone.
 *
 * The offset comes from the EU daylight-saving rule, since Intl.DateTimeFormat calls into the
 * platform on Hermes and is too slow to run for every row of a list.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** YYYY-MM-DD. */
export type IsoDate = string;

export interface MadridTime {
  date: IsoDate;
  minuteOfDay: number;
}

/** Clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function getOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isSummerTime = timeMs >= getClockChangeMs(year, 2) && timeMs < getClockChangeMs(year, 9);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

export function toMadridTime(timeMs: number): MadridTime {
  const wallClock = new Date(timeMs + getOffsetMs(timeMs));
  return {
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

export function fromMadridTime({ date, minuteOfDay }: MadridTime): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  return wallClockMs - getOffsetMs(wallClockMs - HOUR_MS);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
