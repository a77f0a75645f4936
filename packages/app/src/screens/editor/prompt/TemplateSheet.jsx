import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTemplateValues, TEMPLATES } from './templates';
import {
  Button,
  Card,
  IconCircle,
  ListCard,
  ListRow,
  Sheet,
  StatColumns,
  Text
} from '../../../components';
import { showToast } from '../../../store/toast';
import { describeValue } from '../form/describeValue';
import { setFormValues } from '../form/formValues';

const SUMMARY_FIELDS = [
  'symbols',
  'timeframes',
  'indicators',
  'frequencyMin',
  'sizingValue',
  'maxLeverage',
  'stopLossPct',
  'takeProfitPct'
];

const TemplateDetail = ({ template, onApplied }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const values = getTemplateValues(template);
  const name = t(`templates.strategies.${template.id}.name`);

  const applyValues = changes => {
    setFormValues(form, {
      name: form.getValues('name').trim() || name,
      ...changes
    });
    showToast(t('templates.applied', { name }));
    onApplied();
  };

  return (
    <>
      <StatColumns
        className="rounded-card bg-primary-tint p-3.5"
        stats={SUMMARY_FIELDS.map(field => ({
          label: t(`editor.fields.${field}`),
          value: describeValue(field, values)
        }))}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          label={t('templates.usePromptOnly')}
          className="grow px-2"
          onPress={() => applyValues({ prompt: values.prompt })}
        />
        <Button
          label={t('templates.use')}
          className="grow px-2"
          onPress={() => applyValues(values)}
        />
      </View>
      {form.getValues('prompt').trim() !== '' && (
        <Text variant="caption" tone="secondary">
          {t('templates.replacesNotice')}
        </Text>
      )}
      <Card>
        <Text selectable>{values.prompt}</Text>
      </Card>
    </>
  );
};

export const TemplateSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const [template, setTemplate] = useState(null);
  const getText = ({ id }, key) => t(`templates.strategies.${id}.${key}`);

  return (
    <Sheet
      isOpen
      isTall
      title={template ? getText(template, 'name') : t('templates.title')}
      subtitle={
        template ? getText(template, 'summary') : t('templates.subtitle')
      }
      header={
        template && (
          <Button
            variant="link"
            size="small"
            icon="chevron-left"
            label={t('templates.all')}
            className="self-start"
            onPress={() => setTemplate(null)}
          />
        )
      }
      onClose={onClose}
    >
      {template ? (
        <TemplateDetail template={template} onApplied={onClose} />
      ) : (
        <ListCard>
          {TEMPLATES.map(item => (
            <ListRow
              key={item.id}
              left={<IconCircle icon={item.icon} size={36} />}
              title={getText(item, 'name')}
              subtitle={getText(item, 'summary')}
              onPress={() => setTemplate(item)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
};
