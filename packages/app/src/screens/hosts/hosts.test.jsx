import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import { requestPermissionsAsync } from 'expo-notifications';

import { HostSelector } from './HostSelector';
import { useConfirmSignOut } from './useConfirmSignOut';
import { buildListedBot } from '../../../testing/botDetailFixtures';
import {
  buildComputer,
  buildHostReplies,
  buildPhone,
  COMPUTER_HOST,
  ON_ANDROID,
  ON_IPHONE,
  PHONE_HOST
} from '../../../testing/hostFixtures';
import { chooseMenuOption, renderScreen } from '../../../testing/renderScreen';
import { Button } from '../../components';
import { BotCard } from '../trade/BotCard';

jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'app.tickwell' } }
}));

const renderBot = (
  overrides,
  { hostStatus = ON_ANDROID, Component, ...hosts } = {}
) => {
  const bot = buildListedBot(overrides);
  const Controls = () => (
    <>
      <BotCard bot={bot} />
      <HostSelector bot={bot} />
    </>
  );
  return renderScreen(Component ?? Controls, {
    hostStatus,
    replies: {
      ...buildHostReplies({ bots: [bot], ...hosts }),
      'POST /bots/bot-1/start': bot,
      'POST /bots/bot-1/stop': bot,
      'PUT /bots/bot-1/host': bot,
      'PATCH /devices/computer': {}
    }
  });
};

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const pressStart = () => press('Start Trend Rider');
const expectBody = (requests, expected) =>
  waitFor(() =>
    expect(JSON.parse(requests.at(-1).data)).toMatchObject(expected)
  );

describe('Start', () => {
  const STOPPED = { state: 'stopped' };

  test.each([
    ['this phone', ON_ANDROID, PHONE_HOST],
    ['the server in a browser', {}, { hostType: 'server' }]
  ])('defaults to %s', async (_, hostStatus, expected) => {
    const { api } = renderBot(STOPPED, { hostStatus });

    await pressStart();

    await expectBody(api.history.post, expected);
  });

  test('uses the host that was chosen in the selector', async () => {
    const { api } = renderBot(STOPPED);
    await press(/^Runs on/);
    await press(/^Server/, 'radio');

    await pressStart();

    await expectBody(api.history.post, { hostType: 'server' });
  });

  test('asks on an iPhone whether the server takes over', async () => {
    const { api } = renderBot(STOPPED, { hostStatus: ON_IPHONE });

    await pressStart();
    await chooseMenuOption('The server takes over');

    await expectBody(api.history.post, { ...PHONE_HOST, hasServerCover: true });
  });

  test('explains blocked notifications and can go on without them', async () => {
    requestPermissionsAsync.mockResolvedValueOnce({
      granted: false,
      canAskAgain: false
    });
    const { api } = renderBot(STOPPED);

    await pressStart();
    await screen.findByText('Notifications are off');
    await chooseMenuOption('Continue without');

    await expectBody(api.history.post, PHONE_HOST);
  });

  test('opens the battery setting while the app is restricted', async () => {
    isBatteryOptimizationEnabledAsync.mockResolvedValueOnce(true);
    renderBot(STOPPED);

    await pressStart();
    await chooseMenuOption('Allow background use');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      { data: 'package:app.tickwell' }
    );
  });
});

describe('a running bot', () => {
  const SILENT = { 'bot-1': { silentSince: '2020-03-04T12:00:00Z' } };

  test.each([
    ['Studio PC', {}],
    ['This phone (backup)', { deviceId: 'phone' }],
    ['Server (covering)', { deviceId: null, isOnServer: true }]
  ])('is shown on "%s"', async (expected, lease) => {
    renderBot(COMPUTER_HOST, { leases: { 'bot-1': lease } });

    expect(
      await screen.findByRole('button', { name: `Runs on ${expected}. Change` })
    ).toBeTruthy();
  });

  test('with a silent host says since when, and does not read "Running"', async () => {
    renderBot(COMPUTER_HOST, { leases: SILENT });

    await screen.findByText(/Studio PC has not responded since Mar \d, 2020/);

    expect(screen.queryByText('Running')).toBeNull();
  });

  test('with a silent host can be moved to the server', async () => {
    const { api } = renderBot(COMPUTER_HOST, { leases: SILENT });

    await press('Move to server');

    await expectBody(api.history.put, { hostType: 'server' });
  });

  test('moves to a computer with this phone as backup', async () => {
    const { api } = renderBot(PHONE_HOST);
    await press(/^Runs on/);

    await press(/^Studio PC/, 'radio');

    await expectBody(api.history.patch, { backupDeviceId: 'phone' });
    await expectBody(api.history.put, COMPUTER_HOST);
  });

  test('is not promised a backup that is offline', async () => {
    renderBot(COMPUTER_HOST, {
      hostStatus: {},
      devices: [
        buildPhone({ isOnline: false }),
        buildComputer({ backupDeviceId: 'phone' })
      ]
    });

    await press(/^Runs on/);

    expect(await screen.findByText(/Pixel 9, is offline/)).toBeOnTheScreen();
  });

  test('cannot move to a computer that is offline', async () => {
    renderBot(PHONE_HOST, {
      devices: [buildPhone(), buildComputer({ isOnline: false })]
    });

    await press(/^Runs on/);

    expect(await screen.findByText(/^Offline since/)).toBeDisabled();
  });
});

describe('signing out on a host', () => {
  test.each([
    ['Move to server and sign out', '/bots/bot-1/host'],
    ['Stop it and sign out', '/bots/bot-1/stop']
  ])('"%s" first calls %s', async (label, expectedUrl) => {
    const onAnswer = jest.fn();
    const SignOut = () => {
      const confirmSignOut = useConfirmSignOut();
      return (
        <Button
          label="Sign out"
          onPress={() => {
            confirmSignOut({ title: 'Sign out?' }).then(onAnswer);
          }}
        />
      );
    };
    const { api, queryClient } = renderBot(PHONE_HOST, { Component: SignOut });
    await waitFor(() =>
      expect(queryClient.getQueryData(['bots'])).toBeDefined()
    );

    await press('Sign out');
    await chooseMenuOption(label);

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
    expect(api.history.map(({ url }) => url)).toContain(expectedUrl);
  });
});
