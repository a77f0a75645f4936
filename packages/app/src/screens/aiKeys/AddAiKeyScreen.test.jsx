import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AddAiKeyScreen } from './AddAiKeyScreen';
import {
  API_WALLET_KEY,
  buildProviderKey,
  RECOVERY_PHRASE
} from '../../../testing/credentialFixtures';
import {
  errorReply,
  networkErrorReply,
  renderScreen
} from '../../../testing/renderScreen';

const KEY = 'sk-0123456789';

const renderForm = replies =>
  renderScreen(AddAiKeyScreen, {
    replies: {
      'POST /provider-keys': buildProviderKey({ status: 'untested' }),
      'POST /provider-keys/key-1/test': buildProviderKey(),
      'DELETE /provider-keys/key-1': {},
      ...replies
    }
  });

const submitKey = key => {
  fireEvent.changeText(screen.getByLabelText('API key'), key);
  fireEvent.press(screen.getByRole('button', { name: 'Save and test' }));
};

const chooseProvider = async name => {
  fireEvent.press(screen.getByLabelText('Provider: OpenAI'));
  fireEvent.press(await screen.findByText(name));
};

test('sends the chosen provider and the cleaned key', async () => {
  const { api } = renderForm();
  await chooseProvider('DeepSeek');

  submitKey(` "${KEY}"\n`);
  await screen.findByText('Personal works');

  expect(JSON.parse(api.history.post[0].data)).toEqual({
    provider: 'deepseek',
    key: KEY,
    label: ''
  });
});

test('says where the chosen provider issues keys', async () => {
  renderForm();

  await chooseProvider('xAI');

  expect(
    await screen.findByRole('link', { name: 'Open console.x.ai' })
  ).toBeOnTheScreen();
});

test.each([
  ['passes', buildProviderKey()],
  ['cannot be run', networkErrorReply]
])('a stored key closes the form when its test %s', async (_, testReply) => {
  const { navigations } = renderForm({
    'POST /provider-keys/key-1/test': testReply
  });

  submitKey(KEY);

  await waitFor(() => expect(navigations).toEqual([{ name: 'AiKeys' }]));
});

test('a key that the provider rejects is not kept', async () => {
  const { api } = renderForm({
    'POST /provider-keys/key-1/test': buildProviderKey({ status: 'invalid' })
  });

  submitKey(KEY);

  expect(
    await screen.findByText(/OpenAI does not accept this key/)
  ).toBeOnTheScreen();
  expect(api.history.delete).toHaveLength(1);
});

test.each([
  ['wallet key', API_WALLET_KEY],
  ['recovery phrase', RECOVERY_PHRASE]
])('a %s is refused before any request', async (_, secret) => {
  const { api } = renderForm();

  submitKey(secret);

  expect(await screen.findByText(/Never share it/)).toBeOnTheScreen();
  expect(api.history.post).toEqual([]);
});

test('a failed save shows its reason and keeps the key', async () => {
  renderForm({ 'POST /provider-keys': errorReply(409, 'Delete one first.') });

  submitKey(KEY);

  expect(await screen.findByText('Delete one first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue(KEY);
});
