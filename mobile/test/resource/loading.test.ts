import { createApiClient } from '../../src/lib/apiClient';
import { loadContentPhoto } from '../../src/lib/content/contentPhotos';
import { loadResource } from '../../src/lib/content/resourceLoader';
import { buildPackage, buildResource } from '../support/contentFixtures';
import { CAPTIVE_PORTAL_RESPONSE, throwNetworkError } from '../support/fakeHttp';
import { createFakeDevice } from '../support/fakeServices';
import { installContent } from '../support/installContent';

const PHOTO_URL = '/media/content/7a2a.jpg';

async function createDevice() {
  const { services, http } = await createFakeDevice();
  await installContent(services.database, { resources: [buildResource({ id: 'stored' })] });
  return { ...services, http, api: createApiClient(services.apiUrl, http.adapter) };
}

it('reads an installed resource without a request', async () => {
  const { database, api, http } = await createDevice();
  http.addHandler(throwNetworkError);
  expect((await loadResource(database, api, 'stored'))?.id).toBe('stored');
});

it('fetches a resource that is newer than the installed package', async () => {
  const { database, api, http } = await createDevice();
  const data = buildPackage({ version: 8, resources: [buildResource({ id: 'new' })] });
  http.addHandler(({ url }) => (url === '/content/resources/new' ? { data } : undefined));
  expect((await loadResource(database, api, 'new'))?.id).toBe('new');
});

it('gives null for a resource that left the guide', async () => {
  const { database, api } = await createDevice();
  expect(await loadResource(database, api, 'removed')).toBeNull();
});

it('shows a photo that was seen once without a connection', async () => {
  const { files, api, http } = await createDevice();
  http.addHandler(() => ({ data: new Uint8Array([1, 2, 3]).buffer }));
  const onlineUri = await loadContentPhoto(files, api, PHOTO_URL);
  http.addHandler(throwNetworkError);
  expect(await loadContentPhoto(files, api, PHOTO_URL)).toBe(onlineUri);
});

it("does not store a captive portal's page as a photo", async () => {
  const { files, api, http } = await createDevice();
  http.addHandler(() => CAPTIVE_PORTAL_RESPONSE);
  await expect(loadContentPhoto(files, api, PHOTO_URL)).rejects.toThrow('captive portal');
  expect(await files.listDirectory('content-photos')).toEqual([]);
});
