import { useTranslation } from 'react-i18next';

import { useClosePositionMutation } from '../../../api/botControls';
import { useConfirm } from '../../../components';
import { formatSignedUsd, formatSize } from '../../../format';
import { playImpactHaptic } from '../../../platform/haptics';
import { showToast } from '../../../store/toast';
import { useSingleFlight } from '../../useSingleFlight';

const describeConfirmation = (
  { trade: { symbol, size, status }, unrealizedPnlUsd },
  t
) =>
  status === 'pending'
    ? {
        title: t('botDetail.positions.cancelTitle', { symbol }),
        message: t('botDetail.positions.cancelMessage'),
        confirmLabel: t('botDetail.positions.cancel')
      }
    : {
        title: t('botDetail.positions.closeTitle', { symbol }),
        message: t('botDetail.positions.closeMessage', {
          size: formatSize(size, symbol),
          pnl: formatSignedUsd(unrealizedPnlUsd)
        }),
        confirmLabel: t('botDetail.positions.closeConfirm')
      };

export const useClosePosition = position => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { botId, symbol } = position.trade;
  const mutation = useClosePositionMutation(botId, symbol);

  const closePosition = useSingleFlight(async () => {
    if (!(await confirm(describeConfirmation(position, t)))) return;
    const { openTrades } = await mutation.mutateAsync();
    if (openTrades.some(trade => trade.symbol === symbol))
      throw new Error(t('botDetail.positions.stillOpen', { symbol }));
    playImpactHaptic();
    showToast(t('botDetail.positions.closed', { symbol }));
  });

  return { closePosition, isClosing: mutation.isPending };
};
