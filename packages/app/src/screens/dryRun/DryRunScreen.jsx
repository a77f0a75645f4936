import { StackActions } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DryRunActions } from './DryRunActions';
import { DryRunContent } from './DryRunContent';
import { fromRouteParams, toRouteParams } from './comparison';
import { describeSnapshotTime } from './describeSnapshotTime';
import { useDryRun } from './useDryRun';
import { useOpeningRequest } from './useOpenDryRun';
import { NEW_BOT_ID } from '../../api/drafts';
import { Badge, Screen, Skeleton, SkeletonParagraphs } from '../../components';
import { joinDetails } from '../../format';
import { PendingDraft } from '../editor/PendingDraft';
import { getEditedFields } from '../editor/draft/draftState';
import { useDraft } from '../editor/draft/useDraft';
import { useDraftForm } from '../editor/draft/useDraftForm';

const DraftDryRun = ({ botId, store, request, params, navigation }) => {
  const { t } = useTranslation();
  const name = useStore(store, state => state.values.name.trim());
  const hasUnsavedEdits = useStore(
    store,
    state => getEditedFields(state).length > 0
  );
  const dryRun = useDryRun({
    botId,
    request,
    replayDecisionId: params.replayDecisionId,
    compareVersion: Number(params.compareVersion) || undefined,
    comparison: fromRouteParams(params),
    setComparison: comparison => navigation.setParams(toRouteParams(comparison))
  });

  const openEditor = tab =>
    navigation.dispatch(
      botId === NEW_BOT_ID
        ? StackActions.popTo('NewBot', { tab })
        : StackActions.popTo('BotEditor', { botId, tab })
    );

  return (
    <Screen
      title={t('dryRun.title')}
      subtitle={joinDetails([
        name || t('editor.newBot'),
        describeSnapshotTime(dryRun.snapshotDecision)
      ])}
      right={hasUnsavedEdits && <Badge label={t('dryRun.draft')} />}
      footer={<DryRunActions dryRun={dryRun} />}
    >
      <DryRunContent dryRun={dryRun} onOpenEditor={openEditor} />
    </Screen>
  );
};

const DraftFormProvider = ({ store, children }) => (
  <FormProvider {...useDraftForm(store)}>{children}</FormProvider>
);

/**
 * Runs a bot's draft, which equals its saved settings until it is edited.
 * The parameters `botId`, `replayDecisionId` and `compareVersion` are all optional.
 */
export const DryRunScreen = ({ route: { params = {} }, navigation }) => {
  const { t } = useTranslation();
  const { botId = NEW_BOT_ID } = params;
  const request = useOpeningRequest();
  const { store, hasSynchronized, loadingQuery } = useDraft(botId);

  // Until it has synchronized, this device's draft can lack edits made on another.
  if (store && hasSynchronized)
    return (
      <DraftFormProvider key={botId} store={store}>
        <DraftDryRun {...{ botId, store, request, params, navigation }} />
      </DraftFormProvider>
    );

  return (
    <PendingDraft
      title={t('dryRun.title')}
      query={loadingQuery}
      skeleton={
        <>
          <Skeleton className="h-10 rounded-control" />
          <SkeletonParagraphs paragraphCount={2} />
        </>
      }
    />
  );
};
