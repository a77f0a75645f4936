import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services';
import { useIsSignedIn } from '../../store/session';

const RETRY_INTERVAL_MS = 30000;

/** Registers this device for push once per session. `data` is the token. */
export const usePushRegistration = () => {
  const { pushChannel } = useServices();
  return useQuery({
    queryKey: ['pushRegistration'],
    queryFn: () => pushChannel.register(),
    enabled: useIsSignedIn(),
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && RETRY_INTERVAL_MS
  });
};
