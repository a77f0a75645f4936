import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProviderModels } from '../../../api/providerKeys';
import { Select } from '../../../components';
import { setFormValues } from '../form/formValues';

/** Renders nothing unless the selected model accepts an effort, or the form has one to remove. */
export const ReasoningField = ({ providerKeyId }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { errors } = useFormState();
  const [model, effort] = useWatch({ name: ['model', 'reasoningEffort'] });
  const { data: models = [] } = useProviderModels(providerKeyId);

  const acceptedEfforts =
    models.find(({ id }) => id === model)?.reasoningEfforts ?? [];
  const efforts = [...new Set([null, ...acceptedEfforts, effort])];
  if (efforts.length === 1) return null;

  return (
    <Select
      icon="cpu"
      label={t('modelChoice.effort.label')}
      help={t('modelChoice.effort.help')}
      error={errors.reasoningEffort?.message}
      options={efforts.map(value => ({
        value,
        label: t(`modelChoice.effort.${value ?? 'default'}`)
      }))}
      value={effort}
      onChange={reasoningEffort => setFormValues(form, { reasoningEffort })}
    />
  );
};
