import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getNotificationRoute } from './events';
import { usePushRegistration } from './usePushRegistration';
import { createOpenAction } from '../../navigation/actions';
import { subscribeToNotificationTaps } from '../../platform/push/systemNotifications';
import { useServices } from '../../services';
import { useIsSignedIn } from '../../store/session';

const openNotification = (navigationRef, pushEvent) => {
  const action = createOpenAction(...getNotificationRoute(pushEvent));
  if (navigationRef.isReady()) return navigationRef.dispatch(action);

  // The tap has launched the app.
  const dispatchOnce = () => {
    navigationRef.removeListener('ready', dispatchOnce);
    navigationRef.dispatch(action);
  };
  navigationRef.addListener('ready', dispatchOnce);
};

/** Registers for push, fetches events as soon as the server announces one, and opens a tapped one. */
export const usePushNotifications = navigationRef => {
  const { pushChannel } = useServices();
  usePushRegistration();

  // As a live query, it runs after each `notification` change and after each reconnection.
  useQuery({
    queryKey: ['pushFetch'],
    queryFn: () => pushChannel.fetchEvents().then(() => null),
    enabled: useIsSignedIn(),
    meta: { resources: ['notification'] }
  });

  useEffect(
    () =>
      subscribeToNotificationTaps(pushEvent =>
        openNotification(navigationRef, pushEvent)
      ),
    [navigationRef]
  );
};
