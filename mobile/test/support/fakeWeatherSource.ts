import type { WeatherSnapshot, WeatherSource } from '../../src/lib/weather/weatherSource';

/** Fetched at 09:35 on 18 May in Galicia, 25 minutes before the fake device's time. */
export const WEATHER_SNAPSHOT: WeatherSnapshot = {
  placeKey: '27049:42.81,-7.62',
  placeName: 'Portomarín',
  lat: 42.81,
  lng: -7.62,
  fetchedAt: '2027-05-18T07:35:00Z',
  current: { tempC: 14, symbol: 'light_showers', windMs: 3.3, precipMm: 0.4 },
  hours: ['07', '08', '09'].map((hour) => ({
    time: `2027-05-18T${hour}:00:00Z`,
    tempC: 15,
    symbol: 'cloudy',
  })),
  days: ['18', '19', '20'].map((day) => ({
    date: `2027-05-${day}`,
    minC: 9,
    maxC: 19,
    symbol: 'rain',
    rainProbability: 55,
  })),
  warnings: [
    { level: 'yellow', kind: 'wind', startsAt: '2027-05-18T10:00Z', endsAt: '2027-05-18T13:00Z' },
    { level: 'orange', kind: 'snow', startsAt: '2027-05-19T13:00Z', endsAt: '2027-05-19T19:00Z' },
  ],
};

export function createFakeWeatherSource() {
  return { fetchSnapshot: jest.fn(async () => WEATHER_SNAPSHOT) } satisfies WeatherSource;
}
