import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Banner,
  Icon,
  SignedAmount,
  Text,
  useHasLargeText
} from '../../../components';
import {
  formatPrice,
  formatSize,
  formatUsd,
  joinDetails
} from '../../../format';

/** An open position, or an entry order that has not filled yet. `action` is a small Button. */
export const PositionRow = ({ position, action }) => {
  const { t } = useTranslation();
  const { trade, restingSize, isStopConfirmed } = position;
  const hasLargeText = useHasLargeText();
  const isOpen = trade.status === 'open';
  const describePrice = (name, price) =>
    price != null &&
    t(`botDetail.positions.${name}`, { price: formatPrice(price) });

  return (
    <View className="gap-1.5 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text weight="semibold">{trade.symbol}</Text>
        <Badge
          label={t(`botDetail.positions.${trade.side}`, {
            leverage: trade.leverage
          })}
          tone={trade.side === 'long' ? 'gain' : 'loss'}
        />
        {position.isClosing && (
          <Badge tone="warning" label={t('botDetail.positions.closing')} />
        )}
        {isOpen && (
          <SignedAmount
            value={position.unrealizedPnlUsd}
            className="grow text-right"
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {isOpen && (
          <Text variant="small" tone="secondary">
            {describePrice('entry', trade.entryPrice)}
          </Text>
        )}
        <View className="max-w-full flex-row items-center gap-1">
          <Icon
            name={isStopConfirmed ? 'shield' : 'shield-off'}
            size={13}
            tone="secondary"
          />
          <Text variant="small" tone="secondary" className="shrink">
            {describePrice('stop', trade.stopPrice)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text
          variant="caption"
          tone="secondary"
          className={hasLargeText ? 'w-full' : 'flex-1'}
        >
          {joinDetails([
            isOpen && formatSize(trade.size, trade.symbol),
            restingSize > 0 &&
              t('botDetail.positions.resting', {
                size: formatSize(restingSize, trade.symbol)
              }),
            t('botDetail.positions.value', {
              amount: formatUsd(position.notionalUsd, { decimals: 0 })
            }),
            describePrice('takeProfit', trade.takeProfitPrice),
            describePrice('liquidation', trade.liquidationPrice)
          ])}
        </Text>
        {action}
      </View>
      {isOpen && !isStopConfirmed && (
        <Banner
          tone="warning"
          message={t('botDetail.positions.unconfirmedStop')}
        />
      )}
    </View>
  );
};
