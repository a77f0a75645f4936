import { useQuery } from '@tanstack/react-query';

import { api } from './client';

export const useDeletedBots = () =>
  useQuery({
    queryKey: ['deletedBots'],
    queryFn: async ({ signal }) =>
      (await api.get('/deleted-bots', { signal })).items,
    meta: { resources: ['bot'] }
  });

/** The bot's entry in `useDeletedBots`, or undefined. */
export const useDeletedBot = botId =>
  useDeletedBots().data?.find(({ id }) => id === botId);

/** The positions and resting entries of all the user's bots. */
export const fetchOpenTrades = async () =>
  (await api.get('/open-trades')).items;

export const useOpenTrades = () =>
  useQuery({
    queryKey: ['openTrades'],
    queryFn: fetchOpenTrades,
    staleTime: 0,
    meta: { resources: ['trade'] }
  });
