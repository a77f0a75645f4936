import { DataAge } from './DataAge';
import { ErrorState } from './ErrorState';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

/**
 * Renders a react-query result: `skeleton` while it loads, the reason and Retry if it failed,
 * and otherwise `children(data)`, under the data's age when that cannot be refreshed.
 */
export const QueryState = ({
  query,
  skeleton = <SkeletonRows />,
  isCompact,
  showsAge = true,
  children
}) => {
  // After a 404 the cached data describes something that no longer exists.
  if (
    query.isError &&
    (query.data === undefined || query.error.status === 404)
  ) {
    return (
      <ErrorState
        error={query.error}
        isCompact={isCompact}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  if (query.data === undefined)
    return <SkeletonGroup>{skeleton}</SkeletonGroup>;

  return (
    <>
      {showsAge && <DataAge query={query} />}
      {children(query.data)}
    </>
  );
};
