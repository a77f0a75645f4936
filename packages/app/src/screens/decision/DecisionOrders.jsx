import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOrderDescription, getOrderTitle } from './describeOrder';
import {
  Badge,
  ListCard,
  ListRow,
  SectionHeader,
  Text
} from '../../components';
import { formatPrice, formatSize, formatTime, formatUsd } from '../../format';

const STATUS_TONES = {
  pending: 'warning',
  open: 'primary',
  filled: 'gain',
  partiallyFilled: 'warning',
  cancelled: 'secondary',
  rejected: 'loss'
};

const FillList = ({ order: { fills, symbol } }) => {
  const { t } = useTranslation();
  return (
    <View className="mx-3.5 mb-3 gap-1 rounded-control bg-fill px-2.5 py-2">
      {fills.map((fill, index) => (
        <View key={index} className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" className="shrink grow basis-40">
            {t('decision.orders.fill', {
              size: formatSize(fill.size, symbol),
              price: formatPrice(fill.price),
              fee: formatUsd(fill.feeUsd)
            })}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatTime(fill.at, { withSeconds: true })}
          </Text>
        </View>
      ))}
    </View>
  );
};

/** A heading and the orders with their fills, or those that a dry run would place. Renders nothing without any. */
export const DecisionOrders = ({ decision: { orders, dryRun } }) => {
  const { t } = useTranslation();
  if (orders.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t(
          dryRun ? 'decision.orders.plannedTitle' : 'decision.orders.title'
        )}
      />
      <ListCard>
        {orders.map((order, index) => (
          <View key={index}>
            <ListRow
              title={getOrderTitle(order)}
              subtitle={getOrderDescription(order)}
              detail={
                order.status && (
                  <Badge
                    label={t(`decision.orders.statuses.${order.status}`)}
                    tone={STATUS_TONES[order.status]}
                  />
                )
              }
            />
            {order.fills.length > 1 && <FillList order={order} />}
          </View>
        ))}
      </ListCard>
    </>
  );
};
