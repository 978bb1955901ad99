import { getErrorCode } from '@vieiro/common/api/errors';
import { MINUTE_MS } from '@vieiro/common/time/madrid';
import type { SqlExecutor } from '../../native/services';
import { getCachedValue, REMOTE_CACHE_QUERY_KEY, setCachedValue } from '../../offline/remoteCache';
import type { Runtime } from '../createRuntime';
import { roundPlace, type WeatherPlace, type WeatherSnapshot } from './weatherSource';

const CACHE_PERIOD_MS = 30 * MINUTE_MS;

export interface StoredWeather {
  place: WeatherPlace;
  snapshot: WeatherSnapshot;
}

/** All positions share one entry, so it outlasts a walk without signal and keeps no trail. */
export const POSITION_CACHE_KEY = 'weather:position';

export function getWeatherCacheKey(place: WeatherPlace): string {
  return 'town' in place ? `weather:town:${place.town}` : POSITION_CACHE_KEY;
}

export function getStoredWeather(
  database: SqlExecutor,
  place: WeatherPlace,
): Promise<StoredWeather | null> {
  return getCachedValue(database, getWeatherCacheKey(place));
}

export function isOutsideCoverage(error: unknown): boolean {
  return getErrorCode(error) === 'outside_coverage';
}

/** Fetches unless the stored snapshot is under 30 minutes old. A failure leaves it in place. */
export async function refreshWeather(
  { services: { database, clock }, weatherSource, queryClient, dataDeletion }: Runtime,
  exactPlace: WeatherPlace,
): Promise<void> {
  const erasureSignal = dataDeletion.getErasureSignal();
  const place = roundPlace(exactPlace);
  const stored = await getStoredWeather(database, place);
  if (stored && JSON.stringify(stored.place) === JSON.stringify(place)) {
    const ageMs = clock.getTimeMs() - Date.parse(stored.snapshot.fetchedAt);
    // The age is negative when the phone's clock is behind the server's.
    if (Math.abs(ageMs) < CACHE_PERIOD_MS) return;
  }
  const key = getWeatherCacheKey(place);
  const snapshot = await weatherSource.fetchSnapshot(place);
  if (erasureSignal.aborted) return;
  await setCachedValue(database, key, { place, snapshot } satisfies StoredWeather);
  await queryClient.invalidateQueries({ queryKey: [REMOTE_CACHE_QUERY_KEY, key] });
}

/** Rejects if any town should be tried again. */
export async function prefetchWeather(runtime: Runtime, towns: string[]): Promise<void> {
  await Promise.all(
    towns.map((town) =>
      refreshWeather(runtime, { town }).catch((error: unknown) => {
        if (!isOutsideCoverage(error)) throw error;
      }),
    ),
  );
}
