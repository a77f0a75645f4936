import { computeRiskFigures } from './riskFigures';
import { useExchangeConnection } from '../../../api/exchangeConnection';
import { useMarkets } from '../../../api/markets';
import { NUMBER_FIELDS } from '../form/fields';
import { parseNumberField } from '../form/formValues';

// The server's balance for a dry run without a connection, and the exchange's base fee.
const EXAMPLE_ACCOUNT = {
  equityUsd: 1000,
  takerFeeRate: 0.00045,
  isExample: true
};

const FIGURE_FIELDS = [
  'sizingValue',
  'maxLeverage',
  'stopLossPct',
  'maxExposureUsd',
  'maxDailyLossPct',
  'maxSlippagePct'
];

/** Returns `values` with numbers for text, or null while one of `FIGURE_FIELDS` is invalid. */
const parseLimits = values => {
  const entries = FIGURE_FIELDS.map(name => [
    name,
    parseNumberField(name, values).value
  ]);
  const isValid = entries.every(
    ([name, value]) =>
      value >= NUMBER_FIELDS[name].min && value <= NUMBER_FIELDS[name].max
  );
  return isValid ? { ...values, ...Object.fromEntries(entries) } : null;
};

/** `account` is null while it loads; `figures` is null then, and while `limits` is. */
export const useRiskFigures = values => {
  const { data: connection, isPending } = useExchangeConnection();
  const { data: allMarkets = [] } = useMarkets();

  const markets = allMarkets.filter(market =>
    values.symbols.includes(market.symbol)
  );
  const loadedAccount =
    connection?.equityUsd > 0 ? connection : EXAMPLE_ACCOUNT;
  const account = isPending ? null : loadedAccount;
  const limits = parseLimits(values);
  const figures =
    limits && account && computeRiskFigures(limits, account, markets);
  return { account, markets, limits, figures };
};
