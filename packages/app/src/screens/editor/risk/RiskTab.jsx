import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeverageCard } from './LeverageCard';
import { NumberField } from './NumberField';
import { PermissionFields } from './PermissionFields';
import { PresetPicker } from './PresetPicker';
import { RiskSummary } from './RiskSummary';
import { SharedMarketNotice } from './SharedMarketNotice';
import { convertSizingValue } from './riskFigures';
import { describeLiquidation, listLimitNotices } from './riskNotices';
import { useRiskFigures } from './useRiskFigures';
import { useExchangeConnection } from '../../../api/exchangeConnection';
import { Banner, DataAge, Field, SegmentedControl } from '../../../components';
import { FREQUENCIES_MIN } from '../form/fields';
import { setFormValues, toFormValues } from '../form/formValues';

const SIZING_MODES = ['fixedUsd', 'pctEquity'];

const FieldRow = ({ children }) => (
  <View className="flex-row flex-wrap gap-x-2.5 gap-y-3">{children}</View>
);

const ChoiceField = ({ name, choices, ...props }) => {
  const { t } = useTranslation();
  const label = t(`risk.fields.${name}`);
  const options = choices.map(value => ({
    value,
    label: t(`risk.choices.${name}.${value}`)
  }));
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} {...props} />
    </Field>
  );
};

/** Needs the editor's FormProvider. `botId` is undefined for a new bot. */
export const RiskTab = ({ botId }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const values = useWatch();
  const { account, markets, limits, figures } = useRiskFigures(values);
  const connectionQuery = useExchangeConnection();
  const isPercentSizing = values.sizingMode === 'pctEquity';

  // Keeping the number would turn 100 USD into 100% of equity.
  const changeSizingMode = sizingMode => {
    if (sizingMode === values.sizingMode) return;
    const sizingValue =
      figures && convertSizingValue(limits, account.equityUsd);
    setFormValues(form, toFormValues({ sizingMode, sizingValue }));
  };

  return (
    <>
      <DataAge query={connectionQuery} />
      <RiskSummary account={account} figures={figures} />
      {connectionQuery.isLoadingError && (
        <Banner
          tone="warning"
          message={connectionQuery.error.reason}
          actionLabel={t('common.retry')}
          onAction={() => connectionQuery.refetch()}
        />
      )}
      <PresetPicker values={values} />
      <ChoiceField
        name="frequencyMin"
        choices={FREQUENCIES_MIN}
        value={values.frequencyMin}
        onChange={frequencyMin => setFormValues(form, { frequencyMin })}
      />
      <ChoiceField
        name="sizingMode"
        choices={SIZING_MODES}
        value={values.sizingMode}
        onChange={changeSizingMode}
      />
      <FieldRow>
        <NumberField
          name="sizingValue"
          unit={isPercentSizing ? 'percentOfEquity' : 'usd'}
          help={isPercentSizing && t('risk.help.percentSizing')}
        />
        <NumberField name="maxExposureUsd" unit="usd" />
      </FieldRow>
      <FieldRow>
        <NumberField name="stopLossPct" unit="percentOfPrice" />
        <NumberField
          name="takeProfitPct"
          unit="percentOfPrice"
          placeholder={t('risk.noTakeProfit')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField name="maxDailyLossPct" unit="percentOfEquity" />
        <NumberField name="maxOpenPositions" unit="atMost" />
      </FieldRow>
      {figures &&
        listLimitNotices(figures).map(notice => (
          <Banner key={notice.message} {...notice} />
        ))}
      <LeverageCard
        markets={markets}
        liquidation={figures && describeLiquidation(figures, limits)}
      />
      <SharedMarketNotice botId={botId} symbols={values.symbols} />
      <PermissionFields values={values} />
      <FieldRow>
        <NumberField
          name="maxSlippagePct"
          unit="percentOfPrice"
          help={t('risk.help.maxSlippagePct')}
        />
        <NumberField
          name="reentryCooldownMin"
          unit="minutes"
          help={t('risk.help.reentryCooldownMin')}
        />
      </FieldRow>
    </>
  );
};
