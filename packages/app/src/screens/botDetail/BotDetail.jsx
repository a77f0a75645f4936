import { useTranslation } from 'react-i18next';

import { BotDashboard, MAX_DASHBOARD_WIDTH } from './BotDashboard';
import { ResultsSkeleton } from './results/ResultsLayout';
import { useBot } from '../../api/bots';
import { useDeletedBot } from '../../api/deletion';
import {
  QueryState,
  Screen,
  Skeleton,
  SkeletonGroup,
  useIsWide
} from '../../components';
import { DeletedBotHistory } from '../settings/deletion/DeletedBotHistory';

/** The right pane of the wide layout while the list of bots loads. */
export const BotDetailSkeleton = () => (
  <Screen
    hasBack={false}
    showsNetworkBanner={false}
    maxWidth={MAX_DASHBOARD_WIDTH}
  >
    <SkeletonGroup>
      <Skeleton className="h-11 w-56" />
      <ResultsSkeleton />
    </SkeletonGroup>
  </Screen>
);

/** A bot that is loading, failed to load, or was deleted. A notification can link to the latter. */
const UnavailableBot = ({ botId, query }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const deletedBot = useDeletedBot(botId);
  const screenProps = {
    hasBack: !isWide,
    showsNetworkBanner: !isWide,
    maxWidth: MAX_DASHBOARD_WIDTH
  };

  if (deletedBot)
    return <DeletedBotHistory bot={deletedBot} {...screenProps} />;
  return (
    <Screen title={t('botDetail.title')} {...screenProps}>
      <QueryState query={query} skeleton={<ResultsSkeleton />} />
    </Screen>
  );
};

/** The Bot detail screen on a phone, and the right pane in the wide layout. */
export const BotDetail = ({ botId }) => {
  const query = useBot(botId);
  return query.data && query.error?.status !== 404 ? (
    <BotDashboard botQuery={query} />
  ) : (
    <UnavailableBot botId={botId} query={query} />
  );
};
