import { EquityPanel } from './EquityPanel';
import { StatsSkeleton } from './StatsGrid';
import {
  Card,
  EmptyState,
  QueryState,
  Skeleton,
  SkeletonRows
} from '../../../components';

const ChartSkeleton = () => (
  <>
    <Skeleton className="mt-1 h-8 w-44" />
    <Skeleton className="h-3 w-52" />
    <Skeleton className="h-32" />
    <Skeleton className="h-9" />
  </>
);

/** Stands for a whole screen of results and history. */
export const ResultsSkeleton = () => (
  <>
    <ChartSkeleton />
    <Card>
      <StatsSkeleton />
    </Card>
    <SkeletonRows rowCount={2} />
  </>
);

export const NoResults = ({ title, message }) => (
  <Card>
    <EmptyState isCompact icon="trending-up" title={title} message={message} />
  </Card>
);

/** The equity chart above `children`, the statistics. With `isExpanded` they share one card. */
export const ResultsLayout = ({
  equityQuery,
  isExpanded,
  children,
  ...panelProps
}) => {
  const equity = (
    <QueryState
      isCompact
      showsAge={false}
      query={equityQuery}
      skeleton={<ChartSkeleton />}
    >
      {chart => (
        <EquityPanel chart={chart} isExpanded={isExpanded} {...panelProps} />
      )}
    </QueryState>
  );

  return isExpanded ? (
    <Card className="gap-4 p-5">
      {equity}
      {children}
    </Card>
  ) : (
    <>
      {equity}
      <Card>{children}</Card>
    </>
  );
};
