// Keeps the last known live queries on the device, so that they stay readable offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hydrate } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import { useSession } from '../store/session';

export const STORAGE_KEY = 'tickwell.offlineCache';
// Android reads at most 2 MB of one stored value, and a character takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600000;
const MAX_LIST_LENGTH = 30;
const SAVE_DELAY_MS = 1000;
// A single decision holds the model's whole input, and drafts have their own store.
const EXCLUDED_KEY_ROOTS = ['decision', 'draft', 'botVersions'];

// The token's payload names the session and, without the signature, grants nothing.
// Another version of the app can expect other shapes.
const getCacheOwner = token =>
  `${Constants.expoConfig?.version}/${token.split('.')[1]}`;

const isCacheable = ({ queryKey, meta, state }) =>
  Boolean(meta?.resources) &&
  !EXCLUDED_KEY_ROOTS.includes(queryKey[0]) &&
  state.data !== undefined &&
  state.error?.status !== 404;

// The cursor belongs to the rows that are cut off, so the next fetch replaces the whole list.
const truncateList = list =>
  list.items.length > MAX_LIST_LENGTH
    ? {
        items: list.items.slice(0, MAX_LIST_LENGTH),
        nextCursor: null,
        isTruncated: true
      }
    : list;

const serializeQuery = ({ queryKey, queryHash, meta, state }) =>
  JSON.stringify({
    queryKey,
    queryHash,
    meta,
    state: {
      data: queryKey[0] === 'pagedList' ? truncateList(state.data) : state.data,
      dataUpdatedAt: state.dataUpdatedAt,
      dataUpdateCount: 1,
      error: null,
      errorUpdateCount: 0,
      errorUpdatedAt: 0,
      status: 'success',
      isInvalidated: true
    }
  });

// A query's state object is replaced on each change, so a save serializes only what changed.
const jsonByState = new WeakMap();

const getQueryJson = query => {
  if (!jsonByState.has(query.state))
    jsonByState.set(query.state, serializeQuery(query));
  return jsonByState.get(query.state);
};

const serializeCache = (queryClient, token) => {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ predicate: isCacheable })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt
    );

  const keptQueries = [];
  let totalLength = 0;
  for (const json of newestFirst.map(getQueryJson)) {
    if (totalLength + json.length > MAX_CACHE_LENGTH) continue;
    keptQueries.push(json);
    totalLength += json.length;
  }
  return `{"owner":${JSON.stringify(getCacheOwner(token))},"queries":[${keptQueries.join(',')}]}`;
};

// A full or unavailable storage costs only the offline copy.
const ignoreStorageError = () => {};

const deleteCache = () =>
  AsyncStorage.removeItem(STORAGE_KEY).catch(ignoreStorageError);

/** Loads the current session's queries into `queryClient`. Call it after `restoreSession`. */
export const restoreOfflineCache = async queryClient => {
  const { token } = useSession.getState();
  const cache = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (token && cache?.owner === getCacheOwner(token))
    hydrate(queryClient, cache);
  else await deleteCache();
};

/** Saves after changes, and deletes the copy when the session ends. Returns the stop function. */
export const maintainOfflineCache = queryClient => {
  let saveTimer = null;

  const cancelSave = () => {
    clearTimeout(saveTimer);
    saveTimer = null;
  };
  const saveCache = () => {
    cancelSave();
    const { token } = useSession.getState();
    if (token) {
      AsyncStorage.setItem(
        STORAGE_KEY,
        serializeCache(queryClient, token)
      ).catch(ignoreStorageError);
    }
  };

  const unsubscribeFromQueries = queryClient
    .getQueryCache()
    .subscribe(({ type }) => {
      if (type === 'updated')
        saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    });
  const unsubscribeFromSession = useSession.subscribe(({ token }, previous) => {
    if (token !== previous.token) deleteCache();
  });
  // The system can end a background app, or close a tab, before the timer fires.
  const appStateSubscription = AppState.addEventListener('change', () => {
    if (saveTimer !== null) saveCache();
  });

  return () => {
    cancelSave();
    unsubscribeFromQueries();
    unsubscribeFromSession();
    appStateSubscription.remove();
  };
};
