import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadContentPhoto } from '../../lib/content/contentPhotos';
import { useNetworkState } from '../device/useNetworkState';
import { useRuntime } from '../useRuntime';

/**
 * Returns the local URI of each photo, or null for one that is neither stored nor reachable.
 * Undefined while they load. Missing photos are tried again on each visit and on reconnecting.
 */
export function useContentPhotos(photoUrls: string[]): (string | null)[] | undefined {
  const { services, api } = useRuntime();
  const { isConnected } = useNetworkState();
  return useQuery({
    queryKey: ['contentPhotos', photoUrls, isConnected],
    queryFn: () =>
      Promise.all(
        photoUrls.map((url) => loadContentPhoto(services.files, api, url).catch(() => null)),
      ),
    staleTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}
