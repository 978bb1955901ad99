import { useCallback, useEffect } from 'react';
import { CONTENT_QUERY_KEY } from '../../lib/content/contentUpdater';
import { useNetworkState } from '../device/useNetworkState';
import { useAppSelector } from '../useAppStore';
import { useRuntime } from '../useRuntime';
import { useInstalledPackage } from './useInstalledPackage';

/**
 * Keeps content current whenever the app is in the foreground: an installed package on Wi-Fi only,
 * online sections on any connection. Returns the function that checks, for other triggers to call.
 */
export function useContentRefresh(): () => void {
  const { contentUpdater, sectionLoader, queryClient } = useRuntime();
  const { isConnected, isWifi } = useNetworkState();
  const isForeground = useAppSelector((state) => state.device.isForeground);
  const installedPackage = useInstalledPackage();
  const isInstalled = Boolean(installedPackage);
  const isOnlineOnly = installedPackage === null;

  const refreshContent = useCallback(() => {
    if (!isConnected || !isForeground) return;
    if (isInstalled && isWifi) void contentUpdater.update();
    // After a failure the stored sections stay in use until the next trigger.
    if (isOnlineOnly) sectionLoader.refreshSections().catch(() => undefined);
    // With a package too, since a resource that is newer than the package is fetched.
    void queryClient.refetchQueries({
      queryKey: [CONTENT_QUERY_KEY],
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  }, [
    contentUpdater,
    isConnected,
    isForeground,
    isInstalled,
    isOnlineOnly,
    isWifi,
    queryClient,
    sectionLoader,
  ]);

  useEffect(refreshContent, [refreshContent]);
  return refreshContent;
}
