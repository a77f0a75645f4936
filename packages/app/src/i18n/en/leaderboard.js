export const leaderboard = {
  title: 'Leaderboard',
  views: { bots: 'Bots', models: 'Models' },
  period: 'Period',
  periods: { '24h': '24h', '7d': '7d', '30d': '30d', all: 'All' },
  compare: 'Compare bots',
  search: 'Search bots, models or markets',
  openSearch: 'Search',
  closeSearch: 'Close search',
  sortedBy: {
    roi: 'By ROI',
    pnl: 'By PnL',
    volume: 'By volume',
    trades: 'By trades',
    age: 'By age'
  },
  measures: {
    roi: 'ROI',
    pnl: 'PnL',
    volume: 'Volume',
    trades: 'Trades',
    age: 'Age'
  },
  columns: { bot: 'Bot', trend: 'Trend' },
  sheet: {
    title: 'Sort and filter',
    sort: 'Sort by',
    model: 'Model',
    allModels: 'All models',
    hints: {
      roi: 'Profit as a share of the equity at the start of the period',
      pnl: 'Profit in dollars, after fees and funding',
      volume: 'The value of all fills',
      trades: 'Closed trades',
      age: 'The longest history first'
    }
  },
  removeModel: 'Remove the filter {{model}}',
  first: 'No. 1',
  chart: 'PnL of {{name}} over the period',
  tradeCount_one: '{{value}} trade',
  tradeCount_other: '{{value}} trades',
  newBot: 'Under a day',
  noModel: 'No model',
  largeDeposits: 'Large deposits',
  largeDepositsNote:
    'Large deposits: more than 25% was added in this period, which inflates ROI. These bots follow the others in the ROI order.',
  note: 'Real accounts only, after fees and funding. Past results promise nothing.',
  empty: {
    title: 'No public bots yet',
    message:
      'A bot appears here once its owner makes it public and starts it on a real account.',
    signIn: 'Sign in to be the first',
    create: 'Build the first one'
  },
  noMatch: {
    title: 'No bots match',
    message: 'Try another name, model or market.',
    action: 'Show all bots'
  },
  models: {
    intro: 'The median ROI of each model’s public bots.',
    botCount_one: '{{count, number}} bot',
    botCount_other: '{{count, number}} bots',
    profitable: '{{count, number}} in profit',
    median: 'median ROI',
    note: 'A median of a few bots says more about their prompts than about the model. Bots with large deposits are left out.'
  }
};
