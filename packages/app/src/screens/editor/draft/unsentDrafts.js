import { hasUnsentEdits } from './draftState';
import {
  deleteLocalDraft,
  listLocalDrafts,
  loadDraftStore
} from '../../../store/drafts';

const loadLocalDraft = async ({ userId, botId }) => {
  const store = await loadDraftStore(userId, botId);
  const state = store.getState();
  const isUnsent = Boolean(state.values) && hasUnsentEdits(state);
  return { userId, botId, store, isUnsent };
};

const loadLocalDrafts = async () =>
  Promise.all((await listLocalDrafts()).map(loadLocalDraft));

/** Resolves to the `{userId, botId, store}` of each draft with edits that only this device has. */
export const listUnsentDrafts = async userId =>
  (await loadLocalDrafts()).filter(
    draft => draft.userId === userId && draft.isUnsent
  );

/** Deletes the local drafts that the server also has. */
export const deleteSentDrafts = async () => {
  const drafts = await loadLocalDrafts();
  await Promise.all(
    drafts.filter(({ isUnsent }) => !isUnsent).map(deleteLocalDraft)
  );
};
