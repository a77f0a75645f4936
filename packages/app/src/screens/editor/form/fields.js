// botSchema.test.js compares these limits with the server's OpenAPI description.
export const MIN_NAME_LENGTH = 3;
export const MAX_NAME_LENGTH = 40;
export const MIN_PROMPT_LENGTH = 20;
export const MAX_PROMPT_LENGTH = 8000;
export const MAX_SYMBOL_COUNT = 10;
export const MIN_ORDER_USD = 10;
const MAX_AMOUNT_USD = 100000000;

export const TIMEFRAMES = ['1m', '5m', '15m', '1h', '4h', '1d'];
export const FREQUENCIES_MIN = [1, 5, 15, 60, 240, 1440];
export const ORDER_TYPES = ['market', 'limit'];
export const CONTEXT_SWITCHES = [
  'useNews',
  'useCalendar',
  'useFunding',
  'useOpenInterest'
];

/** The fields that the form holds as typed text. The unit of `sizingValue` follows `sizingMode`. */
export const NUMBER_FIELDS = {
  sizingValue: { min: 0.01, max: MAX_AMOUNT_USD },
  maxLeverage: { min: 1, max: 50, unit: 'leverage', isInteger: true },
  stopLossPct: { min: 0.1, max: 50, unit: 'percent' },
  takeProfitPct: { min: 0.1, max: 1000, unit: 'percent', isOptional: true },
  maxExposureUsd: { min: 10, max: MAX_AMOUNT_USD, unit: 'usd' },
  maxOpenPositions: { min: 1, max: 10, isInteger: true },
  maxDailyLossPct: { min: 1, max: 100, unit: 'percent' },
  maxSlippagePct: { min: 0.01, max: 5, unit: 'percent' },
  reentryCooldownMin: { min: 0, max: 10080, unit: 'minutes', isInteger: true }
};

/** Changing a field of the Risk tab stops a running bot. */
export const FIELDS_BY_TAB = {
  prompt: ['name', 'prompt'],
  context: [
    'symbols',
    'timeframes',
    'indicators',
    'indicatorPeriods',
    ...CONTEXT_SWITCHES
  ],
  risk: [
    'frequencyMin',
    'sizingMode',
    ...Object.keys(NUMBER_FIELDS),
    'allowLong',
    'allowShort',
    'allowedOrderTypes'
  ],
  model: ['providerKeyId', 'model', 'reasoningEffort'],
  visibility: ['isPublic']
};

export const FIELD_NAMES = Object.values(FIELDS_BY_TAB).flat();

export const getFieldTab = name =>
  Object.keys(FIELDS_BY_TAB).find(tab => FIELDS_BY_TAB[tab].includes(name));

/** A new bot, with the Cautious limits. */
export const DEFAULT_SETTINGS = {
  name: '',
  prompt: '',
  symbols: ['BTC'],
  timeframes: ['15m', '4h'],
  indicators: [],
  indicatorPeriods: {},
  useNews: false,
  useCalendar: false,
  useFunding: false,
  useOpenInterest: false,
  frequencyMin: 15,
  sizingMode: 'fixedUsd',
  sizingValue: 100,
  maxLeverage: 2,
  stopLossPct: 2,
  takeProfitPct: null,
  maxExposureUsd: 200,
  maxOpenPositions: 1,
  maxDailyLossPct: 2,
  allowLong: true,
  allowShort: true,
  allowedOrderTypes: ORDER_TYPES,
  maxSlippagePct: 0.5,
  reentryCooldownMin: 15,
  providerKeyId: null,
  model: null,
  reasoningEffort: null,
  isPublic: false
};
