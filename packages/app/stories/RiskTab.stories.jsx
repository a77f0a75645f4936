import { EditorScreen } from '../src/screens/editor/EditorScreen';
import { createStory, pendingReply, pressButton } from '../testing/createStory';
import { buildSavedBot } from '../testing/editorFixtures';
import { createLimitsOptions } from '../testing/modelFixtures';

export default { title: 'Risk tab' };

const createRiskStory = ({ play, ...options } = {}) =>
  createStory(EditorScreen, {
    ...createLimitsOptions({ ...options, params: { tab: 'risk' } }),
    play
  });

export const Saved = createRiskStory();

export const NewBotOnExampleBalance = createRiskStory({
  bot: null,
  replies: { 'GET /exchange-connection': null }
});

export const LoadingBalance = createRiskStory({
  replies: {
    'GET /exchange-connection': pendingReply,
    'GET /markets': pendingReply
  }
});

export const Warnings = createRiskStory({
  bot: {
    sizingMode: 'pctEquity',
    sizingValue: 50,
    maxLeverage: 45,
    stopLossPct: 8
  },
  replies: {
    'GET /bots': {
      items: [
        buildSavedBot({ id: 'bot-2', name: 'Funding Fade', symbols: ['ETH'] })
      ]
    }
  }
});

export const NeverTrades = createRiskStory({ bot: { sizingValue: 10 } });

export const InvalidFields = createRiskStory({
  values: {
    sizingValue: '5%',
    stopLossPct: '80',
    maxOpenPositions: '1.5',
    allowLong: false,
    allowShort: false
  },
  play: pressButton('Save')
});
