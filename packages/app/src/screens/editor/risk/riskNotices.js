import { formatNumber, formatUsd } from '../../../format';
import { i18n } from '../../../i18n';
import { MIN_ORDER_USD } from '../form/fields';

const translate = (key, values) => i18n.t(`risk.${key}`, values);

/** $2,500 or $2.09: cents matter only in small amounts. */
export const formatAmount = usd =>
  formatUsd(usd, {
    decimals: Math.abs(usd) < 20 && !Number.isInteger(usd) ? 2 : 0
  });

const listUntradableSymbols = entries =>
  [...new Set(entries.map(entry => entry.symbol))].filter(
    symbol =>
      !entries.some(entry => entry.symbol === symbol && entry.isTradable)
  );

const findSizeNotice = ({ entries, bindingLimit, largestOrderUsd }) => {
  const values = {
    amount: formatAmount(largestOrderUsd),
    minimum: formatAmount(MIN_ORDER_USD)
  };
  // An entry without a usable leverage is reported by `describeLiquidation`.
  const symbols = listUntradableSymbols(
    entries.filter(entry => entry.leverage > 0)
  );
  if (symbols.length === 0)
    return (
      bindingLimit !== 'sizing' &&
      largestOrderUsd > 0 && {
        tone: 'warning',
        message: translate(`notices.cappedBy.${bindingLimit}`, values)
      }
    );

  return {
    tone: 'loss',
    title: entries.some(entry => entry.isTradable)
      ? translate('notices.cannotTradeMarkets', { symbols: symbols.join(', ') })
      : translate('notices.cannotTrade'),
    message: `${translate('notices.belowMinimum', values)} ${translate(`notices.raise.${bindingLimit}`)}`
  };
};

const findHaltNotice = ({ stopLossUsd, dailyHaltUsd }) =>
  stopLossUsd > dailyHaltUsd && {
    tone: 'warning',
    message: translate('notices.stopExceedsHalt')
  };

/** Banner props for limits that block trading or contradict each other. */
export const listLimitNotices = figures =>
  [findSizeNotice(figures), findHaltNotice(figures)].filter(Boolean);

/** Returns `{text, tone}` for the entry whose leverage is lowered most, or else the nearest liquidation. */
export const describeLiquidation = ({ entries }, { stopLossPct }) => {
  if (entries.length === 0)
    return { text: translate('liquidation.unknown'), tone: 'secondary' };
  const stop = formatNumber(stopLossPct);

  const [lowered] = entries
    .filter(entry => entry.isLoweredForStop)
    .sort((first, second) => first.leverage - second.leverage);
  if (lowered) {
    const key = lowered.leverage === 0 ? 'impossible' : 'lowered';
    return {
      text: translate(`liquidation.${key}`, { ...lowered, stop }),
      tone: 'warning'
    };
  }

  const [nearest] = [...entries].sort(
    (first, second) =>
      first.liquidationDistancePct - second.liquidationDistancePct
  );
  const distancePct = nearest.liquidationDistancePct;
  const isClose = distancePct < 2 * stopLossPct;
  return {
    text: translate(isClose ? 'liquidation.close' : 'liquidation.safe', {
      stop,
      symbol: nearest.symbol,
      distance: formatNumber(distancePct, {
        maxDecimals: distancePct < 10 ? 1 : 0
      })
    }),
    tone: isClose ? 'warning' : 'secondary'
  };
};
