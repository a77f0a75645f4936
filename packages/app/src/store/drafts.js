import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'tickwell.draft.';

const storesByKey = new Map();

const getStorageKey = (userId, botId) => `${KEY_PREFIX}${userId}.${botId}`;

/** Resolves to one user's draft of one bot, read from this device. Its state starts as `{}`. */
export const loadDraftStore = async (userId, botId) => {
  const name = getStorageKey(userId, botId);
  if (!storesByKey.has(name)) {
    const store = createStore(
      persist(() => ({}), {
        name,
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true
      })
    );
    storesByKey.set(
      name,
      store.persist.rehydrate().then(() => store)
    );
  }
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
