import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useNetwork } from './network';
import { subscribeToOtherTabs } from '../platform/otherTabs';

const KEY_PREFIX = 'tickwell.draft.';

const storesByKey = new Map();

const getStorageKey = (userId, botId) => `${KEY_PREFIX}${userId}.${botId}`;

const openStore = async name => {
  const store = createStore(
    persist(() => ({}), {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true
    })
  );
  // Offline, the server cannot merge two tabs' edits, and each would overwrite the other's copy.
  subscribeToOtherTabs(name, () => {
    if (!useNetwork.getState().isReachable) store.persist.rehydrate();
  });
  await store.persist.rehydrate();
  return store;
};

/** Resolves to one user's draft of one bot, read from this device. Its state starts as `{}`. */
export const loadDraftStore = async (userId, botId) => {
  const name = getStorageKey(userId, botId);
  if (!storesByKey.has(name)) storesByKey.set(name, openStore(name));
  return storesByKey.get(name);
};

/** Resolves to the `{userId, botId}` of each draft on this device. */
export const listLocalDrafts = async () =>
  (await AsyncStorage.getAllKeys())
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length).split('.'))
    .map(([userId, botId]) => ({ userId, botId }));

export const deleteLocalDraft = ({ userId, botId }) => {
  const key = getStorageKey(userId, botId);
  storesByKey.delete(key);
  return AsyncStorage.removeItem(key);
};

export const deleteLocalDrafts = async () =>
  Promise.all((await listLocalDrafts()).map(deleteLocalDraft));
