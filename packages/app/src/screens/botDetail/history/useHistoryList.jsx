import { useCallback, useMemo, useState } from 'react';

import { HistoryControls } from './HistoryControls';
import { HistoryFooter } from './HistoryFooter';
import { HistoryRow } from './HistoryRow';
import { buildDecisionRows, buildTradeRows } from './historyRows';
import { usePagedList } from '../../../api/pagedList';

// A short list keeps this height, so that choosing a filter does not move the controls.
const MIN_LIST_HEIGHT = 280;
const MIN_ROW_HEIGHT = 60;

/**
 * A bot's timeline and closed trades. Returns `controls`, the last element of the list's header,
 * and `list`, the `list` prop of a Screen.
 *
 * @param {object} options
 * @param {object} options.decisionSource The `usePagedList` options of the timeline.
 * @param {object} options.tradeSource The `usePagedList` options of the closed trades.
 * @param {(decision: {id: string}) => void} options.onOpenDecision Must be stable: the rows are memoized.
 * @param {object} [options.columnStyle] Applied to every row.
 * @param {number} [options.minHeight] The height that the list fills even with few rows.
 */
export const useHistoryList = ({
  decisionSource,
  tradeSource,
  onOpenDecision,
  columnStyle,
  minHeight = 0
}) => {
  const [tab, setTab] = useState('decisions');
  const [filter, setFilter] = useState('all');
  // A run is identified by its start, because each new hold replaces the decision that stands for it.
  const [expandedSince, setExpandedSince] = useState(null);
  const showsTrades = tab === 'closedTrades';
  const isCollapsed = filter === 'all';

  const tradeList = usePagedList({ ...tradeSource, enabled: showsTrades });
  const decisionList = usePagedList({
    ...decisionSource,
    params: isCollapsed ? { collapseHolds: true } : { filter }
  });
  const expandedRun = decisionList.items.find(
    ({ holdCount, holdingSince }) =>
      isCollapsed && holdCount > 1 && holdingSince === expandedSince
  );
  const holdList = usePagedList({
    path: decisionSource.path,
    params: { filter: 'holds', since: expandedSince, until: expandedRun?.at },
    enabled: Boolean(expandedRun)
  });
  const hasMoreHolds = holdList.hasMore || !holdList.query.data;

  const rows = useMemo(
    () =>
      showsTrades
        ? buildTradeRows(tradeList.items)
        : buildDecisionRows({
            decisions: decisionList.items,
            isCollapsed,
            expandedRun,
            holds: holdList.items,
            hasMoreHolds
          }),
    [
      showsTrades,
      tradeList.items,
      decisionList.items,
      isCollapsed,
      expandedRun,
      holdList.items,
      hasMoreHolds
    ]
  );
  const toggleRun = useCallback(
    ({ holdingSince }) =>
      setExpandedSince(since => (since === holdingSince ? null : holdingSince)),
    []
  );

  const visibleList = showsTrades ? tradeList : decisionList;
  const footerHeight = Math.max(
    Math.max(minHeight, MIN_LIST_HEIGHT) - rows.length * MIN_ROW_HEIGHT,
    0
  );

  return {
    controls: (
      <HistoryControls
        tab={tab}
        filter={filter}
        onChangeTab={setTab}
        onChangeFilter={setFilter}
      />
    ),
    list: {
      data: rows,
      renderItem: ({ item: { key, ...row }, index }) => (
        <HistoryRow
          {...row}
          style={columnStyle}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          // A new object on each render, which would defeat the other rows' memoization.
          holdList={row.type === 'moreHolds' ? holdList : undefined}
          onOpenDecision={onOpenDecision}
          onToggleRun={toggleRun}
        />
      ),
      ListFooterComponent: (
        <HistoryFooter
          pagedList={visibleList}
          name={showsTrades ? tab : filter}
        />
      ),
      ListFooterComponentStyle: [columnStyle, { minHeight: footerHeight }],
      // A browser's scroll anchoring would keep the footer in view, and so load page after page.
      className: 'web:[overflow-anchor:none]',
      windowSize: 5,
      // A batch renders in one task, during which scrolling cannot be handled.
      maxToRenderPerBatch: 3,
      updateCellsBatchingPeriod: 25,
      onEndReachedThreshold: 1.5,
      onEndReached: () => !visibleList.loadMoreError && visibleList.loadMore()
    }
  };
};
