import {
  formatNumber,
  formatPercent,
  formatPrice,
  formatUsd
} from '../../format';
import { i18n } from '../../i18n';

const formatAmount = value =>
  formatUsd(value, {
    decimals: Number.isInteger(value) || value >= 1000 ? 0 : 2
  });
const formatLeverage = value => `${formatNumber(value)}x`;

const VALUE_FORMATS = {
  leverage: formatLeverage,
  liquidation: formatLeverage,
  orderSize: formatAmount,
  exposure: formatAmount,
  margin: formatAmount,
  minimumSize: formatAmount,
  limitPrice: formatPrice,
  stopPrice: formatPrice,
  closePct: value => formatPercent(value, { decimals: 0 }),
  cooldown: count => i18n.t('decision.checks.minutes', { count })
};

// Their `limit` is a maximum that the owner set, so a pass reads "2 of 5".
const MAXIMUM_CHECKS = ['leverage', 'orderSize', 'exposure', 'openPositions'];

/** Whether the check is listed before the reader asks for all of them. */
export const isKeyCheck = ({ name, result, note }) =>
  result !== 'passed' || Boolean(note) || MAXIMUM_CHECKS.includes(name);

/** Returns `{requested, applied}` as text. `requested` is set only if it was not granted. */
export const formatCheckValues = ({
  name,
  result,
  requested,
  applied,
  limit
}) => {
  const formatValue = value =>
    value == null ? null : (VALUE_FORMATS[name] ?? formatNumber)(value);

  if (result !== 'passed')
    return { requested: formatValue(requested), applied: formatValue(applied) };
  if (MAXIMUM_CHECKS.includes(name) && limit != null) {
    return {
      applied: i18n.t('decision.checks.ofLimit', {
        value: formatValue(applied),
        limit: formatValue(limit)
      })
    };
  }
  return { applied: formatValue(applied) };
};
