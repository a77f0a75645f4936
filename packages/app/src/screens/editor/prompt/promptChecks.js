import {
  findAveragePeriods,
  findIndicators,
  findRequestedLeverage,
  findRequestedSides,
  findSources,
  findSymbols,
  findTimeframes
} from './mentions';
import { i18n } from '../../../i18n';
import { MAX_SYMBOL_COUNT, NUMBER_FIELDS, TIMEFRAMES } from '../form/fields';
import {
  parseNumberField,
  toFormValues,
  toggleChoice
} from '../form/formValues';
import {
  findPeriodError,
  getIndicatorLabel,
  getPeriods,
  INDICATOR_NAMES,
  INDICATORS
} from '../form/indicators';

const translate = (key, values) => i18n.t(`editor.checks.${key}`, values);

const describeUnseen = (subject, changes) => ({
  message: translate('unseen', { subject }),
  fix: changes && { label: translate('add', { subject }), changes }
});

const checkSymbols = ({ prompt, symbols }, knownSymbols) =>
  findSymbols(prompt, knownSymbols)
    .filter(symbol => !symbols.includes(symbol))
    .map(symbol =>
      describeUnseen(
        symbol,
        symbols.length < MAX_SYMBOL_COUNT
          ? { symbols: [...symbols, symbol] }
          : null
      )
    );

const checkTimeframes = ({ prompt, timeframes }) =>
  findTimeframes(prompt)
    .filter(timeframe => !timeframes.includes(timeframe))
    .map(timeframe => ({
      message: translate('unseenTimeframe', { timeframe }),
      fix: {
        label: translate('add', { subject: timeframe }),
        changes: { timeframes: toggleChoice(TIMEFRAMES, timeframes, timeframe) }
      }
    }));

const checkIndicators = ({ prompt, indicators }) =>
  findIndicators(prompt)
    .filter(name => !indicators.includes(name))
    .map(name =>
      describeUnseen(getIndicatorLabel(name), {
        indicators: toggleChoice(INDICATOR_NAMES, indicators, name)
      })
    );

// When all of an average's periods are in use, one that the prompt does not name gives way.
const addPeriod = (name, periods, period, mentionedPeriods) => {
  const maxCount = INDICATORS[name].periodKeys.length;
  const unusedPeriod = periods.find(item => !mentionedPeriods.includes(item));
  const keptPeriods =
    periods.length < maxCount
      ? periods
      : periods.filter(item => item !== unusedPeriod);
  const nextPeriods = [...keptPeriods, period].sort(
    (first, second) => first - second
  );
  return nextPeriods.length > maxCount || findPeriodError(name, nextPeriods)
    ? null
    : nextPeriods;
};

const checkAveragePeriods = ({ prompt, indicators, indicatorPeriods }) =>
  ['ema', 'sma']
    .filter(name => indicators.includes(name))
    .flatMap(name => {
      const periods = getPeriods(name, indicatorPeriods);
      const mentionedPeriods = findAveragePeriods(prompt, name);
      return mentionedPeriods
        .filter(period => !periods.includes(period))
        .map(period => {
          const nextPeriods = addPeriod(
            name,
            periods,
            period,
            mentionedPeriods
          );
          return describeUnseen(
            `${getIndicatorLabel(name)} ${period}`,
            nextPeriods && {
              indicatorPeriods: { ...indicatorPeriods, [name]: nextPeriods }
            }
          );
        });
    });

const checkSwitches = values =>
  [...findRequestedSides(values.prompt), ...findSources(values.prompt)]
    .filter(name => !values[name])
    .map(name => ({
      message: translate(`${name}.message`),
      fix: { label: translate(`${name}.fix`), changes: { [name]: true } }
    }));

const checkLeverage = values => {
  const requested = findRequestedLeverage(values.prompt);
  const { value: allowed } = parseNumberField('maxLeverage', values);
  if (allowed === undefined || requested <= allowed) return [];
  const fix = {
    label: translate('allowLeverage', { requested }),
    changes: toFormValues({ maxLeverage: requested })
  };
  return [
    {
      message: translate('leverage', { requested, allowed }),
      fix: requested <= NUMBER_FIELDS.maxLeverage.max ? fix : null
    }
  ];
};

/**
 * Finds what the prompt asks for and the other form values withhold.
 *
 * @returns {{message: string, fix: {label: string, changes: object} | null}[]}
 */
export const checkPrompt = (values, knownSymbols) => [
  ...checkSymbols(values, knownSymbols),
  ...checkTimeframes(values),
  ...checkIndicators(values),
  ...checkAveragePeriods(values),
  ...checkSwitches(values),
  ...checkLeverage(values)
];
