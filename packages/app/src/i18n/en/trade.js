export const trade = {
  title: 'Trade',
  newBot: 'New bot',
  copyBot: 'Copy a public bot',
  account: 'Exchange account',
  fromBotsToday: 'from your bots today',
  chart: 'Profit and loss of your bots over the past 7 days',
  today: 'today',
  noModel: 'No model yet',
  noDecision: 'No decisions yet',
  draftHint: 'Review and save it to start',
  haltedHint: 'Can start again at 00:00 UTC',
  overviewFailed: 'Your balance and today’s results did not load.',
  replaceWallet: 'Replace',
  empty: {
    title: 'No bots yet',
    message:
      'Describe a strategy in your own words, pick a model and set the limits it must keep.'
  },
  states: {
    draft: 'Draft',
    stopped: 'Stopped',
    running: 'Running',
    paused: 'Paused',
    haltedByLimit: 'Halted: daily loss',
    haltedByLimit_short: 'Halted',
    error: 'Stopped by errors',
    error_short: 'Error'
  },
  start: {
    label: 'Start',
    labelFor: 'Start {{name}}',
    review: 'Review',
    reviewFor: 'Review {{name}}',
    refused: '{{name}} did not start',
    fixes: {
      exchange_not_connected: 'Open exchange connection',
      model_missing: 'Choose a model',
      provider_key_not_ok: 'Open AI keys',
      risk_not_accepted: 'Read the risk warning',
      bot_is_draft: 'Review the bot'
    }
  },
  stop: {
    label: 'Stop',
    labelFor: 'Stop {{name}}',
    title: 'Stop {{name}}?',
    message_zero:
      'It makes no more decisions until you start it again. It has no open positions.',
    message_one:
      'Its open position stays open, with its stop at the exchange, unless you close it too. Unfilled entry orders are cancelled.',
    message_other:
      'Its {{count}} open positions stay open, with their stops at the exchange, unless you close them too. Unfilled entry orders are cancelled.',
    messageUnknown:
      'Any open positions stay open, with their stops at the exchange, unless you close them too. Unfilled entry orders are cancelled.',
    confirm: 'Stop bot',
    keepPositions: 'Stop and keep positions',
    closePositions: 'Stop and close positions'
  },
  stopAll: {
    running_zero: 'No bots running',
    running_one: '{{count}} bot running',
    running_other: '{{count}} bots running',
    positions_one: '{{count}} position',
    positions_other: '{{count}} positions',
    label: 'Stop all',
    closeLabel: 'Close all',
    pending: 'Stopping your bots…',
    title: 'Stop all bots?',
    message:
      'Closing ends every position of your bots at the market price, with whatever gain or loss it has now. Positions that you opened yourself are not touched.',
    keepPositions: 'Stop all and keep positions',
    closePositions: 'Stop all and close everything',
    stopped: 'All bots are stopped.',
    closed: 'All bots are stopped and their positions closed.',
    stillOpen:
      'All bots are stopped. Still open: {{symbols}}. Tickwell keeps trying to close.'
  }
};
