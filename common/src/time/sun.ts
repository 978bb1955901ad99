import type { Coordinate } from '../geo/coordinates';
import { fromMadridTime, toMadridTime } from './madrid';
import { getTimes } from 'suncalc';

const NOON_MINUTE = 12 * 60;

/** For the Madrid date of `timeMs`. The sun rises and sets every day at Galicia's latitude. */
export function computeSunTimes(
  { lat, lng }: Coordinate,
  timeMs: number,
): { sunriseMs: number; sunsetMs: number } {
  const noonMs = fromMadridTime({ date: toMadridTime(timeMs).date, minuteOfDay: NOON_MINUTE });
  const { sunrise, sunset } = getTimes(new Date(noonMs), lat, lng);
  return { sunriseMs: Number(sunrise), sunsetMs: Number(sunset) };
}

export function isNight(place: Coordinate, timeMs: number): boolean {
  const { sunriseMs, sunsetMs } = computeSunTimes(place, timeMs);
  return timeMs < sunriseMs || timeMs > sunsetMs;
}
