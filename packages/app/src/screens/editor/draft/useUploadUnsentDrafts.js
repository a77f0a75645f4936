import { useQuery } from '@tanstack/react-query';

import { hasUnsentEdits } from './draftState';
import { synchronizeDraft } from './draftSync';
import { ME_QUERY } from '../../../api/account';
import { listDraftBotIds, loadDraftStore } from '../../../store/drafts';
import { useSession } from '../../../store/session';

const uploadUnsentDraft = async (userId, botId) => {
  const store = await loadDraftStore(userId, botId);
  const state = store.getState();
  if (state.values && hasUnsentEdits(state))
    await synchronizeDraft(store, botId);
};

const uploadUnsentDrafts = async ({ client }) => {
  const { id: userId } = await client.ensureQueryData(ME_QUERY);
  const botIds = await listDraftBotIds(userId);
  // A draft that fails or conflicts stays on the device, and its editor shows why.
  await Promise.allSettled(
    botIds.map(botId => uploadUnsentDraft(userId, botId))
  );
  return null;
};

/** Uploads edits that were typed offline, also when their editor is no longer open. */
export const useUploadUnsentDrafts = () => {
  const token = useSession(state => state.token);

  // As a live query, it repeats on reconnects and in the foreground.
  useQuery({
    queryKey: ['draft', 'unsent', token],
    queryFn: uploadUnsentDrafts,
    enabled: Boolean(token),
    meta: { resources: [] }
  });
};
