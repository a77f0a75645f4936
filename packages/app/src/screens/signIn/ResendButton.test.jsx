import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { ResendButton } from './ResendButton';
import { renderScreen } from '../../../testing/renderScreen';

jest.useFakeTimers();

const renderAfter = elapsedMs => {
  const harness = renderScreen(
    () => <ResendButton email="mira@example.com" />,
    { replies: { 'POST /auth/request': {} } }
  );
  act(() => jest.advanceTimersByTime(elapsedMs));
  return harness;
};

test('is disabled until 30 seconds have passed', () => {
  renderAfter(29000);

  expect(screen.getByRole('button', { name: 'Resend in 1 s' })).toBeDisabled();
});

test('a resend requests a link and restarts the wait', async () => {
  const { api } = renderAfter(30000);

  await fireEventAsync.press(
    screen.getByRole('button', { name: 'Resend link' })
  );

  expect(
    await screen.findByRole('button', { name: 'Resend in 30 s' })
  ).toBeDisabled();
  expect(api.history.post).toHaveLength(1);
});
