import { fireEvent, screen } from '@testing-library/react-native';

import { buildSavedBot } from '../../../../testing/editorFixtures';
import { pressButton } from '../../../../testing/renderEditor';
import {
  expectText,
  pressRadio,
  renderEditorTab
} from '../../../../testing/renderLimits';

const renderRiskTab = options =>
  renderEditorTab('risk', /^Your stop at/, options);
const getInput = label => screen.getByLabelText(label);
const typeInto = (label, text) => fireEvent.changeText(getInput(label), text);

describe('the summary', () => {
  test('follows the order size as it is typed', async () => {
    await renderRiskTab();
    typeInto('Per order', '$1,000');
    await expectText('about $21');
  });

  test('shows no figure for text that is not a number', async () => {
    await renderRiskTab();
    typeInto('Stop-loss', 'two');
    await expectText('Complete the limits below to see them as money.');
  });

  test('states its example balance without a connection', async () => {
    await renderRiskTab({
      replies: { 'GET /exchange-connection': null }
    });
    await expectText(/^On an example balance of \$1,000/);
  });

  test('bases the halt of a started bot on its equity at the start of the day', async () => {
    const overview = {
      bots: [{ botId: 'bot-1', dailyLoss: { limitUsd: 200 } }]
    };
    await renderRiskTab({ replies: { 'GET /overview': overview } });
    typeInto('Daily loss limit', '10');
    await expectText('−$400');
  });
});

describe('presets', () => {
  test('a new bot starts Cautious', async () => {
    await renderRiskTab({ bot: null });
    expect(screen.getByRole('radio', { name: 'Cautious' })).toBeChecked();
  });

  test('a preset fills the limits', async () => {
    await renderRiskTab();
    await pressRadio('Balanced');
    expect(getInput('Total exposure')).toHaveDisplayValue('1,000');
  });

  test('Undo restores the limits that a preset replaced', async () => {
    await renderRiskTab();
    await pressRadio('Balanced');
    await pressRadio('Aggressive');
    await pressButton('Undo');
    expect(getInput('Per order')).toHaveDisplayValue('2,500');
  });
});

describe('fields', () => {
  test('changing the sizing mode keeps the size of the order', async () => {
    await renderRiskTab({ bot: { sizingValue: 2780 } });
    await pressRadio('% of equity');
    expect(getInput('Per order')).toHaveDisplayValue('10');
  });

  test('a value out of range gets its error when the field is left', async () => {
    await renderRiskTab();
    typeInto('Stop-loss', '80');
    fireEvent(getInput('Stop-loss'), 'blur');
    await expectText('Stop-loss must be between 0.1% and 50%');
  });

  test('turning off both directions is an error', async () => {
    await renderRiskTab({ bot: { allowLong: false } });
    fireEvent.press(screen.getByRole('switch', { name: 'Short' }));
    await expectText('Allow long positions, short positions or both');
  });

  test('only fields with decimals get the decimal keypad', async () => {
    await renderRiskTab();
    expect(getInput('Max slippage')).toHaveProp('inputMode', 'decimal');
    expect(getInput('Re-entry wait')).toHaveProp('inputMode', 'numeric');
  });

  test('leverage steps by one', async () => {
    await renderRiskTab();
    await pressButton('Raise leverage');
    await expectText('6x');
  });
});

test('names another bot that shares a market', async () => {
  const otherBot = buildSavedBot({
    id: 'bot-2',
    name: 'Funding Fade',
    symbols: ['ETH', 'SOL']
  });
  await renderRiskTab({
    replies: { 'GET /bots': { items: [buildSavedBot(), otherBot] } }
  });
  await expectText('Funding Fade also trades ETH.');
});
