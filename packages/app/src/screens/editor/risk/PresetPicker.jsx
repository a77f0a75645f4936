import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMatchingPreset, PRESET_FIELDS, PRESETS } from './presets';
import { Banner, Field, SegmentedControl } from '../../../components';
import { pickValues, setFormValues, toFormValues } from '../form/formValues';

export const PresetPicker = ({ values }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const [replacedValues, setReplacedValues] = useState(null);
  const preset = findMatchingPreset(values);

  const applyPreset = name => {
    if (!preset) setReplacedValues(pickValues(values, PRESET_FIELDS));
    setFormValues(form, toFormValues(PRESETS[name]));
  };

  return (
    <Field
      label={t('risk.presets.label')}
      hint={!preset && t('risk.presets.custom')}
    >
      <SegmentedControl
        label={t('risk.presets.label')}
        options={Object.keys(PRESETS).map(value => ({
          value,
          label: t(`risk.presets.${value}`)
        }))}
        value={preset}
        onChange={applyPreset}
      />
      {preset && replacedValues && (
        <Banner
          tone="secondary"
          message={t('risk.presets.replaced')}
          actionLabel={t('risk.presets.undo')}
          onAction={() => setFormValues(form, replacedValues)}
        />
      )}
    </Field>
  );
};
