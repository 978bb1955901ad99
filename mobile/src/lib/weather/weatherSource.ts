import type { Schemas } from '@vieiro/common/api/types';
import type { Coordinate } from '@vieiro/common/geo/coordinates';
import type { AxiosInstance } from 'axios';

export type WeatherSnapshot = Schemas['WeatherSnapshot'];
export type WeatherPlace = { town: string } | Coordinate;

const WEATHER_TIMEOUT_MS = 10_000;

export interface WeatherSource {
  fetchSnapshot(place: WeatherPlace): Promise<WeatherSnapshot>;
}

/** Two decimals are about a kilometre. No more exact position leaves the phone for a forecast. */
export function roundPlace(place: WeatherPlace): WeatherPlace {
  if ('town' in place) return place;
  return { lat: Number(place.lat.toFixed(2)), lng: Number(place.lng.toFixed(2)) };
}

export function createApiWeatherSource(api: AxiosInstance): WeatherSource {
  return {
    async fetchSnapshot(place) {
      const options = { params: roundPlace(place), timeout: WEATHER_TIMEOUT_MS };
      return (await api.get<WeatherSnapshot>('/weather', options)).data;
    },
  };
}
