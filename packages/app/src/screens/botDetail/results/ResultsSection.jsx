import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResults, ResultsLayout } from './ResultsLayout';
import { StatsGrid, StatsSkeleton } from './StatsGrid';
import { useBotEquity, useBotStats } from '../../../api/results';
import { QueryState } from '../../../components';

// Memoized, because its parent renders again for each change of the bot or its positions.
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
      <NoResults
        title={t('botDetail.chart.emptyTitle')}
        message={t('botDetail.chart.emptyMessage')}
      />
    );
  }
  return (
    <ResultsLayout
      {...{ equityQuery, period, isExpanded }}
      onChangePeriod={setPeriod}
    >
      <QueryState
        isCompact
        showsAge={false}
        query={statsQuery}
        skeleton={<StatsSkeleton isInline={isExpanded} />}
      >
        {stats => <StatsGrid stats={stats} isInline={isExpanded} />}
      </QueryState>
    </ResultsLayout>
  );
});
