import { useTranslation } from 'react-i18next';

import { useRemoveDevice } from '../../api/devices';
import { useActionMenu } from '../../components';
import { showToast } from '../../store/toast';
import { useSingleFlight } from '../useSingleFlight';

/** Returns a function that asks what happens to the device's bots, then removes it. */
export const useConfirmRemoval = ({ id, name }, count) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const removal = useRemoveDevice();

  const options =
    count === 0
      ? [{ label: t('devices.remove.label'), isDestructive: true }]
      : [
          { label: t('devices.remove.move'), moveBotsToServer: true },
          { label: t('devices.remove.stop', { count }), isDestructive: true }
        ];

  return useSingleFlight(async () => {
    const option = await showMenu({
      title: t('devices.remove.title', { name }),
      message: t('devices.remove.message', { count }),
      options
    });
    if (!option) return;
    await removal.mutateAsync({
      id,
      moveBotsToServer: option.moveBotsToServer
    });
    showToast(t('devices.remove.done', { name }));
  });
};
