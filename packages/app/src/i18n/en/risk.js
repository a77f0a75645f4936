export const risk = {
  summary: {
    largestOrder: 'Largest order',
    stopLoss: 'Loss at one stop',
    dailyHalt: 'Halts for the day at',
    about: 'about {{amount}}',
    balance:
      'On your balance of {{balance}}, with fees. A fast market can fill a stop at a worse price.',
    exampleBalance:
      'On an example balance of {{balance}}, with fees, until Tickwell can read yours.',
    loading: 'Reading your balance…',
    incomplete: 'Complete the limits below to see them as money.'
  },
  presets: {
    label: 'Preset',
    cautious: 'Cautious',
    balanced: 'Balanced',
    aggressive: 'Aggressive',
    custom: 'Your own limits',
    replaced: 'The preset replaced your own limits.',
    undo: 'Undo'
  },
  fields: {
    frequencyMin: 'Decide every',
    sizingMode: 'Order size',
    sizingValue: 'Per order',
    maxExposureUsd: 'Total exposure',
    stopLossPct: 'Stop-loss',
    takeProfitPct: 'Take-profit',
    maxDailyLossPct: 'Daily loss limit',
    maxOpenPositions: 'Open positions',
    maxLeverage: 'Max leverage',
    maxSlippagePct: 'Max slippage',
    reentryCooldownMin: 'Re-entry wait'
  },
  choices: {
    frequencyMin: {
      1: '1m',
      5: '5m',
      15: '15m',
      60: '1h',
      240: '4h',
      1440: '1d'
    },
    sizingMode: { fixedUsd: 'Fixed amount', pctEquity: '% of equity' }
  },
  units: {
    usd: 'USD',
    percentOfPrice: '% of price',
    percentOfEquity: '% of equity',
    atMost: 'at most',
    minutes: 'minutes'
  },
  noTakeProfit: 'None',
  help: {
    percentSizing: 'Multiplied by leverage',
    maxSlippagePct: 'How much worse than the market an entry may fill',
    reentryCooldownMin: 'After a close, before the same market reopens'
  },
  leverage: {
    value: '{{leverage}}x',
    lower: 'Lower leverage',
    raise: 'Raise leverage',
    marketLimit: '{{maxLeverage}}x on {{symbol}}',
    exchangeLimit: 'The exchange allows at most {{limits}}.'
  },
  liquidation: {
    safe: 'Your stop at {{stop}}% comes well before liquidation at about {{distance}}%.',
    close:
      'Your stop at {{stop}}% is close to liquidation at about {{distance}}% on {{symbol}}.',
    lowered:
      'Liquidation would come before your stop at {{stop}}%, so {{symbol}} orders are lowered to {{leverage}}x.',
    impossible:
      'Even at 1x, {{symbol}} would be liquidated before your stop at {{stop}}%, so such orders are rejected.',
    unknown:
      'Leverage is lowered whenever liquidation would come before your stop.'
  },
  sides: {
    label: 'Directions',
    allowLong: 'Long',
    allowLongHelp: 'Gains when the price rises',
    allowShort: 'Short',
    allowShortHelp: 'Gains when the price falls'
  },
  orderTypes: {
    label: 'Order types',
    market: 'Market orders',
    marketHelp: 'Fill at once, within your slippage',
    limit: 'Limit orders',
    limitHelp: 'Wait at a price that the model sets'
  },
  notices: {
    cannotTrade: 'This bot can never trade.',
    cannotTradeMarkets: 'This bot cannot trade {{symbols}}.',
    belowMinimum:
      'After slippage and rounding, an order of {{amount}} is below the exchange’s {{minimum}} minimum.',
    raise: {
      sizing: 'Raise the order size.',
      exposure: 'Raise the total exposure.',
      margin: 'Add funds or raise the leverage.'
    },
    cappedBy: {
      exposure:
        'Total exposure is below the order size, so orders are trimmed to {{amount}}.',
      margin:
        'At this leverage the balance covers only {{amount}}, so orders are trimmed to that.'
    },
    stopExceedsHalt:
      'One stop loses more than the daily limit. The bot halts first, and the position stays open until its stop.',
    sharedMarket_one: '{{name}} also trades {{symbols}}.',
    sharedMarket_other: '{{count}} of your other bots also trade {{symbols}}.',
    sharedMarketEffect: 'While one bot holds a market, no other can enter it.'
  }
};
