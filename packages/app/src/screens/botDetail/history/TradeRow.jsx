import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  IconCircle,
  SignedAmount,
  Text,
  useHasLargeText
} from '../../../components';
import {
  formatDateTime,
  formatDuration,
  formatPrice,
  joinDetails
} from '../../../format';

const SIDE_ICONS = {
  long: { icon: 'arrow-up-right', tone: 'gain' },
  short: { icon: 'arrow-down-right', tone: 'loss' }
};

/** A closed trade. `onOpenDecision({id})` opens the decision that opened or closed it. */
export const TradeRow = ({ trade, onOpenDecision }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const links = [
    { name: 'opening', id: trade.openingDecisionId },
    { name: 'closing', id: trade.closingDecisionId }
  ].filter(({ id }) => id);

  return (
    <View className="flex-row gap-2.5 px-3.5 pt-3">
      {!hasLargeText && <IconCircle {...SIDE_ICONS[trade.side]} />}
      <View className="flex-1">
        <View accessible>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text weight="semibold" className="max-w-full">
              {t(`botDetail.trades.${trade.side}`, { symbol: trade.symbol })}
            </Text>
            <Badge label={`${trade.leverage}x`} />
            <SignedAmount value={trade.pnlUsd} className="grow text-right" />
          </View>
          <Text variant="small" tone="secondary">
            {joinDetails([
              t('botDetail.trades.prices', {
                entry: formatPrice(trade.entryPrice),
                exit: formatPrice(trade.exitPrice)
              }),
              formatDuration(
                new Date(trade.closedAt) - new Date(trade.openedAt)
              )
            ])}
          </Text>
          <Text variant="small" tone="secondary">
            {joinDetails([
              trade.closeCause &&
                t(`botDetail.trades.causes.${trade.closeCause}`),
              formatDateTime(trade.closedAt)
            ])}
          </Text>
        </View>
        <View className="mb-1 min-h-2 flex-row flex-wrap gap-x-5">
          {links.map(({ name, id }) => (
            <Button
              key={name}
              variant="link"
              size="small"
              label={t(`botDetail.trades.${name}`)}
              onPress={() => onOpenDecision({ id })}
            />
          ))}
        </View>
      </View>
    </View>
  );
};
