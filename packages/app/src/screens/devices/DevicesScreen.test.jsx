import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor
} from '@testing-library/react-native';

import { DevicesScreen } from './DevicesScreen';
import {
  buildHostReplies,
  ON_ANDROID,
  ON_IPHONE
} from '../../../testing/hostFixtures';
import {
  chooseMenuOption,
  networkErrorReply,
  renderScreen
} from '../../../testing/renderScreen';

const renderDevices = ({ hostStatus = ON_ANDROID, replies, ...hosts } = {}) =>
  renderScreen(DevicesScreen, {
    hostStatus,
    replies: {
      ...buildHostReplies(hosts),
      'PATCH /devices/computer': {},
      'DELETE /devices/computer': {},
      ...replies
    }
  });

const openMenu = async name => {
  // Not returned: the handler's promise settles only when the menu closes.
  fireEvent.press(
    await screen.findByRole('button', { name: `Options for ${name}` })
  );
};

const renameComputer = async name => {
  await openMenu('Studio PC');
  await chooseMenuOption('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
};

test('says how to add a device when there is none', async () => {
  renderDevices({ devices: [], bots: [], hostStatus: {} });

  expect(await screen.findByText('No devices yet')).toBeTruthy();
});

test('opens a bot that a device runs', async () => {
  const { navigations } = renderDevices();

  fireEvent.press(await screen.findByText('News Breakout'));

  expect(navigations).toEqual([
    { name: 'BotDetail', params: { botId: 'bot-3' } }
  ]);
});

test('makes this phone the backup of a computer', async () => {
  const { api } = renderDevices();

  await fireEventAsync.press(
    await screen.findByRole('switch', { name: 'This phone backs up Studio PC' })
  );

  await waitFor(() =>
    expect(api.history.patch[0].data).toBe('{"backupDeviceId":"phone"}')
  );
});

test('says that an iPhone cannot be a backup', async () => {
  renderDevices({ hostStatus: ON_IPHONE });

  expect(await screen.findByText(/cannot be a backup/)).toBeTruthy();
});

test('renames a device', async () => {
  const { api } = renderDevices();

  await renameComputer(' Office ');

  await waitFor(() =>
    expect(api.history.patch[0].data).toBe('{"name":"Office"}')
  );
});

test('refuses an empty name', async () => {
  renderDevices();

  await renameComputer('  ');

  expect(
    await screen.findByText('Name must be 1 to 60 characters')
  ).toBeTruthy();
});

test('keeps the typed name when saving fails', async () => {
  renderDevices({ replies: { 'PATCH /devices/computer': networkErrorReply } });

  await renameComputer('Office');

  await screen.findByText(/reach|connection/i);
  expect(screen.getByDisplayValue('Office')).toBeTruthy();
});

test("can move a device's bots to the server before removing it", async () => {
  const { api } = renderDevices();
  await openMenu('Studio PC');

  await chooseMenuOption('Remove');
  await chooseMenuOption('Move to server and remove');

  await waitFor(() =>
    expect(api.history.delete[0].params).toEqual({ moveBotsToServer: true })
  );
});

test('does not offer to remove this device', async () => {
  renderDevices();

  await openMenu('Pixel 9');

  await screen.findByRole('menuitem', { name: 'Rename' });
  expect(screen.queryByRole('menuitem', { name: 'Remove' })).toBeNull();
});
