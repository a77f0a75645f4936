import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';

/** `data.status` is 'unavailable', 'unlinked', 'linked' or 'blocked'. */
export const useMessenger = () =>
  useQuery({
    queryKey: ['messenger'],
    queryFn: ({ signal }) => api.get('/messenger', { signal }),
    // The link is made in another app, so a return to this one must refetch.
    staleTime: 0,
    meta: { resources: ['notificationPreference', 'me'] }
  });

/** Resolves to `{code, botUsername, chatUrl, expiresAt}`, with `expiresAt` on this device's clock. */
export const useCreateLinkCode = () =>
  useMutation({
    mutationFn: async () => {
      const linkCode = await api.post('/messenger/code');
      const expiresAt = Date.now() + linkCode.expiresInSeconds * 1000;
      return { ...linkCode, expiresAt };
    }
  });

export const useSendTestMessage = () =>
  useMutation({
    mutationFn: () => api.post('/messenger/test'),
    onSettled: useInvalidateResources('notificationPreference')
  });

export const useUnlinkMessenger = () =>
  useMutation({
    mutationFn: () => api.delete('/messenger'),
    onSuccess: useInvalidateResources('notificationPreference')
  });
