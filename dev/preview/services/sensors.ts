import type {
  LocationService,
  NetworkService,
  PermissionService,
} from '../../../mobile/src/native/services';
import { DEFAULT_ACCURACY_M } from '../control';
import { appendLogEntry, getSimulatedTimeMs, subscribeToSwitch, switches } from '../sharedState';

const FIX_INTERVAL_MS = 15_000;

export const location: LocationService = {
  watchPosition(onFix, onError) {
    function reportPosition(): void {
      const { position, isLocationEnabled, permissions } = switches.get();
      if (!isLocationEnabled || permissions.location !== 'granted') {
        onError(
          new Error(
            `No fix: isLocationEnabled=${isLocationEnabled}, permission=${permissions.location}`,
          ),
        );
      } else if (position) {
        const { lat, lng, accuracyM = DEFAULT_ACCURACY_M, ageMs = 0 } = position;
        onFix({ lat, lng, accuracyM, timestampMs: getSimulatedTimeMs() - ageMs });
      }
    }

    const firstFixTimer = setTimeout(reportPosition);
    const intervalTimer = setInterval(reportPosition, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToSwitch(
      (state) => [
        state.position,
        state.isLocationEnabled,
        state.permissions.location,
        state.clockOffsetMs,
      ],
      reportPosition,
    );
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(intervalTimer);
      unsubscribe();
    };
  },
};

export const permissions: PermissionService = {
  getStatus: async (name) => switches.get().permissions[name],
  async request(name) {
    const { permissions: statuses, permissionAnswer } = switches.get();
    const status = statuses[name];
    if (status !== 'requestable') return status;
    appendLogEntry({ kind: 'permissionRequest', name });
    switches.update({ permissions: { ...statuses, [name]: permissionAnswer } });
    return permissionAnswer;
  },
  openSettings: async () => appendLogEntry({ kind: 'systemSettings' }),
};

export const network: NetworkService = {
  subscribe(listener) {
    function reportState(): void {
      const type = switches.get().network;
      listener({ isConnected: type !== 'offline', isWifi: type === 'wifi' });
    }
    reportState();
    return subscribeToSwitch((state) => state.network, reportState);
  },
};
