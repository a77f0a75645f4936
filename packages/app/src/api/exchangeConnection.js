import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';

/** @typedef {import('./schema').components['schemas']['ExchangeConnection']} ExchangeConnection */

const PATH = '/exchange-connection';
const QUERY_KEY = ['exchangeConnection'];

/** @returns {Promise<ExchangeConnection | null>} */
const fetchConnection = ({ signal }) => api.get(PATH, { signal });

/** `data` is null while no account is connected. */
export const useExchangeConnection = () =>
  useQuery({
    queryKey: QUERY_KEY,
    queryFn: fetchConnection,
    meta: { resources: ['exchangeConnection'] }
  });

const useStoreConnection = () => {
  const queryClient = useQueryClient();
  const invalidateResources = useInvalidateResources(
    'exchangeConnection',
    'bot'
  );
  return connection => {
    queryClient.setQueryData(QUERY_KEY, connection);
    invalidateResources();
  };
};

/** Takes `{accountAddress, apiWalletPrivateKey}`. A result without `isSaved` only reports its checks. */
export const useSaveExchangeConnection = () => {
  const storeConnection = useStoreConnection();
  return useMutation({
    mutationFn: credentials => api.put(PATH, credentials),
    // The mutation cache holds the variables, and so the private key.
    gcTime: 0,
    onSuccess: connection => {
      if (connection.isSaved) storeConnection(connection);
    }
  });
};

export const useVerifyExchangeConnection = () =>
  useMutation({
    mutationFn: () => api.post(`${PATH}/verify`),
    onSuccess: useStoreConnection()
  });

/** Resolves to `{notes}`: what remains open at the exchange. */
export const useDeleteExchangeConnection = () => {
  const storeConnection = useStoreConnection();
  return useMutation({
    mutationFn: () => api.delete(PATH),
    onSuccess: () => storeConnection(null)
  });
};
