import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProviderKey } from '../../../../testing/credentialFixtures';
import { OPENROUTER_KEY } from '../../../../testing/modelFixtures';
import { pressButton } from '../../../../testing/renderEditor';
import {
  expectText,
  pressRadio,
  renderEditorTab
} from '../../../../testing/renderLimits';
import { chooseMenuOption, errorReply } from '../../../../testing/renderScreen';

const renderModelTab = options =>
  renderEditorTab('model', 'Claude Sonnet', options);
const typeSearch = text =>
  fireEvent.changeText(screen.getByPlaceholderText(/^Search models/), text);
const expectDraftValues = (draft, expected) =>
  waitFor(() => expect(draft.values).toEqual(expected), { timeout: 5000 });

describe('the list', () => {
  test('estimates the daily cost from the bot’s tokens and frequency', async () => {
    await renderModelTab();
    // (2,060 × $3 + 200 × $15) per million tokens, 288 times.
    expect(
      await screen.findByRole('radio', { name: '$2.64' })
    ).toHaveTextContent(/Claude Sonnet/);
  });

  test('shows an unknown price as unknown', async () => {
    await renderModelTab();
    expect(screen.getByRole('radio', { name: 'Grok' })).toHaveTextContent(
      /Unknown/
    );
  });

  test('shows the measured response time', async () => {
    await renderModelTab();
    expect(screen.getByRole('radio', { name: 'GPT mini' })).toHaveTextContent(
      /Answers in about 2 s/
    );
  });

  test('finds a model by words in any order and case', async () => {
    await renderModelTab();
    typeSearch(' 217B instruct ');
    await expectText('Open Lab: Instruct 217B');
  });

  test('shows a saved model from the end of the list as selected', async () => {
    await renderModelTab({ bot: { model: 'open-lab/instruct-300b' } });
    expect(screen.getByRole('radio', { name: /Instruct 300B/ })).toBeChecked();
  });

  test('mounts only part of hundreds of rows', async () => {
    await renderModelTab();
    await pressButton('Show all 305 models');
    await expectText('Open Lab: Instruct 5B');
    expect(screen.queryByText('Open Lab: Instruct 300B')).toBeNull();
  });
});

describe('selecting', () => {
  test('a model of a new bot selects its key too', async () => {
    const { draft } = await renderModelTab({ bot: null });
    await pressRadio(/GPT mini/);
    await expectDraftValues(draft, {
      providerKeyId: 'key-1',
      model: 'openai/gpt-mini'
    });
  });

  test('another model resets the reasoning effort', async () => {
    const { draft } = await renderModelTab({
      bot: { reasoningEffort: 'high' }
    });
    await pressRadio(/GPT mini/);
    await expectDraftValues(draft, {
      model: 'openai/gpt-mini',
      reasoningEffort: null
    });
  });

  test('a key of another provider clears the model', async () => {
    const items = [OPENROUTER_KEY, buildProviderKey({ id: 'key-2' })];
    const { draft } = await renderModelTab({
      replies: { 'GET /provider-keys': { items } }
    });
    await pressButton(/^AI key/);
    await chooseMenuOption(/OpenAI · Personal/);
    await expectDraftValues(draft, { providerKeyId: 'key-2', model: null });
  });

  test('a typed name works when the list fails', async () => {
    const { draft } = await renderEditorTab(
      'model',
      'The model list did not load.',
      {
        replies: {
          'GET /provider-keys/key-1/models': errorReply(
            502,
            'OpenRouter is down.'
          )
        }
      }
    );
    typeSearch(' acme/trader-2\u200b ');
    await pressButton(/Use “acme\/trader-2”/);
    await expectDraftValues(draft, { model: 'acme/trader-2' });
  });
});

test('reasoning effort is offered only for a model that accepts it', async () => {
  await renderModelTab();
  await expectText('Reasoning effort');
  await pressRadio(/GPT mini/);
  expect(screen.queryByText('Reasoning effort')).toBeNull();
});

test('without a key it leads to adding one', async () => {
  const { navigations } = await renderEditorTab('model', 'No AI key yet', {
    replies: { 'GET /provider-keys': { items: [] } }
  });
  await pressButton('Add an AI key');
  expect(navigations).toMatchObject([{ name: 'AddAiKey' }]);
});
