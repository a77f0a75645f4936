import { NextPageStatus } from '../components';

/** For the `onEndReached` of an infinite query's list. After a failure, only Retry loads more. */
export const loadNextPage = query => {
  if (query.hasNextPage && !query.isFetchNextPageError)
    query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
};

/** NextPageStatus for a list that `useInfiniteQuery` loads. */
export const InfiniteQueryFooter = ({ query }) => (
  <NextPageStatus
    pagedList={{
      hasMore: query.hasNextPage,
      isLoadingMore: query.isFetchingNextPage,
      loadMoreError:
        query.isFetchNextPageError && !query.isFetching && query.error,
      loadMore: () => query.fetchNextPage()
    }}
  />
);
