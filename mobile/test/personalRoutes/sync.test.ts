import { randomUUID } from 'node:crypto';
import { savePlanEdit } from '../../src/lib/personalRoutes/planEditing';
import { syncPersonalRoutes } from '../../src/lib/personalRoutes/syncPersonalRoutes';
import * as routeTable from '../../src/offline/personalRoutes';
import { selectActiveWalk, startWalk } from '../../src/store/walkSlice';
import { createDiaryDevice, loseResponse } from '../diary/diaryDevice';
import { createAccount, registerStandInApi, type TestAccount } from '../diary/standInApi';
import type { FakeHandler } from '../support/fakeHttp';

registerStandInApi();

async function createRouteDevice(account?: TestAccount) {
  const device = await createDiaryDevice(account);
  const { database } = device.services;
  const runtime = device.getRuntime();
  const syncRoutes = () => syncPersonalRoutes(runtime, device.getUserId()!, () => undefined);
  const listRoutes = () => routeTable.listPersonalRoutes(database, device.getUserId());
  return {
    ...device,
    syncRoutes,
    listRoutes,
    /** Syncs with `handler` answering the requests of `method`, which may make the sync reject. */
    async syncWithHandler(method: string, handler: FakeHandler) {
      const removeHandler = device.http.addHandler((request) =>
        request.method === method ? handler(request) : undefined,
      );
      await syncRoutes().catch(() => undefined);
      removeHandler();
    },
    async saveRoute(name: string, id: string = randomUUID()) {
      const route = { id, name, stageIds: ['french-1'], updatedAt: '2027-05-18T10:00:00Z' };
      await routeTable.putPersonalRoute(database, device.getUserId(), route);
      return id;
    },
    /** Opens the only route in the editor, and returns the function that saves it as `name`. */
    async openEditor() {
      const [base] = await listRoutes();
      return (name: string) =>
        savePlanEdit(database, device.getUserId(), { base: base!, content: { ...base!, name } });
    },
    deleteRoute: (id: string) => routeTable.deletePersonalRoute(database, id),
    adoptRoutes: () => routeTable.adoptAnonymousRoutes(database, device.getUserId()!),
    listNames: async () => (await listRoutes()).map(({ name }) => name).sort(),
    startWalk(personalRouteId: string) {
      const start = { lat: 42.8, lng: -7.6, km: 0 };
      runtime.store.dispatch(startWalk({ source: { personalRouteId }, start }));
    },
    getWalkSource: () => selectActiveWalk(runtime.store.getState())?.source,
  };
}

async function listServerNames(account: TestAccount) {
  const routes = await (await account.sendRequest('/personal-routes')).json();
  return routes.map(({ name }) => name).sort();
}

/** Returns two devices of one account that both hold the route "Spring". */
async function createSyncedDevices() {
  const account = await createAccount();
  const [phone, tablet] = [await createRouteDevice(account), await createRouteDevice(account)];
  const id = await phone.saveRoute('Spring');
  await phone.syncRoutes();
  await tablet.syncRoutes();
  return { account, phone, tablet, id };
}

it('brings an edit to the other device', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await tablet.saveRoute('Summer', id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  expect(await phone.listNames()).toEqual(['Summer']);
});

it('removes a route that the other device deleted, and ends its walk', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  phone.startWalk(id);
  await tablet.deleteRoute(id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  expect([await phone.listNames(), phone.getWalkSource()]).toEqual([[], undefined]);
});

