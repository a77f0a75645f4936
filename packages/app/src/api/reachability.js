import { addNetworkStateListener } from 'expo-network';

import { api } from './client';
import { useNetwork } from '../store/network';

const PROBE_INTERVAL_MS = 3000;
export const MIN_REFETCH_INTERVAL_MS = 3000;

/** The client's interceptor records the outcome in the network store. */
export const probeApi = () =>
  api
    .get('/health', { timeout: PROBE_INTERVAL_MS, isAnonymous: true })
    .catch(() => {});

/** Probes while the API is unreachable, and refetches once it answers. Returns the stop function. */
export const monitorReachability = queryClient => {
  const probeTimer = setInterval(() => {
    if (!useNetwork.getState().isReachable) probeApi();
  }, PROBE_INTERVAL_MS);
  const networkSubscription = addNetworkStateListener(probeApi);

  // While some requests fail and others succeed, each refetch ends in another recovery.
  let refetchTimer = null;
  let lastRefetchTime = -Infinity;
  const refetchQueries = () => {
    refetchTimer = null;
    lastRefetchTime = performance.now();
    queryClient.invalidateQueries();
  };
  const unsubscribe = useNetwork.subscribe((state, previous) => {
    if (!state.isReachable || previous.isReachable) return;
    const delay = lastRefetchTime + MIN_REFETCH_INTERVAL_MS - performance.now();
    refetchTimer ??= setTimeout(refetchQueries, Math.max(delay, 0));
  });

  return () => {
    clearTimeout(refetchTimer);
    clearInterval(probeTimer);
    networkSubscription.remove();
    unsubscribe();
  };
};
