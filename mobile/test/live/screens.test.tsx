import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { isNewerVersion } from '../../src/utils/isNewerVersion';
import { buildPackage, buildResource } from '../support/contentFixtures';
import { serveContent } from '../support/fakeContentApi';
import { throwNetworkError } from '../support/fakeHttp';
import { createFakeDevice } from '../support/fakeServices';
import { WEATHER_SNAPSHOT } from '../support/fakeWeatherSource';
import { buildEvent, buildOffer } from '../support/listingFixtures';
import { renderApp } from '../support/renderApp';
import { startRuntime } from '../support/startRuntime';

const RELEASE = { version: '1.10.0', storeUrl: 'https://store.example.org/vieiro' };

/** A phone with version 1.9.0 and an installed package; `responses` holds bodies by path. */
async function createDevice(responses: Record<string, unknown> = {}) {
  const device = await createFakeDevice();
  device.services.device.appVersion = '1.9.0';
  device.http.addHandler(serveContent(buildPackage()));
  await (await startRuntime(device.services)).contentUpdater.update();
  device.http.addHandler(({ url = '' }) =>
    url in responses ? { data: responses[url] } : undefined,
  );
  return device;
}

async function pressTexts(...texts: string[]) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

describe('update banner', () => {
  it.each([
    ['1.10.0', '1.9.0', true],
    ['1.9.0', '1.10.0', false],
    ['1.10.0', '1.10', false],
    ['2.0', '1.9.9', true],
  ])('compares %s with %s by number', (candidate, reference, expected) => {
    expect(isNewerVersion(candidate, reference)).toBe(expected);
  });

  it("links to the platform's store", async () => {
    const { services } = await createDevice({ '/app-version': { android: RELEASE } });
    await renderApp(services, {});
    await pressTexts('Open the store');
    expect(services.links.openUrl).toHaveBeenCalledWith(RELEASE.storeUrl);
  });

  it('stores the dismissed version and hides', async () => {
    const { services } = await createDevice({ '/app-version': { android: RELEASE } });
    await renderApp(services, {});
    fireEvent.press(await screen.findByLabelText('Not now'));
    await waitFor(async () =>
      expect(await services.settingsStorage.getItem('persist:vieiro')).toContain('1.10.0'),
    );
    expect(screen.queryByText('Update available')).toBeNull();
  });

  it('shows above the old content when the package needs a newer app', async () => {
    const { services, http } = await createDevice();
    http.addHandler(serveContent(buildPackage({ version: 8, schemaVersion: 99 })));
    await renderApp(services, {});
    expect(await screen.findByText('Update available')).toBeOnTheScreen();
    expect(await screen.findByText('French Way')).toBeOnTheScreen();
  });
});

describe('weather', () => {
  async function openWeather(snapshot: object) {
    const { services } = await createDevice({ '/weather': snapshot });
    await renderApp(services, { weatherTowns: ['Portomarín'] });
    await pressTexts('Weather');
  }

  it("shows the provider's fetch time", async () => {
    await openWeather(WEATHER_SNAPSHOT);
    expect(await screen.findByText('MeteoGalicia · updated 09:35')).toBeOnTheScreen();
  });

  it('does not report failed warnings as none', async () => {
    await openWeather({ ...WEATHER_SNAPSHOT, warnings: null });
    expect(await screen.findByText('Warnings unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('No official warnings')).toBeNull();
  });

  it('shows an unknown value as a dash', async () => {
    await openWeather({
      ...WEATHER_SNAPSHOT,
      current: { ...WEATHER_SNAPSHOT.current, windMs: null },
    });
    expect(await screen.findByLabelText('Wind: –')).toBeOnTheScreen();
  });
});

it('lists an event in progress and not one that has ended', async () => {
  const updatedAt = '2027-05-18T00:00:00Z';
  const startsAt = '2027-05-17T10:00:00Z';
  const { services } = await createDevice({
    '/events': [
      buildEvent({
        id: 'ended',
        title: { en: 'Ended fair' },
        startsAt,
        endsAt: '2027-05-18T07:00Z',
        updatedAt,
      }),
      buildEvent({ startsAt, dateConfirmed: false, updatedAt }),
    ],
  });
  await renderApp(services, {});
  await pressTexts('More', 'Events');
  expect(await screen.findByText('17 May – 20 May')).toBeOnTheScreen();
  expect(screen.getByText('Date to be confirmed')).toBeOnTheScreen();
  expect(screen.queryByText('Ended fair')).toBeNull();
});

it("opens an offer's business that is newer than the installed package", async () => {
  const resources = [buildResource({ id: 'cafe', name: { gl: 'Café Novo' } })];
  const { services } = await createDevice({
    '/offers': [buildOffer()],
    '/content/resources/cafe': buildPackage({ version: 8, resources }),
  });
  await renderApp(services, {});
  await pressTexts('More', 'Offers', 'Free coffee');
  expect(await screen.findByText('Offer · Until 31 May')).toBeOnTheScreen();
});

it('loads a business that is not in the installed package once the connection returns', async () => {
  const resources = [buildResource({ id: 'cafe', name: { gl: 'Café Novo' } })];
  const { services, http, setNetwork } = await createDevice({
    '/offers': [buildOffer()],
    '/content/resources/cafe': buildPackage({ version: 8, resources }),
  });
  await renderApp(services, {});
  await pressTexts('More', 'Offers');
  const offer = await screen.findByText('Free coffee');
  const removeHandler = http.addHandler(throwNetworkError);
  await act(async () => setNetwork({ isConnected: false, isWifi: false }));
  fireEvent.press(offer);
  await screen.findByText('That did not load');

  removeHandler();
  await act(async () => setNetwork({ isConnected: true, isWifi: false }));

  expect(await screen.findByText('Offer · Until 31 May')).toBeOnTheScreen();
});

it('closes the socket in the background and opens another on return', async () => {
  const { services, sockets } = await createDevice();
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(services, {});
  await screen.findByText('French Way');
  for (const status of ['background', 'active'] as const) {
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  }
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});
