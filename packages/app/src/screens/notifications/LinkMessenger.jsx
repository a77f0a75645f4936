import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useCreateLinkCode } from '../../api/messenger';
import { Banner, Button, IconButton, Spinner, Text } from '../../components';
import { formatCountdown, useNow } from '../../format';
import { showErrorToast, showToast } from '../../store/toast';

const LinkCode = ({ linkCode, renewButton }) => {
  const { t } = useTranslation();
  const { code, botUsername, chatUrl, expiresAt } = linkCode;
  const remainingMs = expiresAt - useNow(1000);

  const copyCode = async () => {
    if (await setStringAsync(code))
      showToast(t('notifications.messenger.copied'));
  };

  if (remainingMs <= 0) {
    return (
      <>
        <Banner tone="warning" message={t('notifications.messenger.expired')} />
        {renewButton}
      </>
    );
  }
  return (
    <>
      <Text variant="small">
        {t('notifications.messenger.instruction', { botUsername })}
      </Text>
      <View className="flex-row items-center rounded-control bg-fill py-1.5 pl-3.5 pr-1">
        <Text selectable variant="subtitle" className="flex-1 tracking-widest">
          {code}
        </Text>
        <IconButton
          icon="copy"
          tone="primary"
          label={t('notifications.messenger.copy')}
          onPress={copyCode}
        />
      </View>
      <Button
        size="medium"
        trailingIcon="external-link"
        label={t('notifications.messenger.openChat')}
        onPress={() => Linking.openURL(chatUrl).catch(showErrorToast)}
      />
      <View className="flex-row items-center justify-center gap-2">
        <Spinner aria-hidden />
        <Text variant="caption" tone="secondary" className="shrink">
          {t('notifications.messenger.waiting', {
            countdown: formatCountdown(remainingMs)
          })}
        </Text>
      </View>
    </>
  );
};

/** Shows a one-time code on request. The card replaces it once the server reports the link. */
export const LinkMessenger = () => {
  const { t } = useTranslation();
  const creation = useCreateLinkCode();
  const button = (
    <Button
      variant="secondary"
      size="medium"
      label={t(`notifications.messenger.${creation.data ? 'renew' : 'link'}`)}
      isLoading={creation.isPending}
      onPress={() => creation.mutate(undefined, { onError: showErrorToast })}
    />
  );
  return creation.data ? (
    <LinkCode linkCode={creation.data} renewButton={button} />
  ) : (
    button
  );
};
