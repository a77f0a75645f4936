const KEY = 'tickwell.sessionToken';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async token => localStorage.setItem(KEY, token);
export const deleteToken = async () => localStorage.removeItem(KEY);
