import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';
import { useIsSignedIn } from '../store/session';

/** @typedef {import('./schema').components['schemas']['ProviderKey']} ProviderKey */
/** @typedef {import('./schema').components['schemas']['ProviderModel']} ProviderModel */

const PATH = '/provider-keys';
const MODEL_LIST_STALE_MS = 5 * 60 * 1000;

/** @returns {import('@tanstack/react-query').UseQueryResult<ProviderKey[]>} */
export const useProviderKeys = () =>
  useQuery({
    queryKey: ['providerKeys'],
    queryFn: async ({ signal }) => (await api.get(PATH, { signal })).items,
    enabled: useIsSignedIn(),
    meta: { resources: ['providerKey'] }
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<ProviderModel[]>} */
export const useProviderModels = keyId =>
  useQuery({
    queryKey: ['providerModels', keyId],
    queryFn: async ({ signal }) =>
      (await api.get(`${PATH}/${keyId}/models`, { signal })).items,
    enabled: Boolean(keyId),
    staleTime: MODEL_LIST_STALE_MS
  });

const testProviderKey = keyId => api.post(`${PATH}/${keyId}/test`);
const deleteProviderKey = keyId => api.delete(`${PATH}/${keyId}`);

const addProviderKey = async values => {
  const providerKey = await api.post(PATH, values);
  // The key is stored by now. If this request fails, the list shows it as not tested.
  const testedKey = await testProviderKey(providerKey.id).catch(
    () => providerKey
  );
  if (testedKey.status === 'invalid') await deleteProviderKey(providerKey.id);
  return testedKey;
};

/** Stores and tests `{provider, label, key}`. A result with status `invalid` was not kept. */
export const useAddProviderKey = () =>
  useMutation({
    mutationFn: addProviderKey,
    // The mutation cache holds the variables, and so the key.
    gcTime: 0,
    onSettled: useInvalidateResources('providerKey')
  });

/** Resolves to the key. A failed test is in its `failure`. */
export const useTestProviderKey = () =>
  useMutation({
    mutationFn: testProviderKey,
    onSuccess: useInvalidateResources('providerKey')
  });

export const useDeleteProviderKey = () =>
  useMutation({
    mutationFn: deleteProviderKey,
    onSuccess: useInvalidateResources('providerKey', 'bot')
  });
