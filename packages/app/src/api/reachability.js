import { addNetworkStateListener } from 'expo-network';

import { api } from './client';
import { useNetwork } from '../store/network';

const PROBE_INTERVAL_MS = 3000;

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
  const unsubscribe = useNetwork.subscribe((state, previous) => {
    if (state.isReachable && !previous.isReachable)
      queryClient.invalidateQueries();
  });

  return () => {
    clearInterval(probeTimer);
    networkSubscription.remove();
    unsubscribe();
  };
};
