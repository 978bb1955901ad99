import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { operations } from '@vieiro/common/api/schema';
import { api, readData } from '../api/client';

type ResourceFilters = operations['searchResourceDrafts']['parameters']['query'];
type FeedbackFilters = operations['listFeedbackMessages']['parameters']['query'];

export const PAGE_SIZE = 25;
export const PHOTO_UPLOAD_KEY = ['photoUpload'];

export const overviewQuery = queryOptions({
  queryKey: ['editor', 'overview'],
  queryFn: () => readData(api.GET('/editor/overview')),
});

/** Builds the whole package on the server, so it does not run again on every window focus. */
export const reviewQuery = queryOptions({
  queryKey: ['editor', 'review'],
  queryFn: () => readData(api.GET('/editor/review')),
  refetchOnWindowFocus: false,
  gcTime: 0,
});

export const packagesQuery = queryOptions({
  queryKey: ['editor', 'packages'],
  queryFn: () => readData(api.GET('/editor/packages')),
});

export const routesQuery = queryOptions({
  queryKey: ['editor', 'routes'],
  queryFn: () => readData(api.GET('/editor/routes')),
});

export function buildResourcesQuery(query: ResourceFilters) {
  return queryOptions({
    queryKey: ['editor', 'resources', query],
    queryFn: ({ signal }) => readData(api.GET('/editor/resources', { params: { query }, signal })),
    placeholderData: keepPreviousData,
  });
}

export function buildFeedbackQuery(query: FeedbackFilters) {
  return queryOptions({
    queryKey: ['editor', 'feedback', query],
    queryFn: () => readData(api.GET('/editor/feedback', { params: { query } })),
    placeholderData: keepPreviousData,
  });
}

/** A write after which, whether it succeeds or not, every editor query is fetched again. */
export function useEditorMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['editor'] }),
  });
}
