import type { Coordinate } from '@vieiro/common/geo/coordinates';
import { GALICIA_CORNERS } from '@vieiro/common/geo/outline';
import { useState } from 'react';
import type { WeatherPlace } from '../lib/weather/weatherSource';
import { updateSettings } from '../store/settingsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { usePosition, type PositionState } from './usePosition';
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

function isNearGalicia({ lat, lng }: Coordinate): boolean {
  const [southWest, northEast] = GALICIA_CORNERS as [Coordinate, Coordinate];
  return lat > southWest.lat && lat < northEast.lat && lng > southWest.lng && lng < northEast.lng;
}

/** Defaults to the position in Galicia, else to today's stage town, else to the last choice. */
export function useWeatherPlace(): WeatherPlaceChoice {
  const dispatch = useAppDispatch();
  const position = usePosition();
  const nextTowns = useNextTownNames();
  const recentTowns = useAppSelector((state) => state.settings.weatherTowns);
  const [choice, setChoice] = useState<{ town: string | null } | null>(null);

  const fix = position.fix && isNearGalicia(position.fix) ? position.fix : null;
  const defaultTown = fix ? null : (nextTowns[0] ?? recentTowns[0] ?? null);
  const selectedTown = choice ? choice.town : defaultTown;
  const towns = [...new Set([...recentTowns, ...nextTowns])];
  return {
    place: selectedTown === null ? fix : { town: selectedTown },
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
