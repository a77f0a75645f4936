import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SetupProgressCard } from './SetupProgressCard';
import { SetupScreen } from './SetupScreen';
import {
  brokenAccountReplies,
  connectedAccountReplies,
  newAccountReplies,
  user
} from '../../../testing/accountFixtures';
import { renderScreen } from '../../../testing/renderScreen';

test('a new account has three steps to do', async () => {
  renderScreen(SetupScreen, { replies: newAccountReplies });

  expect(await screen.findAllByText('To do')).toHaveLength(3);
});

test('the main button opens the first open step', async () => {
  const { navigations } = renderScreen(SetupScreen, {
    replies: newAccountReplies
  });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Connect your exchange' })
  );

  expect(navigations).toEqual([
    { name: 'ExchangeConnection', params: { step: 1 } }
  ]);
});

test('a failed step shows its reason', async () => {
  renderScreen(SetupScreen, { replies: brokenAccountReplies });

  expect(await screen.findByText(/no longer authorized/)).toBeOnTheScreen();
});

test('allowing notifications completes the checklist', async () => {
  renderScreen(SetupScreen, { replies: connectedAccountReplies });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Turn on notifications' })
  );

  expect(await screen.findByText('You are all set')).toBeOnTheScreen();
});

test('the progress card can be dismissed when only notifications remain', async () => {
  renderScreen(SetupProgressCard, { replies: connectedAccountReplies });

  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  await waitFor(() =>
    expect(screen.queryByText('Finish setting up')).toBeNull()
  );
});

test('the progress card asks for a missing risk acceptance', async () => {
  renderScreen(SetupProgressCard, {
    replies: {
      ...connectedAccountReplies,
      'GET /me': { ...user, riskAcceptedAt: null }
    }
  });

  expect(await screen.findByText(/accept the risk warning/)).toBeOnTheScreen();
});
