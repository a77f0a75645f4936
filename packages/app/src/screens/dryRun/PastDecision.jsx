import { useTranslation } from 'react-i18next';

import { ResultCard } from './ResultCard';
import { useDecision } from '../../api/decisions';
import { QueryState, SectionHeader, SkeletonRows } from '../../components';
import { formatDateTime } from '../../format';

/** The decision that is being replayed, and the heading of the answers that follow it. */
export const PastDecision = ({ decisionId, onOpenRoute }) => {
  const { t } = useTranslation();
  const query = useDecision(decisionId);
  return (
    <>
      <SectionHeader
        title={t('dryRun.replay.then')}
        hint={query.data && formatDateTime(query.data.at)}
      />
      <QueryState
        isCompact
        query={query}
        showsAge={false}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {decision => (
          <ResultCard
            title={decision.modelName ?? t('decision.title')}
            caption={
              decision.botVersion &&
              t('dryRun.version', { version: decision.botVersion })
            }
            {...{ decision, onOpenRoute }}
          />
        )}
      </QueryState>
      <SectionHeader
        title={t('dryRun.replay.now')}
        hint={t('dryRun.replay.sameData')}
      />
    </>
  );
};
