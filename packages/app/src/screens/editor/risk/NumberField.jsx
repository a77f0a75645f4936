import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, useHasLargeText } from '../../../components';
import { NUMBER_FIELDS } from '../form/fields';
import { setFormValues } from '../form/formValues';

const MAX_HALF_WIDTH_LENGTH = 10;

/** One cell of a two-column grid. Its text is checked when the owner leaves it. */
export const NumberField = ({ name, unit, ...props }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  // The unit would otherwise leave no room for the number.
  const hasLargeText = useHasLargeText();
  const isLong = String(useWatch({ name })).length > MAX_HALF_WIDTH_LENGTH;
  return (
    <FormTextField
      isCompact
      control={form.control}
      name={name}
      label={t(`risk.fields.${name}`)}
      suffix={t(`risk.units.${unit}`)}
      inputMode={NUMBER_FIELDS[name].isInteger ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      autoComplete="off"
      className={hasLargeText || isLong ? 'w-full' : 'grow basis-[136px]'}
      onChangeText={text => setFormValues(form, { [name]: text })}
      onBlur={() => form.trigger(name)}
      {...props}
    />
  );
};
