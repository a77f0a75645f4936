import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getNotificationPermission,
  openNotificationSettings,
  requestNotificationPermission
} from './notificationPermission';

const PERMISSION_KEY = ['notificationPermission'];

/** `requestPermission` shows the system's prompt, or its settings once the prompt was refused for good. */
export const useNotificationPermission = () => {
  const queryClient = useQueryClient();
  // Always stale, so a change made in the system's settings shows on return.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: getNotificationPermission,
    staleTime: 0
  });

  const requestPermission = async () => {
    if (permission === 'denied') await openNotificationSettings();
    if (permission === 'undetermined')
      queryClient.setQueryData(
        PERMISSION_KEY,
        await requestNotificationPermission()
      );
  };

  return { permission, requestPermission };
};
