import type { Runtime } from '../../src/lib/createRuntime';
import { listRoutes } from '../../src/offline/routes';
import { listRouteStages } from '../../src/offline/stages';
import { buildPackage } from '../support/contentFixtures';
import { serveContent } from '../support/fakeContentApi';
import { createFakeDevice, type FakeDevice } from '../support/fakeServices';
import { startRuntime } from '../support/startRuntime';

let device: FakeDevice;
let runtime: Runtime;

beforeEach(async () => {
  device = await createFakeDevice();
  device.http.addHandler(serveContent(buildPackage()));
  runtime = await startRuntime(device.services);
});

it('fetches a missing section into the content tables', async () => {
  await runtime.sectionLoader.ensureSection('routes');
  expect(await listRoutes(device.services.database)).toMatchObject([{ id: 'french' }]);
});

it('fetches a section once for concurrent and later reads', async () => {
  const { ensureSection } = runtime.sectionLoader;
  await Promise.all([ensureSection('routes'), ensureSection('routes')]);
  await ensureSection('routes');
  expect(device.http.requests).toHaveLength(1);
});

it('fetches nothing when the package is installed', async () => {
  await runtime.contentUpdater.update();
  device.http.requests.length = 0;
  await runtime.sectionLoader.ensureSection('routes');
  expect(device.http.requests).toEqual([]);
});

it('drops the sections of an older version', async () => {
  await runtime.sectionLoader.ensureSection('routes');
  await runtime.sectionLoader.ensureSection('routes/french');
  device.http.addHandler(serveContent(buildPackage({ version: 8 })));
  await runtime.sectionLoader.refreshSections();
  expect(await listRouteStages(device.services.database, 'french')).toEqual([]);
});
