export const botDetail = {
  title: 'Bot',
  frequency: 'every {{interval}}',
  nextDecision: 'Next decision in {{countdown}}',
  decidingNow: 'Deciding now',
  runsOn: 'Runs on',
  visibility: 'Visibility',
  public: 'Public',
  private: 'Private',
  copiedFrom: 'Copied from',
  menu: {
    label: 'More actions',
    edit: 'Edit',
    dryRun: 'Dry run',
    versions: 'Versions',
    duplicate: 'Duplicate',
    delete: 'Delete'
  },
  duplicated: 'Copied to a new private draft.',
  delete: {
    title: 'Delete {{name}}?',
    message:
      'The bot leaves all your devices and the leaderboard, and cannot be restored. Its decisions stay in Settings, under Recently deleted, for 30 days.',
    confirm: 'Delete bot',
    running: 'Stop this bot before you delete it.',
    done: '{{name}} was deleted.'
  },
  banners: {
    haltedTitle: 'Daily loss limit reached.',
    halted: 'It opens nothing more today. You can start it again at 00:00 UTC.',
    haltOver:
      'It was halted by its daily loss limit. You can start it again now.',
    errorTitle: 'Stopped by errors. Its stops stay active.',
    errorAction: 'See why',
    draftTitle: 'This is a draft.',
    draft: 'Choose a model, check its limits and save it.',
    draftAction: 'Review'
  },
  chart: {
    label: 'Equity chart',
    captions: {
      '24h': 'past 24 hours',
      '7d': 'past 7 days',
      '30d': 'past 30 days',
      all: 'since its first start'
    },
    emptyTitle: 'No results yet',
    emptyMessage: 'The chart begins with the bot’s first start.',
    legend: {
      gain: 'Winning trade',
      loss: 'Losing trade',
      primary: 'New version'
    },
    tradeMarker: 'Closed {{symbol}} {{pnl}}',
    versionMarker: 'Version {{version}}',
    transfers:
      'Deposits and withdrawals ({{amount}}) are not counted as profit.'
  },
  stats: {
    roi: 'ROI',
    pnl: 'PnL',
    winRate: 'Win rate',
    volume: 'Volume',
    trades: 'Trades',
    maxDrawdown: 'Max drawdown',
    fees: 'Fees',
    modelCost: 'Model cost',
    funding: 'Funding',
    since: 'Since {{date}}. PnL is after fees and funding, before model cost.',
    unpriced_one:
      'Model cost leaves out {{count, number}} call with an unknown price.',
    unpriced_other:
      'Model cost leaves out {{count, number}} calls with an unknown price.'
  },
  ledgers: {
    label: 'Results on',
    current: 'Current account',
    earlier: '{{from}} to {{to}}'
  },
  positions: {
    title: 'Positions and limits',
    none: 'No open positions',
    long: 'Long {{leverage}}x',
    short: 'Short {{leverage}}x',
    entry: 'Entry {{price}}',
    stop: 'Stop {{price}}',
    value: 'Value\u00A0{{amount}}',
    takeProfit: 'Target\u00A0{{price}}',
    liquidation: 'Liquidation\u00A0{{price}}',
    resting: '{{size}} waiting to fill',
    unconfirmedStop:
      'The exchange has not confirmed this stop yet. Tickwell closes the position if it cannot place one.',
    close: 'Close',
    closeFor: 'Close {{symbol}} position',
    closing: 'Closing',
    closeTitle: 'Close the {{symbol}} position?',
    closeMessage:
      '{{size}} closes at the market price, now at about {{pnl}} before fees. A running bot may open it again.',
    closeConfirm: 'Close position',
    cancel: 'Cancel order',
    cancelFor: 'Cancel {{symbol}} order',
    cancelTitle: 'Cancel the {{symbol}} order?',
    cancelMessage:
      'Anything that has filled by then is closed at the market price.',
    closed: '{{symbol}} is closed.',
    stillOpen: '{{symbol}} is not fully closed yet. Tickwell keeps trying.'
  },
  limits: {
    exposure: 'Exposure',
    dailyLoss: 'Daily loss',
    positions: 'Positions',
    usage: '{{used}} of {{limit}}'
  },
  history: {
    decisions: 'Decisions',
    closedTrades: 'Closed trades',
    filters: {
      all: 'All',
      trades: 'Trades',
      holds: 'Holds',
      trimmed: 'Trimmed',
      rejected: 'Rejected',
      errors: 'Errors'
    },
    empty: {
      all: 'No decisions yet',
      trades: 'No trades yet',
      holds: 'No holds yet',
      trimmed: 'Nothing was trimmed',
      rejected: 'Nothing was rejected',
      errors: 'No errors',
      closedTrades: 'No closed trades yet'
    },
    emptyHints: {
      all: 'Each decision appears here as soon as the bot makes it.',
      filtered: 'Choose All to see every decision.',
      closedTrades: 'A trade appears here once its position is closed.'
    },
    showMoreHolds: 'Show earlier holds'
  },
  trades: {
    long: 'Long {{symbol}}',
    short: 'Short {{symbol}}',
    prices: '{{entry}} to {{exit}}',
    opening: 'Why it opened',
    closing: 'Why it closed',
    causes: {
      decision: 'Closed by the bot',
      owner: 'Closed by the owner',
      stop: 'Stop hit',
      takeProfit: 'Take-profit',
      protective: 'Closed for safety',
      manual: 'Closed by hand',
      liquidation: 'Liquidated'
    }
  }
};
