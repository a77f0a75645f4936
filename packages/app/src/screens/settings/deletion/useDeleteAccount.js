import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTrades } from './describeTrades';
import { deleteAccount } from '../../../api/account';
import { useStopAllMutation } from '../../../api/botControls';
import { fetchOpenTrades } from '../../../api/deletion';
import { useActionMenu } from '../../../components';
import { useSingleFlight } from '../../useSingleFlight';

/** `remainingNotes` is null until the account is deleted, and then lists what stays open. */
export const useDeleteAccount = () => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const stopAll = useStopAllMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const [remainingNotes, setRemainingNotes] = useState(null);

  /** Resolves to 'close', 'keep', 'delete', or undefined when cancelled. */
  const chooseOption = async () => {
    // Read past the cache: a bot can have opened a position since the screen loaded.
    const trades = await fetchOpenTrades();
    const names = trades.length > 0 ? ['close', 'keep'] : ['delete'];
    const sentences = [
      trades.length > 0 &&
        t('deletion.account.confirmOpen', { trades: describeTrades(trades) }),
      t('deletion.account.confirmMessage')
    ];
    const chosenOption = await showMenu({
      title: t('deletion.account.confirmTitle'),
      message: sentences.filter(Boolean).join(' '),
      options: names.map(name => ({
        name,
        label: t(`deletion.account.options.${name}`),
        isDestructive: true
      }))
    });
    return chosenOption?.name;
  };

  const closePositions = async () => {
    const { openTrades } = await stopAll.mutateAsync({ closePositions: true });
    if (openTrades.length > 0) throw new Error(t('deletion.trades.notClosed'));
  };

  const requestDeletion = useSingleFlight(async () => {
    const optionName = await chooseOption();
    if (!optionName) return;
    setIsDeleting(true);
    try {
      if (optionName === 'close') await closePositions();
      setRemainingNotes(await deleteAccount());
    } finally {
      setIsDeleting(false);
    }
  });

  return { requestDeletion, isDeleting, remainingNotes };
};
