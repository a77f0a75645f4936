import { EditorScreen } from '../src/screens/editor/EditorScreen';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { buildConnection } from '../testing/credentialFixtures';
import { buildSavedBot } from '../testing/editorFixtures';
import { LONG_NAME, UNBROKEN_NAME } from '../testing/longContent';
import { createLimitsOptions } from '../testing/modelFixtures';

export default { title: 'Risk tab' };

const createRiskStory = ({ play, isOffline, ...options } = {}) =>
  createStory(EditorScreen, {
    ...createLimitsOptions({ ...options, params: { tab: 'risk' } }),
    isOffline,
    play
  });

export const Saved = createRiskStory();

export const NewBotOnExampleBalance = createRiskStory({
  bot: null,
  replies: { 'GET /exchange-connection': null }
});

export const Loading = createRiskStory({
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

export const Failed = createRiskStory({
  replies: {
    'GET /exchange-connection': serverErrorReply,
    'GET /markets': serverErrorReply
  }
});

export const Offline = createRiskStory({ isOffline: true });

export const LongContent = createRiskStory({
  bot: {
    name: LONG_NAME,
    sizingValue: 99999999.99,
    maxExposureUsd: 100000000,
    maxLeverage: 50,
    stopLossPct: 0.1,
    takeProfitPct: 1000,
    maxDailyLossPct: 100,
    reentryCooldownMin: 10080
  },
  replies: {
    'GET /exchange-connection': buildConnection({ equityUsd: 98765432.1 }),
    'GET /bots': {
      items: [buildSavedBot({ id: 'bot-2', name: UNBROKEN_NAME })]
    }
  }
});
