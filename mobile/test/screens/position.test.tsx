import { waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fakeServices';
import { installContent } from '../support/installContent';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openExplore() {
  const stopWatching = jest.fn();
  const watchPosition = jest.fn(() => stopWatching);
  const { services } = await createFakeDevice({ location: { watchPosition } });
  services.permissions.getStatus = async () => 'granted';
  await installContent(services.database, {});
  await renderApp(services, {});
  await pressButton('Explore');
  await waitFor(() => expect(watchPosition).toHaveBeenCalledTimes(1));
  return { watchPosition, stopWatching };
}

it('stops watching the position when the screen loses focus', async () => {
  const { stopWatching } = await openExplore();
  await pressButton('More');
  await waitFor(() => expect(stopWatching).toHaveBeenCalledTimes(1));
});

it('watches the position again when the screen regains focus', async () => {
  const { watchPosition } = await openExplore();
  await pressButton('More');
  await pressButton('Explore');
  await waitFor(() => expect(watchPosition).toHaveBeenCalledTimes(2));
});