it('keeps both versions when two devices edit a route', async () => {
  const { account, phone, tablet, id } = await createSyncedDevices();
  await tablet.saveRoute('Summer', id);
  await phone.saveRoute('Autumn', id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  expect(await phone.listNames()).toEqual(['Autumn (2)', 'Summer']);
  expect(await listServerNames(account)).toEqual(['Autumn (2)', 'Summer']);
});

it('keeps walking an edited route that the other device deleted', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  phone.startWalk(id);
  await phone.saveRoute('Autumn', id);
  await tablet.deleteRoute(id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  const [route] = await phone.listRoutes();
  expect([route.name, phone.getWalkSource()]).toEqual(['Autumn', { personalRouteId: route.id }]);
});

it('restores a deleted route that the other device had edited', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await phone.deleteRoute(id);
  await tablet.saveRoute('Summer', id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  expect(await phone.listNames()).toEqual(['Summer']);
});

it('makes no copy when a response is lost before the next edit', async () => {
  const { account, phone, id } = await createSyncedDevices();
  await phone.saveRoute('Summer', id);
  await phone.syncWithHandler('put', loseResponse);
  await phone.saveRoute('Autumn', id);
  await phone.syncRoutes();
  expect(await listServerNames(account)).toEqual(['Autumn']);
});

it('makes no copy when a response is lost before the other device edits', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await phone.saveRoute('Summer', id);
  await phone.syncWithHandler('put', loseResponse);
  await tablet.syncRoutes();
  await tablet.saveRoute('Autumn', id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  expect(await phone.listNames()).toEqual(['Autumn']);
});

it('makes no copy when a response is lost before the other device deletes', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await phone.saveRoute('Summer', id);
  await phone.syncWithHandler('put', loseResponse);
  await tablet.syncRoutes();
  await tablet.deleteRoute(id);
  await tablet.syncRoutes();
  await phone.syncRoutes();
  expect(await phone.listNames()).toEqual([]);
});

it('uploads an edit that was made during an upload', async () => {
  const { account, phone, id } = await createSyncedDevices();
  await phone.saveRoute('Summer', id);
  await phone.syncWithHandler('put', async () => void (await phone.saveRoute('Autumn', id)));
  await phone.syncRoutes();
  expect(await listServerNames(account)).toEqual(['Autumn']);
});

it('deletes nothing when the server returns an empty list', async () => {
  const { phone } = await createSyncedDevices();
  await phone.syncWithHandler('get', () => ({ data: [] }));
  expect(await phone.listNames()).toEqual(['Spring']);
});

it('keeps a route that the server refuses and uploads the others', async () => {
  const { account, phone } = await createSyncedDevices();
  await phone.saveRoute(' ');
  await phone.saveRoute('Summer');
  await phone.syncRoutes();
  expect(await phone.listNames()).toEqual([' ', 'Spring', 'Summer']);
  expect(await listServerNames(account)).toEqual(['Spring', 'Summer']);
});

it("neither shows nor uploads another account's routes", async () => {
  const { phone } = await createSyncedDevices();
  await phone.saveRoute('Summer');
  const otherAccount = await createAccount();
  await phone.signIn(otherAccount);
  await phone.syncRoutes();
  expect([await phone.listNames(), await listServerNames(otherAccount)]).toEqual([[], []]);
});

it('uploads a pending route when its account returns', async () => {
  const { account, phone } = await createSyncedDevices();
  await phone.saveRoute('Summer');
  await phone.signIn(await createAccount());
  await phone.signIn(account);
  await phone.syncRoutes();
  expect(await listServerNames(account)).toEqual(['Spring', 'Summer']);
});

it('uploads an anonymous route only after its adoption', async () => {
  const [account, phone] = [await createAccount(), await createRouteDevice()];
  await phone.saveRoute('Spring');
  await phone.signIn(account);
  await phone.syncRoutes();
  expect(await listServerNames(account)).toEqual([]);
  await phone.adoptRoutes();
  await phone.syncRoutes();
  expect(await listServerNames(account)).toEqual(['Spring']);
});

describe('while a route is open in the editor', () => {
  it('keeps both versions when an edit arrives from the other device', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    const saveAs = await phone.openEditor();
    await tablet.saveRoute('Summer', id);
    await tablet.syncRoutes();
    await phone.syncRoutes();
    await saveAs('Autumn');
    expect(await phone.listNames()).toEqual(['Autumn (2)', 'Summer']);
  });

  it('keeps the edit when the other device deletes the route', async () => {
    const { account, phone, tablet, id } = await createSyncedDevices();
    const saveAs = await phone.openEditor();
    await tablet.deleteRoute(id);
    await tablet.syncRoutes();
    await phone.syncRoutes();
    await saveAs('Autumn');
    await phone.syncRoutes();
    expect(await listServerNames(account)).toEqual(['Autumn']);
  });

  it("makes no copy when the server echoes the device's own upload", async () => {
    const { phone } = await createSyncedDevices();
    const saveAs = await phone.openEditor();
    await phone.syncRoutes();
    await saveAs('Autumn');
    expect(await phone.listNames()).toEqual(['Autumn']);
  });
});
