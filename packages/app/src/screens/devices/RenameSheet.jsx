import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DEVICE_NAME_LENGTH } from '@tickwell/runner';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateDevice } from '../../api/devices';
import { applyServerErrors } from '../../api/formErrors';
import { Banner, Button, FormTextField, Sheet } from '../../components';
import { i18n } from '../../i18n';

const schema = z.object({
  name: z
    .string()
    .trim()
    .refine(
      name => name !== '' && [...name].length <= MAX_DEVICE_NAME_LENGTH,
      i18n.t('devices.rename.invalid', { max: MAX_DEVICE_NAME_LENGTH })
    )
});

export const RenameSheet = ({ device, onClose }) => {
  const { t } = useTranslation();
  const update = useUpdateDevice();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: device.name }
  });

  const rootError = form.formState.errors.root;

  const saveName = form.handleSubmit(({ name }) =>
    update.mutate(
      { id: device.id, name },
      { onSuccess: onClose, onError: error => applyServerErrors(form, error) }
    )
  );

  return (
    <Sheet isOpen title={t('devices.rename.title')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('devices.rename.field')}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={saveName}
      />
      {rootError && <Banner tone="loss" message={rootError.message} />}
      <Button
        label={t('devices.rename.save')}
        isLoading={update.isPending}
        onPress={saveName}
      />
    </Sheet>
  );
};
