import { DEFAULT_SETTINGS } from '../form/fields';
import { isSameValue, pickValues, toFormValues } from '../form/formValues';

/** Frequency, take-profit, sides and order types belong to the strategy, so no preset sets them. */
export const PRESET_FIELDS = [
  'sizingMode',
  'sizingValue',
  'maxExposureUsd',
  'maxLeverage',
  'stopLossPct',
  'maxDailyLossPct',
  'maxOpenPositions'
];

export const PRESETS = {
  cautious: pickValues(DEFAULT_SETTINGS, PRESET_FIELDS),
  balanced: {
    sizingMode: 'fixedUsd',
    sizingValue: 500,
    maxExposureUsd: 1000,
    maxLeverage: 3,
    stopLossPct: 3,
    maxDailyLossPct: 5,
    maxOpenPositions: 2
  },
  aggressive: {
    sizingMode: 'fixedUsd',
    sizingValue: 2000,
    maxExposureUsd: 6000,
    maxLeverage: 10,
    stopLossPct: 4,
    maxDailyLossPct: 10,
    maxOpenPositions: 3
  }
};

export const findMatchingPreset = values =>
  Object.keys(PRESETS).find(preset =>
    PRESET_FIELDS.every(name =>
      isSameValue(name, values, toFormValues(PRESETS[preset]))
    )
  );
