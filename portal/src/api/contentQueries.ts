import { queryOptions } from '@tanstack/react-query';
import { publicApi, readData } from './client';

export const CONTENT_STALE_TIME_MS = 5 * 60_000;

export const officialRoutesQuery = queryOptions({
  queryKey: ['content', 'routes'],
  queryFn: async () => (await readData(publicApi.GET('/content/routes'))).routes,
  staleTime: CONTENT_STALE_TIME_MS,
});
