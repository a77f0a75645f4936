import { i18n } from '../../../i18n';
import { DEFAULT_SETTINGS, FIELDS_BY_TAB } from '../form/fields';
import { pickValues, toFormValues } from '../form/formValues';

const BASE_SETTINGS = pickValues(DEFAULT_SETTINGS, [
  ...FIELDS_BY_TAB.context,
  ...FIELDS_BY_TAB.risk
]);

/** `settings` differ from a new bot's. The texts are in `templates.strategies`. */
export const TEMPLATES = [
  {
    id: 'trend',
    icon: 'trending-up',
    settings: {
      symbols: ['BTC', 'ETH'],
      timeframes: ['15m', '4h'],
      indicators: ['ema', 'rsi', 'atr'],
      takeProfitPct: 5,
      maxOpenPositions: 2,
      reentryCooldownMin: 60
    }
  },
  {
    id: 'range',
    icon: 'repeat',
    settings: {
      symbols: ['ETH'],
      timeframes: ['15m', '1h'],
      indicators: ['rsi', 'bollinger', 'adx'],
      stopLossPct: 1.5,
      takeProfitPct: 2.5,
      reentryCooldownMin: 60
    }
  },
  {
    id: 'breakout',
    icon: 'zap',
    settings: {
      symbols: ['BTC', 'ETH', 'SOL'],
      timeframes: ['1h', '4h'],
      indicators: ['atr', 'bollinger', 'obv'],
      useOpenInterest: true,
      frequencyMin: 60,
      stopLossPct: 2.5,
      takeProfitPct: 7.5,
      maxOpenPositions: 2,
      reentryCooldownMin: 240
    }
  },
  {
    id: 'funding',
    icon: 'percent',
    settings: {
      symbols: ['BTC', 'ETH', 'SOL'],
      timeframes: ['1h', '4h'],
      indicators: ['rsi', 'vwap'],
      useFunding: true,
      useOpenInterest: true,
      frequencyMin: 60,
      stopLossPct: 3,
      takeProfitPct: 5,
      reentryCooldownMin: 240
    }
  },
  {
    id: 'news',
    icon: 'radio',
    settings: {
      symbols: ['BTC', 'ETH'],
      timeframes: ['5m', '1h'],
      indicators: ['atr', 'vwap'],
      useNews: true,
      useCalendar: true,
      stopLossPct: 1.5,
      takeProfitPct: 3,
      reentryCooldownMin: 120
    }
  },
  {
    id: 'dip',
    icon: 'sunrise',
    settings: {
      symbols: ['BTC'],
      timeframes: ['4h', '1d'],
      indicators: ['sma', 'rsi'],
      indicatorPeriods: { sma: [50, 200] },
      frequencyMin: 240,
      maxLeverage: 1,
      stopLossPct: 6,
      allowShort: false,
      reentryCooldownMin: 1440
    }
  }
];

/** The texts are in `templates.sections`. */
export const SECTIONS_BY_GROUP = {
  entry: ['confirmation', 'pullback', 'sizing'],
  exit: ['invalidation', 'protectGains', 'timeLimit'],
  conditions: ['volatility', 'losingStreak', 'missingData']
};

/** The template's prompt, context and limits, as form values. */
export const getTemplateValues = ({ id, settings }) =>
  toFormValues({
    ...BASE_SETTINGS,
    ...settings,
    prompt: i18n.t(`templates.strategies.${id}.prompt`)
  });

/** Inserts `section` as a paragraph after the line that contains `cursorIndex`. */
export const insertSection = (prompt, section, cursorIndex = prompt.length) => {
  const lineEnd = prompt.indexOf('\n', cursorIndex);
  const index = lineEnd === -1 ? prompt.length : lineEnd;
  return [
    prompt.slice(0, index).trimEnd(),
    section,
    prompt.slice(index).trimStart()
  ]
    .filter(Boolean)
    .join('\n\n');
};
