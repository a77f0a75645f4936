import { useTranslation } from 'react-i18next';

import { SERVER_HOST } from './placement';
import { useBots } from '../../api/bots';
import { useMoveBot, useStopBots } from '../../api/devices';
import { useActionMenu, useConfirm } from '../../components';
import { useHostStatus } from '../../platform/host/hostStore';
import { showErrorToast } from '../../store/toast';

/**
 * Like `useConfirm`, for signing out on this device. If it hosts running bots, the owner chooses
 * what happens to them, and the result is false if that fails.
 */
export const useConfirmSignOut = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const { deviceId, botIds: heldBotIds, isBackup } = useHostStatus();
  const { data: bots = [] } = useBots();
  const move = useMoveBot();
  const stop = useStopBots();

  const botIds = bots
    .filter(({ state }) => state === 'running')
    .filter(
      ({ id, hostDeviceId }) =>
        heldBotIds.includes(id) || (deviceId && hostDeviceId === deviceId)
    )
    .map(({ id }) => id);
  const count = botIds.length;
  const moveBots = () =>
    Promise.all(
      botIds.map(botId => move.mutateAsync({ botId, host: SERVER_HOST }))
    );
  const addBackupNote = message =>
    isBackup ? `${message} ${t('hosts.signOut.backup')}` : message;

  return async ({ title, message, confirmLabel }) => {
    if (count === 0)
      return confirm({ title, message: addBackupNote(message), confirmLabel });

    const option = await showMenu({
      title,
      message: addBackupNote(t('hosts.signOut.message', { count })),
      options: [
        { label: t('hosts.signOut.move'), prepare: moveBots },
        {
          label: t('hosts.signOut.stop', { count }),
          isDestructive: true,
          prepare: () => stop.mutateAsync(botIds)
        },
        // It needs no network. The bots pause, or their backup takes over.
        { label: t('hosts.signOut.leave'), isDestructive: true }
      ]
    });
    try {
      await option?.prepare?.();
      return option !== null;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
};
