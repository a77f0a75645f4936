import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  discardEdits,
  getConflicts,
  getEditedFields,
  hasUnsentEdits
} from './draftState';
import { Icon, Text, Touchable, useConfirm } from '../../../components';

const ICONS = {
  conflict: 'alert-circle',
  local: 'cloud-off',
  uploading: 'upload-cloud',
  synced: 'cloud'
};

const getStatus = (state, syncError) => {
  if (getConflicts(state).length > 0) return 'conflict';
  if (getEditedFields(state).length === 0) return null;
  if (!hasUnsentEdits(state)) return 'synced';
  return syncError ? 'local' : 'uploading';
};

/** Says where the draft is kept. A press offers to discard it, or shows its conflicts. */
export const DraftStatus = ({ store, syncError, onShowConflicts }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const status = useStore(store, state => getStatus(state, syncError));
  if (!status) return null;

  const confirmDiscard = async () => {
    const { bot } = store.getState().remote;
    const reason =
      status === 'local' && !syncError.isNetworkError
        ? `${syncError.reason} `
        : '';
    const isConfirmed = await confirm({
      title: t(
        `editor.draft.titles.${status === 'local' ? 'local' : 'synced'}`
      ),
      message:
        reason +
        t(bot ? 'editor.draft.discardEdits' : 'editor.draft.discardNew', {
          version: bot?.version
        }),
      confirmLabel: t('editor.draft.discard')
    });
    if (isConfirmed) store.setState(discardEdits);
  };

  const tone =
    status === 'conflict' || status === 'local' ? 'warning' : 'secondary';
  return (
    <Touchable
      className="-mr-1 min-h-11 flex-row items-center gap-1 rounded-control px-1"
      onPress={status === 'conflict' ? onShowConflicts : confirmDiscard}
    >
      <Icon name={ICONS[status]} size={14} tone={tone} />
      <Text variant="caption" tone={tone}>
        {t(`editor.draft.status.${status}`)}
      </Text>
      <Icon name="chevron-down" size={14} tone={tone} />
    </Touchable>
  );
};
