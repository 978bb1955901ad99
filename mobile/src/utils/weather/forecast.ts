import type { Schemas } from '@vieiro/common/api/types';
import { HOUR_MS, toMadridTime } from '@vieiro/common/time/madrid';

type WeatherSnapshot = Schemas['WeatherSnapshot'];
export type WeatherWarning = Schemas['WeatherWarning'];

const OUTDATED_AGE_MS = 6 * HOUR_MS;
const MAX_HOUR_COUNT = 24;
const LEVELS_BY_SEVERITY: WeatherWarning['level'][] = ['red', 'orange', 'yellow'];

export interface Forecast extends WeatherSnapshot {
  fetchedAtMs: number;
  isOutdated: boolean;
}

function compareSeverity(first: WeatherWarning, second: WeatherWarning): number {
  return LEVELS_BY_SEVERITY.indexOf(first.level) - LEVELS_BY_SEVERITY.indexOf(second.level);
}

/** Drops the hours, days and warnings that are over at `timeMs`. The gravest warning is first. */
export function buildForecast(snapshot: WeatherSnapshot, timeMs: number): Forecast {
  const fetchedAtMs = Date.parse(snapshot.fetchedAt);
  const today = toMadridTime(timeMs).date;
  const hours = snapshot.hours.filter(({ time }) => Date.parse(time) + HOUR_MS > timeMs);
  const warnings = snapshot.warnings?.filter(({ endsAt }) => Date.parse(endsAt) > timeMs);
  return {
    ...snapshot,
    fetchedAtMs,
    isOutdated: timeMs - fetchedAtMs > OUTDATED_AGE_MS,
    hours: hours.slice(0, MAX_HOUR_COUNT),
    days: snapshot.days.filter(({ date }) => date >= today),
    warnings: warnings?.sort(compareSeverity) ?? null,
  };
}
