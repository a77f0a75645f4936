import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChannelCard } from './ChannelCard';
import { LinkMessenger } from './LinkMessenger';
import { useSendTestMessage, useUnlinkMessenger } from '../../api/messenger';
import { Button, useConfirm } from '../../components';
import { showErrorToast, showToast } from '../../store/toast';

const STATUS_TONES = {
  unavailable: 'secondary',
  unlinked: 'secondary',
  linked: 'gain',
  blocked: 'loss'
};

const LinkedActions = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const testMessage = useSendTestMessage();
  const unlinking = useUnlinkMessenger();

  const sendTest = () =>
    testMessage.mutate(undefined, {
      onSuccess: () => showToast(t('notifications.messenger.testSent')),
      onError: showErrorToast
    });
  const confirmUnlink = async () => {
    const texts = t('notifications.messenger.unlink', { returnObjects: true });
    if (await confirm(texts))
      unlinking.mutate(undefined, { onError: showErrorToast });
  };

  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        size="medium"
        label={t('notifications.messenger.sendTest')}
        className="flex-1"
        isLoading={testMessage.isPending}
        onPress={sendTest}
      />
      <Button
        variant="danger"
        size="medium"
        label={t('notifications.messenger.unlink.confirmLabel')}
        className="flex-1"
        isLoading={unlinking.isPending}
        onPress={confirmUnlink}
      />
    </View>
  );
};

export const MessengerCard = ({ status }) => {
  const { t } = useTranslation();
  return (
    <ChannelCard
      icon="send"
      title={t('notifications.channels.messenger')}
      statusLabel={t(`notifications.messenger.statuses.${status}`)}
      tone={STATUS_TONES[status]}
      description={t(`notifications.messenger.descriptions.${status}`)}
    >
      {status === 'unlinked' && <LinkMessenger />}
      {(status === 'linked' || status === 'blocked') && <LinkedActions />}
    </ChannelCard>
  );
};
