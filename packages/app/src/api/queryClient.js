import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;
// Data that no screen shows stays in memory for a day, because the offline cache saves from there.
const GC_TIME_MS = 24 * 60 * 60 * 1000;
// A single decision holds the model's whole input.
const DECISION_GC_TIME_MS = 5 * 60 * 1000;

// The reachability probe refetches after a network error, and a 4xx would only repeat.
const shouldRetry = (failureCount, error) =>
  error.status >= 500 && failureCount < MAX_RETRY_COUNT;

// `networkMode: 'always'` makes an offline request fail at once, so nothing is queued silently.
export const createQueryClient = overrides => {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 10000,
        gcTime: GC_TIME_MS,
        retry: shouldRetry,
        ...overrides
      },
      mutations: { networkMode: 'always', ...overrides }
    }
  });
  queryClient.setQueryDefaults(['decision'], {
    gcTime: DECISION_GC_TIME_MS,
    ...overrides
  });
  return queryClient;
};
