// These formulas mirror the server's `risk/entries.py`, for a market order at the mark price.
import { MIN_ORDER_USD, NUMBER_FIELDS } from '../form/fields';

/**
 * @typedef {{equityUsd: number, takerFeeRate: number, dayStartEquityUsd?: number | null}} Account
 * @typedef {import('../../../api/schema').components['schemas']['Market']} Market
 */

const LONG = 1;
const SHORT = -1;

const listSides = ({ allowLong, allowShort }) =>
  [allowLong && LONG, allowShort && SHORT].filter(Boolean);

/** The price move from the mark to liquidation in percent, after the worst permitted fill. */
const computeLiquidationDistance = ({
  side,
  leverage,
  market,
  limits,
  account
}) => {
  const entryPrice = 1 + (side * limits.maxSlippagePct) / 100;
  const marginRate = 1 / leverage - account.takerFeeRate;
  const maintenanceRate = 1 / (2 * market.maxLeverage);
  const liquidationPrice =
    (entryPrice * (1 - side * marginRate)) / (1 - side * maintenanceRate);
  return side * (1 - liquidationPrice) * 100;
};

/** The highest leverage at which the stop comes before liquidation, or 0 if there is none. */
const findUsableLeverage = entry => {
  const { market, limits } = entry;
  let leverage = Math.min(limits.maxLeverage, market.maxLeverage);
  while (
    leverage > 0 &&
    computeLiquidationDistance({ ...entry, leverage }) <= limits.stopLossPct
  )
    leverage -= 1;
  return leverage;
};

/** Returns the largest notional, and which of `sizing`, `exposure` and `margin` sets it. */
const computeOrderLimit = (leverage, limits, { equityUsd, takerFeeRate }) => {
  const limitsUsd = {
    sizing:
      limits.sizingMode === 'fixedUsd'
        ? limits.sizingValue
        : (equityUsd * limits.sizingValue * leverage) / 100,
    exposure: limits.maxExposureUsd,
    margin:
      equityUsd / (1 / leverage + takerFeeRate + limits.maxSlippagePct / 100)
  };
  const orderUsd = Math.min(...Object.values(limitsUsd));
  const bindingLimit = Object.keys(limitsUsd).find(
    name => limitsUsd[name] === orderUsd
  );
  return { orderUsd, bindingLimit };
};

const reachesMinimum = (orderUsd, { side, market, limits }) => {
  const slippageRate = limits.maxSlippagePct / 100;
  const stepsPerUnit = 10 ** market.sizeDecimals;
  const size =
    Math.floor(
      (orderUsd / (market.markPrice * (1 + slippageRate))) * stepsPerUnit
    ) / stepsPerUnit;
  const lowestPrice = market.markPrice * (side === LONG ? 1 : 1 - slippageRate);
  return size * lowestPrice >= MIN_ORDER_USD;
};

const planLargestEntry = entry => {
  const leverage = findUsableLeverage(entry);
  const { orderUsd } = computeOrderLimit(leverage, entry.limits, entry.account);
  return {
    symbol: entry.market.symbol,
    leverage,
    isLoweredForStop:
      leverage < Math.min(entry.limits.maxLeverage, entry.market.maxLeverage),
    liquidationDistancePct: computeLiquidationDistance({
      ...entry,
      leverage: Math.max(leverage, 1)
    }),
    isTradable: reachesMinimum(orderUsd, entry)
  };
};

/**
 * Converts limits to money. `entries` has one item per market and allowed side.
 *
 * @param {object} limits Risk settings, as numbers.
 * @param {Account} account
 * @param {Market[]} markets The bot's markets; empty while they are unknown.
 */
export const computeRiskFigures = (limits, account, markets) => {
  const entries = markets.flatMap(market =>
    listSides(limits).map(side =>
      planLargestEntry({ side, market, limits, account })
    )
  );
  const leverage =
    entries.length > 0
      ? Math.max(...entries.map(entry => entry.leverage))
      : limits.maxLeverage;
  const { orderUsd, bindingLimit } = computeOrderLimit(
    leverage,
    limits,
    account
  );

  return {
    entries,
    bindingLimit,
    largestOrderUsd: orderUsd,
    stopLossUsd:
      orderUsd * (limits.stopLossPct / 100 + 2 * account.takerFeeRate),
    dailyHaltUsd:
      ((account.dayStartEquityUsd ?? account.equityUsd) *
        limits.maxDailyLossPct) /
      100
  };
};

/** The `sizingValue` that keeps the order's size when `sizingMode` changes to the other mode. */
export const convertSizingValue = (
  { sizingMode, sizingValue, maxLeverage },
  equityUsd
) => {
  const usdPerPercent = (equityUsd * maxLeverage) / 100;
  if (sizingMode === 'pctEquity')
    return Math.round(sizingValue * usdPerPercent);
  const percent = Number((sizingValue / usdPerPercent).toFixed(2));
  return Math.min(Math.max(percent, NUMBER_FIELDS.sizingValue.min), 100);
};
