import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, Field, Sheet, TextField } from '../../../components';
import { parseTypedNumber } from '../../../format/typedNumber';
import { isDeepEqual } from '../form/formValues';
import {
  findPeriodError,
  getIndicatorLabel,
  getPeriods,
  INDICATORS
} from '../form/indicators';

const PeriodSheet = ({ name, periods, onApply, onClose }) => {
  const { t } = useTranslation();
  const { periodKeys, defaultPeriods, minPeriod, maxPeriod, minPeriodCount } =
    INDICATORS[name];
  const toTexts = values =>
    periodKeys.map((_, index) => String(values[index] ?? ''));
  const [texts, setTexts] = useState(() => toTexts(periods));
  const [error, setError] = useState(null);

  const changeTexts = nextTexts => {
    setTexts(nextTexts);
    setError(null);
  };
  const applyPeriods = () => {
    const nextPeriods = texts
      .filter(text => text.trim())
      .map(text => parseTypedNumber(text).value);
    const message = findPeriodError(name, nextPeriods);
    if (message) setError(message);
    else onApply(nextPeriods);
  };

  return (
    <Sheet
      isOpen
      title={getIndicatorLabel(name)}
      subtitle={t(`editor.periods.descriptions.${name}`)}
      onClose={onClose}
    >
      <Field
        error={error}
        help={t('editor.periods.help', { min: minPeriod, max: maxPeriod })}
      >
        <View className="flex-row items-end gap-2.5">
          {periodKeys.map((key, index) => (
            <TextField
              key={key}
              isCompact
              selectTextOnFocus
              inputMode="numeric"
              label={t(`editor.periods.labels.${key}`)}
              placeholder={
                index >= minPeriodCount ? t('editor.values.none') : undefined
              }
              value={texts[index]}
              className="flex-1"
              onChangeText={text =>
                changeTexts(
                  texts.map((item, itemIndex) =>
                    itemIndex === index ? text : item
                  )
                )
              }
              onSubmitEditing={applyPeriods}
            />
          ))}
        </View>
      </Field>
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          label={t('editor.periods.reset')}
          className="flex-1"
          onPress={() => changeTexts(toTexts(defaultPeriods))}
        />
        <Button
          label={t('common.done')}
          className="flex-1"
          onPress={applyPeriods}
        />
      </View>
    </Sheet>
  );
};

/** The periods of the selected indicators, each editable in a sheet. */
export const IndicatorPeriods = () => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'indicatorPeriods' });
  const names = useWatch({ name: 'indicators' }).filter(
    name => INDICATORS[name].periodKeys.length > 0
  );
  const [editedName, setEditedName] = useState(null);
  if (names.length === 0) return null;

  const applyPeriods = periods => {
    const periodsByName = { ...field.value, [editedName]: periods };
    if (isDeepEqual(periods, INDICATORS[editedName].defaultPeriods))
      delete periodsByName[editedName];
    field.onChange(periodsByName);
    setEditedName(null);
  };

  return (
    <Field
      label={t('editor.fields.indicatorPeriods')}
      error={fieldState.error?.message}
    >
      <View className="flex-row flex-wrap gap-2">
        {names.map(name => (
          <Chip
            key={name}
            icon="sliders"
            label={`${getIndicatorLabel(name)} ${getPeriods(name, field.value).join(', ')}`}
            onPress={() => setEditedName(name)}
          />
        ))}
      </View>
      {editedName && (
        <PeriodSheet
          name={editedName}
          periods={getPeriods(editedName, field.value)}
          onApply={applyPeriods}
          onClose={() => setEditedName(null)}
        />
      )}
    </Field>
  );
};
