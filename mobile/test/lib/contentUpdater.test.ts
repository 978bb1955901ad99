import { createHash } from 'node:crypto';
import { DOWNLOAD_DIRECTORY } from '../../src/lib/content/packageDownload';
import { getInstalledPackage } from '../../src/offline/contentPackage';
import { listRoutes } from '../../src/offline/routes';
import { buildPackage, buildRoute, buildStage } from '../support/contentFixtures';
import { compressPackage, serveContent } from '../support/fakeContentApi';
import { CAPTIVE_PORTAL_RESPONSE, throwNetworkError } from '../support/fakeHttp';
import { createFakeDevice, type FakeDevice } from '../support/fakeServices';
import { startRuntime } from '../support/startRuntime';

const THIRD_CHUNK_RANGE = 'bytes=262144-';

/** Compresses to more than three chunks. */
function buildLargePackage(version: number) {
  const noise = createHash('shake256', { outputLength: 420_000 }).update(String(version));
  const stages = [buildStage({ description: { es: noise.digest('base64') } })];
  return buildPackage({ version, stages, routes: [buildRoute({ id: `route-${version}` })] });
}

let device: FakeDevice;

/** Starts the app as after a kill, updates, and returns what it then holds. */
async function relaunchAndUpdate() {
  const { contentUpdater, store } = await startRuntime(device.services);
  await contentUpdater.update();
  const { database } = device.services;
  return {
    failure: store.getState().contentUpdate.failure,
    version: (await getInstalledPackage(database))?.version,
    routeIds: (await listRoutes(database)).map((route) => route.id),
  };
}

async function interruptDownloadOfVersion8() {
  device.http.addHandler(serveContent(buildLargePackage(8)));
  const reconnect = device.http.addHandler(({ headers }) =>
    headers.Range?.startsWith(THIRD_CHUNK_RANGE) ? throwNetworkError() : undefined,
  );
  const result = await relaunchAndUpdate();
  reconnect();
  device.http.requests.length = 0;
  return result;
}

function listRequestedRanges(): string[] {
  return device.http.requests.flatMap(({ headers }) => headers.Range ?? []);
}

beforeEach(async () => {
  device = await createFakeDevice();
  device.http.addHandler(serveContent(buildPackage({ version: 7 })));
  await relaunchAndUpdate();
  device.http.requests.length = 0;
});

it('replaces the content with a newer version', async () => {
  device.http.addHandler(serveContent(buildLargePackage(8)));
  expect(await relaunchAndUpdate()).toEqual({ failure: null, version: 8, routeIds: ['route-8'] });
});

it('installs a later publication whose version number is lower', async () => {
  const content = buildPackage({ version: 6, publishedAt: '2030-01-01T00:00:00Z' });
  device.http.addHandler(serveContent(content));
  expect((await relaunchAndUpdate()).version).toBe(6);
});

it('leaves no download file after an install', async () => {
  expect(await device.services.files.listDirectory(DOWNLOAD_DIRECTORY)).toEqual([]);
});

it('downloads nothing when the installed version is the latest', async () => {
  await relaunchAndUpdate();
  expect(listRequestedRanges()).toEqual([]);
});

it('keeps the old content when a download is interrupted', async () => {
  const result = await interruptDownloadOfVersion8();
  expect(result).toEqual({ failure: 'offline', version: 7, routeIds: ['french'] });
});

it('resumes an interrupted download after a relaunch', async () => {
  await interruptDownloadOfVersion8();
  expect((await relaunchAndUpdate()).version).toBe(8);
  expect(listRequestedRanges()[0]).toBe('bytes=262144-393215');
});

it('discards the partial file when another version is published before the resume', async () => {
  await interruptDownloadOfVersion8();
  device.http.addHandler(serveContent(buildLargePackage(9)));
  expect((await relaunchAndUpdate()).routeIds).toEqual(['route-9']);
  expect(listRequestedRanges()[0]).toBe('bytes=0-131071');
});

it('switches to a version that is published during the download', async () => {
  device.http.addHandler(serveContent(buildLargePackage(8)));
  const serveVersion9 = serveContent(buildLargePackage(9));
  device.http.addHandler((request) =>
    listRequestedRanges().length >= 2 ? serveVersion9(request) : undefined,
  );
  expect(await relaunchAndUpdate()).toEqual({ failure: null, version: 9, routeIds: ['route-9'] });
});

describe('when the bytes do not match the digest', () => {
  let stopCorrupting: () => void;

  beforeEach(() => {
    const content = buildPackage({ version: 8 });
    const data = compressPackage(content).reverse().buffer;
    device.http.addHandler(serveContent(content));
    stopCorrupting = device.http.addHandler(({ url }) =>
      url === '/content/package' ? { status: 206, data } : undefined,
    );
  });

  it('keeps the old content', async () => {
    expect(await relaunchAndUpdate()).toMatchObject({ failure: 'corrupt', version: 7 });
  });

  it('downloads afresh on retry', async () => {
    await relaunchAndUpdate();
    stopCorrupting();
    expect(await relaunchAndUpdate()).toMatchObject({ failure: null, version: 8 });
  });
});

it('keeps the old content when the gzip stream is truncated', async () => {
  const content = buildPackage({ version: 8 });
  device.http.addHandler(serveContent(content, compressPackage(content).slice(0, 200)));
  expect(await relaunchAndUpdate()).toMatchObject({ failure: 'corrupt', version: 7 });
});

it('keeps the old content when the disk is full during the download', async () => {
  device.http.addHandler(serveContent(buildLargePackage(8)));
  device.services.files.appendBytes = () => Promise.reject(new Error('ENOSPC'));
  expect(await relaunchAndUpdate()).toMatchObject({ failure: 'device', version: 7 });
});

it('keeps the old content whole when the database fills up during the install', async () => {
  device.http.addHandler(serveContent(buildLargePackage(8)));
  await device.services.database.execute('PRAGMA max_page_count = 1');
  expect(await relaunchAndUpdate()).toEqual({
    failure: 'device',
    version: 7,
    routeIds: ['french'],
  });
});

it('treats a captive portal as offline', async () => {
  device.http.addHandler(() => CAPTIVE_PORTAL_RESPONSE);
  expect(await relaunchAndUpdate()).toMatchObject({ failure: 'offline', version: 7 });
});

it('refuses a package with a newer schema', async () => {
  device.http.addHandler(serveContent(buildPackage({ version: 8, schemaVersion: 2 })));
  expect(await relaunchAndUpdate()).toMatchObject({ failure: 'unsupportedSchema', version: 7 });
});
