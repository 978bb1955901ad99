import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { encodeGeometry } from '@vieiro/common/geo/coordinates';
import type { PersonalRoute } from '@vieiro/common/plan/personalRoute';
import { strFromU8 } from 'fflate';
import { buildLineStage, getCoordinate } from '../../../common/test/walk/fixtures';
import { installPackage } from '../../src/offline/contentPackage';
import { migrateDatabase } from '../../src/offline/migrateDatabase';
import { putPersonalRoute } from '../../src/offline/personalRoutes';
import { buildPackage, buildRoute } from '../support/contentFixtures';
import { createFakeDevice } from '../support/fakeServices';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const CONTENT = buildPackage({
  routes: [
    buildRoute({ stageIds: ['french-1'] }),
    buildRoute({ id: 'winter', name: { en: 'Winter Way' }, stageIds: ['winter-1'] }),
  ],
  stages: [
    buildLineStage('french-1', { Sarria: 0, Portomarín: 20 }),
    buildLineStage('winter-1', { Chantada: 40, Rodeiro: 65 }, { routeId: 'winter' }),
  ],
});
const CUSTOM_GEOMETRY = encodeGeometry([getCoordinate(0), getCoordinate(9)]);

async function createOfflineDevice(content = CONTENT) {
  const device = await createFakeDevice();
  device.setNetwork({ isConnected: false, isWifi: false });
  await migrateDatabase(device.services.database);
  await installPackage(device.services.database, content, { sizeBytes: 1, lang: 'en' });
  return device;
}

async function listSavedRoute(fields: Partial<PersonalRoute>) {
  const { services } = await createOfflineDevice();
  const defaults = { id: 'id', name: 'May', stageIds: [], updatedAt: '2027-05-01T00:00:00Z' };
  await putPersonalRoute(services.database, null, { ...defaults, ...fields });
  await renderApp(services, {});
  return services;
}

async function openSavedRoute(fields: Partial<PersonalRoute>) {
  const services = await listSavedRoute(fields);
  await pressButton(/^May/);
  return services;
}

it('opens a saved list of stages from two routes offline', async () => {
  await openSavedRoute({ stageIds: ['winter-1', 'french-1'] });
  const stages = await screen.findAllByRole('button', { name: /^\d$/ });
  expect(stages).toHaveLength(2);
  expect(stages[0]).toHaveTextContent(/Chantada to Rodeiro/);
  expect(stages[1]).toHaveTextContent(/Sarria to Portomarín/);
});

it('says that a saved stage has left the guide', async () => {
  await openSavedRoute({ stageIds: ['french-1', 'french-2'] });
  expect(await screen.findByText(/^1 stage of this route is no longer/)).toBeOnTheScreen();
});

it('marks a route in the list once a stage of it has left the guide', async () => {
  await listSavedRoute({ stageIds: ['french-1', 'french-2'] });
  expect(await screen.findByText('The guide has changed')).toBeOnTheScreen();
});

it('labels a route of one stage in the singular', async () => {
  await openSavedRoute({ stageIds: ['french-1'] });
  expect(await screen.findByText('stage')).toBeOnTheScreen();
});

it('still offers to delete a route that has no stage left', async () => {
  await openSavedRoute({ stageIds: ['french-2'] });
  expect(await screen.findByRole('button', { name: 'Delete this route' })).toBeOnTheScreen();
});

it('shows the length of a custom line', async () => {
  await openSavedRoute({ customGeometry: CUSTOM_GEOMETRY });
  expect(await screen.findByText('9.0 km')).toBeOnTheScreen();
});

it('exports a custom line as GPX', async () => {
  const { share, files } = await openSavedRoute({ customGeometry: CUSTOM_GEOMETRY });
  await pressButton(/^Export as GPX/);
  await waitFor(() =>
    expect(share.shareFile).toHaveBeenCalledWith('exports/May.gpx', 'application/gpx+xml'),
  );
  expect(strFromU8(await files.readBytes('exports/May.gpx')).match(/<trkpt/g)).toHaveLength(2);
});

it('stops the location service when the Today card is not visible', async () => {
  const { services } = await createOfflineDevice();
  let watcherCount = 0;
  services.permissions.getStatus = async () => 'granted';
  services.location.watchPosition = () => {
    watcherCount++;
    return () => watcherCount--;
  };
  await renderApp(services, {});
  await pressButton(/^French Way/);
  await pressButton('Walk this route');
  await pressButton('Start walking');
  await screen.findByTestId('today-card');
  await waitFor(() => expect(watcherCount).toBeGreaterThan(0));

  fireEvent.press(screen.getByText('More'));

  await waitFor(() => expect(watcherCount).toBe(0));
});

describe('the length note of a stage', () => {
  async function openStageWithOfficialLength(km: number) {
    const stages = [buildLineStage('french-1', { Sarria: 0, Portomarín: 20 }, { km })];
    const routes = [buildRoute({ stageIds: ['french-1'] })];
    const { services } = await createOfflineDevice(buildPackage({ routes, stages }));
    await renderApp(services, {});
    await pressButton(/^French Way/);
    fireEvent.press(await screen.findByText('Sarria to Portomarín'));
    await screen.findByText(/^Highest point/);
  }

  it('names both lengths when they differ', async () => {
    await openStageWithOfficialLength(21.4);
    expect(screen.getByText(/official length is 21.4\skm.*measures 20.0\skm/)).toBeOnTheScreen();
  });

  it('is absent for a difference under 500 m', async () => {
    await openStageWithOfficialLength(20.4);
    expect(screen.queryByText(/official length/)).toBeNull();
  });
});
