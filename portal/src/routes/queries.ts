import { queryOptions, useQueryClient } from '@tanstack/react-query';
import type { Resource, Schemas, Stage } from '@vieiro/common/api/types';
import { api, publicApi, readData } from '../api/client';
import { CONTENT_STALE_TIME_MS } from '../api/contentQueries';

export type SavedRoute = Schemas['PersonalRoute'];

export const savedRoutesQuery = queryOptions({
  queryKey: ['personalRoutes'],
  queryFn: () => readData(api.GET('/personal-routes')),
});

/** Returns a function that fetches, or reads from the cache, the resources near `stages`. */
export function useResourceLoader(): (stages: Stage[]) => Promise<Resource[]> {
  const queryClient = useQueryClient();
  const fetchStageResources = ({ id: stageId }: Stage) =>
    queryClient.fetchQuery({
      queryKey: ['content', 'stageResources', stageId],
      queryFn: () =>
        readData(
          publicApi.GET('/content/stages/{stageId}/resources', { params: { path: { stageId } } }),
        ),
      staleTime: CONTENT_STALE_TIME_MS,
    });
  return async (stages) => {
    const sections = await Promise.all(stages.map(fetchStageResources));
    const resources = sections.flatMap((section) => section.resources);
    return [...new Map(resources.map((resource) => [resource.id, resource])).values()];
  };
}
