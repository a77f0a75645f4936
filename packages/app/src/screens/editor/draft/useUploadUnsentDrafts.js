import { useQuery } from '@tanstack/react-query';

import { synchronizeDraft } from './draftSync';
import { listUnsentDrafts } from './unsentDrafts';
import { ME_QUERY } from '../../../api/account';
import { deleteLocalDraft } from '../../../store/drafts';
import { useSession } from '../../../store/session';

// A draft that fails or conflicts stays on the device, and its editor shows why.
const uploadDraft = draft =>
  synchronizeDraft(draft.store, draft.botId).catch(
    // The bot was deleted, so its draft has no editor.
    error => error.code === 'not_found' && deleteLocalDraft(draft)
  );

const uploadUnsentDrafts = async ({ client }) => {
  const { id: userId } = await client.ensureQueryData(ME_QUERY);
  await Promise.all((await listUnsentDrafts(userId)).map(uploadDraft));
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
