import { useCallback, useEffect } from 'react';
import { syncPersonalRoutes } from '../../lib/personalRoutes/syncPersonalRoutes';
import { selectSignedInAccount } from '../../store/accountSlice';
import { useLiveHint, useSyncTask } from '../live/useRemoteSync';
import { useAppSelector } from '../useAppStore';
import { useRuntime } from '../useRuntime';
import { invalidatePersonalRoutes, usePersonalRouteSummary } from './usePersonalRoutes';

/** Syncs on sign-in, when the app is online in the foreground, on a hint and after an edit. */
export function usePersonalRouteSync(): void {
  const runtime = useRuntime();
  const userId = useAppSelector(selectSignedInAccount)?.id;
  const requestSync = useSyncTask(
    useCallback(async () => {
      if (!userId) return;
      await syncPersonalRoutes(
        runtime,
        userId,
        () => void invalidatePersonalRoutes(runtime.queryClient),
      );
    }, [runtime, userId]),
  );
  useLiveHint('personal_routes', requestSync);
  const deviceRevision = usePersonalRouteSummary()?.deviceRevision;
  useEffect(() => {
    if (deviceRevision) requestSync();
  }, [deviceRevision, requestSync]);
}
