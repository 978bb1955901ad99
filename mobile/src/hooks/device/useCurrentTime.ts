import { MINUTE_MS, toMadridTime, type IsoDate } from '@vieiro/common/time/madrid';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../useServices';

const POLL_INTERVAL_MS = 1000;

function subscribeToTimer(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the time rounded down to `resolutionMs`, and renders again when that value changes. */
export function useCurrentTime(resolutionMs = MINUTE_MS): number {
  const { clock } = useServices();
  const getRoundedTimeMs = useCallback(
    () => Math.floor(clock.getTimeMs() / resolutionMs) * resolutionMs,
    [clock, resolutionMs],
  );
  return useSyncExternalStore(subscribeToTimer, getRoundedTimeMs);
}

/** Returns today's date in Europe/Madrid, and renders again when it changes. */
export function useCurrentDate(): IsoDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTimer, () => toMadridTime(clock.getTimeMs()).date);
}
