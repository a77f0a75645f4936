import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendButton } from './ResendButton';
import { SignInLayout } from './SignInLayout';
import { useSignIn } from './useSignIn';
import { Button, TextField } from '../../components';

/** Takes a pasted link or code. `email` is set when this device has just requested the link. */
export const CodeStep = ({ email, onBack }) => {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const submitCode = () => {
    if (!code.trim()) setError(t('signIn.code.required'));
    else if (!signIn.isPending)
      signIn.mutate(code.trim(), { onError: ({ reason }) => setError(reason) });
  };

  return (
    <SignInLayout
      icon={email ? 'inbox' : 'link'}
      heading={t(email ? 'signIn.inbox.heading' : 'signIn.code.heading')}
      message={
        email ? t('signIn.inbox.message', { email }) : t('signIn.code.message')
      }
      action={
        <Button
          label={t('signIn.code.submit')}
          isLoading={signIn.isPending}
          className="flex-1"
          onPress={submitCode}
        />
      }
      otherActions={
        <>
          {Boolean(email) && <ResendButton email={email} />}
          <Button
            variant="link"
            size="medium"
            label={t(
              email ? 'signIn.inbox.changeEmail' : 'signIn.link.requestNew'
            )}
            onPress={onBack}
          />
        </>
      }
      onBack={onBack}
    >
      <TextField
        canPaste
        label={t('signIn.code.label')}
        help={email && t('signIn.code.help')}
        error={error}
        value={code}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        className="mb-2"
        onChangeText={text => {
          setCode(text);
          setError(null);
        }}
        onSubmitEditing={submitCode}
      />
    </SignInLayout>
  );
};
