import { computeRiskFigures } from './riskFigures';
import { useExchangeConnection } from '../../../api/exchangeConnection';
import { useMarkets } from '../../../api/markets';
import { useOverview } from '../../../api/results';
import { useEditor } from '../EditorContext';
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

/** Null while the connection loads. */
const useAccount = () => {
  const { savedBot } = useEditor();
  const { data: connection, isPending } = useExchangeConnection();
  const { data: overview } = useOverview();
  if (isPending) return null;

  const equityUsd = overview?.accountEquityUsd ?? connection?.equityUsd;
  if (!connection || !(equityUsd > 0)) return EXAMPLE_ACCOUNT;
  // A started bot's daily limit is a share of its own day-start equity, which can be lower.
  const dailyLoss = overview?.bots.find(
    ({ botId }) => botId === savedBot?.id
  )?.dailyLoss;
  return {
    equityUsd,
    takerFeeRate: connection.takerFeeRate,
    dayStartEquityUsd: dailyLoss
      ? (dailyLoss.limitUsd * 100) / savedBot.maxDailyLossPct
      : null
  };
};

/** `figures` is null while `account` or `limits` is. */
export const useRiskFigures = values => {
  const account = useAccount();
  const { data: allMarkets = [] } = useMarkets();

  const markets = allMarkets.filter(market =>
    values.symbols.includes(market.symbol)
  );
  const limits = parseLimits(values);
  const figures =
    limits && account && computeRiskFigures(limits, account, markets);
  return { account, markets, limits, figures };
};
