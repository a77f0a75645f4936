import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';

/** @typedef {import('./schema').components['schemas']['Device']} Device */
/** @typedef {import('./schema').components['schemas']['Lease']} Lease */

/**
 * Heartbeats publish no change, so a screen that shows their times passes `refetchInterval`.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Device[]>}
 */
export const useDevices = options =>
  useQuery({
    queryKey: ['devices'],
    queryFn: async () => (await api.get('/devices')).items,
    meta: { resources: ['device'] },
    ...options
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<Lease[]>} One for each running bot. */
export const useLeases = options =>
  useQuery({
    queryKey: ['leases'],
    queryFn: async () => (await api.get('/leases')).items,
    meta: { resources: ['device', 'bot'] },
    ...options
  });

const useHostMutation = mutationFn =>
  useMutation({
    mutationFn,
    onSuccess: useInvalidateResources('device', 'bot', 'decision')
  });

/** Takes `{id}` with `name` or `backupDeviceId`. */
export const useUpdateDevice = () =>
  useHostMutation(({ id, ...changes }) => api.patch(`/devices/${id}`, changes));

export const useRemoveDevice = () =>
  useHostMutation(({ id, moveBotsToServer }) =>
    api.delete(`/devices/${id}`, { params: { moveBotsToServer } })
  );

/** Takes `{botId, host}`, where `host` is what Start takes. */
export const useMoveBot = () =>
  useHostMutation(({ botId, host }) => api.put(`/bots/${botId}/host`, host));

/** Takes bot ids. Positions stay open, with their stops. */
export const useStopBots = () =>
  useHostMutation(botIds =>
    Promise.all(botIds.map(botId => api.post(`/bots/${botId}/stop`)))
  );
