import { useTranslation } from 'react-i18next';

import { useStopMutation } from '../../../api/botControls';
import { useActionMenu } from '../../../components';
import { playImpactHaptic } from '../../../platform/haptics';
import { useSingleFlight } from '../../useSingleFlight';

/** `positionCount` is undefined while unknown: Stop never waits for another request. */
export const useStopBot = (bot, positionCount) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const mutation = useStopMutation(bot.id);

  const options =
    positionCount === 0
      ? [
          {
            label: t('trade.stop.confirm'),
            closePositions: false,
            isDestructive: true
          }
        ]
      : [
          { label: t('trade.stop.keepPositions'), closePositions: false },
          {
            label: t('trade.stop.closePositions'),
            closePositions: true,
            isDestructive: true
          }
        ];

  const stopBot = useSingleFlight(async () => {
    const choice = await showMenu({
      title: t('trade.stop.title', { name: bot.name }),
      message:
        positionCount === undefined
          ? t('trade.stop.messageUnknown')
          : t('trade.stop.message', { count: positionCount }),
      options
    });
    if (!choice) return;
    await mutation.mutateAsync({ closePositions: choice.closePositions });
    playImpactHaptic();
  });

  return { stopBot, isStopping: mutation.isPending };
};
