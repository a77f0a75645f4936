import { useTranslation } from 'react-i18next';

import { useDeleteMutation, useStopMutation } from '../../api/botControls';
import { fetchOpenTrades } from '../../api/deletion';
import { useConfirm } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { showToast } from '../../store/toast';
import { describeTrades } from '../settings/deletion/describeTrades';
import { useSingleFlight } from '../useSingleFlight';

/** The server refuses a bot that holds a position, so the confirmation offers to close it first. */
export const useDeleteBot = ({ id, name, state }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const confirm = useConfirm();
  const stopMutation = useStopMutation(id);
  const deleteMutation = useDeleteMutation(id);

  const fetchBotTrades = async () =>
    (await fetchOpenTrades()).filter(({ botId }) => botId === id);

  const confirmDeletion = trades => {
    const hasTrades = trades.length > 0;
    const sentences = [
      hasTrades &&
        t('deletion.bot.openTrades', { trades: describeTrades(trades) }),
      t('botDetail.delete.message')
    ];
    return confirm({
      title: t('botDetail.delete.title', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(
        hasTrades ? 'deletion.bot.closeAndDelete' : 'botDetail.delete.confirm'
      )
    });
  };

  const closePositions = async () => {
    await stopMutation.mutateAsync({ closePositions: true });
    const remainingTrades = await fetchBotTrades();
    if (remainingTrades.length > 0)
      throw new Error(t('deletion.trades.notClosed'));
  };

  return useSingleFlight(async () => {
    if (state === 'running') throw new Error(t('botDetail.delete.running'));
    const trades = await fetchBotTrades();
    if (!(await confirmDeletion(trades))) return;
    if (trades.length > 0) await closePositions();
    await deleteMutation.mutateAsync();
    showToast(t('botDetail.delete.done', { name }));
    openRoute('Trade');
  });
};
