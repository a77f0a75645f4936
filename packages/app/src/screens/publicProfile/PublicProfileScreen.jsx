import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileActions, ShareButton } from './ProfileActions';
import { PublicResults } from './PublicResults';
import { RiskNotice } from './RiskNotice';
import { StrategySection } from './StrategySection';
import { getPublicListSource, usePublicProfile } from '../../api/arena';
import {
  Avatar,
  Banner,
  Button,
  DataAge,
  EmptyState,
  ListCard,
  QueryState,
  Screen,
  SectionHeader,
  useIsWide
} from '../../components';
import { joinDetails } from '../../format';
import { useOpenRoute } from '../../navigation/actions';
import { HistoryScreen } from '../botDetail/history/HistoryScreen';
import { PositionRow } from '../botDetail/positions/PositionRow';
import { ResultsSkeleton } from '../botDetail/results/ResultsLayout';

const Profile = ({ query }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const openRoute = useOpenRoute();
  const profile = query.data;
  const { id: botId, positions } = profile;

  const history = {
    decisionSource: getPublicListSource(botId, 'decisions'),
    tradeSource: getPublicListSource(botId, 'trades'),
    onOpenDecision: useCallback(
      ({ id }) => openRoute('PublicDecision', { botId, decisionId: id }),
      [openRoute, botId]
    )
  };

  return (
    <HistoryScreen
      botId={botId}
      history={history}
      title={profile.name}
      subtitle={joinDetails([
        t(`trade.states.${profile.isPaused ? 'paused' : profile.state}`),
        profile.modelName
      ])}
      maxWidth={960}
      left={<Avatar name={profile.name} size={36} />}
      right={
        <>
          {isWide && <ProfileActions isInline botId={botId} />}
          <ShareButton url={profile.shareUrl} />
        </>
      }
      footer={!isWide && <ProfileActions botId={botId} />}
    >
      <DataAge query={query} />
      {profile.isTestnet && <Banner message={t('publicProfile.testnet')} />}
      <PublicResults profile={profile} />
      <RiskNotice />
      {positions.length > 0 && (
        <>
          <SectionHeader title={t('publicProfile.positions')} />
          <ListCard>
            {positions.map(position => (
              <PositionRow key={position.trade.id} position={position} />
            ))}
          </ListCard>
        </>
      )}
      <StrategySection profile={profile} />
    </HistoryScreen>
  );
};

export const PublicProfileScreen = ({ route }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const query = usePublicProfile(route.params.botId);
  const isMissing = query.error?.status === 404;

  if (query.data && !isMissing)
    return <Profile key={query.data.id} query={query} />;
  return (
    <Screen title={t('publicProfile.title')} maxWidth={960}>
      {isMissing ? (
        <EmptyState
          icon="lock"
          tone="secondary"
          title={t('common.errors.notFoundTitle')}
          message={query.error.reason}
        >
          <Button
            variant="secondary"
            label={t('publicProfile.browse')}
            onPress={() => openRoute('Leaderboard')}
          />
        </EmptyState>
      ) : (
        <QueryState query={query} skeleton={<ResultsSkeleton />} />
      )}
    </Screen>
  );
};
