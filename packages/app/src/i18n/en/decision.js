export const decision = {
  title: 'Decision',
  version: 'version {{version}}',
  dryRunNotice: 'A dry run. Nothing was sent to the exchange.',
  replay: 'Replay with my current draft',
  openVersion: 'Prompt and settings',
  versionValue: 'Version {{version}}',
  notes: 'Notes',
  titles: {
    pending: 'Deciding',
    error: 'No decision',
    skipped: 'Skipped',
    hold_one: 'Held',
    hold_other: 'Held · {{formattedCount}} times',
    wouldHold: 'Would hold',
    more: '{{title}} and {{count}} more'
  },
  stages: {
    queued: 'Waiting for its turn',
    readingMarket: 'Reading the market',
    askingModel: 'Asking the model',
    checkingLimits: 'Checking the limits',
    placingOrders: 'Placing orders'
  },
  actions: {
    done: {
      open_long: 'Opened long {{symbol}}',
      open_short: 'Opened short {{symbol}}',
      close: 'Closed {{symbol}}',
      reduce: 'Reduced {{symbol}}',
      move_stop: 'Moved the {{symbol}} stop',
      cancel_entry: 'Cancelled the {{symbol}} order'
    },
    ordered: {
      open_long: 'Limit order: long {{symbol}}',
      open_short: 'Limit order: short {{symbol}}'
    },
    proposed: {
      open_long: 'Long {{symbol}}',
      open_short: 'Short {{symbol}}',
      close: 'Close {{symbol}}',
      move_stop: 'Move the {{symbol}} stop',
      cancel_entry: 'Cancel the {{symbol}} order'
    },
    planned: {
      open_long: 'Would buy {{size}} at {{leverage}}x, stop {{stop}}',
      open_short: 'Would sell {{size}} at {{leverage}}x, stop {{stop}}',
      close: 'Would close {{size}}',
      move_stop: 'Would move the {{symbol}} stop to {{stop}}',
      cancel_entry: 'Would cancel the {{symbol}} order'
    }
  },
  events: {
    entryFilled: '{{symbol}} order filled',
    stopHit: '{{symbol}} stop hit',
    takeProfit: '{{symbol}} take-profit',
    liquidation: '{{symbol}} liquidated',
    manualClose: '{{symbol}} closed by hand',
    ownerClose: '{{symbol}} closed by the owner',
    protectiveClose: '{{symbol}} closed for safety',
    halt: 'Halted: daily loss',
    skippedTick: 'Skipped a turn',
    hostTakeover: 'Taken over',
    hostHandback: 'Handed back',
    hostMoved: 'Changed host',
    hostOffline: 'Paused'
  },
  badges: {
    accepted: 'Accepted',
    trimmed: 'Trimmed',
    rejected: 'Rejected',
    failed: 'Failed',
    unconfirmed: 'Unconfirmed',
    notPlaced: 'Not placed'
  },
  call: {
    latency: '{{seconds}} s',
    cost: 'about {{cost}}',
    title: 'Model call',
    requested: 'Model asked for',
    served: 'Model that answered',
    responseTime: 'Response time',
    tokens: 'Tokens',
    tokenCounts: '{{input}} in, {{output}} out',
    modelCost: 'Model cost',
    unknownCost: 'Price unknown',
    fees: 'Trading fees'
  },
  failureActions: {
    keys: 'Open AI keys',
    model: 'Choose a model',
    prompt: 'Edit the prompt',
    exchange: 'Check the exchange connection'
  },
  checks: {
    title: 'Your limits',
    ofLimit: '{{value}} of {{limit}}',
    trimmedLabel: '{{requested}} trimmed to {{applied}}',
    minutes: '{{count}} min',
    showMore_one: '{{count}} more check passed',
    showMore_other: '{{count}} more checks passed',
    showFewer: 'Show fewer',
    results: { passed: 'Passed', trimmed: 'Trimmed', rejected: 'Rejected' },
    names: {
      symbol: 'Market',
      side: 'Direction',
      orderType: 'Order type',
      dailyLoss: 'Daily loss',
      marketData: 'Fresh market data',
      symbolAvailable: 'Market free to trade',
      cooldown: 'Re-entry wait',
      openPositions: 'Open positions',
      limitPrice: 'Limit price',
      stopPrice: 'Stop price',
      leverage: 'Leverage',
      liquidation: 'Stop before liquidation',
      orderSize: 'Order size',
      exposure: 'Total exposure',
      margin: 'Free margin',
      minimumSize: 'Minimum order',
      position: 'Position to act on',
      closePct: 'Share to close',
      restingEntry: 'Order to cancel'
    }
  },
  orders: {
    title: 'Orders and fills',
    plannedTitle: 'Orders it would place',
    buy: 'Buy {{size}}',
    sell: 'Sell {{size}}',
    stop: 'Stop-loss at {{price}}',
    takeProfit: 'Take-profit at {{price}}',
    market: 'Market',
    limit: 'Limit {{price}}',
    fee: 'fee {{fee}}',
    filledPart: '{{size}} filled',
    confirmed: 'Confirmed, held at the exchange',
    unconfirmed: 'Waiting for the exchange to confirm',
    fill: '{{size}} at {{price}} · fee {{fee}}',
    statuses: {
      pending: 'Sending',
      open: 'Open',
      filled: 'Filled',
      partiallyFilled: 'Part filled',
      cancelled: 'Cancelled',
      rejected: 'Rejected'
    }
  },
  answer: { title: 'Raw model answer', copy: 'Copy', copied: 'Copied' },
  snapshot: {
    title: 'What the bot saw',

    markets_one: '{{count}} market',
    markets_other: '{{count}} markets',
    headlines_one: '{{count}} headline',
    headlines_other: '{{count}} headlines',
    tabs: {
      markets: 'Markets',
      account: 'Account',
      feeds: 'News',
      input: 'Exact input'
    },
    statuses: {
      stale: 'Out of date',
      missing: 'Missing',
      delisted: 'Delisted',
      partial: 'Incomplete'
    },
    marketWarnings: {
      stale:
        'This data was out of date. The model was told, and could not open a position here.',
      missing: 'No data arrived for this market. The model was told.',
      delisted: 'The exchange no longer listed this market.'
    },
    unavailable:
      'This market was in use elsewhere on the account, so the bot could not enter it.',
    change: 'in 24h',
    funding: 'Funding an hour',
    openInterest: 'Open interest',
    maxLeverage: 'Max leverage',
    timeframe: 'Timeframe',
    chart: '{{symbol}} {{timeframe}} · {{count}} candles',
    noCandles: 'No candles arrived for this timeframe.',
    ohlc: { open: 'Open', high: 'High', low: 'Low', close: 'Close' },
    indicators: 'Indicators',
    lines: {
      value: '{{indicator}}',
      macd: '{{indicator}}',
      signal: '{{indicator}} signal',
      histogram: '{{indicator}} histogram',
      upper: '{{indicator}} upper',
      middle: '{{indicator}} middle',
      lower: '{{indicator}} lower',
      k: '{{indicator}} %K',
      d: '{{indicator}} %D'
    },
    previous: 'Before',
    latest: 'Latest',
    equity: 'Equity',
    freeMargin: 'Free margin',
    dayPnl: 'Today',
    dayStartEquity: 'Day start',
    takerFee: 'Taker fee',
    makerFee: 'Maker fee',
    exampleBalance: 'An example balance: no exchange account was connected.',
    positions: 'Positions',
    noPositions: 'No open positions',
    position: {
      long: 'Long {{size}} at {{leverage}}x',
      short: 'Short {{size}} at {{leverage}}x'
    },
    positionPrices: 'Entry {{entry}} · stop {{stop}}',
    openOrders: 'Open orders',
    recentDecisions: 'Its recent decisions',
    news: 'Headlines',
    calendar: 'Calendar',
    feedOff: 'Turned off for this bot',
    feedEmpty: 'Nothing at the time',
    feedMissing: 'The source did not answer. The model was told.'
  }
};
