import { queryOptions } from '@tanstack/react-query';
import type { Route, Stage } from '@vieiro/common/api/types';
import { publicApi, readData } from './client';

export const CONTENT_STALE_TIME_MS = 5 * 60_000;

export const officialRoutesQuery = queryOptions({
  queryKey: ['content', 'routes'],
  queryFn: async () => (await readData(publicApi.GET('/content/routes'))).routes,
  staleTime: CONTENT_STALE_TIME_MS,
});

export interface Guide {
  routes: Route[];
  stages: Stage[];
}

async function fetchRouteStages({ id: routeId }: Route): Promise<Stage[]> {
  const call = publicApi.GET('/content/routes/{routeId}', { params: { path: { routeId } } });
  return (await readData(call)).stages;
}

export const guideQuery = queryOptions({
  queryKey: ['content', 'guide'],
  queryFn: async ({ client }): Promise<Guide> => {
    const routes = await client.fetchQuery(officialRoutesQuery);
    return { routes, stages: (await Promise.all(routes.map(fetchRouteStages))).flat() };
  },
  staleTime: CONTENT_STALE_TIME_MS,
});
