import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createApp } from '../../src/App';
import { getInstalledPackage } from '../../src/offline/contentPackage';
import { buildPackage, buildRoute } from '../support/contentFixtures';
import { serveContent } from '../support/fakeContentApi';
import { createFakeDevice } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';
import { startRuntime } from '../support/startRuntime';

async function createDeviceWithOutdatedPackage() {
  const device = await createFakeDevice();
  device.http.addHandler(serveContent(buildPackage()));
  await (await startRuntime(device.services)).contentUpdater.update();
  const routes = [buildRoute({ name: { en: 'Renamed Way' } })];
  device.http.addHandler(serveContent(buildPackage({ version: 8, routes })));
  device.setNetwork({ isConnected: true, isWifi: false });
  return device;
}

it('preselects the device language on first run', async () => {
  const { services } = await createFakeDevice();
  services.device.preferredLanguageTags = ['de-AT'];
  await renderApp(services);
  expect(await screen.findByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

it('does not update the package on a mobile connection', async () => {
  const { services } = await createDeviceWithOutdatedPackage();
  await renderApp(services, {});
  await screen.findByText('French Way');
  expect((await getInstalledPackage(services.database))?.version).toBe(7);
});

it('updates the package and the open screen when Wi-Fi connects', async () => {
  const device = await createDeviceWithOutdatedPackage();
  await renderApp(device.services, {});
  await screen.findByText('French Way');
  act(() => device.setNetwork({ isConnected: true, isWifi: true }));
  await waitFor(() => expect(screen.getByText('Renamed Way')).toBeOnTheScreen());
});

it('keeps 112 reachable when the database does not open', async () => {
  const { services } = await createFakeDevice();
  services.database.execute = () => Promise.reject(new Error('SQLITE_CORRUPT'));
  await renderApp(services, {});
  fireEvent.press(await screen.findByRole('button', { name: 'Emergency: call 112' }));
  expect(services.links.openUrl).toHaveBeenCalledWith('tel:112');
});

it('syncs again when a new Android activity mounts the app after the background', async () => {
  const { services, sockets } = await createFakeDevice();
  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(sockets).toHaveLength(1));
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([, listener]) => listener('background')));
  screen.unmount();

  render(<App />);

  await waitFor(() => expect(sockets).toHaveLength(2));
});
