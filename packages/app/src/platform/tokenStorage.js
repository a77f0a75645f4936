import * as SecureStore from 'expo-secure-store';

const KEY = 'tickwell.sessionToken';

// Bots run while the phone is locked, so the token must be readable then.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
};

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = token =>
  SecureStore.setItemAsync(KEY, token, OPTIONS);
export const deleteToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

/** Only a browser has other tabs that write the token. */
export const subscribeToToken = () => () => {};
