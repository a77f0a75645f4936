import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WelcomeScreen } from './WelcomeScreen';
import { user } from '../../../testing/accountFixtures';
import { renderScreen } from '../../../testing/renderScreen';

const acceptRisk = () =>
  fireEvent.press(screen.getByRole('checkbox', { name: 'I understand' }));

test('requires the acceptance before sign-in', () => {
  const { navigations } = renderScreen(WelcomeScreen, { isSignedIn: false });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in with e-mail' }));

  expect(screen.getByText(/Confirm that you understand/)).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

test.each([
  ['Sign in with e-mail', 'SignIn'],
  ['Browse the leaderboard', 'Leaderboard']
])('after the acceptance, %s opens %s', (label, name) => {
  const { navigations } = renderScreen(WelcomeScreen, { isSignedIn: false });
  acceptRisk();

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(navigations).toEqual([{ name }]);
});

test("saves a signed-in user's acceptance to the account", async () => {
  const { api, navigations } = renderScreen(WelcomeScreen, {
    replies: { 'PATCH /me': user }
  });
  acceptRisk();

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(navigations).toEqual([{ name: 'Setup' }]));
  expect(JSON.parse(api.history.patch[0].data)).toEqual({ riskAccepted: true });
});
