import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createDraftState, hasUnsentEdits } from './draftState';
import { synchronizeDraft } from './draftSync';
import { useMe } from '../../../api/account';
import { useBot } from '../../../api/bots';
import { NEW_BOT_ID } from '../../../api/drafts';
import { loadDraftStore } from '../../../store/drafts';
import { useSession } from '../../../store/session';

const UPLOAD_DELAY_MS = 600;

const subscribeToNothing = () => () => {};

const useLocalStore = (userId, botId) => {
  const [loaded, setLoaded] = useState(null);
  useEffect(() => {
    if (userId)
      loadDraftStore(userId, botId).then(store =>
        setLoaded({ userId, botId, store })
      );
  }, [userId, botId]);

  const store =
    loaded && loaded.userId === userId && loaded.botId === botId
      ? loaded.store
      : null;
  const hasValues = useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => Boolean(store?.getState().values)
  );
  return { store, hasValues };
};

const useUploadAfterEdit = (store, botId, refetch) =>
  useEffect(() => {
    if (!store) return;
    let timer;
    const { token } = useSession.getState();
    const unsubscribe = store.subscribe((state, previous) => {
      const isResolved =
        state.reviewedFields.length > (previous.reviewedFields?.length ?? 0);
      const isEdited =
        state.remote === previous.remote && state.values !== previous.values;
      if (!isEdited && !isResolved) return;
      clearTimeout(timer);
      timer = setTimeout(refetch, UPLOAD_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      // If this last upload fails, useUploadUnsentDrafts repeats it after a reconnect.
      if (
        token === useSession.getState().token &&
        hasUnsentEdits(store.getState())
      )
        synchronizeDraft(store, botId).catch(() => {});
    };
  }, [store, botId, refetch]);

/**
 * The signed-in user's draft of `botId` (or NEW_BOT_ID), kept in step with the server.
 *
 * `store` is a zustand store of a DraftState, and null until it has loaded. Until then
 * `loadingQuery` is the query to show a skeleton or an error for.
 */
export const useDraft = botId => {
  const isNewBot = botId === NEW_BOT_ID;
  const userQuery = useMe();
  const botQuery = useBot(isNewBot ? null : botId);
  const userId = userQuery.data?.id;
  const bot = isNewBot ? null : botQuery.data;

  const { store: localStore, hasValues } = useLocalStore(userId, botId);
  useEffect(() => {
    if (localStore && !hasValues && bot !== undefined)
      localStore.setState(createDraftState(bot));
  }, [localStore, hasValues, bot]);
  const store = hasValues ? localStore : null;

  // As a query, the exchange repeats on live changes, on reconnects and in the foreground.
  const syncQuery = useQuery({
    queryKey: ['draft', userId, botId],
    queryFn: async () => {
      await synchronizeDraft(await loadDraftStore(userId, botId), botId);
      return null;
    },
    enabled: Boolean(store),
    staleTime: 0,
    gcTime: 0,
    meta: { resources: isNewBot ? ['draft'] : ['draft', 'bot'], botId }
  });
  useUploadAfterEdit(store, botId, syncQuery.refetch);

  return {
    store,
    syncError: syncQuery.error,
    hasSynchronized: syncQuery.isFetchedAfterMount,
    loadingQuery: userId ? botQuery : userQuery
  };
};

/** Writes some form values into a draft from outside the form. An open editor follows. */
export const editDraft = (store, changes) =>
  store.setState(state => ({ values: { ...state.values, ...changes } }));
