const KEY = 'tickwell.sessionToken';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async token => localStorage.setItem(KEY, token);
export const deleteToken = async () => localStorage.removeItem(KEY);

/** Calls `onToken` when another tab stores a token, or with null when it deletes it. Returns the unsubscribe function. */
export const subscribeToToken = onToken => {
  const handleStorage = ({ key, newValue }) => key === KEY && onToken(newValue);
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
};
