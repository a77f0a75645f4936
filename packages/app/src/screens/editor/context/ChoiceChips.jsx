import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Field } from '../../../components';
import { toggleChoice } from '../form/formValues';

/** The form field `name`, which holds a subset of `choices`. */
export const ChoiceChips = ({
  name,
  choices,
  chipClassName,
  getLabel = choice => choice
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  return (
    <Field label={t(`editor.fields.${name}`)} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {choices.map(choice => (
          <Chip
            key={choice}
            label={getLabel(choice)}
            className={chipClassName}
            isSelected={field.value.includes(choice)}
            onPress={() =>
              field.onChange(toggleChoice(choices, field.value, choice))
            }
          />
        ))}
      </View>
    </Field>
  );
};
