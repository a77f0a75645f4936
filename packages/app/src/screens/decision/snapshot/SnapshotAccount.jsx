import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  ListCard,
  ListRow,
  SectionHeader,
  SignedAmount,
  StatColumns
} from '../../../components';
import {
  formatDateTime,
  formatPercent,
  formatPrice,
  formatSignedUsd,
  formatSize,
  formatUsd,
  joinDetails
} from '../../../format';

const formatAccountStats = account => ({
  equity: formatUsd(account.equityUsd),
  freeMargin: formatUsd(account.freeMarginUsd),
  dayStartEquity: formatUsd(account.dayStartEquityUsd),
  dayPnl: formatSignedUsd(account.dayPnlUsd),
  takerFee: formatPercent(account.takerFeePct, { decimals: 3 }),
  makerFee: formatPercent(account.makerFeePct, { decimals: 3 })
});

export const SnapshotAccount = ({
  snapshot: { account, positions, openOrders, recentDecisions }
}) => {
  const { t } = useTranslation();

  return (
    <>
      {account.isExampleBalance && (
        <Banner message={t('decision.snapshot.exampleBalance')} />
      )}
      <Card>
        <StatColumns
          stats={Object.entries(formatAccountStats(account)).map(
            ([name, value]) => ({
              label: t(`decision.snapshot.${name}`),
              value
            })
          )}
        />
      </Card>

      <SectionHeader title={t('decision.snapshot.positions')} />
      <ListCard>
        {positions.length === 0 && (
          <ListRow
            tone="secondary"
            title={t('decision.snapshot.noPositions')}
          />
        )}
        {positions.map(position => (
          <ListRow
            key={position.symbol}
            title={t(`decision.snapshot.position.${position.side}`, {
              size: formatSize(position.size, position.symbol),
              leverage: position.leverage
            })}
            subtitle={t('decision.snapshot.positionPrices', {
              entry: formatPrice(position.entryPrice),
              stop: formatPrice(position.stopPrice)
            })}
            detail={<SignedAmount value={position.unrealizedPnlUsd} />}
          />
        ))}
      </ListCard>

      {openOrders.length > 0 && (
        <>
          <SectionHeader title={t('decision.snapshot.openOrders')} />
          <ListCard>
            {openOrders.map(({ side, size, symbol, price }, index) => (
              <ListRow
                key={index}
                title={t(`decision.orders.${side}`, {
                  size: formatSize(size, symbol)
                })}
                value={formatPrice(price)}
              />
            ))}
          </ListCard>
        </>
      )}

      {recentDecisions.length > 0 && (
        <>
          <SectionHeader title={t('decision.snapshot.recentDecisions')} />
          <ListCard>
            {[...recentDecisions]
              .reverse()
              .map(({ at, summary, outcome }, index) => (
                <ListRow
                  key={index}
                  titleWeight="normal"
                  title={summary ?? outcome}
                  subtitle={joinDetails([
                    formatDateTime(at),
                    summary && outcome
                  ])}
                />
              ))}
          </ListCard>
        </>
      )}
    </>
  );
};
