import { useTranslation } from 'react-i18next';

import { SERVER_HOST } from './placement';
import { useChangeHost } from './useChangeHost';
import { usePlacement } from './usePlacement';
import { Banner } from '../../components';
import { formatSince } from '../../format';

/** Renders nothing unless the bot is paused because its device is silent. */
export const SilentHostBanner = ({ bot, isDetailed = false }) => {
  const { t } = useTranslation();
  const { name, silentSince } = usePlacement(bot);
  const { changeHost, isChanging } = useChangeHost(bot);

  if (!silentSince) return null;
  const message = t('hosts.silent.message', {
    name,
    time: formatSince(silentSince)
  });
  return (
    <Banner
      tone="warning"
      icon={isChanging ? 'loader' : 'wifi-off'}
      message={isDetailed ? `${message} ${t('hosts.silent.stops')}` : message}
      actionLabel={t('hosts.silent.move')}
      onAction={() => changeHost({ host: SERVER_HOST })}
    />
  );
};
