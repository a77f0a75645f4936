import { ErrorState, Screen, SkeletonGroup } from '../../components';

/** The screen until a draft has loaded. `query` is the `loadingQuery` of `useDraft`. */
export const PendingDraft = ({ title, query, skeleton }) => (
  <Screen title={title}>
    {query.isError ? (
      <ErrorState
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    ) : (
      <SkeletonGroup>{skeleton}</SkeletonGroup>
    )}
  </Screen>
);
