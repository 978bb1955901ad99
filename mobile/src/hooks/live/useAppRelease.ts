import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '@vieiro/common/api/types';
import { useCallback } from 'react';
import { getCachedValue, REMOTE_CACHE_QUERY_KEY, setCachedValue } from '../../offline/remoteCache';
import { isNewerVersion } from '../../utils/isNewerVersion';
import { useRuntime } from '../useRuntime';
import { useSyncTask } from './useRemoteSync';

type AppReleases = Schemas['AppReleases'];

const CACHE_KEY = 'appReleases';
const QUERY_KEY = [REMOTE_CACHE_QUERY_KEY, CACHE_KEY];

export function useAppReleaseSync(): void {
  const { api, services, queryClient } = useRuntime();
  const sync = useCallback(async () => {
    const { data } = await api.get<AppReleases>('/app-version');
    await setCachedValue(services.database, CACHE_KEY, data);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, [api, queryClient, services]);
  useSyncTask(sync);
}

/** The latest release for this platform, if one was announced. */
export function useAppRelease(): (Schemas['AppRelease'] & { isNewer: boolean }) | null {
  const { database, device } = useRuntime().services;
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getCachedValue<AppReleases>(database, CACHE_KEY),
  });
  const release = data?.[device.platform];
  if (!release) return null;
  return { ...release, isNewer: isNewerVersion(release.version, device.appVersion) };
}
