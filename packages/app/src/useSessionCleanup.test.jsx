import { act, waitFor } from '@testing-library/react-native';
import { dismissAllNotificationsAsync } from 'expo-notifications';

import { deleteSavedCsvFiles } from './platform/saveCsv';
import { subscribeToToken } from './platform/tokenStorage';
import { listLocalDrafts } from './store/drafts';
import { endSession, useSession } from './store/session';
import { useSessionCleanup } from './useSessionCleanup';
import { storeLocalDraft } from '../testing/localDrafts';
import { renderScreen } from '../testing/renderScreen';

jest.mock('./platform/saveCsv', () => ({ deleteSavedCsvFiles: jest.fn() }));
jest.mock('./platform/tokenStorage', () => ({
  deleteToken: jest.fn(),
  subscribeToToken: jest.fn()
}));

const Subject = () => {
  useSessionCleanup();
  return null;
};

const expireSession = () => act(() => endSession('Your sign-in has expired.'));

beforeEach(() => jest.clearAllMocks());

test('the end of a session clears its queries', async () => {
  const { queryClient } = renderScreen(Subject);
  queryClient.setQueryData(['bots'], []);

  await expireSession();

  expect(queryClient.getQueryData(['bots'])).toBeUndefined();
});

test.each([
  ['notifications', dismissAllNotificationsAsync],
  ['exported files', deleteSavedCsvFiles]
])('the end of a session removes its %s', async (_, remove) => {
  renderScreen(Subject);

  await expireSession();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('the end of a session keeps only the drafts with unsent edits', async () => {
  await storeLocalDraft('owner', 'sent');
  await storeLocalDraft('owner', 'unsent', { prompt: 'Typed offline' });
  renderScreen(Subject);

  await expireSession();

  await waitFor(async () =>
    expect(await listLocalDrafts()).toEqual([
      { userId: 'owner', botId: 'unsent' }
    ])
  );
});

test.each([
  { storedToken: null, expected: null },
  { storedToken: 'other-token', expected: null },
  { storedToken: 'session-token', expected: 'session-token' }
])(
  'after another tab stores $storedToken, the token is $expected',
  async ({ storedToken, expected }) => {
    renderScreen(Subject);
    const [onToken] = subscribeToToken.mock.lastCall;

    await act(async () => onToken(storedToken));

    expect(useSession.getState().token).toBe(expected);
  }
);
