import { fireEvent, screen } from 'storybook/test';

import { EditorScreen } from '../src/screens/editor/EditorScreen';
import {
  createStory,
  errorReply,
  networkErrorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { createDryRunOptions, TRIMMED_ANSWER } from '../testing/dryRunFixtures';
import {
  buildSavedBot,
  createEditorServer,
  MARKETS,
  TREND_PROMPT
} from '../testing/editorFixtures';
import { LONG_NAME } from '../testing/longContent';

export default { title: 'Editor' };

const bot = buildSavedBot();
const EDITS = { prompt: `${TREND_PROMPT} ` };

const createEditorStory = ({
  tab,
  replies,
  presses = [],
  isOffline,
  ...draft
}) => {
  const server = createEditorServer(draft);
  return createStory(EditorScreen, {
    isOffline,
    params: { ...server.params, tab },
    replies: {
      'GET /provider-keys': { items: [] },
      ...server.replies,
      ...replies
    },
    play: async () => {
      for (const text of presses)
        await fireEvent.click(await screen.findByText(text));
    }
  });
};

const createPickerStory = reply =>
  createEditorStory({
    bot,
    tab: 'context',
    replies: { 'GET /markets': reply },
    presses: ['Add a market']
  });

export const Prompt = createEditorStory({ bot, values: EDITS });
export const NewBot = createEditorStory({});
export const FailedSave = createEditorStory({
  values: { prompt: 'Buy dips.', stopLossPct: '90' },
  presses: ['Save']
});
export const LongContent = createEditorStory({
  bot: buildSavedBot({ state: 'running', version: 128 }),
  values: {
    name: LONG_NAME,
    prompt: `Use 10x leverage on SOL. ${TREND_PROMPT.repeat(34)}`,
    stopLossPct: '3'
  }
});
export const AllChecks = createEditorStory({
  bot,
  values: {
    prompt:
      'Use 10x leverage on SOL when the daily chart is above the EMA 200 and funding is low.'
  },
  presses: [/Show all/]
});
export const Templates = createEditorStory({ presses: ['Templates'] });
export const TemplateDetail = createEditorStory({
  bot,
  presses: ['Templates', 'Squeeze breakout']
});
export const Sections = createEditorStory({ bot, presses: ['Add section'] });
export const Preview = createEditorStory({ bot, presses: ['Preview'] });
export const PreviewLoading = createEditorStory({
  bot,
  replies: { 'POST /bots/preview': pendingReply },
  presses: ['Preview']
});
export const PreviewFailed = createEditorStory({
  bot,
  replies: {
    'POST /bots/preview': errorReply(
      429,
      'Too many requests. Wait a moment and try again.'
    )
  },
  presses: ['Preview']
});
export const Conflict = createEditorStory({
  bot,
  values: {
    prompt: TREND_PROMPT.replace('over 45', 'over 50 on rising volume'),
    stopLossPct: '3'
  },
  outdatedFields: ['prompt', 'stopLossPct']
});
export const Context = createEditorStory({
  bot,
  values: EDITS,
  tab: 'context'
});
export const ContextWithDelistedMarket = createEditorStory({
  bot: buildSavedBot({
    symbols: ['FTM', ...MARKETS.map(market => market.symbol)]
  }),
  tab: 'context'
});
export const MarketPicker = createPickerStory({ items: MARKETS });
export const MarketPickerLoading = createPickerStory(pendingReply);
export const MarketPickerFailed = createPickerStory(serverErrorReply);
export const MarketPickerLongContent = createPickerStory({
  items: [
    {
      ...MARKETS[0],
      markPrice: 1234567,
      change24hPct: 1250.5,
      volume24hUsd: 9.9e11
    },
    {
      ...MARKETS[1],
      symbol: 'FARTCOIN',
      markPrice: 0.000012,
      change24hPct: -99.99,
      volume24hUsd: 12
    },
    ...Array.from({ length: 200 }, (_, index) => ({
      ...MARKETS[6],
      symbol: `kCOIN${index}`
    }))
  ]
});
export const Periods = createEditorStory({
  bot,
  tab: 'context',
  presses: ['EMA 20, 50']
});
export const Visibility = createEditorStory({
  bot,
  values: { isPublic: true },
  tab: 'visibility'
});
export const Offline = createEditorStory({
  bot,
  isOffline: true,
  replies: {
    'GET /drafts/bot-1': networkErrorReply,
    'POST /bots/preview': networkErrorReply
  },
  presses: ['Add MACD']
});
export const Loading = createEditorStory({
  bot,
  replies: { 'GET /bots/bot-1': pendingReply }
});
export const Missing = createEditorStory({
  bot,
  replies: { 'GET /bots/bot-1': errorReply(404, 'This bot does not exist.') }
});

export const Failed = createEditorStory({
  bot,
  replies: {
    'GET /bots/bot-1': serverErrorReply
  }
});
export const ContextOffline = createEditorStory({
  bot,
  tab: 'context',
  isOffline: true
});

/** Only a wide window has the panel. */
export const DryRunPanel = createStory(EditorScreen, {
  ...createDryRunOptions({ answers: [TRIMMED_ANSWER] }),
  play: pressButton('Dry run')
});
