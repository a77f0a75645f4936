import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildSavedBot, TREND_PROMPT } from '../../../testing/editorFixtures';
import {
  getPromptInput,
  pressButton,
  renderEditor,
  typePrompt
} from '../../../testing/renderEditor';
import {
  chooseMenuOption,
  errorReply,
  networkErrorReply
} from '../../../testing/renderScreen';

const bot = buildSavedBot();
const NEW_BOT_VALUES = { name: 'Trend Rider', prompt: TREND_PROMPT };

const findRequests = (requests, url) =>
  requests.filter(request => request.url === url);
const getBody = (requests, url) =>
  JSON.parse(findRequests(requests, url).at(-1).data);

describe('Save', () => {
  test('acceptance check 4: a prompt of 10 characters is refused', async () => {
    await renderEditor();
    typePrompt('0123456789');
    await pressButton('Save');
    expect(
      await screen.findByText('Prompt must be at least 20 characters')
    ).toBeOnTheScreen();
  });

  test('creates a bot and opens it', async () => {
    const { navigations } = await renderEditor({
      values: NEW_BOT_VALUES,
      replies: { 'POST /bots': bot }
    });
    await pressButton('Save');
    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'BotDetail', params: { botId: 'bot-1' } }
      ])
    );
  });

  test('repeats its idempotency key after a lost answer', async () => {
    const { api } = await renderEditor({
      values: NEW_BOT_VALUES,
      replies: { 'POST /bots': networkErrorReply }
    });
    await pressButton('Save');
    await screen.findByText(/did not reach Tickwell/);
    await pressButton('Save');
    await waitFor(() =>
      expect(findRequests(api.history.post, '/bots')).toHaveLength(2)
    );
    const [firstKey, secondKey] = findRequests(api.history.post, '/bots').map(
      ({ headers }) => headers['Idempotency-Key']
    );
    expect([firstKey.length, secondKey]).toEqual([36, firstKey]);
  });

  test('sends the version and the revision that it is based on', async () => {
    const { api, navigations } = await renderEditor({
      bot,
      values: { sizingValue: '$1,000' },
      replies: { 'PATCH /bots/bot-1': bot }
    });
    await pressButton('Save');
    await waitFor(() => expect(navigations).toHaveLength(1));
    expect(getBody(api.history.patch, '/bots/bot-1')).toMatchObject({
      version: 7,
      draftRevision: 1,
      sizingValue: 1000
    });
  });

  test('goes to the tab of an invalid field', async () => {
    await renderEditor({ bot, values: { stopLossPct: '90' } });
    await pressButton('Save');
    expect(
      await screen.findByRole('tab', {
        name: 'Risk, needs attention',
        selected: true
      })
    ).toBeOnTheScreen();
  });

  test('goes to the field that the server refuses', async () => {
    const reason = 'ETH is no longer traded on the exchange';
    await renderEditor({
      bot,
      replies: {
        'PATCH /bots/bot-1': errorReply(422, reason, {
          fields: { symbols: reason }
        })
      }
    });
    await pressButton('Save');
    expect(
      await screen.findByRole('tab', {
        name: 'Context, needs attention',
        selected: true
      })
    ).toBeOnTheScreen();
  });

  test('shows both values after a 409', async () => {
    const editor = await renderEditor({
      bot,
      values: { maxLeverage: '10' },
      replies: {
        'PATCH /bots/bot-1': () => {
          Object.assign(editor.draft, {
            bot: { ...bot, version: 8, maxLeverage: 3 },
            outdatedFields: ['maxLeverage']
          });
          return [
            409,
            { code: 'version_conflict', reason: 'Changed elsewhere.' }
          ];
        }
      }
    });
    await pressButton('Save');
    expect(await screen.findAllByText(/^(10|3)x$/)).toHaveLength(2);
  });

  test('warns beforehand that a risk edit stops a running bot', async () => {
    await renderEditor({
      bot: { ...bot, state: 'running' },
      values: { stopLossPct: '3' }
    });
    expect(
      screen.getByText('Saving these changes stops the running bot.')
    ).toBeOnTheScreen();
  });

  test('does not warn about a prompt edit of a running bot', async () => {
    await renderEditor({
      bot: { ...bot, state: 'running' },
      values: { prompt: 'Edited' }
    });
    expect(screen.queryByText(/stops the running bot/)).toBeNull();
  });

  test('does not publish without confirmation', async () => {
    const { api } = await renderEditor({ bot, values: { isPublic: true } });
    await pressButton('Save');
    await chooseMenuOption('Cancel');
    await screen.findByRole('button', { name: 'Save', busy: false });
    expect(findRequests(api.history.patch, '/bots/bot-1')).toEqual([]);
  });
});

describe('Prompt tab', () => {
  test('a template can be undone', async () => {
    await renderEditor({ bot });
    await pressButton('Templates');
    fireEvent.press(await screen.findByText('Range trader'));
    await pressButton('Use template');
    expect(getPromptInput().props.value).toContain('moving sideways');
    await pressButton('Undo');
    expect(getPromptInput().props.value).toBe(TREND_PROMPT);
  });

  test('one tap fixes a check', async () => {
    const { draft } = await renderEditor({ bot });
    await pressButton('Add MACD');
    await waitFor(
      () =>
        expect(draft.values).toEqual({
          indicators: ['ema', 'rsi', 'macd', 'atr']
        }),
      {
        timeout: 5000
      }
    );
  });

  test('the open keyboard leaves the prompt the whole screen', async () => {
    await renderEditor({ bot });
    fireEvent(getPromptInput(), 'focus');
    act(() => {
      for (const name of ['keyboardWillShow', 'keyboardDidShow'])
        DeviceEventEmitter.emit(name, {
          endCoordinates: { screenY: 500, height: 344 }
        });
    });
    expect([screen.queryByRole('tab'), screen.queryByText('Save')]).toEqual([
      null,
      null
    ]);
  });

  test('a paste past the limit is kept and counted', async () => {
    await renderEditor();
    typePrompt('📈'.repeat(8012));
    expect(await screen.findByText('12 over 8,000')).toBeOnTheScreen();
  });

  test('Preview uses the unsaved prompt', async () => {
    const { api } = await renderEditor({ bot });
    typePrompt('Unsaved');
    await pressButton('Preview');
    await screen.findByText('$2.59');
    expect(getBody(api.history.post, '/bots/preview').settings.prompt).toBe(
      'Unsaved'
    );
  });
});

describe('Context tab', () => {
  test('a market is added from a search', async () => {
    await renderEditor({ bot, tab: 'context' });
    await pressButton('Add a market');
    fireEvent.changeText(
      await screen.findByPlaceholderText('Search markets'),
      'solana'
    );
    fireEvent.press(await screen.findByRole('checkbox', { name: /^SOL/ }));
    expect(await screen.findByText('3 of 10')).toBeOnTheScreen();
  });

  test('an indicator takes a new period', async () => {
    await renderEditor({ bot, tab: 'context' });
    await pressButton('RSI 14');
    fireEvent.changeText(await screen.findByDisplayValue('14'), '7');
    await pressButton('Done');
    expect(
      await screen.findByRole('button', { name: 'RSI 7' })
    ).toBeOnTheScreen();
  });
});
