import { useTranslation } from 'react-i18next';

import { rememberHost, useThisDevice } from './usePlacement';
import { usePreparePhone } from './usePreparePhone';
import { useMoveBot, useUpdateDevice } from '../../api/devices';
import { playSuccessHaptic } from '../../platform/haptics';
import { showToast } from '../../store/toast';
import { useSingleFlight } from '../useSingleFlight';

/** `changeHost({host, addsThisBackup?})` moves a running bot, and sets the host of the next Start. */
export const useChangeHost = bot => {
  const { t } = useTranslation();
  const thisDevice = useThisDevice();
  const preparePhone = usePreparePhone();
  const move = useMoveBot();
  const deviceUpdate = useUpdateDevice();
  const isRunning = bot.state === 'running';

  const changeHost = useSingleFlight(async ({ host, addsThisBackup }) => {
    const movesHere = isRunning && host.hostDeviceId === thisDevice.id;
    if ((movesHere || addsThisBackup) && !(await preparePhone())) return;
    if (addsThisBackup) {
      await deviceUpdate.mutateAsync({
        id: host.hostDeviceId,
        backupDeviceId: thisDevice.id
      });
    }
    if (isRunning) {
      await move.mutateAsync({ botId: bot.id, host });
      playSuccessHaptic();
      showToast(t('hosts.selector.moved', { name: bot.name }));
    }
    rememberHost(bot.id, host);
  });

  return { changeHost, isChanging: move.isPending || deviceUpdate.isPending };
};
