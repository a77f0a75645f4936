import { useTranslation } from 'react-i18next';

import { describeTrade } from './describeTrades';
import { useOpenTrades } from '../../../api/deletion';
import {
  Banner,
  ListCard,
  ListRow,
  QueryState,
  SignedAmount,
  SkeletonRows,
  Text
} from '../../../components';
import { formatPrice } from '../../../format';

const TradeRow = ({ trade }) => {
  const { t } = useTranslation();
  const isOpen = trade.status === 'open';
  const protection = trade.unprotectedSince ? 'unprotected' : 'protected';
  return (
    <ListRow
      title={describeTrade(trade)}
      subtitle={t(`deletion.trades.${isOpen ? protection : 'unfilled'}`, {
        entryPrice: formatPrice(trade.entryPrice),
        stopPrice: formatPrice(trade.stopPrice)
      })}
      detail={isOpen && <SignedAmount value={trade.unrealizedPnlUsd} />}
    />
  );
};

export const OpenTrades = () => {
  const { t } = useTranslation();
  return (
    <QueryState
      isCompact
      query={useOpenTrades()}
      skeleton={<SkeletonRows rowCount={1} />}
    >
      {trades =>
        trades.length === 0 ? (
          <Banner tone="gain" message={t('deletion.account.nothingOpen')} />
        ) : (
          <>
            <ListCard>
              {trades.map(trade => (
                <TradeRow key={trade.id} trade={trade} />
              ))}
            </ListCard>
            <Text variant="small" tone="secondary">
              {t('deletion.account.leaveHint')}
            </Text>
          </>
        )
      }
    </QueryState>
  );
};
