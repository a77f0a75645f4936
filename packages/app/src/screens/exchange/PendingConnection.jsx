import { useTranslation } from 'react-i18next';

import {
  Card,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows
} from '../../components';

const ConnectionSkeleton = () => (
  <>
    <Card className="gap-4">
      <Skeleton className="h-6 w-1/3" />
      <Skeleton className="h-10 w-1/2" />
      <Skeleton className="w-full" />
      <Skeleton className="w-3/4" />
    </Card>
    <SkeletonRows />
  </>
);

/** The loading and error states of a `query` that has no data yet. */
export const PendingConnection = ({ query }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('exchange.title')}>
      <QueryState query={query} skeleton={<ConnectionSkeleton />} />
    </Screen>
  );
};
