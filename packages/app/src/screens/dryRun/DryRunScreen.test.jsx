import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { DryRunScreen } from './DryRunScreen';
import { useOpenDryRun } from './useOpenDryRun';
import {
  addDetail,
  buildDecision,
  buildFailure
} from '../../../testing/decisionFixtures';
import {
  buildAnswer,
  buildPendingAnswer,
  createDryRunOptions,
  HOLD_ANSWER,
  TRIMMED_ANSWER
} from '../../../testing/dryRunFixtures';
import { TREND_PROMPT } from '../../../testing/editorFixtures';
import { pressButton } from '../../../testing/renderEditor';
import { expectText, pressRadio } from '../../../testing/renderLimits';
import { errorReply, renderScreen } from '../../../testing/renderScreen';
import { invalidateChanges } from '../../api/invalidation';
import { Button } from '../../components';

const PLANNED_BUY = 'Would buy 0.02566 BTC at 5x, stop $95,464';
const TWO_MODELS = {
  answers: [TRIMMED_ANSWER, HOLD_ANSWER],
  params: { decisions: 'run-1,run-2', models: 'key-1:openai/gpt-mini' }
};

// The harness has one route, so the screen mounts in place of the button that opens it.
const DryRunOpener = props => {
  const openDryRun = useOpenDryRun();
  const [isOpen, setIsOpen] = useState(false);
  const openScreen = () => {
    openDryRun(props.route.params ?? {});
    setIsOpen(true);
  };
  return isOpen ? (
    <DryRunScreen {...props} />
  ) : (
    <Button label="Open" onPress={openScreen} />
  );
};

/** With `isRequested` the owner opens the screen; without, a reload or a link does. */
const renderDryRun = async ({ isRequested = true, ...options } = {}) => {
  const harnessOptions = createDryRunOptions({
    answers: [TRIMMED_ANSWER, HOLD_ANSWER],
    ...options
  });
  const harness = renderScreen(
    isRequested ? DryRunOpener : DryRunScreen,
    harnessOptions
  );
  if (isRequested) await pressButton('Open');
  await screen.findByText(
    'Nothing is sent to the exchange.',
    {},
    { timeout: 20000 }
  );
  const listRuns = () =>
    harness.api.history.post
      .filter(({ url }) => url.includes('dry-run'))
      .map(({ data }) => JSON.parse(data));
  return { ...harness, draft: harnessOptions.draft, listRuns };
};

test('acceptance check 5: a dry run shows the decision with its validation result and places no order', async () => {
  const { api } = await renderDryRun();
  await expectText(PLANNED_BUY);
  expect(screen.getByText('Trimmed')).toBeOnTheScreen();
  expect(api.history.post.map(({ url }) => url)).toEqual([
    '/bots/bot-1/dry-run'
  ]);
});

describe('starting', () => {
  test('sends the unsaved edits', async () => {
    const { listRuns } = await renderDryRun({
      values: { sizingValue: '$1,200' }
    });
    await expectText(PLANNED_BUY);
    expect(listRuns()).toMatchObject([{ settings: { sizingValue: 1200 } }]);
  });

  test('runs a bot that has no name and is not saved', async () => {
    const values = {
      prompt: TREND_PROMPT,
      providerKeyId: 'key-1',
      model: 'anthropic/claude-sonnet'
    };
    const { api } = await renderDryRun({ bot: null, values });
    await expectText(PLANNED_BUY);
    expect(api.history.post[0].url).toBe('/dry-runs');
  });

  test('a link starts nothing', async () => {
    const { listRuns } = await renderDryRun({ isRequested: false });
    await expectText('See what this bot would do now');
    expect(listRuns()).toEqual([]);
  });

  test('a reload shows the last answers and starts nothing', async () => {
    const { listRuns } = await renderDryRun({
      isRequested: false,
      ...TWO_MODELS
    });
    await expectText('Would hold');
    expect(listRuns()).toEqual([]);
  });

  test('a double tap starts one run', async () => {
    const { listRuns } = await renderDryRun({ isRequested: false });
    const button = screen.getByRole('button', { name: 'Run' });
    fireEvent.press(button);
    fireEvent.press(button);
    await expectText(PLANNED_BUY);
    expect(listRuns()).toHaveLength(1);
  });

  test('a bot without a model runs once one is chosen', async () => {
    const { listRuns } = await renderDryRun({ bot: { model: null } });
    await expectText('This bot has no model yet');
    await pressButton('Choose a model');
    await pressRadio(/GPT mini/);
    await expectText(PLANNED_BUY);
    expect(listRuns()).toMatchObject([
      { settings: { model: 'openai/gpt-mini' } }
    ]);
  });
});

