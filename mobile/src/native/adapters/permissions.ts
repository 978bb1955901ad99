import type NativePermissions from 'react-native-permissions';
import type { Permission, PermissionStatus as NativeStatus } from 'react-native-permissions';
import type { DeviceInfo, KeyValueStorage, PermissionName, PermissionService } from '../services';

export type NativePermissionApi = Pick<
  typeof NativePermissions,
  | 'checkMultiple'
  | 'requestMultiple'
  | 'checkNotifications'
  | 'requestNotifications'
  | 'openSettings'
>;

/** Any one permission of a list suffices. An empty list means that a system picker needs none. */
const NATIVE_PERMISSIONS: Record<
  DeviceInfo['platform'],
  Record<Exclude<PermissionName, 'notifications'>, Permission[]>
> = {
  android: {
    // Android 12 requires both in one request, and the user may grant only the approximate one.
    location: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
    camera: [],
    photos: [],
  },
  ios: {
    location: ['ios.permission.LOCATION_WHEN_IN_USE'],
    camera: ['ios.permission.CAMERA'],
    photos: [],
  },
};

function combineStatuses(statuses: NativeStatus[]): 'granted' | 'denied' | 'blocked' {
  if (statuses.length === 0) return 'granted';
  if (statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

/**
 * Android reports `blocked` only as the result of a request; a check returns `denied`, as it does
 * before the first prompt. `blockedStorage` therefore records blocked permissions until the user
 * grants them or opens the system settings, where the prompt can be enabled again.
 */
export function createPermissionService(
  api: NativePermissionApi,
  platform: DeviceInfo['platform'],
  blockedStorage: KeyValueStorage & { clear(): Promise<void> },
): PermissionService {
  async function checkStatuses(name: PermissionName): Promise<NativeStatus[]> {
    if (name === 'notifications') return [(await api.checkNotifications()).status];
    return Object.values(await api.checkMultiple(NATIVE_PERMISSIONS[platform][name]));
  }

  async function requestStatuses(name: PermissionName): Promise<NativeStatus[]> {
    if (name === 'notifications')
      return [(await api.requestNotifications(['alert', 'sound'])).status];
    return Object.values(await api.requestMultiple(NATIVE_PERMISSIONS[platform][name]));
  }

  return {
    async getStatus(name) {
      const status = combineStatuses(await checkStatuses(name));
      if (status === 'granted') {
        await blockedStorage.removeItem(name);
        return 'granted';
      }
      const isBlocked = status === 'blocked' || (await blockedStorage.getItem(name)) !== null;
      return isBlocked ? 'refused' : 'requestable';
    },

    async request(name) {
      const status = combineStatuses(await requestStatuses(name));
      if (status === 'blocked' && platform === 'android')
        await blockedStorage.setItem(name, status);
      return status === 'granted' ? 'granted' : 'refused';
    },

    async openSettings() {
      await blockedStorage.clear();
      await api.openSettings();
    },
  };
}
