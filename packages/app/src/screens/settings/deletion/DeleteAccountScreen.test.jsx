import { fireEvent, screen } from '@testing-library/react-native';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { openTrades } from '../../../../testing/notificationFixtures';
import {
  chooseMenuOption,
  errorReply,
  renderScreen
} from '../../../../testing/renderScreen';
import { endSession, useSession } from '../../../store/session';

const chooseDeletion = async (optionLabel, replies) => {
  const harness = renderScreen(DeleteAccountScreen, {
    replies: {
      'GET /open-trades': { items: openTrades },
      'POST /bots/stop-all': { openTrades: [] },
      'DELETE /me': { notes: [] },
      ...replies
    }
  });
  await screen.findByText('Long 0.0103 BTC');
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  await chooseMenuOption(optionLabel);
  return harness;
};

test('closing positions precedes the deletion', async () => {
  const { api } = await chooseDeletion('Close positions and delete');

  await screen.findByText('Your account is deleted');

  const writes = api.history.filter(({ method }) => method !== 'get');
  expect(writes.map(({ url, data }) => [url, data])).toEqual([
    ['/bots/stop-all', '{"closePositions":true}'],
    ['/me', undefined]
  ]);
});

test('a position that could not be closed prevents the deletion', async () => {
  const { api } = await chooseDeletion('Close positions and delete', {
    'POST /bots/stop-all': { openTrades }
  });

  await screen.findByText(/nothing was deleted/);

  expect(api.history.delete).toEqual([]);
});

test('what stays open is shown, even if the session ends before the reply', async () => {
  const { navigations } = await chooseDeletion('Delete and leave them open', {
    'DELETE /me': async () => {
      await endSession('Sign in to continue.');
      return [200, { notes: ['BTC is still open.'] }];
    }
  });

  expect(await screen.findByText('BTC is still open.')).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

test('a failed deletion keeps the session', async () => {
  await chooseDeletion('Delete and leave them open', {
    'DELETE /me': errorReply(500, 'Try again.')
  });

  await screen.findByText('Try again.');

  expect(useSession.getState().token).not.toBeNull();
});

test('a visitor is sent to Welcome', () => {
  const { navigations } = renderScreen(DeleteAccountScreen, {
    isSignedIn: false
  });

  expect(navigations).toEqual([{ name: 'Welcome' }]);
});
