import { useTranslation } from 'react-i18next';

import { DecisionReport } from './DecisionReport';
import { getDecisionBadge, getDecisionTitle } from './describeDecision';
import { useDecision } from '../../api/decisions';
import { useDeletedBot } from '../../api/deletion';
import {
  Badge,
  Button,
  Card,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  Spinner
} from '../../components';
import { formatDateTime, joinDetails } from '../../format';
import { useOpenRoute } from '../../navigation/actions';
import { useOpenDryRun } from '../dryRun/useOpenDryRun';

export const DecisionSkeleton = () => (
  <>
    <Card className="gap-2.5">
      <Skeleton className="h-3 w-1/2" />
      <Skeleton />
      <Skeleton className="w-3/4" />
    </Card>
    <Skeleton className="mt-1 w-24" />
    <SkeletonRows />
  </>
);

export const getHeaderProps = (decision, t) => {
  if (!decision) return { title: t('decision.title') };
  const badge = getDecisionBadge(decision);
  return {
    title: getDecisionTitle(decision),
    subtitle: joinDetails([
      formatDateTime(decision.at),
      decision.botVersion &&
        t('decision.version', { version: decision.botVersion })
    ]),
    right:
      decision.kind === 'pending' ? <Spinner /> : badge && <Badge {...badge} />
  };
};

export const DecisionDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const openDryRun = useOpenDryRun();
  const { decisionId } = route.params;
  const query = useDecision(decisionId);
  const { botId, botVersion: version, contextSnapshot } = query.data ?? {};
  const deletedBot = useDeletedBot(botId);
  const hasBot = Boolean(botId) && !deletedBot;

  const versionRow = (
    <ListRow
      key="version"
      icon="file-text"
      title={t('decision.openVersion')}
      value={t('decision.versionValue', { version })}
      onPress={() => openRoute('BotVersions', { botId, version })}
    />
  );

  return (
    <Screen
      {...getHeaderProps(query.data, t)}
      onRefresh={query.refetch}
      footer={
        hasBot &&
        contextSnapshot && (
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={t('decision.replay')}
            className="flex-1"
            onPress={() => openDryRun({ botId, replayDecisionId: decisionId })}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<DecisionSkeleton />}>
        {decision => (
          <DecisionReport
            decision={decision}
            extraRows={hasBot && version ? [versionRow] : []}
            onOpenRoute={openRoute}
          />
        )}
      </QueryState>
    </Screen>
  );
};
