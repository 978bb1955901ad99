import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { DIARY_QUERY_KEY } from '../../lib/diary/context';
import { getDeviceRevision } from '../../offline/deviceRevision';
import { selectSignedInAccount } from '../../store/accountSlice';
import { useSyncTask } from '../live/useRemoteSync';
import { useAppSelector } from '../useAppStore';
import { useRuntime } from '../useRuntime';

/** Syncs on sign-in, on reconnection, in the foreground and after each local change. */
export function useDiarySync(): void {
  const { diarySync, services } = useRuntime();
  const userId = useAppSelector(selectSignedInAccount)?.id;
  const requestSync = useSyncTask(
    useCallback(async () => {
      // The rejection makes the task run again, with backoff.
      if (userId && !(await diarySync.syncAccount(userId))) {
        throw new Error(`The diary of userId=${userId} needs another attempt`);
      }
    }, [diarySync, userId]),
  );
  const { data: deviceRevision } = useQuery({
    queryKey: [DIARY_QUERY_KEY, 'deviceRevision'],
    queryFn: () => getDeviceRevision(services.database),
  });
  const syncedRevision = useRef(deviceRevision);
  useEffect(() => {
    if (syncedRevision.current !== undefined && syncedRevision.current !== deviceRevision) {
      requestSync();
    }
    syncedRevision.current = deviceRevision;
  }, [deviceRevision, requestSync]);
}
