import { useSyncExternalStore } from 'react';
import { getSimulatedTimeMs, switches } from './sharedState';

const MINUTE_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  const unsubscribe = switches.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export function useSimulatedMinute(): Date {
  const minute = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(getSimulatedTimeMs() / MINUTE_MS),
  );
  return new Date(minute * MINUTE_MS);
}
