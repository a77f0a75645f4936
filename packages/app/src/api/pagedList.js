import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';

const NO_ITEMS = [];

/** Puts `page` in front of the older rows of `list`. If they do not overlap, the older rows are dropped. */
export const mergeFirstPage = (list, page) => {
  // The offline cache stores only the first rows of a long list, and marks it `isTruncated`.
  if (!list || list.isTruncated || !page.nextCursor) return page;
  const lastId = page.items[page.items.length - 1].id;
  const overlapIndex = list.items.findIndex(({ id }) => id === lastId);
  if (overlapIndex === -1) return page;
  return {
    items: [...page.items, ...list.items.slice(overlapIndex + 1)],
    nextCursor: list.nextCursor
  };
};

/**
 * A cursor-paged list, newest first. Unlike `useInfiniteQuery`, a refetch requests only the first page.
 * Other options go to `useQuery`. `query.data` is `{items, nextCursor}`.
 */
export const usePagedList = ({ path, params, ...options }) => {
  const queryClient = useQueryClient();
  const queryKey = ['pagedList', path, params];

  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const page = await api.get(path, { params, signal });
      return mergeFirstPage(queryClient.getQueryData(queryKey), page);
    },
    // Structural sharing compares by index, so one new row would copy every loaded row.
    structuralSharing: false,
    ...options
  });

  const nextPage = useMutation({
    mutationKey: queryKey,
    mutationFn: async cursor => {
      const page = await api.get(path, { params: { ...params, cursor } });
      queryClient.setQueryData(queryKey, list =>
        list?.nextCursor === cursor
          ? { ...page, items: [...list.items, ...page.items] }
          : undefined
      );
    }
  });

  const nextCursor = query.data?.nextCursor;
  return {
    query,
    items: query.data?.items ?? NO_ITEMS,
    hasMore: Boolean(nextCursor),
    isLoadingMore: nextPage.isPending,
    loadMoreError: nextPage.error,
    loadMore: () => {
      if (nextCursor && !nextPage.isPending) nextPage.mutate(nextCursor);
    }
  };
};
