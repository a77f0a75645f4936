import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Field, IconButton, Slider, Text } from '../../../components';
import { NUMBER_FIELDS } from '../form/fields';
import {
  parseNumberField,
  setFormValues,
  toFormValues
} from '../form/formValues';

const { min, max } = NUMBER_FIELDS.maxLeverage;

/** `liquidation` is the result of `describeLiquidation`, or null while the limits are incomplete. */
export const LeverageCard = ({ markets, liquidation }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { field, fieldState } = useController({ name: 'maxLeverage' });
  const leverage =
    parseNumberField('maxLeverage', { maxLeverage: field.value }).value ?? min;
  const leverageText = t('risk.leverage.value', { leverage });
  const cappedMarkets = markets.filter(market => market.maxLeverage < leverage);

  const setLeverage = maxLeverage =>
    setFormValues(
      form,
      toFormValues({ maxLeverage: Math.min(Math.max(maxLeverage, min), max) })
    );

  return (
    <Card className="pt-1">
      <View className="-mr-2.5 flex-row items-center">
        <Text weight="semibold" className="flex-1">
          {t('risk.fields.maxLeverage')}
        </Text>
        <IconButton
          icon="minus"
          iconSize={17}
          tone="secondary"
          label={t('risk.leverage.lower')}
          onPress={() => setLeverage(leverage - 1)}
        />
        <Text weight="semibold" tone="primary" className="min-w-8 text-center">
          {leverageText}
        </Text>
        <IconButton
          icon="plus"
          iconSize={17}
          tone="secondary"
          label={t('risk.leverage.raise')}
          onPress={() => setLeverage(leverage + 1)}
        />
      </View>
      <Field error={fieldState.error?.message} className="-mt-1 gap-1">
        <Slider
          label={t('risk.fields.maxLeverage')}
          min={min}
          max={max}
          value={leverage}
          valueText={leverageText}
          onChange={setLeverage}
        />
        {liquidation && (
          <Text variant="caption" tone={liquidation.tone}>
            {liquidation.text}
          </Text>
        )}
        {cappedMarkets.length > 0 && (
          <Text variant="caption" tone="secondary">
            {t('risk.leverage.exchangeLimit', {
              limits: cappedMarkets
                .map(market => t('risk.leverage.marketLimit', market))
                .join(', ')
            })}
          </Text>
        )}
      </Field>
    </Card>
  );
};
