import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { getDeletionKey, useInvalidateResources } from './invalidation';

// Also after a failure: a request that timed out may still have taken effect.
const useControlMutation = (mutationFn, options) => {
  const invalidateResources = useInvalidateResources(
    'bot',
    'trade',
    'decision'
  );
  return useMutation({
    mutationFn,
    ...options,
    onSettled: () => {
      invalidateResources();
    }
  });
};

const useStoreBot = () => {
  const queryClient = useQueryClient();
  return bot => {
    queryClient.setQueryData(['bot', bot.id], bot);
    queryClient.setQueryData(['bots'], bots =>
      bots?.map(entry => (entry.id === bot.id ? bot : entry))
    );
  };
};

/** Takes `{hostType, hostDeviceId?, hasServerCover?}`. */
export const useStartMutation = botId =>
  useControlMutation(host => api.post(`/bots/${botId}/start`, host), {
    onSuccess: useStoreBot()
  });

/** Takes `{closePositions}`. */
export const useStopMutation = botId =>
  useControlMutation(body => api.post(`/bots/${botId}/stop`, body), {
    onSuccess: useStoreBot()
  });

/** Takes `{closePositions}` and resolves to `{openTrades}`, the positions that remain. */
export const useStopAllMutation = () =>
  useControlMutation(body => api.post('/bots/stop-all', body));

/** Resolves to `{openTrades}`, the positions that remain. */
export const useClosePositionMutation = (botId, symbol) =>
  useControlMutation(() =>
    api.post(`/bots/${botId}/positions/${encodeURIComponent(symbol)}/close`)
  );

export const useDeleteMutation = botId =>
  useControlMutation(() => api.delete(`/bots/${botId}`), {
    mutationKey: getDeletionKey(botId)
  });

/** Takes an idempotency key: a repeat with the same key resolves to the first request's copy. */
export const useCopyMutation = botId =>
  useControlMutation(idempotencyKey =>
    api.post(`/bots/${botId}/copy`, undefined, {
      headers: { 'Idempotency-Key': idempotencyKey }
    })
  );
