import { createDraftState } from '../src/screens/editor/draft/draftState';
import { loadDraftStore } from '../src/store/drafts';

/** Stores a draft on the device. `unsentValues` are the edits that the server lacks. */
export const storeLocalDraft = async (userId, botId, unsentValues) => {
  const store = await loadDraftStore(userId, botId);
  const state = createDraftState(null);
  store.setState({ ...state, values: { ...state.values, ...unsentValues } });
  return store;
};
