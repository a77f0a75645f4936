import { useTranslation } from 'react-i18next';

import { usePublicDecision } from '../../api/arena';
import { ListRow, QueryState, Screen } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import {
  DecisionSkeleton,
  getHeaderProps
} from '../decision/DecisionDetailScreen';
import { DecisionReport } from '../decision/DecisionReport';

export const PublicDecisionScreen = ({ route }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { botId, decisionId } = route.params;
  const query = usePublicDecision(botId, decisionId);
  const decision = query.error?.status === 404 ? null : query.data;
  const version = decision?.botVersion;

  const extraRows = version && [
    <ListRow
      key="version"
      icon="clock"
      title={t('decision.openVersion')}
      value={t('decision.versionValue', { version })}
      onPress={() => openRoute('PublicVersions', { botId, version })}
    />
  ];

  return (
    <Screen {...getHeaderProps(decision, t)} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<DecisionSkeleton />}>
        {() => (
          <DecisionReport
            decision={decision}
            checksTitle={t('publicProfile.limits')}
            extraRows={extraRows || []}
          />
        )}
      </QueryState>
    </Screen>
  );
};
