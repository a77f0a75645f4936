import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getConflicts, getEditedFields } from './draft/draftState';
import { saveDraft, synchronizeDraft } from './draft/draftSync';
import { FIELD_NAMES, FIELDS_BY_TAB } from './form/fields';
import { isDeepEqual } from './form/formValues';
import { useCreateBot, useUpdateBot } from '../../api/bots';
import { applyServerErrors } from '../../api/formErrors';
import { useConfirm } from '../../components';
import { showErrorToast, showToast } from '../../store/toast';
import { useDoubleTapGuard } from '../useDoubleTapGuard';

export const stopsRunningBot = state =>
  state.remote.bot?.state === 'running' &&
  (getEditedFields(state).some(name => FIELDS_BY_TAB.risk.includes(name)) ||
    !state.values.providerKeyId ||
    !state.values.model);

const publishesBot = ({ remote, values }) =>
  values.isPublic && !remote.bot?.isPublic;

// A draft that the server cannot store may still normalize to valid settings.
const ignoreRefusedDraft = error => {
  if (error.status !== 422) throw error;
};

/** Returns `saveBot()`. It ends in one of the three callbacks, a toast or a declined confirmation. */
export const useSaveBot = ({
  botId,
  store,
  form,
  onSaved,
  onConflict,
  onInvalid
}) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const createBot = useCreateBot();
  const updateBot = useUpdateBot();
  const [isSaving, setIsSaving] = useState(false);
  const lastCreation = useRef(null);

  const getIdempotencyKey = settings => {
    if (!isDeepEqual(lastCreation.current?.settings, settings))
      lastCreation.current = { settings, key: randomUUID() };
    return lastCreation.current.key;
  };

  const sendSettings = (settings, { bot, revision }) => {
    const body = { ...settings, draftRevision: revision };
    return bot
      ? updateBot.mutateAsync({ ...body, botId, version: bot.version })
      : createBot.mutateAsync({
          ...body,
          idempotencyKey: getIdempotencyKey(settings)
        });
  };

  const confirmConsequence = (key, isDestructive) =>
    confirm({
      title: t(`editor.save.${key}.title`),
      message: t(`editor.save.${key}.message`),
      confirmLabel: t(`editor.save.${key}.confirm`),
      isDestructive
    });

  const reportErrors = errors => {
    const name = FIELD_NAMES.find(field => field in errors);
    onInvalid(
      name,
      form.getFieldState(name).error?.message ?? errors[name].message
    );
  };

  const submitSettings = async settings => {
    const state = store.getState();
    if (stopsRunningBot(state) && !(await confirmConsequence('stop', true)))
      return;
    if (publishesBot(state) && !(await confirmConsequence('publish', false)))
      return;
    onSaved(
      await saveDraft(store, state.values, () =>
        sendSettings(settings, state.remote)
      )
    );
  };

  const hasConflicts = () => getConflicts(store.getState()).length > 0;

  const handleFailure = async error => {
    if (error.code === 'version_conflict') {
      await synchronizeDraft(store, botId).catch(showErrorToast);
      return hasConflicts() ? onConflict() : showToast(t('editor.save.merged'));
    }
    if (!FIELD_NAMES.some(name => name in (error.fields ?? {})))
      return showErrorToast(error);
    applyServerErrors(form, error);
    reportErrors(error.fields);
  };

  const saveBot = useDoubleTapGuard(async () => {
    setIsSaving(true);
    try {
      await form.handleSubmit(async () => {
        // Save includes what was typed on another device, so it validates again after the merge.
        await synchronizeDraft(store, botId).catch(ignoreRefusedDraft);
        if (hasConflicts()) return onConflict();
        await form.handleSubmit(submitSettings, reportErrors)();
      }, reportErrors)();
    } catch (error) {
      await handleFailure(error);
    }
    setIsSaving(false);
  });

  return { saveBot, isSaving };
};
