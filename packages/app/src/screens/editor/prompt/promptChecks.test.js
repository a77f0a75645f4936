import { checkPrompt } from './promptChecks';
import {
  getTemplateValues,
  insertSection,
  SECTIONS_BY_GROUP,
  TEMPLATES
} from './templates';
import { i18n } from '../../../i18n';
import { dryRunSchema } from '../form/botSchema';
import { DEFAULT_SETTINGS } from '../form/fields';
import { toFormValues } from '../form/formValues';

const KNOWN_SYMBOLS = [
  'BTC',
  'ETH',
  'SOL',
  'AVAX',
  'NEAR',
  'NOT',
  'LINK',
  'MOVE',
  'S',
  'ME',
  'kPEPE'
];
// It sees only BTC on the 4h chart and allows neither side, so that any mention is a finding.
const VALUES = toFormValues({
  ...DEFAULT_SETTINGS,
  timeframes: ['4h'],
  allowLong: false,
  allowShort: false
});

const getFindings = (prompt, changes) =>
  checkPrompt({ ...VALUES, prompt, ...changes }, KNOWN_SYMBOLS);

test.each([
  ['Watch AVAX closely.', { symbols: ['BTC', 'AVAX'] }],
  ['Compare it with ethereum.', { symbols: ['BTC', 'ETH'] }],
  ['Trade $near too.', { symbols: ['BTC', 'NEAR'] }],
  ['Trade LINK-PERP and kpepe.', { symbols: ['BTC', 'LINK'] }],
  ['Trade SOLUSDT.', { symbols: ['BTC', 'SOL'] }],
  ['Confirm on the 15m.', { timeframes: ['15m', '4h'] }],
  ['Use the 15-minute chart.', { timeframes: ['15m', '4h'] }],
  ['Follow the daily trend.', { timeframes: ['4h', '1d'] }],
  ['Wait for 1h candles to close.', { timeframes: ['1h', '4h'] }],
  ['Do not trade when MACD is falling.', { indicators: ['macd'] }],
  ['Fade high funding.', { useFunding: true }],
  ['Go short below the low.', { allowShort: true }],
  ['Do not wait, open a long on strength.', { allowLong: true }],
  ['Entry: short when volume fades.', { allowShort: true }],
  ['Use 10x leverage.', { maxLeverage: '10' }],
  ['Keep a leverage of 5.', { maxLeverage: '5' }]
])('%p is fixed by %j', (prompt, expectedChanges) => {
  expect(getFindings(prompt).map(({ fix }) => fix.changes)).toEqual([
    expectedChanges
  ]);
});

test.each([
  'Follow the long-term trend and take a short-term view.',
  'Never short. Do not go short, and don’t open a long.',
  'Hold as long as volume rises, but not for too long.',
  'Take a short break after a loss. In short, be patient.',
  'Do NOT buy NEAR resistance; wait for a MOVE and tell ME.',
  'Buy near support and link each trade to a reason.',
  'Never trade SOL or AVAX. Ignore the news.',
  'Decide every 5m, wait 1h after a loss and stay out for 1d.',
  'Require volume above $1m, or 5M contracts, or 1.5m in turnover.',
  'Respect the daily loss limit.',
  'Enter on 3x average volume.',
  'Never use 20x leverage.'
])('%p raises no finding', prompt => {
  expect(getFindings(prompt)).toEqual([]);
});

test('a period that the bot cannot see is added to the average', () => {
  const [{ fix }] = getFindings('Stay above the 200 EMA and the EMA(50).', {
    indicators: ['ema']
  });
  expect(fix.changes).toEqual({ indicatorPeriods: { ema: [20, 50, 200] } });
});

test('a leverage beyond the maximum has no fix', () => {
  expect(getFindings('Use 100x leverage.')).toEqual([
    { message: expect.stringContaining('100x'), fix: null }
  ]);
});

describe.each(TEMPLATES)('the $id template', template => {
  const values = { ...VALUES, ...getTemplateValues(template) };

  test('is valid', () => {
    expect(dryRunSchema.safeParse(values).error).toBeUndefined();
  });

  test('agrees with its context and limits', () => {
    expect(checkPrompt(values, KNOWN_SYMBOLS)).toEqual([]);
  });
});

test('sections suit any context', () => {
  const texts = Object.values(SECTIONS_BY_GROUP)
    .flat()
    .map(id => i18n.t(`templates.sections.${id}.text`));
  expect(getFindings(texts.join('\n'))).toEqual([]);
});

test('a section goes after the paragraph with the cursor', () => {
  expect(insertSection('One two.\n\nThree.', 'New.', 2)).toBe(
    'One two.\n\nNew.\n\nThree.'
  );
});
