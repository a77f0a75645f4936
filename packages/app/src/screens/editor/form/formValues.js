import { hashKey } from '@tanstack/react-query';

import { FIELD_NAMES, NUMBER_FIELDS } from './fields';
import {
  formatTypedNumber,
  parseTypedNumber
} from '../../../format/typedNumber';

/** Converts a bot, a version or some settings to what the form holds. Other keys are dropped. */
export const toFormValues = settings =>
  Object.fromEntries(
    FIELD_NAMES.filter(name => name in settings).map(name => [
      name,
      name in NUMBER_FIELDS ? formatTypedNumber(settings[name]) : settings[name]
    ])
  );

export const pickValues = (values, names) =>
  Object.fromEntries(names.map(name => [name, values[name]]));

export const getFieldUnit = (name, { sizingMode }) => {
  if (name !== 'sizingValue') return NUMBER_FIELDS[name].unit;
  return sizingMode === 'pctEquity' ? 'percent' : 'usd';
};

/** Returns `{value}` or `{error}` for the text in the number field `name`. */
export const parseNumberField = (name, values) =>
  parseTypedNumber(values[name], { unit: getFieldUnit(name, values) });

export const isDeepEqual = (first, second) =>
  first === second ||
  (typeof first === 'object' && hashKey([first]) === hashKey([second]));

/** `2500` and `2,500` are the same value. */
export const isSameValue = (name, firstValues, secondValues) => {
  if (isDeepEqual(firstValues[name], secondValues[name])) return true;
  if (!(name in NUMBER_FIELDS)) return false;
  const { value } = parseNumberField(name, firstValues);
  return (
    value !== undefined && value === parseNumberField(name, secondValues).value
  );
};

export const findChangedFields = (before, after) =>
  FIELD_NAMES.filter(name => !isSameValue(name, before, after));

/** Adds or removes `choice`, keeping the order of `choices` as the server does. */
export const toggleChoice = (choices, selected, choice) =>
  choices.filter(item => (item === choice) !== selected.includes(item));

/** Writes several fields of a react-hook-form, and rechecks it if it shows an error. */
export const setFormValues = (form, values) => {
  for (const [name, value] of Object.entries(values))
    form.setValue(name, value);
  const invalidNames = FIELD_NAMES.filter(
    name => form.getFieldState(name).invalid
  );
  if (invalidNames.length > 0) form.trigger(invalidNames);
};
