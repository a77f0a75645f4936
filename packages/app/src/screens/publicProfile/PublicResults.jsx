import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublicEquity } from '../../api/arena';
import { Card, EmptyState, QueryState, useIsWide } from '../../components';
import { EquityPanel } from '../botDetail/results/EquityPanel';
import { ChartSkeleton } from '../botDetail/results/ResultsSection';
import { StatsGrid } from '../botDetail/results/StatsGrid';

export const PublicResults = ({ profile: { id, stats } }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [period, setPeriod] = useState('30d');
  const query = usePublicEquity(id, period);

  if (stats.startedAt === null) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="trending-up"
          title={t('publicProfile.notStarted.title')}
          message={t('publicProfile.notStarted.message')}
        />
      </Card>
    );
  }

  const chartPanel = (
    <QueryState
      isCompact
      query={query}
      showsAge={false}
      skeleton={<ChartSkeleton />}
    >
      {chart => (
        <EquityPanel
          {...{ chart, period }}
          isExpanded={isWide}
          onChangePeriod={setPeriod}
        />
      )}
    </QueryState>
  );
  return (
    <>
      {!isWide && chartPanel}
      <Card className={isWide && 'gap-4 p-5'}>
        {isWide && chartPanel}
        <StatsGrid stats={stats} isInline={isWide} />
      </Card>
    </>
  );
};
