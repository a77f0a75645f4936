import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor
} from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getPermissionsAsync } from 'expo-notifications';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import {
  buildPreferences,
  linkCode
} from '../../../testing/notificationFixtures';
import {
  errorReply,
  pendingReply,
  renderScreen
} from '../../../testing/renderScreen';
import { invalidateChanges } from '../../api/invalidation';

const renderSettings = (replies, services) =>
  renderScreen(NotificationSettingsScreen, {
    services,
    replies: {
      'GET /messenger': { status: 'unlinked' },
      'GET /notification-preferences': buildPreferences(),
      'POST /messenger/code': linkCode,
      ...replies
    }
  });

const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const findFillSwitch = () =>
  screen.findByRole('switch', { name: 'Order filled by Push' });

test('a switch moves at once and sends only its own channel', async () => {
  const { api } = renderSettings({
    'PATCH /notification-preferences': pendingReply
  });
  const fillSwitch = await findFillSwitch();

  fireEvent.press(fillSwitch);

  await waitFor(() => expect(fillSwitch).not.toBeChecked());
  expect(JSON.parse(api.history.patch[0].data)).toEqual({
    event: 'orderFilled',
    push: false
  });
});

test('a switch that was not saved moves back and shows the reason', async () => {
  renderSettings({
    'PATCH /notification-preferences': errorReply(500, 'Not saved.')
  });

  fireEvent.press(await findFillSwitch());

  await screen.findByText('Not saved.');
  await waitFor(async () => expect(await findFillSwitch()).toBeChecked());
});

test('a server without Telegram has no Telegram switches', async () => {
  renderSettings({ 'GET /messenger': { status: 'unavailable' } });

  await findFillSwitch();

  expect(screen.queryAllByRole('switch', { name: /Telegram/ })).toEqual([]);
});

test('the link code can be copied', async () => {
  renderSettings();
  await pressButton('Link Telegram');

  await pressButton('Copy the code');

  await screen.findByText('Code copied.');
  expect(setStringAsync).toHaveBeenCalledWith(linkCode.code);
});

test('an expired code is replaced by the offer of a new one', async () => {
  renderSettings({
    'POST /messenger/code': { ...linkCode, expiresInSeconds: 0 }
  });

  await pressButton('Link Telegram');

  await screen.findByRole('button', { name: 'Get a new code' });
  expect(screen.queryByText(linkCode.code)).toBeNull();
});

test('the link is confirmed when the server announces it', async () => {
  const { api, queryClient } = renderSettings();
  await pressButton('Link Telegram');
  await screen.findByText(linkCode.code);

  api.onGet('/messenger').reply(200, { status: 'linked' });
  await act(() =>
    invalidateChanges(queryClient, [{ resource: 'notificationPreference' }])
  );

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});

test('a denied permission is stated', async () => {
  getPermissionsAsync.mockResolvedValueOnce({
    granted: false,
    canAskAgain: false
  });

  renderSettings();

  expect(await screen.findByText(/blocked in your settings/)).toBeOnTheScreen();
});

test('a failed registration is stated', async () => {
  getPermissionsAsync.mockResolvedValueOnce({ granted: true });

  renderSettings(
    {},
    { pushChannel: { register: () => Promise.reject(new Error('timeout')) } }
  );

  expect(
    await screen.findByText(/could not register for push/)
  ).toBeOnTheScreen();
});
