import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { useInvalidateResources } from './invalidation';
import { usePagedList } from './pagedList';

const PREFERENCES_PATH = '/notification-preferences';
const PREFERENCES_KEY = ['notificationPreferences'];

export const useNotifications = () =>
  usePagedList({
    path: '/notifications',
    meta: { resources: ['notification'] }
  });

export const useUnreadCount = () =>
  useQuery({
    queryKey: ['unreadNotificationCount'],
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
    meta: { resources: ['notification'] }
  }).data?.unreadCount ?? 0;

/** Takes the id of the newest notification that was shown. */
export const useMarkRead = () =>
  useMutation({
    mutationFn: newestId => api.post('/notifications/read', { newestId }),
    onSuccess: useInvalidateResources('notification')
  });

export const useNotificationPreferences = () =>
  useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: async ({ signal }) =>
      (await api.get(PREFERENCES_PATH, { signal })).items,
    meta: { resources: ['notificationPreference'] }
  });

/** Takes the new value of one switch. The changes of one switch are sent in order. */
export const useUpdatePreference = (event, channel) => {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `${event}.${channel}` },
    mutationFn: isEnabled =>
      api.patch(PREFERENCES_PATH, { event, [channel]: isEnabled }),
    // Awaited, so that the mutation is pending until the list has the new value.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY })
  });
};
