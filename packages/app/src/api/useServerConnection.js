import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { invalidateLiveQueries } from './invalidation';
import { startLiveUpdates } from './liveUpdates';
import { maintainOfflineCache } from './offlineCache';
import { monitorReachability } from './reachability';
import { shareSessionWithShell } from '../platform/desktopShell';
import { useServices } from '../services';
import { useSession } from '../store/session';

/** Runs the socket, the reachability probe, the offline cache and the refetch on return to the foreground. */
export const useServerConnection = () => {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useSession(state => state.token);

  useEffect(() => monitorReachability(queryClient), [queryClient]);
  useEffect(() => maintainOfflineCache(queryClient), [queryClient]);
  useEffect(() => shareSessionWithShell(apiUrl), [apiUrl]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      // A suspended app's socket can look connected after it has missed events.
      if (state === 'active') invalidateLiveQueries(queryClient);
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, [queryClient]);

  useEffect(() => {
    if (token) return startLiveUpdates({ apiUrl, token, queryClient });
  }, [apiUrl, token, queryClient]);
};
