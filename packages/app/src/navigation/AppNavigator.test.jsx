import { act, render, screen } from '@testing-library/react-native';

import { AppNavigator, navigationRef } from './AppNavigator';
import { createOpenAction } from './actions';
import { createHarness } from '../../testing/harness';
import { AppProviders } from '../AppProviders';
import { usePreferences } from '../store/preferences';
import { useSession } from '../store/session';

jest.mock('expo-linking', () => ({ createURL: () => 'tickwell://' }));
jest.mock('./routes', () => {
  const { Text } = require('react-native');
  const NamedScreen = ({ route }) => <Text>{route.name} screen</Text>;
  const createRoute = (name, access) => ({
    name,
    access,
    path: `/${name}`,
    component: NamedScreen
  });
  const BrokenScreen = () => {
    throw new Error('render failed');
  };
  return {
    ROUTES: [
      createRoute('Trade', 'signedIn'),
      createRoute('BotDetail', 'signedIn'),
      createRoute('Welcome', 'public'),
      createRoute('SignIn', 'public'),
      { ...createRoute('Broken', 'public'), component: BrokenScreen }
    ]
  };
});

const renderApp = options => {
  const { element } = createHarness(AppNavigator, options);
  render(
    <AppProviders {...element.props}>
      <AppNavigator />
    </AppProviders>
  );
};

const openRoute = (name, params) =>
  act(() => navigationRef.dispatch(createOpenAction(name, params)));

afterEach(() => jest.restoreAllMocks());

test('a visitor starts on Welcome', async () => {
  renderApp({ isSignedIn: false });

  expect(await screen.findByText('Welcome screen')).toBeOnTheScreen();
});

test("remembers a visitor's protected route for after sign-in", async () => {
  renderApp({ isSignedIn: false });
  await screen.findByText('Welcome screen');

  openRoute('BotDetail', { botId: 'a' });

  expect(usePreferences.getState().routeAfterSignIn).toEqual({
    name: 'BotDetail',
    params: { botId: 'a' }
  });
});

test('a session that the server ends leads to Sign-in', async () => {
  renderApp();
  await screen.findByText('Trade screen');

  act(() =>
    useSession.setState({ token: null, signOutReason: 'Your sign-in expired.' })
  );

  expect(await screen.findByText('SignIn screen')).toBeOnTheScreen();
});

test('a render error shows the recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderApp();
  await screen.findByText('Trade screen');

  openRoute('Broken');

  expect(
    await screen.findByText('This screen hit a problem')
  ).toBeOnTheScreen();
});
