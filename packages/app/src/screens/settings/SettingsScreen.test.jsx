import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SettingsScreen } from './SettingsScreen';
import {
  connectedAccountReplies,
  user
} from '../../../testing/accountFixtures';
import { storeLocalDraft } from '../../../testing/localDrafts';
import {
  chooseMenuOption,
  networkErrorReply,
  renderScreen
} from '../../../testing/renderScreen';
import { listLocalDrafts } from '../../store/drafts';
import { usePreferences } from '../../store/preferences';
import { endSession, useSession } from '../../store/session';

const pressSignOut = async (label, replies) => {
  const harness = renderScreen(SettingsScreen, {
    replies: { ...connectedAccountReplies, ...replies }
  });
  await screen.findByText(user.email);
  fireEvent.press(screen.getByRole('button', { name: label }));
  return harness;
};

const signOut = async (label, replies) => {
  const harness = await pressSignOut(label, replies);
  await chooseMenuOption(label);
  return harness;
};

test('a visitor causes no account request', async () => {
  const { api } = renderScreen(SettingsScreen, { isSignedIn: false });

  await screen.findByText('You are not signed in');

  expect(api.history.get).toEqual([]);
});

test('stores the chosen theme', () => {
  renderScreen(SettingsScreen, { isSignedIn: false });

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferences.getState().theme).toBe('dark');
});

test.each([
  ['Sign out', '/auth/session'],
  ['Sign out everywhere', '/auth/sessions']
])('%s deletes %s and opens Welcome', async (label, path) => {
  const { api, navigations } = await signOut(label, { [`DELETE ${path}`]: {} });

  await waitFor(() => expect(navigations).toEqual([{ name: 'Welcome' }]));
  expect(api.history.delete.map(({ url }) => url)).toEqual([path]);
});

test('Sign out works while the server is unreachable', async () => {
  await signOut('Sign out', { 'DELETE /auth/session': networkErrorReply });

  await waitFor(() => expect(useSession.getState().token).toBeNull());
});

test('Sign out everywhere reports that it did not arrive, and keeps the session', async () => {
  await signOut('Sign out everywhere', {
    'DELETE /auth/sessions': networkErrorReply
  });

  expect(await screen.findByText(/did not reach Tickwell/)).toBeOnTheScreen();
  expect(useSession.getState().token).not.toBeNull();
});

test('Sign out asks before it deletes edits that only this device has', async () => {
  await storeLocalDraft(user.id, 'new', { prompt: 'Typed offline' });
  await pressSignOut('Sign out');

  await chooseMenuOption('Discard edits');
  await chooseMenuOption('Sign out');

  await waitFor(async () => expect(await listLocalDrafts()).toEqual([]));
});

test('Sign out everywhere deletes the drafts even if a 401 ends the session first', async () => {
  await storeLocalDraft(user.id, 'new');

  await signOut('Sign out everywhere', {
    'DELETE /auth/sessions': () => {
      endSession('Sign in again.');
      return [204];
    }
  });

  await waitFor(async () => expect(await listLocalDrafts()).toEqual([]));
});
