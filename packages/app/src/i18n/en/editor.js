export const editor = {
  newBot: 'New bot',
  editBot: 'Edit bot',
  dryRun: 'Dry run',
  deleted:
    'This bot was deleted, so it cannot be saved. Copy any text that you want to keep.',
  tabs: {
    prompt: 'Prompt',
    context: 'Context',
    risk: 'Risk',
    model: 'Model',
    visibility: 'Visibility'
  },
  fields: {
    name: 'Name',
    prompt: 'Prompt',
    symbols: 'Markets',
    timeframes: 'Timeframes',
    indicators: 'Indicators',
    indicatorPeriods: 'Indicator periods',
    useNews: 'News',
    useCalendar: 'Calendar',
    useFunding: 'Funding',
    useOpenInterest: 'Open interest',
    frequencyMin: 'Decide every',
    sizingMode: 'Order sizing',
    sizingValue: 'Order size',
    maxLeverage: 'Leverage',
    stopLossPct: 'Stop-loss',
    takeProfitPct: 'Take-profit',
    maxExposureUsd: 'Total exposure',
    maxOpenPositions: 'Open positions',
    maxDailyLossPct: 'Daily loss limit',
    allowLong: 'Long positions',
    allowShort: 'Short positions',
    allowedOrderTypes: 'Order types',
    maxSlippagePct: 'Slippage',
    reentryCooldownMin: 'Re-entry wait',
    providerKeyId: 'AI key',
    model: 'Model',
    reasoningEffort: 'Reasoning effort',
    isPublic: 'Visibility'
  },
  values: {
    none: 'None',
    on: 'On',
    off: 'Off',
    public: 'Public',
    private: 'Private',
    fixedUsd: 'Fixed amount',
    pctEquity: '% of equity',
    market: 'Market',
    limit: 'Limit',
    defaultPeriods: 'Standard',
    providerKey: '{{label}} •••• {{last4}}',
    removedKey: 'A removed key',
    units: {
      usd: '${{value}}',
      percent: '{{value}}%',
      leverage: '{{value}}x',
      minutes: '{{value}} min',
      count: '{{value}}'
    }
  },
  errors: {
    nameLength: 'Name must be {{min}} to {{max}} characters',
    promptTooShort: 'Prompt must be at least {{min}} characters',
    promptTooLong: 'Prompt must be at most {{max}} characters',
    symbolCount: 'Choose 1 to {{max}} markets',
    noTimeframe: 'Choose at least one timeframe',
    noOrderType: 'Allow at least one order type',
    noSide: 'Allow long positions, short positions or both',
    modelName:
      "Enter the model's name as its provider writes it, without spaces",
    number: 'Enter a number, such as 2.5',
    wholeNumber: 'Enter a whole number',
    ambiguousNumber:
      'The separator could mean thousands or decimals. Leave it out for thousands, or use two decimals.',
    wrongUnit: {
      usd: 'Enter an amount in USD',
      percent: 'Enter a percentage',
      leverage: 'Enter a leverage, such as 5x',
      minutes: 'Enter minutes'
    },
    range: '{{label}} must be between {{min}}{{unit}} and {{max}}{{unit}}',
    sizingAboveEquity: 'Order size must be at most 100% of equity',
    sizingBelowMinimum:
      "Order size must be at least the exchange's ${{min}} minimum",
    periodRange:
      '{{label}} periods must be whole numbers from {{min}} to {{max}}.',
    periodRepeated: 'Each {{label}} period must be different.',
    macdOrder: 'The fast MACD period must be shorter than the slow one.'
  },
  draft: {
    status: {
      synced: 'Draft saved',
      uploading: 'Saving draft',
      local: 'Saved on device',
      conflict: 'Needs a choice'
    },
    titles: {
      synced: 'Your draft follows you to your other devices',
      local: 'Your draft is only on this device so far'
    },
    discard: 'Discard draft',
    discardEdits:
      'Discarding it deletes your unsaved edits everywhere and goes back to version {{version}}.',
    discardNew: 'Discarding it empties the form everywhere.'
  },
  conflict: {
    title: 'Edited in two places',
    subtitle: 'The rest was merged. Choose what to keep.',
    here: 'In this draft',
    typedElsewhere: 'Typed on another device',
    savedElsewhere: 'Saved on another device',
    keepHere: 'Keep mine',
    useOther: 'Use the other one',
    keepBoth: 'Keep both texts'
  },
  save: {
    saved: 'Saved as version {{version}}',
    merged:
      'Changes from another device were merged in. Check them, then save again.',
    stop: {
      notice: 'Saving these changes stops the running bot.',
      title: 'Save and stop this bot?',
      message:
        'Resting entries are cancelled. Open positions stay open, with their stops. Start the bot again to trade with the new settings.',
      confirm: 'Save and stop'
    },
    publish: {
      title: 'Make this bot public?',
      message:
        'Anyone will see its prompts, equity and history, past ones included. Its trades are on a public chain and can be matched to your address.',
      confirm: 'Save and publish'
    }
  },
  prompt: {
    namePlaceholder: 'Name your bot',
    placeholder:
      'Tell the model when to enter, when to exit and what to do when conditions change. Or start from a template.',
    counter: '{{length}} / {{max}}',
    excess: '{{excess}} over {{max}}',
    tokens: 'About {{tokens}} tokens',
    tokensWithData: 'About {{tokens}} tokens with market data',
    undo: 'Undo',
    redo: 'Redo',
    addSection: 'Add section'
  },
  checks: {
    title: 'Prompt checks',
    subtitle: 'Your prompt and settings disagree. You can still save.',
    showAll: 'Show all {{count}} checks',
    add: 'Add {{subject}}',
    unseen: "Your prompt mentions {{subject}}, but the bot can't see it.",
    unseenTimeframe:
      "Your prompt uses the {{timeframe}} chart, but the bot can't see it.",
    leverage:
      'Your prompt asks for {{requested}}x, but your limit is {{allowed}}x.',
    allowLeverage: 'Allow {{requested}}x',
    allowLong: {
      message: 'Your prompt goes long, but long positions are off.',
      fix: 'Allow longs'
    },
    allowShort: {
      message: 'Your prompt goes short, but short positions are off.',
      fix: 'Allow shorts'
    },
    useNews: {
      message: "Your prompt mentions news, but the bot can't see any.",
      fix: 'Add news'
    },
    useCalendar: {
      message:
        "Your prompt mentions economic releases, but the bot can't see them.",
      fix: 'Add calendar'
    },
    useFunding: {
      message: "Your prompt mentions funding, but the bot can't see it.",
      fix: 'Add funding'
    },
    useOpenInterest: {
      message: "Your prompt mentions open interest, but the bot can't see it.",
      fix: 'Add open interest'
    }
  },
  preview: {
    open: 'Preview',
    title: 'What the model receives',
    subtitle: 'The exact text, with live market data.',
    tokens: 'Tokens',
    about: 'about {{value}}',
    costPerDecision: 'Per decision',
    costPerDay: 'Per day',
    unknown: 'Unknown',
    noModel: 'Choose a model to see what it costs.',
    exampleBalance: 'This uses an example balance of {{balance}}.',
    fixFirst: '{{label}} needs a fix first.'
  },
  context: {
    useNews: 'Recent headlines on your markets',
    useCalendar: 'Economic releases in the next 7 days',
    useFunding: 'Which side pays to hold its positions',
    useOpenInterest: 'How much money is in open positions'
  },
  markets: {
    count: '{{count}} of {{max}}',
    pickerSubtitle: '{{count}} of {{max}} chosen · price and 24 h change',
    add: 'Add a market',
    remove: 'Remove {{symbol}}',
    search: 'Search markets',
    volume: 'Vol {{volume}}',
    delisted: 'No longer traded',
    pricesUnavailable: 'Prices cannot be updated right now.',
    full: 'A bot watches up to {{max}} markets. Remove one to add another.',
    showMore: 'Show more',
    noMatchTitle: 'No such market',
    noMatchMessage: 'Search by ticker, such as BTC or SOL.'
  },
  indicators: {
    ema: 'EMA',
    sma: 'SMA',
    rsi: 'RSI',
    macd: 'MACD',
    atr: 'ATR',
    bollinger: 'Bollinger Bands',
    vwap: 'VWAP',
    adx: 'ADX',
    stochastic: 'Stochastic',
    obv: 'OBV'
  },
  shortIndicators: { bollinger: 'Bollinger' },
  periods: {
    help: 'In closed candles of each timeframe, from {{min}} to {{max}}.',
    reset: 'Reset',
    labels: {
      period: 'Period',
      second: 'Second',
      third: 'Third',
      fast: 'Fast',
      slow: 'Slow',
      signal: 'Signal',
      k: '%K',
      smoothing: 'Smoothing',
      d: '%D'
    },
    descriptions: {
      ema: 'An average price that favors recent candles.',
      sma: 'The plain average of recent closes.',
      rsi: 'Recent gains against recent losses, from 0 to 100.',
      macd: 'The gap between a fast and a slow average.',
      atr: 'How far price usually moves in one candle.',
      bollinger: 'Bands around the average that widen with volatility.',
      vwap: 'The average price, weighted by volume.',
      adx: 'How strong the trend is, in either direction.',
      stochastic: 'Where price closed within its recent range.'
    }
  },
  visibility: {
    title: 'Who can see this bot',
    private: 'Only you.',
    public: 'Anyone. It joins the leaderboard and can be copied.',
    chainNotice:
      'Trades are on a public chain, so someone could match a public bot to your exchange address.',
    shown: {
      title: 'A public bot shows',
      prompt: 'Its prompts, settings and model, earlier versions included',
      decisions: 'Its whole history: what it saw, decided and traded',
      results: 'Its equity and results, which reveal the size of your account'
    },
    hidden: {
      title: 'It never shows',
      keys: 'Your AI keys and exchange secrets',
      identity: 'Your e-mail, address or devices',
      dryRuns: 'Drafts and dry runs'
    }
  }
};
