import { fireEvent, screen } from '@testing-library/react-native';

import { AiKeysScreen } from './AiKeysScreen';
import {
  buildProviderKey,
  NO_CREDIT_FAILURE
} from '../../../testing/credentialFixtures';
import {
  chooseMenuOption,
  errorReply,
  renderScreen
} from '../../../testing/renderScreen';

const pressButton = async name => {
  fireEvent.press(await screen.findByRole('button', { name }));
};

const renderKeys = replies =>
  renderScreen(AiKeysScreen, {
    replies: {
      'GET /provider-keys': { items: [buildProviderKey()] },
      'GET /bots': { items: [] },
      ...replies
    }
  });

test('a key shows its last four characters and its status', async () => {
  renderKeys();

  expect(await screen.findByText('OpenAI · •••• 4f2a')).toBeOnTheScreen();
  expect(screen.getByText('Working')).toBeOnTheScreen();
});

test('the empty list leads to the form', async () => {
  const { navigations } = renderKeys({ 'GET /provider-keys': { items: [] } });
  await screen.findByText('No AI keys yet');

  await pressButton('Add a key');

  expect(navigations).toEqual([{ name: 'AddAiKey' }]);
});

test('a failed test shows its next step', async () => {
  const failedKey = buildProviderKey({
    status: 'untested',
    failure: NO_CREDIT_FAILURE
  });
  const { api } = renderKeys({
    'POST /provider-keys/key-1/test': () => {
      api.onGet('/provider-keys').reply(200, { items: [failedKey] });
      return [200, failedKey];
    }
  });

  await pressButton('Test Personal');

  expect(
    await screen.findByText(/Add credit or raise your spending limit/)
  ).toBeOnTheScreen();
});

test('deleting first names only the bots that use the key', async () => {
  const items = [
    { name: 'Trend Rider', state: 'running', providerKeyId: 'key-1' },
    { name: 'Funding Fade', state: 'stopped', providerKeyId: 'key-1' },
    { name: 'Other', state: 'running', providerKeyId: 'key-2' }
  ];
  renderKeys({ 'GET /bots': { items } });

  await pressButton('Delete Personal');

  expect(
    await screen.findByText(
      /^Trend Rider stops\..* Funding Fade needs another key/
    )
  ).toBeOnTheScreen();
});

test('a deleted key leaves the list', async () => {
  const { api } = renderKeys({
    'DELETE /provider-keys/key-1': () => {
      api.onGet('/provider-keys').reply(200, { items: [] });
      return [204];
    }
  });

  await pressButton('Delete Personal');
  await chooseMenuOption('Delete key');

  expect(await screen.findByText('No AI keys yet')).toBeOnTheScreen();
});

test('a failed deletion shows its reason', async () => {
  renderKeys({
    'DELETE /provider-keys/key-1': errorReply(409, 'Your account is busy.')
  });

  await pressButton('Delete Personal');
  await chooseMenuOption('Delete key');

  expect(await screen.findByText('Your account is busy.')).toBeOnTheScreen();
});
