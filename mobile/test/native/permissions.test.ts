import {
  createPermissionService,
  type NativePermissionApi,
} from '../../src/native/adapters/permissions';

type Statuses = Record<string, string>;

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const DENIED = { [FINE]: 'denied', [COARSE]: 'denied' };
const BLOCKED = { [FINE]: 'blocked', [COARSE]: 'blocked' };

function createService(platform: 'android' | 'ios', checked: Statuses, requested = checked) {
  const selectStatuses = (statuses: Statuses) => async (permissions: string[]) =>
    Object.fromEntries(permissions.map((permission) => [permission, statuses[permission]]));
  const api = {
    checkMultiple: selectStatuses(checked),
    requestMultiple: selectStatuses(requested),
    openSettings: jest.fn(),
  };
  const items = new Map<string, string>();
  return createPermissionService(api as unknown as NativePermissionApi, platform, {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    clear: async () => items.clear(),
  });
}

describe('createPermissionService', () => {
  it('accepts approximate location on Android', async () => {
    const service = createService('android', DENIED, { [FINE]: 'blocked', [COARSE]: 'granted' });

    expect(await service.request('location')).toBe('granted');
  });

  it('stays requestable after a refusal that Android allows to repeat', async () => {
    const service = createService('android', DENIED);

    await service.request('location');

    expect(await service.getStatus('location')).toBe('requestable');
  });

  it('remembers that Android blocked a request', async () => {
    const service = createService('android', DENIED, BLOCKED);

    await service.request('location');

    expect(await service.getStatus('location')).toBe('refused');
  });

  it('is requestable again after the user opens the settings', async () => {
    const service = createService('android', DENIED, BLOCKED);
    await service.request('location');

    await service.openSettings();

    expect(await service.getStatus('location')).toBe('requestable');
  });

  it.each(['blocked', 'unavailable'])('reports the iOS status %s as refused', async (status) => {
    const service = createService('ios', { 'ios.permission.CAMERA': status });

    expect(await service.getStatus('camera')).toBe('refused');
  });

  it('needs no permission for the system photo picker', async () => {
    expect(await createService('ios', {}).getStatus('photos')).toBe('granted');
  });
});
