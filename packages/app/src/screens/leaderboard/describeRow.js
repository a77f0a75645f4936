import {
  formatCompactUsd,
  formatNumber,
  formatSignedPercent,
  formatSignedUsd
} from '../../format';
import { i18n } from '../../i18n';
import { describeSignedValue } from '../../theme/classes';

export const SORTS = ['roi', 'pnl', 'volume', 'trades', 'age'];

export const formatPnl = pnlUsd =>
  Math.abs(pnlUsd) >= 1e5
    ? formatCompactUsd(pnlUsd, { isSigned: true })
    : formatSignedUsd(pnlUsd, { decimals: Math.abs(pnlUsd) < 10 ? 2 : 0 });

/** A row's figure for each sort, as `{text, tone?}`. */
export const describeMeasures = row => ({
  roi: describeSignedValue(row.roiPct, formatSignedPercent),
  pnl: describeSignedValue(row.pnlUsd, formatPnl),
  volume: { text: formatCompactUsd(row.volumeUsd) },
  trades: {
    text: i18n.t('leaderboard.tradeCount', {
      count: row.trades,
      value: formatNumber(row.trades)
    })
  },
  age: {
    text: row.ageDays
      ? i18n.t('common.time.days', { count: row.ageDays })
      : i18n.t('leaderboard.newBot')
  }
});

/** The sorted figure, and the one that accompanies it. */
export const describeHeadline = (row, sort) => {
  const measures = describeMeasures(row);
  return [measures[sort], measures[sort === 'roi' ? 'pnl' : 'roi']];
};

export const getModelName = row =>
  row.modelName ?? i18n.t('leaderboard.noModel');
