import { useQuery } from '@tanstack/react-query';

import { api } from './client';

/**
 * The exchange's markets, the most traded first.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['Market'][]>}
 */
export const useMarkets = ({ refetchInterval } = {}) =>
  useQuery({
    queryKey: ['markets'],
    queryFn: async ({ signal }) =>
      (await api.get('/markets', { signal })).items,
    refetchInterval
  });
