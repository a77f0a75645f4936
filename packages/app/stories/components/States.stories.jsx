import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonParagraphs,
  SkeletonRows,
  Text
} from '../../src/components';
import { createStory } from '../../testing/createStory';

export default { title: 'Components/States' };

const QueryExample = ({ query }) => (
  <Screen title="Query">
    <QueryState query={{ refetch: () => {}, ...query }}>
      {name => <Text>{name}</Text>}
    </QueryState>
  </Screen>
);

export const Loading = createStory(() => (
  <Screen title="Skeletons">
    <SkeletonGroup>
      <Skeleton className="h-8 w-40" />
      <SkeletonRows rowCount={2} />
      <SkeletonParagraphs />
    </SkeletonGroup>
  </Screen>
));

export const Empty = createStory(() => (
  <Screen title="Empty">
    <EmptyState
      icon="activity"
      title="No bots yet"
      message="Describe a strategy in your own words."
    >
      <Button icon="plus" label="New bot" />
    </EmptyState>
  </Screen>
));

/** QueryState draws an ErrorState. */
export const Failed = createStory(() => (
  <QueryExample
    query={{ isError: true, error: { reason: 'The exchange did not answer.' } }}
  />
));

/** Screen draws the NetworkBanner, and QueryState the DataAge. */
export const Offline = createStory(
  () => (
    <QueryExample
      query={{ data: 'Trend Rider', dataUpdatedAt: Date.now() - 240_000 }}
    />
  ),
  { isOffline: true }
);

export const OfflineWithoutData = createStory(
  () => (
    <QueryExample query={{ isError: true, error: { isNetworkError: true } }} />
  ),
  { isOffline: true }
);
