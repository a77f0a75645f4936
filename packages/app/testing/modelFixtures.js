import { buildConnection, buildProviderKey } from './credentialFixtures';
import { buildSavedBot, createEditorServer } from './editorFixtures';

const buildModel = (
  id,
  name,
  prices,
  latencyMs = null,
  reasoningEfforts = []
) => ({
  id,
  name,
  price: prices && {
    inputUsdPerMillion: prices[0],
    outputUsdPerMillion: prices[1]
  },
  latencyMs,
  reasoningEfforts
});

export const MODELS = [
  buildModel('anthropic/claude-sonnet', 'Claude Sonnet', [3, 15], 3200, [
    'low',
    'medium',
    'high'
  ]),
  buildModel('openai/gpt-mini', 'GPT mini', [0.75, 2.5], 2100),
  buildModel('deepseek/deepseek-chat', 'DeepSeek Chat', [0.4, 0.9], 6800),
  buildModel('google/gemini-flash', 'Gemini Flash', [0.3, 2.5]),
  buildModel('x-ai/grok', 'Grok', null),
  ...Array.from({ length: 300 }, (_, index) =>
    buildModel(
      `open-lab/instruct-${index + 1}b`,
      `Open Lab: Instruct ${index + 1}B`,
      [index / 100, index / 50]
    )
  )
];

export const OPENROUTER_KEY = buildProviderKey({
  provider: 'openrouter',
  label: 'Main'
});

/**
 * The harness options for a bot whose owner has a connection, a key and its models.
 * `bot` overrides the saved bot, or is null for a new one; `values` are the draft's edits.
 */
export const createLimitsOptions = ({
  bot = {},
  values,
  params,
  replies
} = {}) => {
  const server = createEditorServer({ bot: bot && buildSavedBot(bot), values });
  return {
    draft: server.draft,
    params: { ...server.params, ...params },
    replies: {
      ...server.replies,
      'GET /exchange-connection': buildConnection({ equityUsd: 5560 }),
      'GET /provider-keys': { items: [OPENROUTER_KEY] },
      'GET /provider-keys/key-1/models': { items: MODELS },
      ...replies
    }
  };
};
