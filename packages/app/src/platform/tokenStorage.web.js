import { subscribeToOtherTabs } from './otherTabs';

const KEY = 'tickwell.sessionToken';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async token => localStorage.setItem(KEY, token);
export const deleteToken = async () => localStorage.removeItem(KEY);

/** Calls `onToken` when another tab stores or deletes the token. Returns the unsubscribe function. */
export const subscribeToToken = onToken => subscribeToOtherTabs(KEY, onToken);
