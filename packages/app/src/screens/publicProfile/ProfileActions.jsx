import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components';
import { useOpenRoute, useRequestSignIn } from '../../navigation/actions';
import { shareLink } from '../../platform/shareLink';
import { useIsSignedIn } from '../../store/session';
import { showErrorToast, showToast } from '../../store/toast';

export const ShareButton = ({ url }) => {
  const { t } = useTranslation();
  const shareProfile = () =>
    shareLink(url).then(outcome => {
      if (outcome === 'copied') showToast(t('publicProfile.linkCopied'));
    }, showErrorToast);
  return (
    <IconButton
      icon="share-2"
      label={t('publicProfile.share')}
      className="-mr-2"
      onPress={shareProfile}
    />
  );
};

/** `isInline` is the variant for the wide layout's header. */
export const ProfileActions = ({ botId, isInline = false }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const requestSignIn = useRequestSignIn();
  const openSignedInRoute = useIsSignedIn() ? openRoute : requestSignIn;
  const size = isInline ? 'medium' : 'large';

  return (
    <>
      <Button
        variant="secondary"
        size={size}
        icon="columns"
        label={t('publicProfile.compare')}
        onPress={() => openRoute('Compare', { botIds: botId })}
      />
      <Button
        size={size}
        icon="copy"
        label={t('publicProfile.copy')}
        className={isInline ? undefined : 'flex-1'}
        onPress={() =>
          openSignedInRoute('CopyBot', { botId, requestId: randomUUID() })
        }
      />
    </>
  );
};
