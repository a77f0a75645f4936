import { useTranslation } from 'react-i18next';

import { rememberHost, usePlacement, useThisDevice } from './usePlacement';
import { usePreparePhone } from './usePreparePhone';
import { useActionMenu } from '../../components';
import { usePreferences } from '../../store/preferences';

/** Returns `resolveHost()`, which resolves to the host for Start, or to null if the owner cancels. */
export const useStartHost = bot => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const preparePhone = usePreparePhone();
  const thisDevice = useThisDevice();
  const { host, isHere } = usePlacement(bot);
  const wasChosen = usePreferences(
    ({ chosenHosts }) => chosenHosts[bot.id] === host
  );

  const askAboutCover = async () => {
    const option = await showMenu({
      title: t('hosts.cover.title'),
      message: t('hosts.cover.message', { name: bot.name }),
      options: [
        { label: t('hosts.cover.server'), hasServerCover: true },
        { label: t('hosts.cover.pause'), hasServerCover: false }
      ]
    });
    if (!option) return null;
    const chosenHost = { ...host, hasServerCover: option.hasServerCover };
    rememberHost(bot.id, chosenHost);
    return chosenHost;
  };

  return async () => {
    if (!isHere) return host;
    if (!thisDevice.runsInBackground && !wasChosen) return askAboutCover();
    return (await preparePhone()) ? host : null;
  };
};
