import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { EditorContext } from './EditorContext';
import { EditorNotices } from './EditorNotices';
import { EditorTabs } from './EditorTabs';
import { ConflictSheet } from './draft/ConflictSheet';
import { DraftStatus } from './draft/DraftStatus';
import { useConflictSheet } from './draft/useConflictSheet';
import { useCreatedBot } from './draft/useCreatedBot';
import { useDraftForm } from './draft/useDraftForm';
import { dryRunSchema } from './form/botSchema';
import { PromptTab } from './prompt/PromptTab';
import { TAB_COMPONENTS } from './tabComponents';
import { useEditorTab } from './useEditorTab';
import { useKeyboardVisible } from './useKeyboardVisible';
import { useSaveBot } from './useSaveBot';
import { Button, Screen } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { showToast } from '../../store/toast';

export const Editor = ({
  botId,
  initialTab,
  store,
  syncError,
  hasSynchronized
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const form = useDraftForm(store);
  const savedBot = useStore(store, state => state.remote.bot);
  const name = useStore(store, state => state.values.name.trim());
  const { tab, selectTab, showInvalidField } = useEditorTab(form, initialTab);
  const conflictSheet = useConflictSheet(store);

  // With the keyboard open, the prompt gets the room of the tabs and the action bar.
  const [isPromptFocused, setIsPromptFocused] = useState(false);
  const isWriting = useKeyboardVisible() && isPromptFocused;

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

  const startDryRun = params => {
    const [issue] =
      dryRunSchema.safeParse(form.getValues()).error?.issues ?? [];
    if (!issue)
      return openRoute('DryRun', { botId, source: 'draft', ...params });
    form.trigger(issue.path[0]);
    showInvalidField(issue.path[0], issue.message);
  };

  const SelectedTab = TAB_COMPONENTS[tab];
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
        <Screen
          title={name || t(savedBot ? 'editor.editBot' : 'editor.newBot')}
          right={
            <DraftStatus
              {...{ store, syncError }}
              onShowConflicts={conflictSheet.open}
            />
          }
          header={
            !isWriting && (
              <EditorTabs
                tab={tab}
                onChange={nextTab => {
                  Keyboard.dismiss();
                  selectTab(nextTab);
                }}
              />
            )
          }
          footer={!isWriting && actions}
          isScrollable={false}
          showsNetworkBanner={!isWriting}
        >
          {/* Prompt stays mounted, to keep its undo history, cursor and scroll position. */}
          <View style={{ flex: 1, display: SelectedTab ? 'none' : 'flex' }}>
            <PromptTab
              isSelected={tab === 'prompt'}
              isWriting={isWriting}
              onFocusChange={setIsPromptFocused}
            />
          </View>
          {SelectedTab && (
            <ScrollView
              key={tab}
              keyboardShouldPersistTaps="handled"
              className="-mx-4 -mb-4"
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              <SelectedTab botId={savedBot?.id} />
            </ScrollView>
          )}
          {!isWriting && <EditorNotices {...{ store, syncError }} />}
        </Screen>
        <ConflictSheet
          store={store}
          isOpen={conflictSheet.isOpen}
          onClose={conflictSheet.close}
        />
      </EditorContext>
    </FormProvider>
  );
};
