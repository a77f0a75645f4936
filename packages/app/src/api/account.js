import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { deleteLocalDrafts } from '../store/drafts';
import { usePreferences } from '../store/preferences';
import { endSession, startSession, useSession } from '../store/session';

const ME_KEY = ['me'];

const fetchMe = () => api.get('/me');
const acceptRisk = () => api.patch('/me', { riskAccepted: true });

export const ME_QUERY = {
  queryKey: ME_KEY,
  queryFn: fetchMe,
  meta: { resources: ['me'] }
};

export const useMe = () => useQuery(ME_QUERY);

export const useAcceptRisk = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: acceptRisk,
    onSuccess: user => queryClient.setQueryData(ME_KEY, user)
  });
};

export const requestSignInLink = email =>
  api.post('/auth/request', { email }, { isAnonymous: true });

/** `token` is a link's token or the whole link. Resolves to `{isNewUser, needsRiskAcceptance}`. */
export const signIn = async token => {
  const { sessionToken, isNewUser } = await api.post(
    '/auth/verify',
    { token },
    { isAnonymous: true }
  );
  await startSession(sessionToken);

  // The link is spent, so a failure here must not fail the sign-in. Setup asks again if needed.
  const user = await (
    usePreferences.getState().isRiskAccepted ? acceptRisk() : fetchMe()
  ).catch(() => null);
  return { isNewUser, needsRiskAcceptance: user?.riskAcceptedAt === null };
};

const revokeSession = token =>
  api.delete('/auth/session', {
    isAnonymous: true,
    endsSession: true,
    headers: { Authorization: `Bearer ${token}` }
  });

const clearLocalAccount = async () => {
  // The next person on this device accepts the risk warning for their own account.
  usePreferences.setState({ isRiskAccepted: false, routeAfterSignIn: null });
  await endSession();
  await deleteLocalDrafts();
};

/** Resolves to a note on each position or order that stays open at the exchange. */
export const deleteAccount = async () => {
  // The server first waits for the exchange to cancel entries and confirm stops.
  const { notes } = await api.delete('/me', {
    timeout: 120000,
    endsSession: true
  });
  await clearLocalAccount();
  return notes;
};

const signOut = async ({ isEverywhere }) => {
  const { token } = useSession.getState();
  if (isEverywhere) await api.delete('/auth/sessions', { endsSession: true });
  await clearLocalAccount();

  // Not awaited: this device is signed out even when the server is out of reach.
  if (!isEverywhere) revokeSession(token).catch(() => {});
};

export const useSignOut = options =>
  useMutation({ mutationFn: signOut, ...options });
