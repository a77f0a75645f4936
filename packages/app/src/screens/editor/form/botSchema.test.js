import { botSchema, dryRunSchema } from './botSchema';
import {
  DEFAULT_SETTINGS,
  FIELD_NAMES,
  FIELDS_BY_TAB,
  FREQUENCIES_MIN,
  MAX_NAME_LENGTH,
  MAX_PROMPT_LENGTH,
  MAX_SYMBOL_COUNT,
  MIN_NAME_LENGTH,
  MIN_PROMPT_LENGTH,
  NUMBER_FIELDS,
  TIMEFRAMES
} from './fields';
import { toFormValues } from './formValues';
import { INDICATOR_NAMES, INDICATORS } from './indicators';
import { countCharacters } from './textLength';
import openApi from '../../../../../../server/openapi.json';

const SETTINGS = {
  ...DEFAULT_SETTINGS,
  name: 'Trend Rider',
  prompt: 'Trade with the trend only.'
};

const parseValues = changes =>
  botSchema.safeParse({ ...toFormValues(SETTINGS), ...changes });
const getErrors = changes =>
  Object.fromEntries(
    parseValues(changes).error.issues.map(({ path, message }) => [
      path[0],
      message
    ])
  );

describe('agreement with the server', () => {
  const { properties } = openApi.components.schemas.BotUpdate;

  test('the form has every setting', () => {
    expect([...FIELD_NAMES, 'version', 'draftRevision'].sort()).toEqual(
      Object.keys(properties).sort()
    );
  });

  test.each(Object.entries(NUMBER_FIELDS))(
    '%s has the same range',
    (name, { min, max, isInteger }) => {
      const { minimum, maximum, type } = properties[name];
      expect([min, max, Boolean(isInteger)]).toEqual([
        Number(minimum),
        maximum,
        type === 'integer'
      ]);
    }
  );

  test('lengths and choices are the same', () => {
    expect(properties).toMatchObject({
      name: { minLength: MIN_NAME_LENGTH, maxLength: MAX_NAME_LENGTH },
      prompt: { minLength: MIN_PROMPT_LENGTH, maxLength: MAX_PROMPT_LENGTH },
      symbols: { maxItems: MAX_SYMBOL_COUNT },
      timeframes: { items: { enum: TIMEFRAMES } },
      indicators: { items: { enum: INDICATOR_NAMES } },
      frequencyMin: { enum: FREQUENCIES_MIN }
    });
  });

  test('indicators have the same periods', () => {
    const expectedIndicators = Object.entries(INDICATORS).map(
      ([name, indicator]) => ({
        name,
        default_periods: indicator.defaultPeriods,
        period_labels: indicator.periodKeys.map(() => expect.any(String)),
        min_period_count: indicator.minPeriodCount,
        min_period: indicator.minPeriod,
        max_period: indicator.maxPeriod
      })
    );
    expect(properties.indicatorPeriods['x-indicators']).toMatchObject(
      expectedIndicators
    );
  });

  test('the Risk tab holds the fields that stop a running bot', () => {
    const expectedNames = FIELD_NAMES.filter(
      name => properties[name]['x-stops-running-bot']
    );
    expect(FIELDS_BY_TAB.risk).toEqual(expectedNames);
  });
});

test('settings survive the round trip through the form', () => {
  expect(parseValues().data).toEqual(SETTINGS);
});

test('typed numbers become the numbers meant', () => {
  expect(
    parseValues({ sizingValue: '$1,000', stopLossPct: '2,5 %' }).data
  ).toMatchObject({
    sizingValue: 1000,
    stopLossPct: 2.5
  });
});

test.each([
  ['  📈📈 \n', 2],
  ['a\r\nb', 3],
  ['a\u0000\ud83d', 1],
  ['👩‍💻', 3]
])('%j counts as %d characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('a prompt of 8,000 emoji is valid', () => {
  expect(parseValues({ prompt: '📈'.repeat(8000) }).success).toBe(true);
});

test.each([
  ['prompt', 'x'.repeat(8001), 'Prompt must be at most 8,000 characters'],
  ['name', ' a  ', 'Name must be 3 to 40 characters'],
  ['symbols', [], 'Choose 1 to 10 markets'],
  ['maxLeverage', '51', 'Leverage must be between 1x and 50x'],
  ['maxLeverage', '2.5', 'Enter a whole number'],
  ['stopLossPct', '', 'Enter a number, such as 2.5'],
  [
    'maxExposureUsd',
    '5',
    'Total exposure must be between 10 USD and 100,000,000 USD'
  ],
  ['sizingValue', '50%', 'Enter an amount in USD'],
  [
    'sizingValue',
    '5',
    "Order size must be at least the exchange's $10 minimum"
  ],
  [
    'indicatorPeriods',
    { macd: [26, 12, 9] },
    'The fast MACD period must be shorter than the slow one.'
  ]
])(
  'an invalid %s gets its message (case %#)',
  (name, value, expectedMessage) => {
    expect(getErrors({ [name]: value })).toEqual({ [name]: expectedMessage });
  }
);

test('an error in one field does not hide the others', () => {
  const errors = getErrors({
    prompt: '',
    stopLossPct: '90',
    allowLong: false,
    allowShort: false
  });
  expect(Object.keys(errors)).toEqual(['prompt', 'stopLossPct', 'allowLong']);
});

test('a dry run needs no name', () => {
  expect(
    dryRunSchema.safeParse(toFormValues({ ...SETTINGS, name: '' })).success
  ).toBe(true);
});
