import type Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type { LocationService, PositionFix } from '../services';

export type NativeGeolocation = Pick<
  typeof Geolocation,
  'setRNConfiguration' | 'watchPosition' | 'clearWatch'
>;

interface Subscriber {
  onFix(fix: PositionFix): void;
  onError(error: Error): void;
}

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // With a distance filter, the fix of a resting pilgrim would look outdated.
  distanceFilter: 0,
  interval: 5_000,
  // Makes Android's fused provider deliver its cached fix first; Core Location always does.
  maximumAge: 6 * 60 * 60 * 1_000,
};

/** On Android, a watch that starts while location is switched off fails once and stays inactive. */
const RESTART_DELAY_MS = 15_000;

/**
 * All subscribers share one native watch, because the library reuses the id of an active watch
 * after another is cleared. getCurrentPosition is avoided: on iOS it stops the active watch.
 */
export function createLocationService(geolocation: NativeGeolocation): LocationService {
  geolocation.setRNConfiguration({
    // PermissionService owns every prompt.
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The platform provider reports no position when only approximate location is granted.
    locationProvider: 'playServices',
  });

  const subscribers = new Set<Subscriber>();
  let watchId: number | null = null;
  let isWatchStarting = false;
  let lastFix: PositionFix | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startWatch(): void {
    if (watchId !== null) return;
    isWatchStarting = true;
    watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function stopWatch(): void {
    clearTimeout(restartTimer);
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  /**
   * Android registers a watch asynchronously, and one that is cleared before then runs until the
   * process ends. A starting watch therefore stays until its first event.
   */
  function stopUnusedWatch(): void {
    if (subscribers.size === 0 && !isWatchStarting) stopWatch();
  }

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    const fix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    };
    lastFix = fix;
    clearTimeout(restartTimer);
    subscribers.forEach((subscriber) => subscriber.onFix(fix));
    isWatchStarting = false;
    stopUnusedWatch();
  }

  function handleError({ code, message }: GeolocationError): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      startWatch();
    }, RESTART_DELAY_MS);
    const error = new Error(`Geolocation failed with code=${code}: ${message}`);
    subscribers.forEach((subscriber) => subscriber.onError(error));
    isWatchStarting = false;
    stopUnusedWatch();
  }

  return {
    watchPosition(onFix, onError) {
      const subscriber = { onFix, onError };
      subscribers.add(subscriber);
      if (lastFix) onFix(lastFix);
      startWatch();

      return () => {
        subscribers.delete(subscriber);
        stopUnusedWatch();
      };
    },
  };
}
