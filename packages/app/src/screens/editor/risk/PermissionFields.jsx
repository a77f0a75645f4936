import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, ListCard, SwitchRow } from '../../../components';
import { ORDER_TYPES } from '../form/fields';
import { setFormValues, toggleChoice } from '../form/formValues';

/** The sides and order types that the bot may use. */
export const PermissionFields = ({ values }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { errors } = useFormState();

  const changeValues = (changes, errorName) => {
    setFormValues(form, changes);
    form.trigger(errorName);
  };
  const toggleOrderType = type =>
    changeValues(
      {
        allowedOrderTypes: toggleChoice(
          ORDER_TYPES,
          values.allowedOrderTypes,
          type
        )
      },
      'allowedOrderTypes'
    );

  return (
    <>
      <Field label={t('risk.sides.label')} error={errors.allowLong?.message}>
        <ListCard>
          {['allowLong', 'allowShort'].map(name => (
            <SwitchRow
              key={name}
              title={t(`risk.sides.${name}`)}
              subtitle={t(`risk.sides.${name}Help`)}
              value={values[name]}
              onChange={isAllowed =>
                changeValues({ [name]: isAllowed }, 'allowLong')
              }
            />
          ))}
        </ListCard>
      </Field>
      <Field
        label={t('risk.orderTypes.label')}
        error={errors.allowedOrderTypes?.message}
      >
        <ListCard>
          {ORDER_TYPES.map(type => (
            <SwitchRow
              key={type}
              title={t(`risk.orderTypes.${type}`)}
              subtitle={t(`risk.orderTypes.${type}Help`)}
              value={values.allowedOrderTypes.includes(type)}
              onChange={() => toggleOrderType(type)}
            />
          ))}
        </ListCard>
      </Field>
    </>
  );
};
