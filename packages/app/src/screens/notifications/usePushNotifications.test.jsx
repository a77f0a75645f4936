import { act, waitFor } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';

import { usePushNotifications } from './usePushNotifications';
import { buildNotification } from '../../../testing/notificationFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { invalidateChanges } from '../../api/invalidation';

const renderPush = options => {
  const navigationRef = {
    isReady: () => false,
    addListener: jest.fn(),
    removeListener: jest.fn(),
    dispatch: jest.fn()
  };
  const pushChannel = {
    register: jest.fn(async () => 'token'),
    fetchEvents: jest.fn(async () => {})
  };
  const Subject = () => {
    usePushNotifications(navigationRef);
    return null;
  };
  const harness = renderScreen(Subject, {
    services: { pushChannel },
    ...options
  });
  return { ...harness, navigationRef, pushChannel };
};

test('a notification change fetches the events', async () => {
  const { pushChannel, queryClient } = renderPush();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  pushChannel.fetchEvents.mockClear();

  await act(() =>
    invalidateChanges(queryClient, [{ resource: 'notification' }])
  );

  expect(pushChannel.fetchEvents).toHaveBeenCalledTimes(1);
});

test('a visitor is not registered', () => {
  const { pushChannel } = renderPush({ isSignedIn: false });

  expect(pushChannel.register).not.toHaveBeenCalled();
});

test('the tap that launched the app opens its decision once navigation is ready', () => {
  const data = { pushEvent: buildNotification() };
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } }
  });
  const { navigationRef } = renderPush({ isSignedIn: false });
  const [[, handleReady]] = navigationRef.addListener.mock.calls;

  handleReady();

  expect(navigationRef.dispatch.mock.calls[0][0].payload).toMatchObject({
    name: 'DecisionDetail',
    params: { decisionId: 'decision-1' }
  });
});
