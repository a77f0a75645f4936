import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

// The reachability probe refetches after a network error, and a 4xx would only repeat.
const shouldRetry = (failureCount, error) =>
  error.status >= 500 && failureCount < MAX_RETRY_COUNT;

// `networkMode: 'always'` makes an offline request fail at once, so nothing is queued silently.
export const createQueryClient = overrides =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 10000,
        retry: shouldRetry,
        ...overrides
      },
      mutations: { networkMode: 'always', ...overrides }
    }
  });
