import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublicEquity } from '../../api/arena';
import { useIsWide } from '../../components';
import { NoResults, ResultsLayout } from '../botDetail/results/ResultsLayout';
import { StatsGrid } from '../botDetail/results/StatsGrid';

export const PublicResults = ({ profile: { id, stats } }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [period, setPeriod] = useState('30d');
  const equityQuery = usePublicEquity(id, period);

  if (stats.startedAt === null) {
    return (
      <NoResults
        title={t('publicProfile.notStarted.title')}
        message={t('publicProfile.notStarted.message')}
      />
    );
  }
  return (
    <ResultsLayout
      {...{ equityQuery, period }}
      isExpanded={isWide}
      onChangePeriod={setPeriod}
    >
      <StatsGrid stats={stats} isInline={isWide} />
    </ResultsLayout>
  );
};
