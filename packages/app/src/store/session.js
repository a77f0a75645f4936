import { create } from 'zustand';

import { deleteToken, readToken, writeToken } from '../platform/tokenStorage';

export const useSession = create(() => ({ token: null, signOutReason: null }));

export const useIsSignedIn = () => useSession(state => state.token !== null);

export const restoreSession = async () =>
  useSession.setState({ token: await readToken() });

export const startSession = async token => {
  await writeToken(token);
  useSession.setState({ token, signOutReason: null });
};

/** @param {string | null} [signOutReason] The server's text, when it ended the session. */
export const endSession = async (signOutReason = null) => {
  useSession.setState({ token: null, signOutReason });
  await deleteToken();
};
