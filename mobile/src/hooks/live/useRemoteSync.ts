import { useEffect, useMemo } from 'react';
import type { LiveTopic } from '../../lib/live/liveUpdates';
import { createSyncTask } from '../../lib/live/syncTask';
import { useAppSelector } from '../useAppStore';
import { useRuntime } from '../useRuntime';

export function useIsOnlineInForeground(): boolean {
  return useAppSelector(({ device }) => device.network.isConnected && device.isForeground);
}

/**
 * Runs `sync` whenever the app comes online or to the foreground, and retries while it rejects.
 * `sync` must keep its identity between renders. Returns a function that requests another run.
 */
export function useSyncTask(sync: () => Promise<unknown>): () => void {
  const isActive = useIsOnlineInForeground();
  const task = useMemo(() => createSyncTask(sync), [sync]);
  useEffect(() => {
    if (!isActive) return undefined;
    task.start();
    return task.stop;
  }, [isActive, task]);
  return task.request;
}

/** Calls `listener` when the server announces a change of `topic`, and on each reconnection. */
export function useLiveHint(topic: LiveTopic, listener: () => void): void {
  const { liveUpdates } = useRuntime();
  useEffect(() => liveUpdates.subscribe(topic, listener), [listener, liveUpdates, topic]);
}

/** `useSyncTask`, which also runs on each live hint for `topic`. */
export function useRemoteSync(topic: LiveTopic, sync: () => Promise<unknown>): void {
  useLiveHint(topic, useSyncTask(sync));
}
