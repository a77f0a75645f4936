import { useTranslation } from 'react-i18next';

import { useStopAllMutation } from '../../../api/botControls';
import { useActionMenu } from '../../../components';
import { playImpactHaptic } from '../../../platform/haptics';
import { showToast } from '../../../store/toast';
import { useSingleFlight } from '../../useSingleFlight';

export const useStopAll = () => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const mutation = useStopAllMutation();

  const stopAll = useSingleFlight(async () => {
    const choice = await showMenu({
      title: t('trade.stopAll.title'),
      message: t('trade.stopAll.message'),
      options: [
        { label: t('trade.stopAll.keepPositions'), closePositions: false },
        {
          label: t('trade.stopAll.closePositions'),
          closePositions: true,
          isDestructive: true
        }
      ]
    });
    if (!choice) return;

    const { closePositions } = choice;
    const { openTrades } = await mutation.mutateAsync({ closePositions });
    if (closePositions && openTrades.length > 0) {
      const symbols = openTrades.map(({ symbol }) => symbol).join(', ');
      throw new Error(t('trade.stopAll.stillOpen', { symbols }));
    }
    playImpactHaptic();
    showToast(
      t(closePositions ? 'trade.stopAll.closed' : 'trade.stopAll.stopped')
    );
  });

  return { stopAll, isStopping: mutation.isPending };
};
