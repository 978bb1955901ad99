import { useQuery } from '@tanstack/react-query';
import { isInGaliciaBounds } from '@vieiro/common/geo/outline';
import { useState } from 'react';
import { POSITION_CACHE_KEY, type StoredWeather } from '../../lib/weather/weatherCache';
import type { WeatherPlace } from '../../lib/weather/weatherSource';
import { getCachedValue, REMOTE_CACHE_QUERY_KEY } from '../../offline/remoteCache';
import { updateSettings } from '../../store/settingsSlice';
import { useNetworkState } from '../device/useNetworkState';
import { usePosition, type PositionState } from '../device/usePosition';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { useNextTownNames } from './useWeather';

const MAX_RECENT_TOWN_COUNT = 3;

export interface WeatherPlaceChoice {
  /** Null while the pilgrim has to choose a town, or waits for a position. */
  place: WeatherPlace | null;
  /** Null means the current position. */
  selectedTown: string | null;
  towns: string[];
  position: PositionState;
  isOutsideGalicia: boolean;
  selectPosition: () => void;
  selectTown: (town: string) => void;
}

/** The rounded position of the last forecast, which serves until a fix arrives. */
function useLastForecastPosition(): WeatherPlace | null {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [REMOTE_CACHE_QUERY_KEY, POSITION_CACHE_KEY],
    queryFn: () => getCachedValue<StoredWeather>(database, POSITION_CACHE_KEY),
  });
  return data?.place ?? null;
}

/** Defaults to the position in Galicia, else to today's stage town, else to the last choice. */
export function useWeatherPlace(): WeatherPlaceChoice {
  const dispatch = useAppDispatch();
  const position = usePosition();
  const { isConnected } = useNetworkState();
  const nextTowns = useNextTownNames();
  const recentTowns = useAppSelector((state) => state.settings.weatherTowns);
  const lastPosition = useLastForecastPosition();
  const [choice, setChoice] = useState<{ town: string | null } | null>(null);

  const fix = position.fix && isInGaliciaBounds(position.fix) ? position.fix : null;
  const isAwaitingFix = position.permission.status === 'granted' && !position.fix;
  const coordinate = isAwaitingFix ? lastPosition : fix;
  // Offline, a position without a stored forecast has none, whereas the next towns are prefetched.
  const canUsePosition = fix !== null && (isConnected || lastPosition !== null);
  const defaultTown = canUsePosition ? null : (nextTowns[0] ?? recentTowns[0] ?? null);
  const selectedTown = choice ? choice.town : defaultTown;
  const towns = [...new Set([...recentTowns, ...nextTowns])];
  return {
    place: selectedTown === null ? coordinate : { town: selectedTown },
    selectedTown,
    towns,
    position,
    isOutsideGalicia: position.fix !== null && fix === null,
    selectPosition() {
      setChoice({ town: null });
      void position.permission.request();
    },
    selectTown(town) {
      setChoice({ town });
      if (towns.includes(town)) return;
      const weatherTowns = [town, ...recentTowns].slice(0, MAX_RECENT_TOWN_COUNT);
      dispatch(updateSettings({ weatherTowns }));
    },
  };
}
