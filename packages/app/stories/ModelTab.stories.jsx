import { EditorScreen } from '../src/screens/editor/EditorScreen';
import {
  createStory,
  errorReply,
  pendingReply,
  pressButton
} from '../testing/createStory';
import { NO_CREDIT_FAILURE } from '../testing/credentialFixtures';
import { createLimitsOptions, OPENROUTER_KEY } from '../testing/modelFixtures';

export default { title: 'Model tab' };

const MODELS_REQUEST = 'GET /provider-keys/key-1/models';

const createModelStory = ({ play, ...options } = {}) =>
  createStory(EditorScreen, {
    ...createLimitsOptions({ ...options, params: { tab: 'model' } }),
    play
  });

const typeSearch =
  text =>
  async ({ canvas, userEvent }) =>
    userEvent.type(await canvas.findByPlaceholderText(/Search models/), text);

export const Saved = createModelStory();

export const NewBot = createModelStory({ bot: null });

export const NoKey = createModelStory({
  bot: null,
  replies: { 'GET /provider-keys': { items: [] } }
});

export const LoadingModels = createModelStory({
  replies: { [MODELS_REQUEST]: pendingReply }
});

export const ListFailed = createModelStory({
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
