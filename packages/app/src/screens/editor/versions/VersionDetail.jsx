import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { VersionChanges } from './VersionChanges';
import { useBotVersion, useVersionResults } from '../../../api/bots';
import {
  Button,
  Card,
  DataAge,
  QueryState,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonParagraphs,
  Stat,
  useActionMenu
} from '../../../components';
import {
  formatDateTime,
  formatNumber,
  formatSignedUsd,
  formatUsd
} from '../../../format';
import { showToast } from '../../../store/toast';
import { getSignTone } from '../../../theme/classes';
import { useOpenDryRun } from '../../dryRun/useOpenDryRun';
import { getEditedFields } from '../draft/draftState';
import { editDraft, useDraft } from '../draft/useDraft';
import { toFormValues } from '../form/formValues';

const DIFF_SKELETON = <SkeletonParagraphs />;

const VersionResult = ({ result }) => {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap justify-between gap-3">
      <Stat
        label={t('versions.pnl')}
        value={formatSignedUsd(result?.pnlUsd)}
        tone={getSignTone(result?.pnlUsd)}
      />
      <Stat
        label={t('versions.trades')}
        value={formatNumber(result?.tradeCount)}
      />
      <Stat
        label={t('versions.decisions')}
        value={formatNumber(result?.decisionCount)}
      />
      <Stat
        label={t('versions.modelCost')}
        value={formatUsd(result?.modelCostUsd)}
      />
    </Card>
  );
};

const ChangesFromPrevious = ({ botId, version }) => (
  <QueryState
    isCompact
    query={useBotVersion(botId, version.version - 1)}
    showsAge={false}
    skeleton={DIFF_SKELETON}
  >
    {previousVersion => (
      <VersionChanges
        before={previousVersion ?? version}
        after={version}
        isFirst={!previousVersion}
      />
    )}
  </QueryState>
);

const ChangesFromDraft = ({ store, version }) => {
  const values = useStore(store, state => state.values);
  return (
    <VersionChanges
      before={values}
      after={{ ...toFormValues(version), isPublic: values.isPublic }}
    />
  );
};

const VersionActions = ({ botId, version, store }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDryRun = useOpenDryRun();
  const showMenu = useActionMenu();

  const restoreValues = values => {
    editDraft(store, values);
    showToast(t('versions.restored', { version: version.version }));
    navigation.dispatch(StackActions.popTo('BotEditor', { botId }));
  };

  const chooseRestore = () => {
    const state = store.getState();
    // Restoring never publishes or hides a bot.
    const values = {
      ...toFormValues(version),
      isPublic: state.values.isPublic
    };
    showMenu({
      title: t('versions.restoreTitle', { version: version.version }),
      message: t(
        getEditedFields(state).length > 0
          ? 'versions.restoreOverEdits'
          : 'versions.restoreMessage'
      ),
      options: [
        {
          label: t('versions.restoreAll'),
          onPress: () => restoreValues(values)
        },
        {
          label: t('versions.restorePrompt'),
          onPress: () => restoreValues({ prompt: values.prompt })
        }
      ]
    });
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="zap"
        label={t('versions.compare')}
        aria-label={t('versions.compareLabel')}
        className="flex-1 px-2"
        onPress={() => openDryRun({ botId, compareVersion: version.version })}
      />
      <Button
        icon="rotate-ccw"
        label={t('versions.restore')}
        className="flex-1 px-2"
        onPress={chooseRestore}
      />
    </>
  );
};

export const VersionDetail = ({ botId, versionNumber }) => {
  const { t } = useTranslation();
  const query = useBotVersion(botId, versionNumber);
  const resultsQuery = useVersionResults(botId);
  const { store } = useDraft(botId);
  const [baseline, setBaseline] = useState('previous');
  const version = query.data;

  const baselines = [
    {
      value: 'previous',
      label:
        versionNumber > 1
          ? t('versions.againstVersion', { version: versionNumber - 1 })
          : t('versions.first')
    },
    { value: 'draft', label: t('versions.againstDraft') }
  ];

  return (
    <Screen
      title={t('versions.version', { version: versionNumber })}
      subtitle={
        version && `${version.name} · ${formatDateTime(version.createdAt)}`
      }
      onRefresh={resultsQuery.refetch}
      footer={
        version && store && <VersionActions {...{ botId, version, store }} />
      }
    >
      <QueryState
        query={query}
        showsAge={false}
        skeleton={
          <>
            <Skeleton className="h-16 rounded-card" />
            {DIFF_SKELETON}
          </>
        }
      >
        {() => (
          <>
            <DataAge query={resultsQuery} />
            <VersionResult
              result={resultsQuery.data?.find(
                item => item.version === versionNumber
              )}
            />
            {store && (
              <SegmentedControl
                label={t('versions.baseline')}
                options={baselines}
                value={baseline}
                onChange={setBaseline}
              />
            )}
            {baseline === 'draft' ? (
              <ChangesFromDraft {...{ store, version }} />
            ) : (
              <ChangesFromPrevious {...{ botId, version }} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};
