import { useQueryClient } from '@tanstack/react-query';

const isAffected = (meta, { resource, botId }) =>
  Boolean(meta?.resources?.includes(resource)) &&
  (!meta.botId || !botId || String(meta.botId) === String(botId));

export const getDeletionKey = botId => ['deleteBot', botId];

// The change event of a deletion can arrive before its response, while the bot is still on screen.
const isDeletedHere = (queryClient, botId) =>
  queryClient
    .getMutationCache()
    .findAll({ mutationKey: getDeletionKey(botId), exact: true })
    .some(({ state }) => state.status !== 'error');

const invalidateMatching = async (queryClient, isMatch) => {
  const predicate = query =>
    isMatch(query) && !isDeletedHere(queryClient, query.meta.botId);
  // react-query lets a first load continue, although its response can predate the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);

  await queryClient.invalidateQueries({ predicate });
  if (firstLoads.length > 0) {
    await queryClient.invalidateQueries({
      predicate: query => firstLoads.includes(query)
    });
  }
};

/**
 * Refetches the queries that declare a changed resource, as in `meta: {resources: ['decision'], botId}`.
 *
 * @param {{resource: string, botId?: string | null}[]} changes
 */
export const invalidateChanges = (queryClient, changes) =>
  invalidateMatching(queryClient, ({ meta }) =>
    changes.some(change => isAffected(meta, change))
  );

export const invalidateLiveQueries = queryClient =>
  invalidateMatching(queryClient, ({ meta }) => Boolean(meta?.resources));

/** For a mutation: `onSuccess: useInvalidateResources('bot', 'draft')`. */
export const useInvalidateResources = (...resources) => {
  const queryClient = useQueryClient();
  return () =>
    invalidateChanges(
      queryClient,
      resources.map(resource => ({ resource }))
    );
};
