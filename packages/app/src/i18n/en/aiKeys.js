export const aiKeys = {
  title: 'AI keys',
  add: 'Add a key',
  emptyTitle: 'No AI keys yet',
  emptyMessage:
    'Your bots decide with a model you choose, on your own key from OpenAI, Anthropic, Gemini, DeepSeek, xAI or OpenRouter.',
  footnote:
    'Keys are stored encrypted and never shown again. Your provider bills you directly; a test costs less than a cent.',
  maskedKey: '{{provider}} · •••• {{last4}}',
  maskedKeyLabel: '{{provider}} key ending in {{last4}}',
  status: {
    ok: 'Working',
    untested: 'Not tested',
    invalid: 'Invalid',
    noCredit: 'No credit',
    failed: 'Test failed'
  },
  tested: 'Tested {{age}}',
  testFirst: 'Test it before starting a bot',
  test: 'Test',
  testLabel: 'Test {{label}}',
  works: '{{label}} works',
  remove: {
    label: 'Delete {{label}}',
    title: 'Delete {{label}}?',
    stopsBots_one:
      '{{names}} stops. Its open positions stay open with their stops.',
    stopsBots_other:
      '{{count}} bots stop: {{names}}. Their open positions stay open with their stops.',
    idleBots_one: '{{names}} needs another key before it can start.',
    idleBots_other: '{{names}} need another key before they can start.',
    noBots: 'No bot uses this key.',
    staysValid:
      'The key stays valid at {{provider}} until you revoke it there.',
    confirm: 'Delete key',
    done: 'Key deleted'
  },
  form: {
    title: 'Add an AI key',
    provider: 'Provider',
    key: 'API key',
    keyHint: 'Stored encrypted',
    label: 'Label',
    labelHint: 'Optional',
    submit: 'Save and test',
    submitting: 'Testing the key…',
    rejected:
      '{{provider}} does not accept this key, so it was not saved. Check the provider and copy the whole key again.',
    guideTitle: 'Where to get a key',
    guide:
      'Create one at {{site}} and add credit there. A chat subscription does not include API use.',
    guideLimit: 'Use a key only for Tickwell, and give it a spending limit.',
    openSite: 'Open {{site}}'
  },
  errors: {
    keyMissing: 'Enter a key.',
    walletSecret:
      'This looks like a wallet key or recovery phrase. Never share it. Enter your AI provider’s key.',
    keyInvalid: 'A key has no spaces or special characters. Copy it again.',
    labelTooLong: 'Use at most {{count}} characters.'
  }
};