describe('the answer', () => {
  test('replaces its progress when the server publishes it', async () => {
    let answer = buildPendingAnswer('anthropic/claude-sonnet', 'askingModel');
    const { queryClient } = await renderDryRun({
      answers: [() => [200, answer]]
    });
    await expectText('Asking the model');
    answer = TRIMMED_ANSWER;
    await act(() => invalidateChanges(queryClient, [{ resource: 'decision' }]));
    await expectText(PLANNED_BUY);
  });

  test('opens into the orders that it would place', async () => {
    await renderDryRun();
    await pressButton(/Would buy/);
    await expectText('Stop-loss at $95,464');
  });

  test('states an example balance', async () => {
    await renderDryRun({
      answers: [{ ...TRIMMED_ANSWER, exampleBalanceUsd: 1000 }]
    });
    await expectText(/example balance of \$1,000/);
  });
});

describe('comparing', () => {
  test('an added model answers alone, on the snapshot of the first', async () => {
    const { listRuns } = await renderDryRun();
    await expectText(PLANNED_BUY);
    await pressButton('Add a model');
    await pressRadio(/GPT mini/);
    await expectText('Would hold');
    expect(listRuns()[1]).toMatchObject({
      variants: [{ providerKeyId: 'key-1', model: 'openai/gpt-mini' }],
      replayDecisionId: 'run-1'
    });
  });

  test('Run again asks every model in one request', async () => {
    const { listRuns } = await renderDryRun({
      isRequested: false,
      ...TWO_MODELS
    });
    await pressButton('Run again');
    await waitFor(() =>
      expect(listRuns()).toMatchObject([
        { variants: [{}, { model: 'openai/gpt-mini' }] }
      ])
    );
  });

  test('a fifth model cannot be added', async () => {
    await renderDryRun({
      isRequested: false,
      params: { models: 'key-1:a,key-1:b,key-1:c' }
    });
    await expectText('You can compare 4 models. Remove one to add another.');
  });

  test('Use this model writes it to the draft', async () => {
    const { draft } = await renderDryRun({ isRequested: false, ...TWO_MODELS });
    await pressButton('Use this model: GPT mini');
    await waitFor(
      () => expect(draft.values).toEqual({ model: 'openai/gpt-mini' }),
      { timeout: 5000 }
    );
  });

  test('a removed model leaves the screen', async () => {
    await renderDryRun({ isRequested: false, ...TWO_MODELS });
    await pressButton('Remove GPT mini');
    expect(screen.queryByText('Would hold')).toBeNull();
  });

  test('a version from the URL runs beside the current prompt', async () => {
    const { listRuns } = await renderDryRun({
      params: { compareVersion: '6' }
    });
    await expectText('Would hold');
    expect(listRuns()).toMatchObject([{ variants: [{}, { version: 6 }] }]);
  });

  test('a replay shows what the bot did beside what it would do', async () => {
    const { listRuns } = await renderDryRun({
      answers: [HOLD_ANSWER],
      params: { replayDecisionId: 'decision-1' },
      replies: { 'GET /decisions/decision-1': addDetail(buildDecision()) }
    });
    await expectText('Opened long BTC');
    await expectText('Would hold');
    expect(listRuns()).toMatchObject([{ replayDecisionId: 'decision-1' }]);
  });
});

describe('failures', () => {
  test('a provider failure shows its next step', async () => {
    await renderDryRun({
      answers: [buildAnswer(buildFailure(), 'anthropic/claude-sonnet')]
    });
    await expectText(/^Add credit or raise your spending limit/);
  });

  test('an invalid draft leads to the tab at fault', async () => {
    const { navigations } = await renderDryRun({
      values: { stopLossPct: '80' }
    });
    await pressButton('Open Risk');
    expect(navigations.at(-1)).toEqual({
      name: 'BotEditor',
      params: { botId: 'bot-1', tab: 'risk' }
    });
  });

  test('a field that the server refuses leads to its tab', async () => {
    const reason = 'LUNA is no longer traded on the exchange';
    const reply = errorReply(422, reason, {
      fields: { 'settings.symbols': reason }
    });
    await renderDryRun({ replies: { 'POST /bots/bot-1/dry-run': reply } });
    await expectText('Open Context');
  });

  test('a refused run keeps the previous answers', async () => {
    const replies = {
      'POST /bots/bot-1/dry-run': errorReply(429, 'Try again in a minute.')
    };
    await renderDryRun({ isRequested: false, ...TWO_MODELS, replies });
    await pressButton('Run again');
    await expectText(/Try again in a minute/);
    expect(screen.getByText(PLANNED_BUY)).toBeOnTheScreen();
  });
});
