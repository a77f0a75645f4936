import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createDraftState } from './draftState';
import { deleteSentDrafts } from './unsentDrafts';
import {
  buildSavedBot,
  TREND_PROMPT
} from '../../../../testing/editorFixtures';
import {
  getPromptInput,
  pressButton,
  renderEditor,
  typePrompt
} from '../../../../testing/renderEditor';
import {
  chooseMenuOption,
  networkErrorReply
} from '../../../../testing/renderScreen';
import { endSession } from '../../../store/session';

const bot = buildSavedBot();
const OFFLINE_REPLIES = { 'GET /drafts/new': networkErrorReply };

const typeOfflineAndLeave = async userId => {
  await renderEditor({ userId, replies: OFFLINE_REPLIES });
  typePrompt('Typed offline');
  await screen.findByText('Saved on device');
  screen.unmount();
};

test('typing is written to the device at once', async () => {
  await typeOfflineAndLeave('writer');
  expect(await AsyncStorage.getItem('tickwell.draft.writer.new')).toContain(
    'Typed offline'
  );
});

test('a draft left by a killed app is uploaded at the next start', async () => {
  const state = createDraftState(null);
  state.values.prompt = 'Before the crash';
  await AsyncStorage.setItem(
    'tickwell.draft.restarted.new',
    JSON.stringify({ state, version: 0 })
  );
  const { draft } = await renderEditor({ userId: 'restarted' });
  expect(draft.values).toEqual({ prompt: 'Before the crash' });
});

test('a draft survives an expired sign-in', async () => {
  await typeOfflineAndLeave('expired');
  await endSession('Your sign-in has expired.');
  await deleteSentDrafts();
  await renderEditor({ userId: 'expired' });
  expect(getPromptInput().props.value).toBe('Typed offline');
});

test('another user does not see the draft', async () => {
  await typeOfflineAndLeave('first');
  await renderEditor({ userId: 'second' });
  expect(getPromptInput().props.value).toBe('');
});

test('an edit from another device appears while typing goes on', async () => {
  const { draft, publishDraftChange } = await renderEditor({ bot });
  typePrompt('Phone');
  draft.values = { name: 'From the computer' };
  await publishDraftChange();
  expect(screen.getByDisplayValue('From the computer')).toBeOnTheScreen();
  expect(getPromptInput().props.value).toBe('Phone');
});

test('a conflict on the prompt can keep both texts', async () => {
  const { draft, publishDraftChange } = await renderEditor({ bot });
  typePrompt('Phone');
  draft.values = { prompt: 'Computer' };
  await publishDraftChange();
  await pressButton('Keep both texts');
  await waitFor(
    () => expect(draft.values).toEqual({ prompt: 'Phone\nComputer' }),
    { timeout: 5000 }
  );
});

test('discarding goes back to the saved version', async () => {
  await renderEditor({ bot, values: { prompt: 'Edited' } });
  await pressButton('Draft saved');
  await chooseMenuOption('Discard draft');
  await waitFor(() => expect(getPromptInput().props.value).toBe(TREND_PROMPT));
});

test('a new bot that another device saves is opened', async () => {
  const { draft, publishDraftChange, navigations } = await renderEditor({
    values: { name: 'Shared' }
  });
  await screen.findByText('Draft saved');
  Object.assign(draft, { values: {}, createdBotId: 'bot-9' });
  await publishDraftChange();
  expect(navigations).toEqual([
    { name: 'BotDetail', params: { botId: 'bot-9' } }
  ]);
});
