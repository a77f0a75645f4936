import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { usePreferences } from '../store/preferences';
import { endSession, startSession } from '../store/session';

const ME_KEY = ['me'];

const fetchMe = () => api.get('/me');
const acceptRisk = () => api.patch('/me', { riskAccepted: true });

export const useMe = () =>
  useQuery({ queryKey: ME_KEY, queryFn: fetchMe, meta: { resources: ['me'] } });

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

const signOut = async ({ isEverywhere }) => {
  if (isEverywhere) await api.delete('/auth/sessions');
  // This device forgets its token even when the server is out of reach.
  else await api.delete('/auth/session', { timeout: 5000 }).catch(() => {});

  // The next person on this device accepts the risk warning for their own account.
  usePreferences.setState({ isRiskAccepted: false, routeAfterSignIn: null });
  await endSession();
};

export const useSignOut = options =>
  useMutation({ mutationFn: signOut, ...options });
