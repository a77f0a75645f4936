export const dryRun = {
  title: 'Dry run',
  draft: 'Draft',
  marketAsOf: 'market as of {{time}}',
  nothingSent: 'Nothing is sent to the exchange.',
  exampleBalance:
    'No exchange account was connected, so this uses an example balance of {{balance}}.',
  outdated:
    'You have edited the bot since this run. Run again to try the changes.',
  notStarted: 'The dry run did not start.',
  openTab: 'Open {{tab}}',
  intro: {
    live: {
      title: 'See what this bot would do now',
      message:
        'Its model reads the live market and answers once. Your AI provider bills that one call.'
    },
    replay: {
      title: 'Replay it with your current draft',
      message:
        'The model gets the market as the bot saw it then. Your AI provider bills that one call.'
    },
    versions: {
      title: 'Compare with version {{version}}',
      message:
        'Both prompts get the same market data, model and limits. Your AI provider bills two calls.'
    },
    noModel: {
      title: 'This bot has no model yet',
      message: 'Choose one to see what it would do with your prompt and limits.'
    }
  },
  run: 'Run',
  runAgain: 'Run again',
  running: 'Running…',
  step: 'Step {{step}} of {{count}}',
  blocked: '{{action}}: no order would be placed',
  addModel: 'Add a model',
  addModelHelp: 'It answers on the same market data',
  chooseModelHelp: 'It becomes this bot’s model and answers once',
  needsKey: 'The models come with your AI key, so add one first.',
  modelLimit: 'You can compare {{count}} models. Remove one to add another.',
  useModel: 'Use this model',
  useModelLabel: 'Use this model: {{name}}',
  removeModel: 'Remove {{name}}',
  currentPrompt: 'Current prompt',
  version: 'Version {{version}}',
  snapshot_one: 'What the model saw',
  snapshot_other: 'What the models saw',
  tokens: '{{tokens}} tokens',
  replay: {
    then: 'What it did then',
    now: 'What it would do now',
    sameData: 'Same market data'
  }
};
