import { useTranslation } from 'react-i18next';

import { DecisionRow, HoldRow } from './DecisionRow';
import { TradeRow } from './TradeRow';
import { Button } from '../../../components';

const MoreHoldsRow = ({
  holdList: { query, hasMore, isLoadingMore, loadMoreError, loadMore }
}) => {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      size="small"
      label={t(
        query.isError || loadMoreError
          ? 'common.retry'
          : 'botDetail.history.showMoreHolds'
      )}
      isLoading={query.isLoading || isLoadingMore}
      className="min-h-11"
      onPress={hasMore ? loadMore : query.refetch}
    />
  );
};

/** Draws one of the rows that `buildDecisionRows` and `buildTradeRows` return. */
export const HistoryRow = ({ row, holdList, onOpenDecision, onToggleRun }) => {
  switch (row.type) {
    case 'trade':
      return <TradeRow trade={row.trade} onOpenDecision={onOpenDecision} />;
    case 'run':
      return (
        <DecisionRow
          isRun
          decision={row.decision}
          isExpanded={row.isExpanded}
          onPress={onToggleRun}
        />
      );
    case 'hold':
      return <HoldRow decision={row.decision} onPress={onOpenDecision} />;
    case 'moreHolds':
      return <MoreHoldsRow holdList={holdList} />;
    default:
      return <DecisionRow decision={row.decision} onPress={onOpenDecision} />;
  }
};
