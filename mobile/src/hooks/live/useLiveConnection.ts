import { useEffect } from 'react';
import { selectSignedInAccount } from '../../store/accountSlice';
import { useAppSelector } from '../useAppStore';
import { useRuntime } from '../useRuntime';
import { useIsOnlineInForeground } from './useRemoteSync';

/** Keeps the live socket open while the app is online in the foreground, as the current user. */
export function useLiveConnection(): void {
  const { liveUpdates, auth } = useRuntime();
  const isActive = useIsOnlineInForeground();
  const accountId = useAppSelector((state) => selectSignedInAccount(state)?.id);
  useEffect(() => {
    if (!isActive) return undefined;
    return liveUpdates.connect(async () => (accountId ? auth.getAccessToken() : null));
  }, [accountId, auth, isActive, liveUpdates]);
}
