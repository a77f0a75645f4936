import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { EditorBody } from './EditorBody';
import { EditorContext } from './EditorContext';
import { EditorNotices } from './EditorNotices';
import { EditorTabs } from './EditorTabs';
import { ConflictSheet } from './draft/ConflictSheet';
import { DraftStatus } from './draft/DraftStatus';
import { useConflictSheet } from './draft/useConflictSheet';
import { useCreatedBot } from './draft/useCreatedBot';
import { useDraftForm } from './draft/useDraftForm';
import { useEditorTab } from './useEditorTab';
import { useSaveBot } from './useSaveBot';
import { useStartDryRun } from './useStartDryRun';
import { Button, Screen, useIsWide, useKeyboardHeight } from '../../components';
import { showToast } from '../../store/toast';
import { DryRunPanel } from '../dryRun/DryRunPanel';

// Each synchronization replaces `remote.bot`. Selecting all of it would render the whole editor.
const selectSavedBot = ({ remote: { bot } }) =>
  bot && {
    id: bot.id,
    version: bot.version,
    maxDailyLossPct: bot.maxDailyLossPct
  };

export const Editor = ({ botId, store, syncError, hasSynchronized }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const form = useDraftForm(store);
  const savedBot = useStore(store, useShallow(selectSavedBot));
  const name = useStore(store, state => state.values.name.trim());
  const { tab, selectTab, showInvalidField } = useEditorTab(form);
  const conflictSheet = useConflictSheet(store);

  // With the keyboard open, the prompt gets the room of the tabs and the action bar.
  const [isPromptFocused, setIsPromptFocused] = useState(false);
  const isWriting = useKeyboardHeight() > 0 && isPromptFocused;

  const openBot = id =>
    navigation.dispatch(
      savedBot
        ? StackActions.popTo('BotDetail', { botId: id })
        : StackActions.replace('BotDetail', { botId: id })
    );
  useCreatedBot(store, hasSynchronized, openBot);

  const { saveBot, isSaving } = useSaveBot({
    botId,
    store,
    form,
    onConflict: conflictSheet.open,
    onInvalid: showInvalidField,
    onSaved: bot => {
      showToast(t('editor.save.saved', { version: bot.version }));
      openBot(bot.id);
    }
  });

  const { startDryRun, panelRequest } = useStartDryRun({
    botId,
    form,
    onInvalid: showInvalidField
  });

  const actions = (
    <>
      <Button
        variant="secondary"
        icon="zap"
        label={t('editor.dryRun')}
        className="flex-1"
        onPress={() => startDryRun()}
      />
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        className="flex-1"
        onPress={saveBot}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <EditorContext value={{ botId, savedBot, startDryRun }}>
        <View className="flex-1 flex-row bg-background">
          <Screen
            title={name || t(savedBot ? 'editor.editBot' : 'editor.newBot')}
            right={
              <DraftStatus
                {...{ store, syncError }}
                onShowConflicts={conflictSheet.open}
              />
            }
            header={!isWriting && <EditorTabs tab={tab} onChange={selectTab} />}
            footer={!isWriting && actions}
            isScrollable={false}
            showsNetworkBanner={!isWriting}
          >
            <EditorBody
              {...{ tab, isWriting }}
              onPromptFocusChange={setIsPromptFocused}
            />
            {!isWriting && <EditorNotices {...{ store, syncError }} />}
          </Screen>
          {isWide && (
            <SafeAreaView
              edges={['top', 'right', 'bottom']}
              style={{ width: '45%' }}
            >
              <View className="flex-1 border-l border-border px-4 pb-3 pt-7">
                <DryRunPanel botId={botId} request={panelRequest} />
              </View>
            </SafeAreaView>
          )}
        </View>
        <ConflictSheet
          store={store}
          isOpen={conflictSheet.isOpen}
          onClose={conflictSheet.close}
        />
      </EditorContext>
    </FormProvider>
  );
};
