import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
}

// With networkMode 'always', a request without a connection fails visibly instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetry, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
