export const PROVIDERS = {
  openai: {
    name: 'OpenAI',
    initials: 'OA',
    site: 'platform.openai.com',
    keysPath: '/api-keys'
  },
  anthropic: {
    name: 'Anthropic',
    initials: 'An',
    site: 'platform.claude.com',
    keysPath: '/settings/keys'
  },
  gemini: {
    name: 'Gemini',
    initials: 'Ge',
    site: 'aistudio.google.com',
    keysPath: '/apikey'
  },
  deepseek: {
    name: 'DeepSeek',
    initials: 'DS',
    site: 'platform.deepseek.com',
    keysPath: '/api_keys'
  },
  xai: { name: 'xAI', initials: 'xA', site: 'console.x.ai', keysPath: '/' },
  openrouter: {
    name: 'OpenRouter',
    initials: 'OR',
    site: 'openrouter.ai',
    keysPath: '/settings/keys'
  }
};
