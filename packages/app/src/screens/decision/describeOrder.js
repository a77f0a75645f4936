import { formatPrice, formatSize, formatUsd, joinDetails } from '../../format';
import { i18n } from '../../i18n';

const isTriggerOrder = ({ role }) => role === 'stop' || role === 'takeProfit';

const sumFills = (fills, getValue) =>
  fills.reduce((sum, fill) => sum + getValue(fill), 0);

/** "Buy 0.02566 BTC" or "Stop-loss at $95,464" */
export const getOrderTitle = order =>
  isTriggerOrder(order)
    ? i18n.t(`decision.orders.${order.role}`, {
        price: formatPrice(order.price)
      })
    : i18n.t(`decision.orders.${order.side}`, {
        size: formatSize(order.size, order.symbol)
      });

const describeTerms = order => {
  if (!isTriggerOrder(order))
    return i18n.t(`decision.orders.${order.type}`, {
      price: formatPrice(order.price)
    });
  if (order.status === 'open' || order.status === 'pending')
    return i18n.t(
      order.confirmedAt
        ? 'decision.orders.confirmed'
        : 'decision.orders.unconfirmed'
    );
  return formatSize(order.size, order.symbol);
};

const describeFills = ({ fills, size, filledSize, symbol }) => {
  if (fills.length === 0) return [];
  const averagePrice =
    sumFills(fills, fill => fill.price * fill.size) /
    sumFills(fills, fill => fill.size);
  return [
    filledSize < size &&
      i18n.t('decision.orders.filledPart', {
        size: formatSize(filledSize, symbol)
      }),
    formatPrice(averagePrice),
    i18n.t('decision.orders.fee', {
      fee: formatUsd(sumFills(fills, fill => fill.feeUsd))
    })
  ];
};

/** "Market · 5x · $97,412 · fee $1.12" */
export const getOrderDescription = order =>
  joinDetails([
    describeTerms(order),
    order.role === 'entry' && `${order.leverage}x`,
    ...describeFills(order),
    order.reason
  ]);
