import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSession } from './session';

const KEY_PREFIX = 'tickwell.draft.';

const storesByKey = new Map();

/** Resolves to one user's draft of one bot, read from this device. Its state starts as `{}`. */
export const loadDraftStore = async (userId, botId) => {
  const name = `${KEY_PREFIX}${userId}.${botId}`;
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

/** Resolves to the `botId` of each draft that `userId` has on this device. */
export const listDraftBotIds = async userId => {
  const userPrefix = `${KEY_PREFIX}${userId}.`;
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter(key => key.startsWith(userPrefix))
    .map(key => key.slice(userPrefix.length));
};

export const deleteLocalDrafts = async () => {
  storesByKey.clear();
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => AsyncStorage.removeItem(key))
  );
};

// Drafts outlive a sign-in that the server ended, but not the user's own sign-out.
useSession.subscribe(({ token, signOutReason }, previous) => {
  if (previous.token && !token && !signOutReason) deleteLocalDrafts();
});
