import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor
} from '@testing-library/react-native';

import { SignInScreen } from './SignInScreen';
import { user } from '../../../testing/accountFixtures';
import {
  errorReply,
  networkErrorReply,
  renderScreen
} from '../../../testing/renderScreen';
import { useSession } from '../../store/session';

const REPLIES = {
  'POST /auth/request': {},
  'POST /auth/verify': { sessionToken: 'new-token', isNewUser: false },
  'GET /me': user,
  'PATCH /me': user
};

const renderSignIn = ({ replies, ...options } = {}) =>
  renderScreen(SignInScreen, {
    isSignedIn: false,
    replies: { ...REPLIES, ...replies },
    ...options
  });

const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

const requestLink = async () => {
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' mira@example.com ');
  await pressButton('Send sign-in link');
};

const openLink = async options => {
  const harness = renderSignIn({ params: { token: 'abc' }, ...options });
  await pressButton('Continue to Tickwell');
  return harness;
};

test('names the address that the link went to', async () => {
  renderSignIn();

  await requestLink();

  expect(
    await screen.findByText(/We sent a link to mira@example.com\./)
  ).toBeOnTheScreen();
});

test("shows the server's reason at the e-mail field", async () => {
  const reply = errorReply(422, 'Check your input.', {
    fields: { email: ['No such domain'] }
  });
  renderSignIn({ replies: { 'POST /auth/request': reply } });

  await requestLink();

  expect(await screen.findByText('No such domain')).toBeOnTheScreen();
});

test('keeps the address when the request does not arrive', async () => {
  renderSignIn({ replies: { 'POST /auth/request': networkErrorReply } });

  await requestLink();

  expect(await screen.findByText(/did not reach Tickwell/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    ' mira@example.com '
  );
});

test('a pasted code starts a session', async () => {
  renderSignIn();
  await pressButton('I already have a link or code');
  fireEvent.changeText(screen.getByLabelText('Link or code'), 'abc');

  await pressButton('Sign in');

  await waitFor(() => expect(useSession.getState().token).toBe('new-token'));
});

test('opening a link leaves its token unused', async () => {
  const { api } = renderSignIn({ params: { token: 'abc' } });

  await screen.findByText('Finish signing in');

  expect(api.history.post).toEqual([]);
});

test('an expired link leads back to the e-mail form', async () => {
  await openLink({
    replies: {
      'POST /auth/verify': errorReply(401, 'This sign-in link has expired.')
    }
  });
  expect(
    await screen.findByText('This sign-in link has expired.')
  ).toBeOnTheScreen();

  await pressButton('Request a new link');

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

test('sends the acceptance given on Welcome', async () => {
  const { api } = await openLink({ preferences: { isRiskAccepted: true } });

  await waitFor(() => expect(api.history.patch).toHaveLength(1));
});

test.each([
  { situation: 'a returning user', options: {}, expected: { name: 'Trade' } },
  {
    situation: 'a new user',
    options: {
      replies: {
        'POST /auth/verify': { sessionToken: 'new-token', isNewUser: true }
      }
    },
    expected: { name: 'Setup' }
  },
  {
    situation: 'a user who has not accepted the risk',
    options: { replies: { 'GET /me': { ...user, riskAcceptedAt: null } } },
    expected: { name: 'Welcome' }
  },
  {
    situation: 'a user who asked for a protected route',
    options: {
      preferences: {
        routeAfterSignIn: { name: 'BotDetail', params: { botId: 'a' } }
      }
    },
    expected: { name: 'BotDetail', params: { botId: 'a' } }
  }
])('$situation lands on $expected.name', async ({ options, expected }) => {
  const { navigations } = await openLink(options);

  await waitFor(() => expect(navigations).toEqual([expected]));
});
