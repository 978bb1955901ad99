import { QueryClient } from '@tanstack/react-query';

export const STARTUP_QUERY_KEY = 'startup';

/** Queries read SQLite: they need no network, and whoever writes a table invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Resetting the start-up query as well would unmount every screen and start the runtime again. */
export function resetDataQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[0] !== STARTUP_QUERY_KEY,
  });
}
