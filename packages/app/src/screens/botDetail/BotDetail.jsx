import { useTranslation } from 'react-i18next';

import { BotDashboard } from './BotDashboard';
import { ChartSkeleton } from './results/ResultsSection';
import { useBot } from '../../api/bots';
import { QueryState, Screen, SkeletonRows, useIsWide } from '../../components';

/** The Bot detail screen on a phone, and the right pane in the wide layout. */
export const BotDetail = ({ botId }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useBot(botId);

  if (query.data && query.error?.status !== 404)
    return <BotDashboard botQuery={query} />;
  return (
    <Screen
      title={t('botDetail.title')}
      hasBack={!isWide}
      showsNetworkBanner={!isWide}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <ChartSkeleton />
            <SkeletonRows rowCount={4} />
          </>
        }
      />
    </Screen>
  );
};
