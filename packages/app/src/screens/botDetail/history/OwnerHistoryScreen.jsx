import { useCallback } from 'react';

import { HistoryScreen } from './HistoryScreen';
import { getDecisionSource } from '../../../api/decisions';
import { getClosedTradeSource } from '../../../api/results';
import { useOpenRoute } from '../../../navigation/actions';

/** The HistoryScreen of one of the owner's bots. */
export const OwnerHistoryScreen = ({ botId, ledgerId, ...props }) => {
  const openRoute = useOpenRoute();
  const openDecision = useCallback(
    ({ id }) => openRoute('DecisionDetail', { decisionId: id }),
    [openRoute]
  );

  return (
    <HistoryScreen
      botId={botId}
      history={{
        decisionSource: getDecisionSource(botId),
        tradeSource: getClosedTradeSource(botId, ledgerId),
        onOpenDecision: openDecision
      }}
      {...props}
    />
  );
};
