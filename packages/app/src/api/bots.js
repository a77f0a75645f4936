import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient
} from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';

/** @typedef {import('./schema').components['schemas']['Bot']} Bot */
/** @typedef {import('./schema').components['schemas']['BotVersion']} BotVersion */

/** @returns {import('@tanstack/react-query').UseQueryResult<Bot[]>} */
export const useBots = () =>
  useQuery({
    queryKey: ['bots'],
    queryFn: async ({ signal }) => (await api.get('/bots', { signal })).items,
    meta: { resources: ['bot'] }
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<Bot>} */
export const useBot = botId => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['bot', botId],
    queryFn: ({ signal }) => api.get(`/bots/${botId}`, { signal }),
    enabled: Boolean(botId),
    // The list's copy lets a bot that was never opened open offline.
    initialData: () =>
      queryClient.getQueryData(['bots'])?.find(({ id }) => id === botId),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(['bots'])?.dataUpdatedAt,
    refetchOnMount: ({ state }) =>
      state.dataUpdateCount === 0 ? 'always' : true,
    meta: { resources: ['bot'], botId }
  });
};

// Not awaited: the draft's refetch waits for the Save that triggers it.
const useRefetchBots = () => {
  const invalidateBots = useInvalidateResources('bot');
  return () => {
    invalidateBots();
  };
};

/** A repeat with the same `idempotencyKey` resolves to the first request's bot. */
export const useCreateBot = () =>
  useMutation({
    mutationFn: ({ idempotencyKey, ...settings }) =>
      api.post('/bots', settings, {
        headers: { 'Idempotency-Key': idempotencyKey }
      }),
    onSuccess: useRefetchBots()
  });

/** Takes `{botId, version, ...settings}`. A stale `version` rejects with `version_conflict`. */
export const useUpdateBot = () =>
  useMutation({
    mutationFn: ({ botId, ...changes }) => api.patch(`/bots/${botId}`, changes),
    onSuccess: useRefetchBots()
  });

/** `data` is the loaded versions, newest first. */
export const useBotVersions = botId =>
  useInfiniteQuery({
    queryKey: ['botVersions', botId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`/bots/${botId}/versions`, { params: { cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: { resources: ['bot'], botId }
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<BotVersion | null>} Null for version 0. */
export const useBotVersion = (botId, version) =>
  useQuery({
    queryKey: ['botVersion', botId, version],
    queryFn: ({ signal }) =>
      version === 0
        ? null
        : api.get(`/bots/${botId}/versions/${version}`, { signal }),
    staleTime: Infinity
  });

/** Each version's decision count, trade count and PnL. */
export const useVersionResults = botId =>
  useQuery({
    queryKey: ['versionResults', botId],
    queryFn: async ({ signal }) =>
      (await api.get(`/bots/${botId}/version-results`, { signal })).items,
    meta: { resources: ['bot', 'decision', 'trade'], botId }
  });
