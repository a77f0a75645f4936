import { useTranslation } from 'react-i18next';

import { ChannelCard } from './ChannelCard';
import { usePushRegistration } from './usePushRegistration';
import { Banner, Button, SkeletonRows } from '../../components';
import { useHostStatus } from '../../platform/host/hostStore';
import { useNotificationPermission } from '../../platform/useNotificationPermission';

const STATUS_TONES = {
  granted: 'gain',
  undetermined: 'secondary',
  unsupported: 'secondary',
  denied: 'loss',
  unregistered: 'warning'
};

const selectDeviceType = ({ kind, runsInBackground }) => {
  if (kind !== 'phone') return kind ?? 'browser';
  return runsInBackground ? 'backgroundPhone' : 'foregroundPhone';
};

export const PushCard = ({ hasMessenger }) => {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const registration = usePushRegistration();
  const deviceType = useHostStatus(selectDeviceType);
  if (!permission) return <SkeletonRows rowCount={1} />;

  const status =
    permission === 'granted' && registration.isError
      ? 'unregistered'
      : permission;
  const timing = status === 'unsupported' ? status : deviceType;
  const sentences = [
    t(`notifications.push.timing.${timing}`),
    hasMessenger && t('notifications.push.messengerAdvice')
  ];

  return (
    <ChannelCard
      icon="bell"
      title={t('notifications.push.title')}
      statusLabel={t(`notifications.push.statuses.${status}`)}
      tone={STATUS_TONES[status]}
      description={sentences.filter(Boolean).join(' ')}
    >
      {status === 'undetermined' && (
        <Button
          size="medium"
          label={t('notifications.push.turnOn')}
          onPress={requestPermission}
        />
      )}
      {status === 'denied' && (
        <Banner
          tone="warning"
          message={t('notifications.push.denied')}
          actionLabel={t('notifications.push.allow')}
          onAction={requestPermission}
        />
      )}
      {status === 'unregistered' && (
        <Banner
          tone="warning"
          message={t('notifications.push.unregistered')}
          actionLabel={t('common.retry')}
          onAction={() => registration.refetch()}
        />
      )}
    </ChannelCard>
  );
};
