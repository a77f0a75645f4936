import { formatSize } from '../../../format';
import { i18n } from '../../../i18n';

/** Long 0.01 BTC, or ETH entry order */
export const describeTrade = ({ status, side, size, symbol }) =>
  status === 'pending'
    ? i18n.t('deletion.trades.pending', { symbol })
    : i18n.t(`deletion.trades.${side}`, { size: formatSize(size, symbol) });

export const describeTrades = trades => trades.map(describeTrade).join(', ');
