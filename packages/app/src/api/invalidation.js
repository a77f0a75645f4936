import { useQueryClient } from '@tanstack/react-query';

const isAffected = (meta, { resource, botId }) =>
  Boolean(meta?.resources?.includes(resource)) &&
  (!meta.botId || !botId || String(meta.botId) === String(botId));

/**
 * Refetches the queries that declare a changed resource, as in `meta: {resources: ['decision'], botId}`.
 *
 * @param {{resource: string, botId?: string | null}[]} changes
 */
export const invalidateChanges = (queryClient, changes) =>
  queryClient.invalidateQueries({
    predicate: ({ meta }) => changes.some(change => isAffected(meta, change))
  });

export const invalidateLiveQueries = queryClient =>
  queryClient.invalidateQueries({
    predicate: ({ meta }) => Boolean(meta?.resources)
  });

/** For a mutation: `onSuccess: useInvalidateResources('bot', 'draft')`. */
export const useInvalidateResources = (...resources) => {
  const queryClient = useQueryClient();
  return () =>
    invalidateChanges(
      queryClient,
      resources.map(resource => ({ resource }))
    );
};
