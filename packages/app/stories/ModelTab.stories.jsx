import { EditorScreen } from '../src/screens/editor/EditorScreen';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import { NO_CREDIT_FAILURE } from '../testing/credentialFixtures';
import { LONG_MODEL, UNBROKEN_NAME } from '../testing/longContent';
import {
  createLimitsOptions,
  MODELS,
  OPENROUTER_KEY
} from '../testing/modelFixtures';

export default { title: 'Model tab' };

const MODELS_REQUEST = 'GET /provider-keys/key-1/models';

const createModelStory = ({ play, isOffline, ...options } = {}) =>
  createStory(EditorScreen, {
    ...createLimitsOptions({ ...options, params: { tab: 'model' } }),
    isOffline,
    play
  });

const typeSearch =
  text =>
  async ({ canvas, userEvent }) =>
    userEvent.type(await canvas.findByPlaceholderText(/Search models/), text);

export const Saved = createModelStory();

export const NewBot = createModelStory({ bot: null });

export const Empty = createModelStory({
  bot: null,
  replies: { 'GET /provider-keys': { items: [] } }
});

export const ModelsLoading = createModelStory({
  replies: { [MODELS_REQUEST]: pendingReply }
});

export const ModelsFailed = createModelStory({
  replies: {
    'GET /provider-keys': {
      items: [
        { ...OPENROUTER_KEY, provider: 'openai', failure: NO_CREDIT_FAILURE }
      ]
    },
    [MODELS_REQUEST]: errorReply(502, 'OpenAI is overloaded or down right now.')
  }
});

export const TypedName = createModelStory({
  play: typeSearch('acme/trader-2')
});

export const EstimateFailed = createModelStory({
  replies: {
    'POST /bots/preview': errorReply(
      429,
      'Too many requests. Try again in a minute.'
    )
  }
});

export const AllModels = createModelStory({ play: pressButton(/Show all/) });

export const Loading = createModelStory({
  replies: { 'GET /provider-keys': pendingReply }
});

export const Failed = createModelStory({
  replies: { 'GET /provider-keys': serverErrorReply }
});

export const Offline = createModelStory({ isOffline: true });

export const LongContent = createModelStory({
  bot: { name: UNBROKEN_NAME, model: LONG_MODEL, frequencyMin: 1 },
  replies: {
    'GET /provider-keys': {
      items: [{ ...OPENROUTER_KEY, label: UNBROKEN_NAME }]
    },
    [MODELS_REQUEST]: {
      items: [
        {
          ...MODELS[0],
          id: LONG_MODEL,
          name: LONG_MODEL,
          latencyMs: 118000,
          price: { inputUsdPerMillion: 600, outputUsdPerMillion: 2400 }
        },
        {
          ...MODELS[1],
          price: { inputUsdPerMillion: 0.001, outputUsdPerMillion: 0.001 }
        },
        ...MODELS.slice(2)
      ]
    }
  }
});
