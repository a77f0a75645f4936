import { screen, waitFor } from '@testing-library/react-native';

import { VersionsScreen } from './VersionsScreen';
import { createVersionServer } from '../../../../testing/editorFixtures';
import { pressButton } from '../../../../testing/renderEditor';
import {
  chooseMenuOption,
  renderScreen
} from '../../../../testing/renderScreen';

const renderVersions = version => {
  const { replies, draft } = createVersionServer();
  return {
    draft,
    ...renderScreen(VersionsScreen, {
      replies,
      params: { botId: 'bot-1', version }
    })
  };
};

test('a version lists its changes and results', async () => {
  renderVersions();
  await screen.findByText('+$642.10');
  expect(
    await screen.findByRole('button', { name: /^Version 3/ })
  ).toHaveTextContent(/Prompt, Markets, Leverage.*1,152 decisions · 14 trades/);
});

test('a further page that fails shows its reason', async () => {
  const { replies } = createVersionServer();
  const { items } = replies['GET /bots/bot-1/versions'];
  renderScreen(VersionsScreen, {
    params: { botId: 'bot-1' },
    replies: {
      ...replies,
      'GET /bots/bot-1/versions': ({ params }) =>
        params.cursor
          ? [500, { code: 'error', reason: 'The page did not load.' }]
          : [200, { items, nextCursor: 'page-2' }]
    }
  });

  await pressButton('Show more');

  expect(await screen.findByText('The page did not load.')).toBeOnTheScreen();
});

test('a link with a version shows its changed words', async () => {
  renderVersions('3');
  expect(
    await screen.findByLabelText(/\(removed: 30\.\) \(added: 45\./)
  ).toBeOnTheScreen();
});

test('Restore puts the settings in the draft without publishing the bot', async () => {
  const { draft } = renderVersions(1);
  await pressButton('Restore');
  await chooseMenuOption('Restore prompt and settings');
  await waitFor(
    () =>
      expect(Object.keys(draft.values)).toEqual([
        'prompt',
        'symbols',
        'useNews',
        'maxLeverage'
      ]),
    { timeout: 5000 }
  );
});

test('Compare opens a dry run with the version', async () => {
  const { navigations } = renderVersions(2);
  await pressButton('Compare with draft in a dry run');
  expect(navigations).toMatchObject([
    { name: 'DryRun', params: { botId: 'bot-1', compareVersion: 2 } }
  ]);
});
