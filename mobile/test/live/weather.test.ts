import { getStoredWeather, refreshWeather } from '../../src/lib/weather/weatherCache';
import { buildForecast } from '../../src/utils/weather/forecast';
import { createFakeDevice } from '../support/fakeServices';
import { createFakeWeatherSource, WEATHER_SNAPSHOT } from '../support/fakeWeatherSource';
import { startRuntime } from '../support/startRuntime';

const TOWN = { town: 'Portomarín' };
const POSITION = { lat: 42.8, lng: -7.6 };

async function startWithFakeSource() {
  const device = await createFakeDevice();
  const weatherSource = createFakeWeatherSource();
  const runtime = { ...(await startRuntime(device.services)), weatherSource };
  return { device, runtime, fetchSnapshot: weatherSource.fetchSnapshot };
}

function buildForecastAt(isoTime: string) {
  return buildForecast(WEATHER_SNAPSHOT, Date.parse(isoTime));
}

it.each([
  ['10:04', 1],
  ['10:05', 2],
])("counts the 30 minutes from the provider's fetch: at %s, %i calls", async (time, callCount) => {
  const { device, runtime, fetchSnapshot } = await startWithFakeSource();
  await refreshWeather(runtime, TOWN);
  device.setTime(`2027-05-18T${time}+02:00`);
  await refreshWeather(runtime, TOWN);
  expect(fetchSnapshot).toHaveBeenCalledTimes(callCount);
});

it('fetches again only when the rounded position changes', async () => {
  const { runtime, fetchSnapshot } = await startWithFakeSource();
  for (const lat of [42.801, 42.804, 42.816]) await refreshWeather(runtime, { lat, lng: -7.6 });
  expect(fetchSnapshot.mock.calls).toEqual([
    [{ lat: 42.8, lng: -7.6 }],
    [{ lat: 42.82, lng: -7.6 }],
  ]);
});

it('keeps the stored snapshot when a refresh fails', async () => {
  const { device, runtime, fetchSnapshot } = await startWithFakeSource();
  await refreshWeather(runtime, TOWN);
  device.setTime('2027-05-18T12:00+02:00');
  fetchSnapshot.mockRejectedValue(new Error('timeout'));
  await expect(refreshWeather(runtime, TOWN)).rejects.toThrow('timeout');
  const stored = await getStoredWeather(device.services.database, TOWN);
  expect(stored?.snapshot.fetchedAt).toBe('2027-05-18T07:35:00Z');
});

it('stores no position whose response arrives after "Delete my data"', async () => {
  const { device, runtime, fetchSnapshot } = await startWithFakeSource();
  fetchSnapshot.mockImplementation(async () => {
    await runtime.dataDeletion.deleteData();
    return WEATHER_SNAPSHOT;
  });
  await refreshWeather(runtime, POSITION);
  expect(await getStoredWeather(device.services.database, POSITION)).toBeNull();
});

it('stores no position whose request starts during "Delete my data"', async () => {
  const { device, runtime, fetchSnapshot } = await startWithFakeSource();
  let refresh: Promise<void> | undefined;
  jest.mocked(device.services.clearImageCaches).mockImplementation(async () => {
    refresh = refreshWeather(runtime, POSITION);
  });
  const deletion = runtime.dataDeletion.deleteData();
  fetchSnapshot.mockImplementation(() => deletion.then(() => WEATHER_SNAPSHOT));
  await deletion;
  await refresh;
  expect(await getStoredWeather(device.services.database, POSITION)).toBeNull();
});

it('stores a position that is requested after "Delete my data"', async () => {
  const { device, runtime } = await startWithFakeSource();
  await runtime.dataDeletion.deleteData();
  await refreshWeather(runtime, POSITION);
  expect((await getStoredWeather(device.services.database, POSITION))?.place).toEqual(POSITION);
});

it('gives the server 10 seconds', async () => {
  const device = await createFakeDevice();
  device.http.addHandler(() => ({ data: WEATHER_SNAPSHOT }));
  await refreshWeather(await startRuntime(device.services), TOWN);
  expect(device.http.requests.at(-1)?.timeout).toBe(10_000);
});

it('is outdated after 6 hours and not before', () => {
  expect(buildForecastAt('2027-05-18T13:35Z').isOutdated).toBe(false);
  expect(buildForecastAt('2027-05-18T13:36Z').isOutdated).toBe(true);
});

it('drops the past days, hours and warnings of a snapshot from two days ago', () => {
  const { days, hours, warnings } = buildForecastAt('2027-05-20T00:30+02:00');
  expect([days.map(({ date }) => date), hours, warnings]).toEqual([['2027-05-20'], [], []]);
});

it('keeps the hour that is in progress', () => {
  expect(buildForecastAt('2027-05-18T08:59Z').hours[0]?.time).toBe('2027-05-18T08:00:00Z');
});

it('lists the gravest warning first', () => {
  const { warnings } = buildForecastAt('2027-05-18T08:00Z');
  expect(warnings?.map(({ level }) => level)).toEqual(['orange', 'yellow']);
});
