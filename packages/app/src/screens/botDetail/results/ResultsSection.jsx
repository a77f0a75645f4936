import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EquityPanel } from './EquityPanel';
import { StatsGrid } from './StatsGrid';
import { useBotEquity, useBotStats } from '../../../api/results';
import { Card, EmptyState, QueryState, Skeleton } from '../../../components';

export const ChartSkeleton = () => (
  <>
    <Skeleton className="mt-1 h-8 w-44" />
    <Skeleton className="h-3 w-52" />
    <Skeleton className="h-32" />
    <Skeleton className="h-9" />
  </>
);

// Memoized, because its parent renders again for each page of history that loads.
export const ResultsSection = memo(function ResultsSection({
  botId,
  ledgerId,
  isExpanded
}) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('30d');
  const equityQuery = useBotEquity(botId, ledgerId, period);
  const statsQuery = useBotStats(botId, ledgerId);

  if (statsQuery.data?.startedAt === null) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="trending-up"
          title={t('botDetail.chart.emptyTitle')}
          message={t('botDetail.chart.emptyMessage')}
        />
      </Card>
    );
  }

  const equity = (
    <QueryState
      isCompact
      showsAge={false}
      query={equityQuery}
      skeleton={<ChartSkeleton />}
    >
      {chart => (
        <EquityPanel
          chart={chart}
          period={period}
          isExpanded={isExpanded}
          onChangePeriod={setPeriod}
        />
      )}
    </QueryState>
  );
  const stats = (
    <QueryState
      isCompact
      showsAge={false}
      query={statsQuery}
      skeleton={<Skeleton className={isExpanded ? 'h-16' : 'h-40'} />}
    >
      {data => <StatsGrid stats={data} isInline={isExpanded} />}
    </QueryState>
  );

  if (isExpanded)
    return (
      <Card className="gap-4 p-5">
        {equity}
        {stats}
      </Card>
    );
  return (
    <>
      {equity}
      <Card>{stats}</Card>
    </>
  );
});
