import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SignInLayout } from './SignInLayout';
import { requestSignInLink } from '../../api/account';
import { applyServerErrors } from '../../api/formErrors';
import { Banner, Button, FormTextField } from '../../components';
import { i18n } from '../../i18n';
import { useServices } from '../../services';
import { useSession } from '../../store/session';

// The server cleans and validates the address; this only saves a request for an obvious slip.
const schema = z.object({
  email: z.string().trim().includes('@', i18n.t('signIn.email.invalid'))
});

export const EmailStep = ({ initialEmail, onSent, onHasCode }) => {
  const { t } = useTranslation();
  const { AlternativeSignIn } = useServices();
  const signOutReason = useSession(state => state.signOutReason);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail }
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ email }) =>
    requestSignInLink(email).then(
      () => onSent(email),
      error => applyServerErrors(form, error)
    )
  );

  return (
    <SignInLayout
      icon="mail"
      heading={t('signIn.email.heading')}
      message={t('signIn.email.message')}
      action={
        <Button
          label={t('signIn.email.submit')}
          isLoading={isSubmitting}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      {Boolean(signOutReason) && (
        <Banner tone="warning" message={signOutReason} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => !isSubmitting && submitForm()}
      />
      {errors.root && <Banner tone="loss" message={errors.root.message} />}
      <Button
        variant="link"
        size="small"
        label={t('signIn.email.hasCode')}
        className="self-start"
        onPress={onHasCode}
      />
      {AlternativeSignIn && <AlternativeSignIn />}
    </SignInLayout>
  );
};
