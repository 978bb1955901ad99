import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPackage } from '../support/contentFixtures';
import { serveContent } from '../support/fakeContentApi';
import { createFakeDevice } from '../support/fakeServices';
import { renderApp } from '../support/renderApp';

function OnlineMap() {
  return <Text>Online map</Text>;
}

async function openRoute(overrides) {
  const device = await createFakeDevice(overrides);
  device.http.addHandler(serveContent(buildPackage()));
  await renderApp(device.services, {});
  fireEvent.press(await screen.findByText('French Way'));
  return device;
}

it('shows the offline map in a build without an online map', async () => {
  await openRoute({ OnlineMap: null });
  expect(await screen.findByTestId('offline-map')).toBeOnTheScreen();
});

it('replaces the online map when the connection is lost', async () => {
  const device = await openRoute({ OnlineMap });
  await screen.findByText('Online map');
  act(() => device.setNetwork({ isConnected: false, isWifi: false }));
  expect(screen.getByTestId('offline-map')).toBeOnTheScreen();
  expect(screen.queryByText('Online map')).toBeNull();
});
