import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { DELETION_QUERY_KEY, type PendingDeletion } from '../../lib/account/createDataDeletion';
import { selectSignedInAccount } from '../../store/accountSlice';
import { useSyncTask } from '../live/useRemoteSync';
import { useAppSelector } from '../useAppStore';
import { useRuntime } from '../useRuntime';

export function usePendingDeletion(): PendingDeletion | null {
  const { dataDeletion } = useRuntime();
  const query = useQuery({
    queryKey: [DELETION_QUERY_KEY],
    queryFn: () => dataDeletion.getPendingDeletion(),
  });
  return query.data ?? null;
}

/** Resumes a pending deletion when the app comes online, and after a sign-in or a sign-out. */
export function useDeletionResumption(): void {
  const { dataDeletion } = useRuntime();
  const isPending = usePendingDeletion() !== null;
  const accountId = useAppSelector(selectSignedInAccount)?.id;
  const requestResumption = useSyncTask(
    useCallback(() => dataDeletion.resumeDeletion(), [dataDeletion]),
  );
  useEffect(() => {
    if (isPending) requestResumption();
  }, [accountId, isPending, requestResumption]);
}
