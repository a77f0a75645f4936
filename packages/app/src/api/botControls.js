import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';

// Also after a failure: a request that timed out may still have taken effect.
const useControlMutation = (mutationFn, onSuccess) => {
  const invalidateResources = useInvalidateResources(
    'bot',
    'trade',
    'decision'
  );
  return useMutation({
    mutationFn,
    onSuccess,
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

/** Takes an optional `{hostType, hostDeviceId}`. */
export const useStartMutation = botId =>
  useControlMutation(
    (host = {}) => api.post(`/bots/${botId}/start`, host),
    useStoreBot()
  );

/** Takes `{closePositions}`. */
export const useStopMutation = botId =>
  useControlMutation(
    body => api.post(`/bots/${botId}/stop`, body),
    useStoreBot()
  );

/** Takes `{closePositions}` and resolves to `{openTrades}`, the positions that remain. */
export const useStopAllMutation = () =>
  useControlMutation(body => api.post('/bots/stop-all', body));

/** Resolves to `{openTrades}`, the positions that remain. */
export const useClosePositionMutation = (botId, symbol) =>
  useControlMutation(() =>
    api.post(`/bots/${botId}/positions/${encodeURIComponent(symbol)}/close`)
  );

export const useDeleteMutation = botId =>
  useControlMutation(() => api.delete(`/bots/${botId}`));

/** Takes an idempotency key: a repeat with the same key resolves to the first request's copy. */
export const useCopyMutation = botId =>
  useControlMutation(idempotencyKey =>
    api.post(`/bots/${botId}/copy`, undefined, {
      headers: { 'Idempotency-Key': idempotencyKey }
    })
  );
