import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startLiveUpdates } from './liveUpdates';
import { monitorReachability } from './reachability';
import { useServices } from '../services';
import { useSession } from '../store/session';

/** Runs the socket, the reachability probe and the refetch on return to the foreground. */
export const useServerConnection = () => {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useSession(state => state.token);

  useEffect(() => monitorReachability(queryClient), [queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (token) return startLiveUpdates({ apiUrl, token, queryClient });
  }, [apiUrl, token, queryClient]);

  // One account's data must not outlive its session.
  useEffect(
    () =>
      useSession.subscribe((state, previous) => {
        if (previous.token && state.token !== previous.token)
          queryClient.clear();
      }),
    [queryClient]
  );
};
