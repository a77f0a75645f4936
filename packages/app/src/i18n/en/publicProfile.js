export const publicProfile = {
  title: 'Public bot',
  share: 'Share this bot',
  linkCopied: 'Link copied',
  compare: 'Compare',
  copy: 'Copy settings',
  browse: 'Open the leaderboard',
  testnet: 'This bot trades test funds, so it is not ranked.',
  notStarted: {
    title: 'No results yet',
    message: 'This bot has not been started. Its settings are below.'
  },
  positions: 'Open positions',
  limits: 'The bot’s limits',
  strategy: 'Strategy',
  settings: 'Prompt and settings',
  versions: 'Versions',
  versionViews: { changes: 'Changes', settings: 'All settings' },
  noVisibleChanges: 'No change to the strategy',
  risk: {
    notice: 'Leveraged trading can lose all your funds.',
    action: 'Read the risks',
    title: 'Risk warning'
  },
  copying: {
    title: 'Copying the settings',
    message: 'The copy is private, and has no AI key until you choose one.',
    failed: 'The settings were not copied',
    source: 'Copied from {{name}}.',
    nextStep: 'Choose your AI key under Model, check the limits and save.'
  }
};
