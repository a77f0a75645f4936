import { useCallback } from 'react';

import { useHistoryList } from './useHistoryList';
import { getDecisionSource } from '../../../api/decisions';
import { getClosedTradeSource } from '../../../api/results';
import { useOpenRoute } from '../../../navigation/actions';

/** `useHistoryList` for one of the owner's bots. */
export const useBotHistory = ({ botId, ledgerId, ...options }) => {
  const openRoute = useOpenRoute();
  const openDecision = useCallback(
    ({ id }) => openRoute('DecisionDetail', { decisionId: id }),
    [openRoute]
  );

  return useHistoryList({
    decisionSource: getDecisionSource(botId),
    tradeSource: getClosedTradeSource(botId, ledgerId),
    onOpenDecision: openDecision,
    ...options
  });
};
