import { useTranslation } from 'react-i18next';

import { DryRunNotices } from './DryRunNotices';
import { PastDecision } from './PastDecision';
import { VariantCard } from './VariantCard';
import {
  Card,
  EmptyState,
  ListCard,
  QueryState,
  SkeletonRows
} from '../../components';
import { formatNumber } from '../../format';
import { useOpenRoute } from '../../navigation/actions';
import { SnapshotRow } from '../decision/snapshot/SnapshotRow';
import { ModelPicker } from '../editor/model/ModelPicker';
import { NoKeyState } from '../editor/model/NoKeyState';

const getIntroName = ({ hasModel, replayDecisionId, compareVersion }) => {
  if (!hasModel) return 'noModel';
  if (replayDecisionId) return 'replay';
  return compareVersion ? 'versions' : 'live';
};

const Intro = ({ dryRun }) => {
  const { t } = useTranslation();
  const name = getIntroName(dryRun);
  const values = { version: dryRun.compareVersion };
  const intro = (
    <Card>
      <EmptyState
        isCompact
        icon={dryRun.hasModel ? 'zap' : 'cpu'}
        title={t(`dryRun.intro.${name}.title`, values)}
        message={t(`dryRun.intro.${name}.message`, values)}
      />
    </Card>
  );
  if (dryRun.hasModel) return intro;
  return (
    <QueryState
      isCompact
      query={dryRun.keysQuery}
      showsAge={false}
      skeleton={<SkeletonRows rowCount={2} />}
    >
      {providerKeys => (providerKeys.length === 0 ? <NoKeyState /> : intro)}
    </QueryState>
  );
};

const SharedSnapshot = ({ decision, answerCount }) => {
  const { t } = useTranslation();
  const { contextSnapshot, modelInput, inputTokens } = decision;
  return (
    <ListCard>
      <SnapshotRow
        snapshot={contextSnapshot}
        modelInput={modelInput}
        title={t('dryRun.snapshot', { count: answerCount })}
        value={
          inputTokens
            ? t('dryRun.tokens', { tokens: formatNumber(inputTokens) })
            : undefined
        }
      />
    </ListCard>
  );
};

/** The body of the screen and of the panel. `dryRun` is the result of `useDryRun`. */
export const DryRunContent = ({ dryRun, onOpenEditor }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { cards, snapshotDecision, keysQuery, hasModel } = dryRun;

  const openTarget = (name, params) =>
    name === 'BotEditor' ? onOpenEditor(params.tab) : openRoute(name, params);

  return (
    <>
      <DryRunNotices dryRun={dryRun} onOpenEditor={onOpenEditor} />
      {Boolean(dryRun.replayDecisionId) && (
        <PastDecision
          decisionId={dryRun.replayDecisionId}
          onOpenRoute={openTarget}
        />
      )}
      {cards.length === 0 && <Intro dryRun={dryRun} />}
      {cards.map((card, index) => (
        <VariantCard
          key={index}
          {...card}
          dryRun={dryRun}
          index={index}
          onOpenRoute={openTarget}
        />
      ))}
      {snapshotDecision && (
        <SharedSnapshot
          decision={snapshotDecision}
          answerCount={dryRun.compareVersion ? 1 : cards.length}
        />
      )}
      {dryRun.isPickerOpen && keysQuery.data?.length > 0 && (
        <ModelPicker
          botId={dryRun.botId}
          title={t(hasModel ? 'dryRun.addModel' : 'modelChoice.choose')}
          subtitle={t(
            hasModel ? 'dryRun.addModelHelp' : 'dryRun.chooseModelHelp'
          )}
          providerKeys={keysQuery.data}
          selectedChoices={dryRun.selectedModels}
          onSelect={dryRun.pickModel}
          onClose={() => dryRun.setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
