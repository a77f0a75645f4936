import { applyRemote, applySave, buildUpload } from './draftState';
import { createSessionEndedError } from '../../../api/ApiError';
import { fetchDraft, uploadDraft } from '../../../api/drafts';
import { useSession } from '../../../store/session';

const lastTasksByStore = new WeakMap();

// One request at a time for each draft, so that an older answer never follows a newer one.
const enqueueTask = (store, task) => {
  const { token } = useSession.getState();
  const runTask = () => {
    // The draft would otherwise be sent to the account that signed in while the task waited.
    if (token !== useSession.getState().token) throw createSessionEndedError();
    return task();
  };
  const result = (lastTasksByStore.get(store) ?? Promise.resolve()).then(
    runTask,
    runTask
  );
  lastTasksByStore.set(store, result);
  return result;
};

const exchangeDraft = async (store, botId) => {
  const mergeRemote = remote =>
    store.setState(state => applyRemote(state, remote));

  mergeRemote(await fetchDraft(botId));
  const upload = buildUpload(store.getState());
  if (!upload) return;
  store.setState(state => ({ sentValues: state.values }));
  mergeRemote(await uploadDraft(botId, upload));
};

/** Merges the server's draft into `store`, then uploads this device's edits. */
export const synchronizeDraft = (store, botId) =>
  enqueueTask(store, () =>
    exchangeDraft(store, botId).catch(error => {
      if (error.code !== 'version_conflict') throw error;
      // The bot was saved between the download and the upload.
      return exchangeDraft(store, botId);
    })
  );

/** Runs `saveBot()`, which resolves to the bot saved from `submittedValues`, and empties the draft. */
export const saveDraft = (store, submittedValues, saveBot) =>
  enqueueTask(store, async () => {
    const bot = await saveBot();
    store.setState(state => applySave(state, submittedValues, bot));
    return bot;
  });
