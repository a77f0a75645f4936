import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { KeyGuide } from './KeyGuide';
import { providerKeySchema } from './providerKeySchema';
import { PROVIDERS } from './providers';
import { applyServerErrors } from '../../api/formErrors';
import { useAddProviderKey } from '../../api/providerKeys';
import {
  Banner,
  Button,
  FormTextField,
  Screen,
  Select
} from '../../components';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSetupStepLabel } from '../../navigation/useSetupStepLabel';
import { showErrorToast, showToast } from '../../store/toast';

const PROVIDER_OPTIONS = Object.entries(PROVIDERS).map(([value, { name }]) => ({
  value,
  label: name
}));

export const AddAiKeyScreen = () => {
  const { t } = useTranslation();
  const stepLabel = useSetupStepLabel();
  const addition = useAddProviderKey();
  const form = useForm({
    resolver: zodResolver(providerKeySchema),
    defaultValues: { provider: 'openai', key: '', label: '' }
  });
  const { field: providerField } = useController({
    control: form.control,
    name: 'provider'
  });
  const provider = PROVIDERS[providerField.value];
  const hasKey = Boolean(useWatch({ control: form.control, name: 'key' }));
  const leaveScreen = useDiscardGuard(hasKey, 'AiKeys');

  const reportResult = ({ status, failure, label }) => {
    if (status === 'invalid') {
      form.setError('key', {
        message: t('aiKeys.form.rejected', { provider: provider.name })
      });
      return;
    }
    if (failure) showErrorToast(failure);
    else if (status === 'ok') showToast(t('aiKeys.works', { label }));
    leaveScreen();
  };

  const submitForm = form.handleSubmit(async values => {
    if (addition.isPending) return;
    try {
      reportResult(await addition.mutateAsync(values));
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const { root: rootError } = form.formState.errors;

  return (
    <Screen
      title={t('aiKeys.form.title')}
      subtitle={stepLabel}
      footer={
        <Button
          label={t(
            addition.isPending ? 'aiKeys.form.submitting' : 'aiKeys.form.submit'
          )}
          isLoading={addition.isPending}
          className="flex-1"
          onPress={submitForm}
        />
      }
    >
      {rootError && <Banner tone="loss" message={rootError.message} />}
      <Select
        label={t('aiKeys.form.provider')}
        options={PROVIDER_OPTIONS}
        value={providerField.value}
        onChange={providerField.onChange}
      />
      <FormTextField
        control={form.control}
        name="key"
        label={t('aiKeys.form.key')}
        hint={t('aiKeys.form.keyHint')}
        isSecure
        canPaste={!hasKey}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('aiKeys.form.label')}
        hint={t('aiKeys.form.labelHint')}
        placeholder={provider.name}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <KeyGuide provider={provider} />
    </Screen>
  );
};
