import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecisionRow, HoldRow } from './DecisionRow';
import { TradeRow } from './TradeRow';
import { Button, ListCardItem } from '../../../components';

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

const RowContent = ({
  type,
  decision,
  trade,
  isExpanded,
  holdList,
  onOpenDecision,
  onToggleRun
}) => {
  switch (type) {
    case 'trade':
      return <TradeRow trade={trade} onOpenDecision={onOpenDecision} />;
    case 'run':
      return (
        <DecisionRow
          isRun
          decision={decision}
          isExpanded={isExpanded}
          onPress={onToggleRun}
        />
      );
    case 'hold':
      return <HoldRow decision={decision} onPress={onOpenDecision} />;
    case 'moreHolds':
      return <MoreHoldsRow holdList={holdList} />;
    default:
      return <DecisionRow decision={decision} onPress={onOpenDecision} />;
  }
};

/** Draws a row of `buildDecisionRows` or `buildTradeRows`. Memoized, because the list renders all its rows as it scrolls. */
export const HistoryRow = memo(function HistoryRow({
  style,
  isFirst,
  isLast,
  ...contentProps
}) {
  return (
    <View style={style}>
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <RowContent {...contentProps} />
      </ListCardItem>
    </View>
  );
});
