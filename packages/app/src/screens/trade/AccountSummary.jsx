import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EquityFigure } from './EquityFigure';
import {
  Banner,
  EquityChart,
  SignedAmount,
  Skeleton,
  SkeletonGroup,
  Text
} from '../../components';
import { formatSignedUsd } from '../../format';

const PnlChart = ({ points }) => {
  const { t } = useTranslation();
  const chartPoints = useMemo(
    () => points.map(({ at, pnlUsd }) => ({ at, value: pnlUsd })),
    [points]
  );
  return (
    <EquityChart
      label={t('trade.chart')}
      points={chartPoints}
      height={76}
      formatValue={formatSignedUsd}
    />
  );
};

/** The account's equity and the bots' combined result. Renders nothing without an exchange account. */
export const AccountSummary = ({ query, historyQuery, hasChart }) => {
  const { t } = useTranslation();
  const overview = query.data;
  const points = historyQuery.data?.points ?? [];

  if (query.isPending) {
    return (
      <SkeletonGroup className="gap-2">
        <Skeleton className="h-3 w-28" />
        <Skeleton className="h-8 w-44" />
        <Skeleton className="h-3 w-48" />
        {hasChart && <Skeleton className="mt-2 h-[76px]" />}
      </SkeletonGroup>
    );
  }
  if (!overview) {
    return (
      <Banner
        tone="warning"
        message={t('trade.overviewFailed')}
        actionLabel={t('common.retry')}
        onAction={() => query.refetch()}
      />
    );
  }
  if (overview.accountEquityUsd === null) return null;

  return (
    <>
      <View accessible className="-mt-1">
        <Text variant="small" tone="secondary">
          {t('trade.account')}
        </Text>
        <EquityFigure equityUsd={overview.accountEquityUsd} />
        {overview.bots.length > 0 && (
          <Text variant="small" tone="secondary">
            <SignedAmount variant="small" value={overview.todayPnlUsd} />{' '}
            {t('trade.fromBotsToday')}
          </Text>
        )}
      </View>
      {hasChart && historyQuery.isPending && overview.bots.length > 0 && (
        <Skeleton className="h-[76px]" />
      )}
      {hasChart && points.length > 1 && <PnlChart points={points} />}
    </>
  );
};
