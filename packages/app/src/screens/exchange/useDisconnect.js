import { useTranslation } from 'react-i18next';

import { fetchAffectedBots } from '../../api/affectedBots';
import { useDeleteExchangeConnection } from '../../api/exchangeConnection';
import { useConfirm } from '../../components';
import { showToast } from '../../store/toast';
import { useSingleFlight } from '../useSingleFlight';

/** `remainingNotes` describe what the last disconnect left open at the exchange. */
export const useDisconnect = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useDeleteExchangeConnection();

  const confirmDisconnect = async () => {
    const { runningNames } = await fetchAffectedBots();
    const sentences = [
      runningNames.length > 0 &&
        t('exchange.disconnect.stopsBots', {
          count: runningNames.length,
          names: runningNames.join(', ')
        }),
      t('exchange.disconnect.message')
    ];
    return confirm({
      title: t('exchange.disconnect.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('exchange.disconnect.action')
    });
  };

  const disconnectExchange = useSingleFlight(async () => {
    if (!(await confirmDisconnect())) return;
    await deletion.mutateAsync();
    showToast(t('exchange.disconnect.done'));
  });

  return {
    disconnectExchange,
    isDisconnecting: deletion.isPending,
    remainingNotes: deletion.data?.notes ?? []
  };
};
