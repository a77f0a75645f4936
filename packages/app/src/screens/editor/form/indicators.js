import { i18n } from '../../../i18n';

const defineIndicator = (defaultPeriods, periodKeys, limits) => ({
  defaultPeriods,
  periodKeys,
  minPeriodCount: periodKeys.length,
  minPeriod: 2,
  maxPeriod: 100,
  ...limits
});

const MOVING_AVERAGE = defineIndicator(
  [20, 50],
  ['period', 'second', 'third'],
  {
    minPeriodCount: 1,
    maxPeriod: 200
  }
);

/** `periodKeys` name the periods in `editor.periods.labels`. */
export const INDICATORS = {
  ema: MOVING_AVERAGE,
  sma: MOVING_AVERAGE,
  rsi: defineIndicator([14], ['period']),
  macd: defineIndicator([12, 26, 9], ['fast', 'slow', 'signal']),
  atr: defineIndicator([14], ['period']),
  bollinger: defineIndicator([20], ['period'], { maxPeriod: 200 }),
  vwap: defineIndicator([20], ['period'], { maxPeriod: 200 }),
  adx: defineIndicator([14], ['period']),
  stochastic: defineIndicator([14, 3, 3], ['k', 'smoothing', 'd'], {
    minPeriod: 1
  }),
  obv: defineIndicator([], [], { maxPeriod: 200 })
};

export const INDICATOR_NAMES = Object.keys(INDICATORS);

export const getIndicatorLabel = name => i18n.t(`editor.indicators.${name}`);

export const getPeriods = (name, indicatorPeriods) =>
  indicatorPeriods[name] ?? INDICATORS[name].defaultPeriods;

/** Returns the message for invalid `periods`, or null. */
export const findPeriodError = (name, periods) => {
  const { minPeriodCount, minPeriod: min, maxPeriod: max } = INDICATORS[name];
  const label = getIndicatorLabel(name);
  const isValid = period =>
    Number.isInteger(period) && period >= min && period <= max;

  if (periods.length < minPeriodCount || !periods.every(isValid))
    return i18n.t('editor.errors.periodRange', { label, min, max });
  if (
    INDICATORS[name] === MOVING_AVERAGE &&
    new Set(periods).size < periods.length
  )
    return i18n.t('editor.errors.periodRepeated', { label });
  if (name === 'macd' && periods[0] >= periods[1])
    return i18n.t('editor.errors.macdOrder');
  return null;
};
