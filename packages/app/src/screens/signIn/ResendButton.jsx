import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSignInLink } from '../../api/account';
import { Button } from '../../components';
import { useNow } from '../../format';
import { showErrorToast, showToast } from '../../store/toast';

const RESEND_DELAY_SECONDS = 30;

export const ResendButton = ({ email }) => {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(
    Math.floor((useNow(1000) - sentAt) / 1000),
    0
  );
  const seconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  const resendLink = useMutation({
    mutationFn: () => requestSignInLink(email),
    onSuccess: () => {
      setSentAt(Date.now());
      showToast(t('signIn.inbox.resent'));
    },
    onError: showErrorToast
  });

  return (
    <Button
      variant="secondary"
      icon="refresh-cw"
      label={
        seconds > 0
          ? t('signIn.inbox.resendIn', { seconds })
          : t('signIn.inbox.resend')
      }
      disabled={seconds > 0}
      isLoading={resendLink.isPending}
      onPress={resendLink.mutate}
    />
  );
};
