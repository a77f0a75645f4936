import { z } from 'zod';

import {
  FREQUENCIES_MIN,
  MAX_NAME_LENGTH,
  MAX_PROMPT_LENGTH,
  MAX_SYMBOL_COUNT,
  MIN_NAME_LENGTH,
  MIN_ORDER_USD,
  MIN_PROMPT_LENGTH,
  NUMBER_FIELDS,
  ORDER_TYPES,
  TIMEFRAMES
} from './fields';
import { getFieldUnit, parseNumberField } from './formValues';
import { findPeriodError, INDICATOR_NAMES } from './indicators';
import { countCharacters, normalizeText } from './textLength';
import { formatNumber } from '../../../format';
import { i18n } from '../../../i18n';

const MODEL_NAME = /^[A-Za-z0-9~@][A-Za-z0-9._:/@+~-]{0,199}$/;
const UNIT_SUFFIXES = {
  usd: ' USD',
  percent: '%',
  leverage: 'x',
  minutes: ' min'
};

const getMessage = (key, values) => i18n.t(`editor.errors.${key}`, values);

const findSizingError = (value, unit) => {
  if (unit === 'percent' && value > 100) return getMessage('sizingAboveEquity');
  if (unit === 'usd' && value < MIN_ORDER_USD)
    return getMessage('sizingBelowMinimum', { min: MIN_ORDER_USD });
  return null;
};

const findNumberError = (name, values) => {
  const { min, max, unit, isInteger, isOptional } = NUMBER_FIELDS[name];
  const { value, error } = parseNumberField(name, values);
  const expectedUnit = getFieldUnit(name, values);

  if (error === 'empty' && isOptional) return null;
  if (error === 'ambiguous') return getMessage('ambiguousNumber');
  if (error === 'unit') return getMessage(`wrongUnit.${expectedUnit}`);
  if (isInteger && !Number.isInteger(value)) return getMessage('wholeNumber');
  if (error) return getMessage('number');

  const sizingError =
    name === 'sizingValue' && findSizingError(value, expectedUnit);
  if (sizingError) return sizingError;
  if (value >= min && value <= max) return null;
  return getMessage('range', {
    label: i18n.t(`editor.fields.${name}`),
    min,
    max: formatNumber(max),
    unit: UNIT_SUFFIXES[unit] ?? ''
  });
};

// One refinement, because the unit of `sizingValue` depends on another field.
const checkDependentFields = (values, context) => {
  const addError = (name, message) =>
    message && context.addIssue({ code: 'custom', path: [name], message });

  for (const name of Object.keys(NUMBER_FIELDS))
    addError(name, findNumberError(name, values));
  for (const [name, periods] of Object.entries(values.indicatorPeriods))
    addError('indicatorPeriods', findPeriodError(name, periods));
  if (!values.allowLong && !values.allowShort)
    addError('allowLong', getMessage('noSide'));
};

const mapNumberFields = getEntry =>
  Object.fromEntries(
    Object.keys(NUMBER_FIELDS).map(name => [name, getEntry(name)])
  );

const nameMessage = getMessage('nameLength', {
  min: MIN_NAME_LENGTH,
  max: MAX_NAME_LENGTH
});
const symbolsMessage = getMessage('symbolCount', { max: MAX_SYMBOL_COUNT });

const fieldSchema = z.object({
  name: z
    .string()
    .overwrite(name => normalizeText(name).replace(/\s+/g, ' '))
    .refine(name => countCharacters(name) >= MIN_NAME_LENGTH, nameMessage)
    .refine(name => countCharacters(name) <= MAX_NAME_LENGTH, nameMessage),
  prompt: z
    .string()
    .overwrite(normalizeText)
    .refine(
      prompt => countCharacters(prompt) >= MIN_PROMPT_LENGTH,
      getMessage('promptTooShort', { min: MIN_PROMPT_LENGTH })
    )
    .refine(
      prompt => countCharacters(prompt) <= MAX_PROMPT_LENGTH,
      getMessage('promptTooLong', { max: formatNumber(MAX_PROMPT_LENGTH) })
    ),
  symbols: z
    .array(z.string())
    .min(1, symbolsMessage)
    .max(MAX_SYMBOL_COUNT, symbolsMessage),
  timeframes: z.array(z.enum(TIMEFRAMES)).min(1, getMessage('noTimeframe')),
  indicators: z.array(z.enum(INDICATOR_NAMES)),
  indicatorPeriods: z.partialRecord(
    z.enum(INDICATOR_NAMES),
    z.array(z.number())
  ),
  useNews: z.boolean(),
  useCalendar: z.boolean(),
  useFunding: z.boolean(),
  useOpenInterest: z.boolean(),
  frequencyMin: z.literal(FREQUENCIES_MIN),
  sizingMode: z.enum(['fixedUsd', 'pctEquity']),
  ...mapNumberFields(() => z.union([z.string(), z.number()])),
  allowLong: z.boolean(),
  allowShort: z.boolean(),
  allowedOrderTypes: z
    .array(z.enum(ORDER_TYPES))
    .min(1, getMessage('noOrderType')),
  providerKeyId: z.string().nullable(),
  model: z
    .string()
    .trim()
    .regex(MODEL_NAME, getMessage('modelName'))
    .nullable(),
  reasoningEffort: z.string().nullable(),
  isPublic: z.boolean()
});

const createSchema = overrides =>
  fieldSchema
    .extend(overrides)
    .superRefine(checkDependentFields)
    .transform(values => ({
      ...values,
      ...mapNumberFields(name => parseNumberField(name, values).value ?? null)
    }));

/** Validates form values and converts them to the API's settings. */
export const botSchema = createSchema({});

/** A dry run needs no name yet. */
export const dryRunSchema = createSchema({ name: z.string() });

/** A preview needs neither a name nor a finished prompt. */
export const previewSchema = createSchema({
  name: z.string(),
  prompt: z.string()
});
