import { skipToken, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@vieiro/common/time/madrid';
import { useCallback, useMemo } from 'react';
import {
  getStoredWeather,
  getWeatherCacheKey,
  prefetchWeather,
  refreshWeather,
} from '../../lib/weather/weatherCache';
import { roundPlace, type WeatherPlace } from '../../lib/weather/weatherSource';
import { REMOTE_CACHE_QUERY_KEY } from '../../offline/remoteCache';
import { buildForecast, type Forecast } from '../../utils/weather/forecast';
import { useCurrentTime } from '../device/useCurrentTime';
import { useIsOnlineInForeground, useSyncTask } from '../live/useRemoteSync';
import { useRuntime } from '../useRuntime';
import { useUpcomingStageTowns } from '../walk/useActiveWalk';

const AGE_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const NEXT_TOWN_COUNT = 3;

export interface Weather {
  /** The stored snapshot as of now; null if there is none yet. */
  forecast: Forecast | null;
  isLoading: boolean;
  /** Why the last refresh failed. */
  error: Error | null;
  retry: () => void;
}

/** Shows the stored snapshot at once, and refreshes it while the app is online. */
export function useWeather(place: WeatherPlace | null): Weather {
  const runtime = useRuntime();
  const timeMs = useCurrentTime();
  const storedQuery = useQuery({
    queryKey: [REMOTE_CACHE_QUERY_KEY, place && getWeatherCacheKey(place)],
    queryFn: place ? () => getStoredWeather(runtime.services.database, place) : skipToken,
  });
  const refreshQuery = useQuery({
    queryKey: ['weatherRefresh', place && roundPlace(place)],
    queryFn: place ? () => refreshWeather(runtime, place).then(() => null) : skipToken,
    enabled: useIsOnlineInForeground() && place !== null,
    staleTime: 0,
    refetchInterval: AGE_CHECK_INTERVAL_MS,
  });
  const { refetch } = refreshQuery;
  const snapshot = storedQuery.data?.snapshot;
  return {
    forecast: useMemo(
      () => (snapshot ? buildForecast(snapshot, timeMs) : null),
      [snapshot, timeMs],
    ),
    isLoading: storedQuery.isFetching || refreshQuery.isFetching,
    error: refreshQuery.error,
    retry: useCallback(() => void refetch(), [refetch]),
  };
}

/** The names of the active walk's next stage towns, today's first. */
export function useNextTownNames(): string[] {
  const towns = useUpcomingStageTowns();
  return useMemo(() => towns.slice(0, NEXT_TOWN_COUNT).map(({ name }) => name), [towns]);
}

/** Stores the next towns' weather while there is a signal. */
export function useWeatherPrefetch(): void {
  const runtime = useRuntime();
  const towns = useNextTownNames();
  useSyncTask(useCallback(() => prefetchWeather(runtime, towns), [runtime, towns]));
}
