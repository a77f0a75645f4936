import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from './SignInLayout';
import { useSignIn } from './useSignIn';
import { Banner, Button } from '../../components';
import { useIsSignedIn } from '../../store/session';

/** Spends the token only on a press, because mail scanners load links and run their scripts. */
export const LinkStep = ({ token, onRequestNew }) => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const [wasSignedIn] = useState(useIsSignedIn());
  const isLinkUnusable = [401, 422].includes(signIn.error?.status);

  const action = isLinkUnusable ? (
    <Button
      label={t('signIn.link.requestNew')}
      className="flex-1"
      onPress={onRequestNew}
    />
  ) : (
    <Button
      label={t('signIn.link.submit')}
      isLoading={signIn.isPending}
      className="flex-1"
      onPress={() => signIn.mutate(token)}
    />
  );

  return (
    <SignInLayout
      icon="log-in"
      heading={t('signIn.link.heading')}
      message={t('signIn.link.message')}
      action={action}
    >
      {wasSignedIn && (
        <Banner tone="warning" message={t('signIn.link.replacesSession')} />
      )}
      {signIn.error && <Banner tone="loss" message={signIn.error.message} />}
    </SignInLayout>
  );
};
